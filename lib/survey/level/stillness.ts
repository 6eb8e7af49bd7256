/** Tells a phone that lies on the ground from one in a hand, and reads the force that it feels there. */
import { median } from 'simple-statistics';
import { magnitude, meanVector, subtract } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';

/** Several times a lying phone's noise, yet a hand stays under it for only a moment. */
const STILL_RATE_RAD_PER_S = 0.03;

/** A force this far from a rest's median is a jolt: the landing, a tap on the screen or a footfall. */
const JOLT_MPS2 = 0.25;

export function isStill({ rateRadPerS }: MotionSample): boolean {
  return magnitude(rateRadPerS) < STILL_RATE_RAD_PER_S;
}

export function withoutJolts(samples: MotionSample[]): MotionSample[] {
  const medianOn = (axis: number): number =>
    median(samples.map(({ forceMps2 }) => forceMps2[axis]));
  const usualMps2: Vector3 = [medianOn(0), medianOn(1), medianOn(2)];
  return samples.filter(({ forceMps2 }) => magnitude(subtract(forceMps2, usualMps2)) < JOLT_MPS2);
}

export function meanForce(samples: MotionSample[]): Vector3 {
  return meanVector(samples.map(({ forceMps2 }) => forceMps2));
}
