/** How the phone is being carried: which way is up in its own axes, and how hard it is bounced. */
import { GRAVITY_MPS2 } from '@/lib/constants';
import { interpolate } from '@/lib/maths/scalar';
import { addScaled, cross, magnitude, mix, normalise, scale } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';

/** Longer than a pace, so that footfalls average out. */
const SETTLING_S = 1;

export interface Handling {
  /** A unit vector: (0, 0, 1) when the phone is flat. */
  up: Vector3;
  /** How far the force's size is from gravity's, on average. */
  bounceMps2: number;
}

export function startHandling({ forceMps2 }: MotionSample): Handling {
  return { up: magnitude(forceMps2) > 0 ? normalise(forceMps2) : [0, 0, 1], bounceMps2: 0 };
}

/** The gyroscope moves "up" at once, and the accelerometer draws it slowly back to the truth. */
export function advanceHandling(handling: Handling, sample: MotionSample, stepS: number): Handling {
  const { forceMps2, rateRadPerS } = sample;
  const share = Math.min(1, stepS / SETTLING_S);
  const turned = addScaled(handling.up, cross(handling.up, rateRadPerS), stepS);
  const joltMps2 = Math.abs(magnitude(forceMps2) - GRAVITY_MPS2);
  return {
    up: normalise(mix(turned, scale(forceMps2, 1 / GRAVITY_MPS2), share)),
    bounceMps2: interpolate(handling.bounceMps2, joltMps2, share),
  };
}
