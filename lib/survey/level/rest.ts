/**
 * A rest is one laying of the phone on the grass. Legs chain rests together, so each has a place and a
 * heading in the level axes of the chain's first rest. Only differences between rests mean anything.
 */
import { turnPoint } from '@/lib/maths/point';
import { compose, noRotation } from '@/lib/maths/rotation';
import type { Point, Rotation, Vector3 } from '@/types/geometry';
import type { Leg } from './leg';

export interface Pose {
  placeM: Point;
  /** Where the top edge points. */
  headingRad: number;
  /** From the phone's axes to those it had at the first rest, by the gyroscope alone. */
  attitude: Rotation;
  /** The sum of the legs' squared doubts. */
  varianceM2: number;
}

export interface Rest extends Pose {
  /** In the phone's axes, with its own offset still in. */
  forceMps2: Vector3;
}

export const FIRST_POSE: Pose = {
  placeM: { x: 0, y: 0 },
  headingRad: 0,
  attitude: noRotation(),
  varianceM2: 0,
};

export function poseAfter(from: Pose, leg: Leg): Pose {
  const moveM = turnPoint(leg.moveM, from.headingRad);
  return {
    placeM: { x: from.placeM.x + moveM.x, y: from.placeM.y + moveM.y },
    headingRad: from.headingRad + leg.turnRad,
    attitude: compose(from.attitude, leg.rotation),
    varianceM2: from.varianceM2 + leg.doubtM ** 2,
  };
}

/** The same rest, as if the chain had begun at the earlier pose `origin`. */
export function seenFrom(origin: Pose, rest: Rest): Rest {
  const moveM = { x: rest.placeM.x - origin.placeM.x, y: rest.placeM.y - origin.placeM.y };
  return {
    ...rest,
    placeM: turnPoint(moveM, -origin.headingRad),
    headingRad: rest.headingRad - origin.headingRad,
    varianceM2: rest.varianceM2 - origin.varianceM2,
  };
}
