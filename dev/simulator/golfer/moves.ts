/** The parts that routines are made of. Every move starts and ends with no speed or acceleration. */
import { clamp } from '@/lib/maths/scalar';
import { add, magnitude, subtract } from '@/lib/maths/vector';
import type { Point } from '@/types/geometry';
import { overTurf, type Green } from '../green';
import { mixHolds, type Hold } from '../pose';
import { puttProps, type Shape } from '../props';
import type { Setup } from '../setup';

export interface Move {
  /** What the golfer is doing, for the dev panel. */
  words: string;
  durationS: number;
  holdAt(elapsedS: number): Hold;
}

/** What the golfer does for one prompt. The last move is a stay, which lasts until the next. */
export interface Routine {
  moves: Move[];
  /** Shown once the moves are over, when it is time to tap. */
  doneWords: string;
  green: Green;
  /** `elapsedS` is negative while the golfer is still getting into place. */
  propsAt(elapsedS: number): Shape[];
  isLensCoveredAt?(elapsedS: number): boolean;
}

/** A golfer keeps still for a little over the second that the app asks for. */
const STEADY_S = 1.4;

/** Rises from 0 to 1 as `share` does, with no jump in slope or curvature at either end. */
export function ease(share: number): number {
  const s = clamp(share, 0, 1);
  return s * s * s * (10 - 15 * s + 6 * s * s);
}

/** Rises from 0 to 1 and falls back, as smoothly. */
export function hump(share: number): number {
  const arch = 4 * clamp(share, 0, 1) * (1 - clamp(share, 0, 1));
  return arch * arch * arch;
}

/** In a standing golfer's hand, `heightM` over a spot. It is flat unless `changes` say otherwise. */
export function inHand(
  green: Green,
  spot: Point,
  heightM: number,
  changes: Partial<Hold> = {},
): Hold {
  const positionM = overTurf(green, spot, heightM);
  return { positionM, headingRad: 0, pitchRad: 0, rollRad: 0, tremble: 1, stride: 0, ...changes };
}

export function stay(words: string, hold: Hold, durationS = STEADY_S): Move {
  return { words, durationS, holdAt: () => hold };
}

/** Takes the phone in an arc from wherever it is, and however it is moving, to a new hold. */
export function carry(words: string, from: Move['holdAt'], to: Hold): Move {
  const distanceM = magnitude(subtract(to.positionM, from(0).positionM));
  const durationS = 1.3 + 1.2 * Math.sqrt(distanceM);
  const liftM = Math.min(0.06 + 0.15 * distanceM, 0.5);
  return {
    words,
    durationS,
    holdAt(elapsedS) {
      const hold = mixHolds(from(elapsedS), to, ease(elapsedS / durationS));
      const aloft = hump(elapsedS / durationS);
      return {
        ...hold,
        positionM: add(hold.positionM, [0, 0, liftM * aloft]),
        pitchRad: hold.pitchRad + 0.35 * aloft,
        // The hand shakes the phone from the moment it takes hold, well before it has moved it far.
        tremble: hold.tremble + 2 * ease(elapsedS / 0.15) * ease((durationS - elapsedS) / 0.15),
        stride: hold.stride + aloft * Math.min(distanceM / 3, 1),
      };
    },
  };
}

/** A routine on the chosen putt, where nothing moves but the golfer. */
export function onPutt(setup: Setup, moves: Move[], doneWords: string): Routine {
  const props = puttProps(setup);
  return { moves, doneWords, green: setup.putt, propsAt: () => props };
}
