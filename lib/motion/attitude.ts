/**
 * The phone's attitude: the rotation from its own axes to a world whose z is up.
 * It is carried by the gyroscope alone, because a phone's fused tilt is about 1° out while walking.
 */
import { compose, rotationBetween, rotationBy } from '@/lib/maths/rotation';
import { add, scale } from '@/lib/maths/vector';
import type { Rotation, Vector3 } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';

const UP: Vector3 = [0, 0, 1];

/** The attitude of a still phone that feels this force. Its heading is arbitrary. */
export function attitudeAtRest(forceMps2: Vector3): Rotation {
  return rotationBetween(forceMps2, UP);
}

/** Carries the attitude at one sample on to the next, at their mean turn rate. */
export function advanceAttitude(
  attitude: Rotation,
  from: MotionSample,
  to: MotionSample,
): Rotation {
  const turnRad = scale(add(from.rateRadPerS, to.rateRadPerS), (to.timeS - from.timeS) / 2);
  return compose(attitude, rotationBy(turnRad));
}
