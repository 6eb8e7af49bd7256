/**
 * Greens in the putt's frame: the ball at the origin, y toward the cup, x to the golfer's right and
 * z up, in metres. A green that rises to the right makes the ball break left.
 */
import type { Point, Vector3 } from '@/types/geometry';

export interface Green {
  heightM(x: number, y: number): number;
}

/** A green with a cup cut at (0, `lengthM`). */
export interface Putt extends Green {
  lengthM: number;
}

const GRADE_STEP_M = 0.001;

/** dz/dx and dz/dy. */
export function gradeAt({ heightM }: Green, x: number, y: number): Point {
  return {
    x: (heightM(x + GRADE_STEP_M, y) - heightM(x - GRADE_STEP_M, y)) / (2 * GRADE_STEP_M),
    y: (heightM(x, y + GRADE_STEP_M) - heightM(x, y - GRADE_STEP_M)) / (2 * GRADE_STEP_M),
  };
}

/** The point `aboveM` over the turf at a spot. */
export function overTurf(green: Green, { x, y }: Point, aboveM = 0): Vector3 {
  return [x, y, green.heightM(x, y) + aboveM];
}

export function planePutt(lengthM: number, gradeXPct: number, gradeYPct = 0): Putt {
  return { lengthM, heightM: (x, y) => (gradeXPct * x + gradeYPct * y) / 100 };
}

export const PUTTS = {
  rightToLeft: planePutt(3, 2),
  short: planePutt(1.2, -2.5, -1),
  /** Leans 2.5% to the left at the ball, and 1.5% to the right at the cup. */
  doubleBreaker: {
    lengthM: 10,
    heightM: (x, y) => x * (0.005 + 0.02 * Math.cos((Math.PI * y) / 10)),
  },
  /** Climbs a 16 cm step halfway, across a 1% lean to the right. */
  tier: {
    lengthM: 7,
    heightM: (x, y) => 0.08 * (Math.tanh(y - 3.5) + Math.tanh(3.5)) - 0.01 * x,
  },
  nearlyFlat: planePutt(3, 0.05),
  tooShort: planePutt(0.3, 2),
  tooLong: planePutt(33, 1),
} satisfies Record<string, Putt>;
