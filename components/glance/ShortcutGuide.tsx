import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/components/app/services';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { SectionTitle } from '@/components/ui/ornaments';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toast';
import { linkTo } from '@/lib/glance/links';

const STEPS = [
  'Touch and hold the link above, and copy it.',
  'Tap Open Shortcuts, and add the action “Open URLs”.',
  'Paste the link, and name the shortcut “Read my putt”.',
];

const TRIGGERS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'mic-outline',
    title: 'Siri',
    text: 'Say “Hey Siri, read my putt”.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Action Button',
    text: 'If your iPhone has one, open its Settings, then Action Button. Swipe to Shortcut and choose Read my putt.',
  },
  {
    icon: 'toggle-outline',
    title: 'Control Center',
    text: 'From iOS 18, touch and hold in Control Center, then tap Add a Control. Pick Shortcut and choose Read my putt.',
  },
];

/** How to start a read from Siri, the Action Button and Control Center. */
export function ShortcutGuide(): ReactNode {
  const { glance } = useServices();

  function openShortcuts(): void {
    glance
      .openShortcuts()
      .catch(() => showToast('error', 'Get Apple’s Shortcuts from the App Store first.'));
  }

  return (
    <Screen frame="header" footer={<Button label="Open Shortcuts" onPress={openShortcuts} />}>
      <Stack.Screen options={{ title: 'Shortcuts' }} />
      <SectionTitle>Make the shortcut</SectionTitle>
      <Card kind="hero" style={styles.linkCard}>
        <Text
          selectable
          variant="smallFigure"
          tone="accent"
          centred
          maxFontSizeMultiplier={1.4}
          style={styles.link}
        >
          {linkTo('read')}
        </Text>
      </Card>
      <NumberedSteps steps={STEPS} />

      <SectionTitle>Then run it</SectionTitle>
      {TRIGGERS.map(({ icon, title, text }) => (
        <Card key={title} accessible>
          <View style={styles.line}>
            <Icon name={icon} />
            <Text variant="smallFigure" style={styles.words}>
              {title}
            </Text>
          </View>
          <Text tone="secondary">{text}</Text>
        </Card>
      ))}
      <Text variant="hint" tone="secondary" centred>
        Borrowline’s widget starts a read too. Add it to your Home Screen or Lock Screen.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The text has the padding, so that a long press anywhere on the card offers Copy.
  linkCard: { padding: 0 },
  link: { padding: SPACE.card },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  words: { flex: 1 },
});
