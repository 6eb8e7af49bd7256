/** The phone held flat over the turf, from the ball to the cup and back. */
import { clamp, interpolate } from '@/lib/maths/scalar';
import { mixHolds, type Hold } from '../pose';
import type { Setup } from '../setup';
import { ease, hump, inHand, onPutt, stay, type Move, type Routine } from './moves';

const PHONE_HEIGHT_M = 1.05;
const WALKING_MPS = 0.9;
const RUNNING_MPS = 3.5;
const SPEEDING_UP_S = 1;
const TURNING_S = 2.2;
const TILTED_RAD = 0.75;
const BESIDE_LINE_M = 0.35;
const DETOUR_M = 0.9;
/** With the flagstick in, the phone can't be right over the cup. */
const CLEAR_OF_FLAGSTICK_M = 0.07;
const LENS_COVERED_FROM_S = 1;

/** How far right of the line the phone is, `y` metres from the ball. Short putts leave less room. */
function asideM({ path, putt: { lengthM }, hasFlagstick }: Setup, y: number): number {
  const steppingAsideM = Math.min(1.2, lengthM / 2);
  const pathM = {
    onLine: 0,
    beside: BESIDE_LINE_M * ease(y / steppingAsideM) * ease((lengthM - y) / steppingAsideM),
    detour: DETOUR_M * hump(y / lengthM),
  }[path];
  const clearanceM = hasFlagstick ? CLEAR_OF_FLAGSTICK_M * ease(y / lengthM) : 0;
  return pathM * Math.min(lengthM / 3, 1) + clearanceM;
}

function overPath(setup: Setup, y: number, headingRad: number): Hold {
  return inHand(setup.putt, { x: asideM(setup, y), y }, PHONE_HEIGHT_M, { headingRad });
}

/** The integral of `ease`: the time's worth of full speed that a walker has covered. */
function coveredS(elapsedS: number): number {
  const s = clamp(elapsedS / SPEEDING_UP_S, 0, 1);
  return SPEEDING_UP_S * s ** 4 * (2.5 - 3 * s + s * s) + Math.max(elapsedS - SPEEDING_UP_S, 0);
}

function walk(setup: Setup, words: string, way: 'out' | 'back'): Move {
  const { lengthM } = setup.putt;
  const [fromY, toY, headingRad] = way === 'out' ? [0, lengthM, 0] : [lengthM, 0, Math.PI];
  const isRunning = setup.handling === 'running';
  const slowsAtS = lengthM / (isRunning ? RUNNING_MPS : WALKING_MPS);
  return {
    words,
    durationS: slowsAtS + SPEEDING_UP_S,
    holdAt(elapsedS) {
      const share = (coveredS(elapsedS) - coveredS(elapsedS - slowsAtS)) / slowsAtS;
      const pace = ease(elapsedS / SPEEDING_UP_S) - ease((elapsedS - slowsAtS) / SPEEDING_UP_S);
      return {
        ...overPath(setup, interpolate(fromY, toY, share), headingRad),
        pitchRad: setup.handling === 'tilted' ? TILTED_RAD * pace : 0,
        stride: isRunning ? 3 * pace : pace,
      };
    },
  };
}

export function holdOverBall(setup: Setup): Routine {
  return onPutt(setup, [stay('Stepping up to the ball', overPath(setup, 0, 0))], 'At the ball');
}

export function walkOut(setup: Setup): Routine {
  const overCup = overPath(setup, setup.putt.lengthM, 0);
  const moves = [walk(setup, 'Walking to the cup', 'out'), stay('Steadying the phone', overCup)];
  return {
    ...onPutt(setup, moves, 'At the cup'),
    isLensCoveredAt: (elapsedS) =>
      elapsedS >= LENS_COVERED_FROM_S && elapsedS < LENS_COVERED_FROM_S + setup.lensCoveredS,
  };
}

export function walkBack(setup: Setup): Routine {
  const facingOut = overPath(setup, setup.putt.lengthM, 0);
  const facingBack = overPath(setup, setup.putt.lengthM, Math.PI);
  const turn: Move = {
    words: 'Turning round',
    durationS: TURNING_S,
    holdAt: (elapsedS) => mixHolds(facingOut, facingBack, ease(elapsedS / TURNING_S)),
  };
  const moves = [
    turn,
    stay('Turning round', facingBack, 1),
    walk(setup, 'Walking back to the ball', 'back'),
    stay('Steadying the phone', overPath(setup, 0, Math.PI)),
  ];
  return onPutt(setup, moves, 'Back at the ball');
}
