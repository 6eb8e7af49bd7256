import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { usePalette } from './theme';

/** The app's mark, as on its icon: a ball, its borrowed line, and the flag. */
export function Emblem({ size }: { size: number }): ReactNode {
  const { accent } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none">
      <Path d="M40 81 C74 74 86 56 60 47" stroke={accent} strokeWidth={4.5} strokeLinecap="round" />
      <Circle cx={28} cy={82} r={7.5} fill={accent} />
      <Ellipse cx={43} cy={44} rx={11} ry={4.5} stroke={accent} strokeWidth={3} />
      <Path d="M41.5 44 V9 H44.5 L68 18 L44.5 27 V44 Z" fill={accent} />
    </Svg>
  );
}
