import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pitch } from '@/components/access/Pitch';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface Props extends ComponentProps<typeof Pitch> {
  footer: ReactNode;
  children?: ReactNode;
}

/** The frame of the two steps that follow the panels. */
export function IntroStep({ footer, children, ...pitch }: Props): ReactNode {
  useAnnouncement(`${pitch.title}. ${pitch.subtitle}`);
  return (
    <Screen
      frame="bare"
      footer={
        <DoubleTapGuard step={pitch.title} style={styles.footer}>
          {footer}
        </DoubleTapGuard>
      }
    >
      <View style={styles.body}>
        <Pitch {...pitch} />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACE.gutter },
  footer: { gap: SPACE.small },
});
