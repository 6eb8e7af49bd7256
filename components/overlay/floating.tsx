/** Words that float over the top of the picture, and let taps through to it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Prompt } from '@/components/camera/Prompt';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';

export function FloatingPrompt(words: { title: string; detail: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.glass, styles.prompt]}>
      <Prompt step="sight" {...words} isSilent />
    </View>
  );
}

export function FloatingHint({ words }: { words: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.glass, styles.hint]}>
      <Text variant="hint" centred maxFontSizeMultiplier={1.3}>
        {words}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  glass: {
    marginHorizontal: SPACE.gap,
    marginBottom: SPACE.small,
    borderRadius: RADIUS.hero,
    backgroundColor: palette.glass,
    pointerEvents: 'none',
  },
  prompt: { padding: SPACE.gap },
  hint: {
    alignSelf: 'center',
    marginTop: -SPACE.small,
    paddingVertical: 4,
    paddingHorizontal: SPACE.gap,
  },
}));
