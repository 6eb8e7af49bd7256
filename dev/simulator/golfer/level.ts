/** The phone laid on the grass: to calibrate it, and for a level read. */
import { turnPoint } from '@/lib/maths/point';
import type { Point } from '@/types/geometry';
import { flawsOf } from '../flaws';
import { gradeAt, overTurf } from '../green';
import type { Hold } from '../pose';
import type { Setup } from '../setup';
import { carry, onPutt, stay, type Routine } from './moves';

const CALIBRATION_SPOT = { x: -0.6, y: -0.5 };
const BESIDE_LINE_M = 0.1;
const LONGEST_LEG_M = 3;
const LENS_HEIGHT_M = 0.002;
const SPOT_REST_S = 2;

export function onGrass(setup: Setup, spot: Point, headingRad = 0): Hold {
  const grade = turnPoint(gradeAt(setup.putt, spot.x, spot.y), -headingRad);
  const { bumpPitchRad, bumpRollRad } = flawsOf(setup);
  const pitchRad = Math.atan(grade.y);
  const rollRad = -Math.atan(grade.x * Math.cos(pitchRad));
  return {
    positionM: overTurf(setup.putt, spot, LENS_HEIGHT_M),
    headingRad,
    pitchRad: pitchRad + bumpPitchRad,
    rollRad: rollRad + (setup.handling === 'faceDown' ? Math.PI : bumpRollRad),
    tremble: setup.handling === 'restless' ? 4 : 0,
    stride: 0,
  };
}

/** One of four rests on the same spot, each a half turn from the last. */
export function calibrationRest(setup: Setup, rest: 1 | 2 | 3 | 4): Routine {
  const hold = onGrass(setup, CALIBRATION_SPOT, rest % 2 === 1 ? 0 : Math.PI);
  const words = rest === 1 ? 'Laying the phone down' : 'Turning the phone round';
  return onPutt(setup, [stay(words, hold)], `Resting, ${rest} of 4`);
}

export function layAtBall(setup: Setup): Routine {
  const hold = onGrass(setup, { x: BESIDE_LINE_M, y: 0 });
  return onPutt(setup, [stay('Laying the phone by the ball', hold)], 'At the ball');
}

/** Goes to the cup in equal legs, with a rest after each. */
export function layToCup(setup: Setup): Routine {
  const { lengthM } = setup.putt;
  const legs = Math.ceil(lengthM / LONGEST_LEG_M);
  const restAfter = (leg: number): Hold =>
    onGrass(setup, { x: BESIDE_LINE_M, y: (lengthM * leg) / legs });
  const moves = Array.from({ length: legs }, (_, leg) => {
    const [from, to] = [restAfter(leg), restAfter(leg + 1)];
    return leg + 1 < legs
      ? [
          carry('Walking to the next spot', () => from, to),
          stay('Resting on the way', to, SPOT_REST_S),
        ]
      : [carry('Walking to the cup', () => from, to), stay('Letting the phone settle', to)];
  });
  return onPutt(setup, moves.flat(), 'At the cup');
}
