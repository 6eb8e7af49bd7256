import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { LevelState } from '@/lib/survey/level/capture';
import type { Inks } from './inks';
import { PhoneShape } from './PhoneShape';

const GREEN =
  'M150 3 C222 0 272 36 270 96 C269 132 288 160 286 202 C283 266 220 299 148 297 C76 295 22 262 26 204 C28 170 44 150 34 112 C18 50 76 6 150 3 Z';
const CONTOURS = 'M35 116 C100 124 170 96 269 84 M27 198 C110 206 190 178 280 160';

/** The putt from above, with the phone beside the line at the ball, on the way and at the cup. */
export function PuttPicture({ state, inks }: { state: LevelState; inks: Inks }): ReactNode {
  const beside = { x: 178, scale: 0.56, inks };
  return (
    <>
      <G stroke={inks.line} strokeLinecap="round" strokeLinejoin="round">
        <Path d={GREEN} fill={inks.line} fillOpacity={0.1} strokeOpacity={0.5} strokeWidth={1.5} />
        <Path d={CONTOURS} fill="none" strokeOpacity={0.25} />
        <Path d="M126 218 V86" strokeWidth={3} strokeDasharray="0.1 10" />
        <Circle cx={126} cy={66} r={12} fill={inks.ground} strokeWidth={2.5} />
        <Path d="M126 66 V20 L100 29 L126 38" fill={inks.line} strokeWidth={2.5} />
        <Circle cx={126} cy={238} r={9} fill={inks.ball} strokeWidth={1.5} />
      </G>
      {state.step === 'ball' ? (
        <PhoneShape kind="next" y={238} {...beside} scale={0.72} />
      ) : (
        <>
          <PhoneShape kind="taken" y={238} {...beside} />
          <PhoneShape kind={state.restCount > 1 ? 'taken' : 'optional'} y={152} {...beside} />
          <PhoneShape kind="next" y={66} {...beside} />
        </>
      )}
    </>
  );
}
