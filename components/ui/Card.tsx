import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from './theme';

interface Props extends ViewProps {
  /** `hero` frames a screen's large figure, and `callout` asks for attention. */
  kind?: 'plain' | 'hero' | 'callout';
}

export function Card({ kind = 'plain', style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.plain, styles[kind], style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  plain: {
    gap: SPACE.small,
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  hero: { borderRadius: RADIUS.hero, borderColor: palette.accentBorder },
  callout: { borderColor: palette.accent, backgroundColor: palette.wash },
}));
