import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Polyline } from 'react-native-svg';
import { PALETTES, usePalette } from '@/components/ui/theme';
import type { Point } from '@/types/geometry';
import { toMap, toPolyline, type MapView } from './mapView';

/** A narrower range lies under the aim's lozenge, whose shape its ticks would only spoil. */
const NARROWEST_RANGE = 22;

export interface DrawnLine {
  path: Point[];
  aimOffsetCm: number;
}

interface Props extends DrawnLine {
  view: MapView;
  lengthM: number;
  /** Dotted and hollow, to set the golfer's own line apart from the read's, and ended by its ball. */
  isSecond?: boolean;
}

/** The ball's curve, its start line, and the lozenge to aim at. */
export function PuttingLine({ view, path, aimOffsetCm, lengthM, isSecond }: Props): ReactNode {
  const palette = usePalette();
  const colour = isSecond ? palette.info : palette.accent;
  const aim = toMap(view, { x: aimOffsetCm / 100, y: lengthM });
  const finish = toMap(view, path[path.length - 1]);
  return (
    <G fill="none" stroke={colour} strokeLinecap="round" strokeLinejoin="round">
      <Line x1={view.origin.x} y1={view.origin.y} x2={aim.x} y2={aim.y} strokeDasharray="3 6" />
      <Polyline points={toPolyline(view, path)} stroke={palette.card} strokeWidth={8} />
      <Polyline
        points={toPolyline(view, path)}
        strokeWidth={3.5}
        strokeDasharray={isSecond ? '0.1 7' : undefined}
      />
      {isSecond && <Circle cx={finish.x} cy={finish.y} r={5} fill={colour} />}
      <Path
        d={`M${aim.x} ${aim.y - 8} l8 8 l-8 8 l-8 -8 z`}
        fill={isSecond ? palette.card : colour}
        strokeWidth={2}
      />
    </G>
  );
}

/** A bar with a tick at each end, across the points where the true aim may lie. */
export function AimRange({ left, right }: { left: Point; right: Point }): ReactNode {
  const palette = usePalette();
  if (right.x - left.x < NARROWEST_RANGE) return null;
  return (
    <Path
      d={`M${left.x} ${left.y - 5} v10 m0 -5 H${right.x} m0 -5 v10`}
      fill="none"
      stroke={palette.accent}
      strokeWidth={1.5}
    />
  );
}

export function CupAndFlag({ at: { x, y } }: { at: Point }): ReactNode {
  const palette = usePalette();
  return (
    <G stroke={palette.text} strokeWidth={1.5} strokeLinejoin="round">
      <Circle cx={x} cy={y} r={8} fill={PALETTES.dark.page} />
      <Path d={`M${x} ${y} v-38 l18 7 l-18 7`} fill={palette.text} />
    </G>
  );
}
