/**
 * The camera as a pinhole, between pixels of a frame and rays in the phone's axes.
 *
 * A pixel's x is its column and y its row, with the first pixel's centre at (0, 0). Columns run to
 * the phone's bottom edge (-y), rows to its left edge (-x), and the camera looks along -z.
 */
import type { WalkCamera } from '@/types/calibration';
import type { FrameInfo, Intrinsics } from '@/types/camera';
import type { Point, Size, Vector3 } from '@/types/geometry';

/** A phone's main camera is close to a 26 mm lens on 35 mm film, cropped to 4:3 and so 34.6 mm wide. */
const USUAL_FOCAL_LENGTH_IN_WIDTHS = 26 / 34.6;

/** A lens of this focal length, centred on the frame. */
export function centredLens({ width, height }: Size, focalLengthPx: number): Intrinsics {
  'worklet';
  return { fx: focalLengthPx, fy: focalLengthPx, cx: (width - 1) / 2, cy: (height - 1) / 2 };
}

/** The lens that the phone reports, or else the one a walk measured, or else a guess good to 10%. */
export function lensOf(frame: Omit<FrameInfo, 'timeS'>, measured?: WalkCamera): Intrinsics {
  'worklet';
  const focalLengthInWidths = measured?.focalLengthInWidths ?? USUAL_FOCAL_LENGTH_IN_WIDTHS;
  return frame.intrinsics ?? centredLens(frame, focalLengthInWidths * frame.width);
}

/** The ray through a pixel, scaled so that its z is -1. */
export function pixelToRay(pixel: Point, lens: Intrinsics): Vector3 {
  'worklet';
  return [(lens.cy - pixel.y) / lens.fy, (lens.cx - pixel.x) / lens.fx, -1];
}

/** Where a ray of any length meets the frame's plane. Null where it points behind the camera. */
export function rayToPixel(ray: Vector3, lens: Intrinsics): Point | null {
  'worklet';
  const depth = -ray[2];
  if (depth <= 0) return null;
  return { x: lens.cx - (lens.fx * ray[1]) / depth, y: lens.cy - (lens.fy * ray[0]) / depth };
}
