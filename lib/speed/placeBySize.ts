/**
 * A ball's place from one sighting: its centre gives a ray, and its known size a rough range.
 * Places are in metres from the camera, with z up and an arbitrary heading.
 */
import { BALL_RADIUS_M } from '@/lib/constants';
import { rotate } from '@/lib/maths/rotation';
import { scale } from '@/lib/maths/vector';
import { pixelToRay } from '@/lib/vision/lens';
import type { Intrinsics } from '@/types/camera';
import type { Rotation, Vector3 } from '@/types/geometry';
import type { Sighting } from './sighting';

export function placeBySize(run: Sighting[], lens: Intrinsics, attitude: Rotation): Vector3[] {
  return run.map((sighting) => {
    const ray = pixelToRay(sighting, lens);
    // A flat sensor stretches a ball sideways as it moves to the side of the picture.
    const stretch = Math.hypot(1, ray[0]);
    return rotate(attitude, scale(ray, (stretch * lens.fy * BALL_RADIUS_M) / sighting.radiusPx));
  });
}
