import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { SERIF, usePalette } from './theme';

export type Tone =
  'text' | 'secondary' | 'accent' | 'highlight' | 'onAccent' | 'gain' | 'loss' | 'info';

const variants = StyleSheet.create({
  giant: { fontFamily: SERIF, fontSize: 84, fontWeight: '700' },
  hero: { fontFamily: SERIF, fontSize: 46, fontWeight: '700' },
  figure: { fontFamily: SERIF, fontSize: 32, fontWeight: '700' },
  title: { fontFamily: SERIF, fontSize: 28, fontWeight: '700' },
  smallFigure: { fontFamily: SERIF, fontSize: 20, fontWeight: '700' },
  section: {
    fontFamily: SERIF,
    fontSize: 13,
    fontWeight: '700',
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  button: { fontSize: 16, fontWeight: '800', letterSpacing: 0.3 },
  body: { fontSize: 15, lineHeight: 22 },
  row: { fontSize: 15, fontWeight: '700' },
  hint: { fontSize: 13, lineHeight: 18 },
  caps: { fontSize: 12, fontWeight: '800', letterSpacing: 1.2, textTransform: 'uppercase' },
});

type Variant = keyof typeof variants;

/** Type that is already large grows less with the phone's text size, as the system's own does. */
const GROWTH_LIMITS: Partial<Record<Variant, number>> = {
  giant: 1.1,
  hero: 1.2,
  figure: 1.4,
  title: 1.4,
  smallFigure: 1.7,
};
const USUAL_GROWTH_LIMIT = 2;

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={GROWTH_LIMITS[variant] ?? USUAL_GROWTH_LIMIT}
      style={[variants[variant], { color }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
