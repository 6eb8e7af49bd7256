import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { LevelState } from '@/lib/survey/level/capture';
import type { Inks } from './inks';
import { PhoneShape } from './PhoneShape';

const QUARTER_RING = 'M162 12.5 A138 138 0 0 1 287.5 138';
const TURN_ARROW = 'M201 69 A96 96 0 0 1 201 231 M207 213 L201 231 L220 233';

/** The phone on its spot, in a ring that gains a quarter with each rest. */
export function CalibrationPicture({ state, inks }: { state: LevelState; inks: Inks }): ReactNode {
  const { phone, restCount } = state;
  return (
    <>
      <Circle cx={150} cy={150} r={124} fill={inks.line} fillOpacity={0.1} />
      <G fill="none" stroke={inks.line} strokeLinecap="round" strokeLinejoin="round">
        {[0, 90, 180, 270].map((degrees, rest) => (
          <Path
            key={degrees}
            d={QUARTER_RING}
            transform={`rotate(${degrees} 150 150)`}
            strokeWidth={rest < restCount ? 12 : 2}
          />
        ))}
        {restCount > 0 && (
          <G strokeWidth={4}>
            <Path d={TURN_ARROW} />
            <Path d={TURN_ARROW} transform="rotate(180 150 150)" />
          </G>
        )}
      </G>
      <PhoneShape
        kind={phone === 'taken' ? 'taken' : 'next'}
        x={150}
        y={150}
        scale={1.2}
        inks={inks}
      />
    </>
  );
}
