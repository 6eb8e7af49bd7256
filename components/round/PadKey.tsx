import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { RADIUS, themedStyles } from '@/components/ui/theme';

/** Keys hold their places in a grid, so their words grow only as far as a small phone has room. */
export const KEY_GROWTH_LIMIT = 1.5;

interface Props {
  spokenLabel: string;
  kind?: 'plain' | 'solid' | 'quiet';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One key of the distance grid or the compass. */
export function PadKey({
  spokenLabel,
  kind = 'plain',
  onPress,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={[styles.key, styles[kind], style]}
    >
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  key: { minHeight: 54, alignItems: 'center', borderRadius: RADIUS.button, borderWidth: 1 },
  plain: { borderColor: palette.outline, backgroundColor: palette.raised },
  solid: { borderColor: palette.accent, backgroundColor: palette.accent },
  quiet: { borderColor: 'transparent' },
}));
