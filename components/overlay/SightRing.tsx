import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/components/ui/theme';
import type { Point, Size } from '@/types/geometry';

const REACH = 40;
const RING =
  'M-22 0 a22 22 0 0 0 44 0 a22 22 0 0 0 -44 0 M-34 0 h20 M14 0 h20 M0 -34 v20 M0 14 v20';

/** High enough to stay clear of the tallest panel. */
export function ringCentre({ width, height }: Size): Point {
  return { x: width / 2, y: 0.3 * height };
}

/** For pointing the phone at the ball or the cup, in place of tapping them. */
export function SightRing({ preview }: { preview: Size }): ReactNode {
  const palette = usePalette();
  const { x, y } = ringCentre(preview);
  return (
    <Svg
      width={2 * REACH}
      height={2 * REACH}
      viewBox={`${-REACH} ${-REACH} ${2 * REACH} ${2 * REACH}`}
      style={{ position: 'absolute', left: x - REACH, top: y - REACH }}
    >
      <Path d={RING} fill="none" stroke={palette.page} strokeWidth={5} strokeLinecap="round" />
      <Path d={RING} fill="none" stroke={palette.highlight} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
