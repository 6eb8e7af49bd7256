import * as QuickActions from 'expo-quick-actions';
import { createLiveActivity, createWidget } from 'expo-widgets';
import { Linking } from 'react-native';
import { expo } from '@/app.json';
import { glance } from './service';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(),
  createLiveActivity: jest.fn().mockReturnValue({ start: jest.fn(), getInstances: jest.fn() }),
}));
jest.mock('expo-quick-actions', () => ({
  initial: { id: 'borrowline://speed' },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));
jest.mock('react-native', () => ({
  Linking: { addEventListener: jest.fn() },
  Platform: { select: ({ android }) => android },
}));

const optionsOf = (plugin) => expo.plugins.find(([name]) => name === plugin)[1];
const activities = createLiveActivity();

test('the widget has the name that app.json declares', () => {
  const [{ name }] = optionsOf('expo-widgets').widgets;
  expect(createWidget).toHaveBeenCalledWith(name, expect.any(String));
});

test('a tap on the activity opens the round', () => {
  glance.startActivity({ hole: '1' });
  expect(activities.start).toHaveBeenCalledWith({ hole: '1' }, 'borrowline://round');
});

test('an ended activity leaves the Lock Screen at once', async () => {
  const end = jest.fn();
  activities.getInstances.mockReturnValue([{ end }]);
  await glance.endActivity();
  expect(end).toHaveBeenCalledWith('immediate');
});

test('the three quick actions have the icons that app.json declares', async () => {
  const [read, speed, round] = Object.keys(optionsOf('expo-quick-actions').androidIcons);
  await glance.offerQuickActions();
  expect(QuickActions.setItems).toHaveBeenCalledWith([
    { id: 'borrowline://read', title: 'New read', icon: read },
    { id: 'borrowline://speed', title: 'Measure speed', icon: speed },
    { id: 'borrowline://round', title: 'Round', icon: round },
  ]);
});

test('the quick action that launched the app is reported only once', () => {
  jest.isolateModules(() => {
    const { onLink } = jest.requireActual('./service').glance;
    const listener = jest.fn();
    onLink(listener);
    onLink(listener);
    expect(listener.mock.calls).toEqual([['borrowline://speed']]);
  });
});

test.each([
  ['link', Linking.addEventListener, { url: 'borrowline://read' }],
  ['quick action', QuickActions.addListener, { id: 'borrowline://read' }],
])('a %s reaches the running app', (_, subscribe, event) => {
  const listener = jest.fn();
  glance.onLink(listener);
  const emit = subscribe.mock.lastCall.at(-1);
  emit(event);
  expect(listener).toHaveBeenLastCalledWith('borrowline://read');
});
