/**
 * The lens of a phone that reports none. A wrong focal length stretches the run along the camera's
 * axis, which points down at it, so the run seems to slope: too long by a share e, and its grade
 * falls by e sin p cos p for a pitch p. Greens are nearly level, so that measures the focal length.
 * A true slope misleads it, but the opposite way on the roll back. The phone's own error of tilt
 * misleads it the same way both times, so the expected lens keeps a say.
 */
import { linearRegression } from 'simple-statistics';
import { rotate } from '@/lib/maths/rotation';
import { centredLens, lensOf } from '@/lib/vision/lens';
import type { WalkCamera } from '@/types/calibration';
import type { FrameInfo, Intrinsics } from '@/types/camera';
import type { Rotation } from '@/types/geometry';
import { distancesAlongM } from './alongRun';
import { placeBySize } from './placeBySize';
import type { Sighting } from './sighting';

/** How far out the focal length that this starts from may be, as a share of it. */
const USUAL_LENS_DOUBT = 0.1;
const WALKED_LENS_DOUBT = 0.02;
/**
 * The grade that a run may show through the right lens: 1% of its own, 1.4% from the accelerometer's
 * offset and 1% from how the camera is mounted, in quadrature.
 */
const GRADE_DOUBT = 0.02;
const STEPS = 3;

export function levellingLens(
  run: Sighting[],
  frame: FrameInfo,
  attitude: Rotation,
  walkCamera?: WalkCamera,
): Intrinsics {
  const expectedPx = lensOf(frame, walkCamera).fy;
  const caution = (GRADE_DOUBT / (walkCamera ? WALKED_LENS_DOUBT : USUAL_LENS_DOUBT)) ** 2;
  const [axisX, axisY, axisZ] = rotate(attitude, [0, 0, -1]);
  const leverage = -axisZ * Math.hypot(axisX, axisY);

  let excess = 0;
  for (let step = 0; step < STEPS; step++) {
    const places = placeBySize(run, centredLens(frame, expectedPx * Math.exp(excess)), attitude);
    const profile = distancesAlongM(places).map((alongM, index) => [alongM, places[index][2]]);
    const grade = linearRegression(profile).m;
    excess += (leverage * grade - caution * excess) / (leverage ** 2 + caution);
  }
  return centredLens(frame, expectedPx * Math.exp(excess));
}
