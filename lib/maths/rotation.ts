/**
 * Right-handed rotations as unit quaternions, on gl-matrix. Angles are in radians.
 * An attitude is the rotation that takes a vector from the phone's axes to the world's, where z is up.
 */
import { quat, vec3 } from 'gl-matrix';
import type { Rotation, Vector3 } from '@/types/geometry';
import { cross, dot, magnitude, scale } from './vector';

export function noRotation(): Rotation {
  return [0, 0, 0, 1];
}

/** The rotation about `turnRad` by its length. */
export function rotationBy(turnRad: Vector3): Rotation {
  const rotation = noRotation();
  const angleRad = magnitude(turnRad);
  if (angleRad > 0) quat.setAxisAngle(rotation, scale(turnRad, 1 / angleRad), angleRad);
  return rotation;
}

/**
 * The shortest rotation that turns the direction of `from` into that of `to`, which must not be its
 * exact opposite. gl-matrix's own rounds anything under 0.08° to nothing, and that is a 0.14% slope.
 */
export function rotationBetween(from: Vector3, to: Vector3): Rotation {
  const rotation: Rotation = [...cross(from, to), magnitude(from) * magnitude(to) + dot(from, to)];
  quat.normalize(rotation, rotation);
  return rotation;
}

/** The rotation that applies `inner` first, then `outer`. */
export function compose(outer: Rotation, inner: Rotation): Rotation {
  const rotation = noRotation();
  quat.multiply(rotation, outer, inner);
  return rotation;
}

export function invert([x, y, z, w]: Rotation): Rotation {
  return [-x, -y, -z, w];
}

export function rotate(rotation: Rotation, vector: Vector3): Vector3 {
  const rotated: Vector3 = [0, 0, 0];
  vec3.transformQuat(rotated, vector, rotation);
  return rotated;
}
