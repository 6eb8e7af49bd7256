/** From metres in the putt's frame to points of the preview. These are worklets, for the UI thread. */
import { rayToPixel } from '@/lib/vision/lens';
import { frameToView, pointsPerPixel } from '@/lib/vision/preview';
import type { Intrinsics } from '@/types/camera';
import type { Point, Size, Vector3 } from '@/types/geometry';
import type { Placement } from './placePutt';

/** Anything nearer the lens's own plane is far outside the picture. */
const LEAST_DEPTH_M = 0.1;

/** Where a putt lies before the camera at one moment. */
export interface PuttView {
  placement: Placement;
  lens: Intrinsics;
  frameSize: Size;
}

export interface ViewPoint extends Point {
  /** How large things look at its distance. */
  pointsPerM: number;
}

/** Null for a point that is beside or behind the phone. */
export function project(pointM: Vector3, view: PuttView, preview: Size): ViewPoint | null {
  'worklet';
  const { lens, frameSize } = view;
  const { originM, right, forward, up } = view.placement;
  const along = (axis: number): number =>
    originM[axis] + pointM[0] * right[axis] + pointM[1] * forward[axis] + pointM[2] * up[axis];
  const depthM = -along(2);
  const pixel = rayToPixel([along(0), along(1), -depthM], lens);
  if (!pixel || depthM < LEAST_DEPTH_M) return null;
  const { x, y } = frameToView(pixel, frameSize, preview);
  return { x, y, pointsPerM: (lens.fy / depthM) * pointsPerPixel(frameSize, preview) };
}
