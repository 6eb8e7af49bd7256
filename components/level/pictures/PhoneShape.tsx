import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { Inks } from './inks';

const ARROW = 'M0 22 V-20 M-13 -7 L0 -20 L13 -7';
const TICK = 'M-15 2 L-4 13 L16 -12';

interface Props {
  /** `next` is where to lay it now, `taken` a rest that has counted, and `optional` one that may follow. */
  kind: 'next' | 'taken' | 'optional';
  x: number;
  y: number;
  scale: number;
  inks: Inks;
}

/** A phone seen from above, centred on `x` and `y`, with its top edge up the picture. */
export function PhoneShape({ kind, x, y, scale, inks }: Props): ReactNode {
  const isTaken = kind === 'taken';
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect
        x={-30}
        y={-58}
        width={60}
        height={116}
        rx={12}
        fill={isTaken ? inks.line : inks.ground}
        stroke={inks.line}
        strokeWidth={(kind === 'optional' ? 1.5 : 2.5) / scale}
        strokeDasharray={kind === 'optional' ? '7 11' : undefined}
      />
      {kind !== 'optional' && (
        <Path
          d={`M-7 -47 H7 ${isTaken ? TICK : ARROW}`}
          fill="none"
          stroke={isTaken ? inks.ground : inks.line}
          strokeWidth={5}
        />
      )}
    </G>
  );
}
