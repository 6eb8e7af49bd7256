import * as QuickActions from 'expo-quick-actions';
import { createLiveActivity, createWidget } from 'expo-widgets';
import { Linking, Platform } from 'react-native';
import { linkTo } from '@/lib/glance/links';
import type { GlanceService } from '@/types/glance';
import { GreenWidget } from './GreenWidget';
import { RoundActivity } from './RoundActivity';

/** Each one's id is its link. Android's icons are declared in app.json. */
const QUICK_ACTIONS: QuickActions.Action[] = [
  {
    id: linkTo('read'),
    title: 'New read',
    icon: Platform.select({ ios: 'symbol:scope', android: 'shortcut_read' }),
  },
  {
    id: linkTo('speed'),
    title: 'Measure speed',
    icon: Platform.select({ ios: 'symbol:speedometer', android: 'shortcut_speed' }),
  },
  {
    id: linkTo('round'),
    title: 'Round',
    icon: Platform.select({ ios: 'symbol:flag', android: 'shortcut_round' }),
  },
];

// The widget's name is the one in app.json. On Android, expo-widgets makes both of these do nothing.
const widget = createWidget('GreenWidget', GreenWidget);
const activities = createLiveActivity('RoundActivity', RoundActivity);

/**
 * Reported once, although the library keeps it for as long as the app runs.
 * On iOS the library misses it: see the limits in docs/lock-screen.md.
 */
let launchAction = QuickActions.initial;

export const glance: GlanceService = {
  updateWidgets: (content) => widget.updateSnapshot(content),
  hasActivity: () => activities.getInstances().length > 0,
  startActivity: (content) => void activities.start(content, linkTo('round')),

  async updateActivity(content) {
    for (const activity of activities.getInstances()) await activity.update(content);
  },

  async endActivity() {
    for (const activity of activities.getInstances()) await activity.end('immediate');
  },

  offerQuickActions: () => QuickActions.setItems(QUICK_ACTIONS),

  onLink(listener) {
    if (launchAction) listener(launchAction.id);
    launchAction = undefined;
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      QuickActions.addListener(({ id }) => listener(id)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  openShortcuts: () => Linking.openURL('shortcuts://create-shortcut'),
};
