/**
 * Turns a pixel into a level ray: the world's (x, y) for each unit that the ray drops, from where the
 * lens was at the frame's middle row. After this step the phone's tilt and turn no longer matter.
 *
 * - The lens has a focal length, and bends a ray r focal lengths off centre by 1 + distortion × r².
 * - Rows are exposed one after another over `readoutS`, while the phone turns and travels.
 *   Travel shifts near turf more than far: without that, a climb reads as a side slope. It includes
 *   the phone's acceleration: without that, each start and stop reads as a ridge.
 * - A stabiliser slides the picture against `stabiliserShare` of the recent tilt.
 * - The camera sits slightly tilted from the sensors, about the phone's x and y.
 */
import { RAD_PER_DEG } from '@/lib/constants';
import { compose, rotate, rotationBy } from '@/lib/maths/rotation';
import { clamp, interpolate } from '@/lib/maths/scalar';
import { addScaled } from '@/lib/maths/vector';
import { lensOf, pixelToRay } from '@/lib/vision/lens';
import type { WalkCalibration, WalkCamera } from '@/types/calibration';
import type { FrameInfo } from '@/types/camera';
import type { Point, Vector3 } from '@/types/geometry';
import type { Facing, Reckoning } from './reckon';

/** Misfits are counted in the tracker's pixels, of which a frame is about this many wide. */
const TRACKER_WIDTH_PX = 320;

/** The lens runs out of travel at about this tilt, as it does when a tilted phone is turned round. */
const STABILISER_REACH_RAD = 1.7 * RAD_PER_DEG;

/** Midway among phones, so that the fit has least far to go. */
const USUAL_CAMERA = {
  distortion: 0,
  readoutS: 0.02,
  stabiliserShare: 0.4,
  tiltXRad: 0,
  tiltYRad: 0,
};

export interface Camera extends WalkCamera {
  /** A frame's time plus this is the sensors' time at its middle row. */
  clockOffsetS: number;
}

export interface LevelRay extends Point {
  /** How many of the tracker's pixels one unit of the ray spans, where it was seen. */
  scalePx: number;
}

/** One key frame's moment. */
export interface Exposure {
  /** On the camera's clock. */
  timeS: number;
  /** The lens's velocity and acceleration, each over its height above the turf. */
  travelPerS: Vector3;
  travelPerS2: Vector3;
  /** Of the turf in view, in the world's axes. */
  grade: Point;
}

/** The world's direction for the picture's centre, and its change for a unit of the phone's x and y. */
interface RowView {
  centre: Vector3;
  perX: Vector3;
  perY: Vector3;
}

export function guessCamera(frame: FrameInfo, known: WalkCalibration | null): WalkCamera {
  const focalLengthInWidths = lensOf(frame).fx / frame.width;
  if (!known) return { ...USUAL_CAMERA, focalLengthInWidths };
  return frame.intrinsics ? { ...known.camera, focalLengthInWidths } : known.camera;
}

/** How far a stabiliser that cancelled all of the recent tilt would slide each ray, in the phone's axes. */
export function fullSlide({ recentTurnRad }: Facing): Vector3 {
  return [
    clamp(recentTurnRad[1], -STABILISER_REACH_RAD, STABILISER_REACH_RAD),
    clamp(-recentTurnRad[0], -STABILISER_REACH_RAD, STABILISER_REACH_RAD),
    0,
  ];
}

function rowViewAt(timeS: number, camera: Camera, reckoning: Reckoning): RowView {
  const facing = reckoning.facingAt(timeS + camera.clockOffsetS);
  const toWorld = compose(facing.attitude, rotationBy([camera.tiltXRad, camera.tiltYRad, 0]));
  return {
    centre: rotate(toWorld, addScaled([0, 0, -1], fullSlide(facing), camera.stabiliserShare)),
    perX: rotate(toWorld, [1, 0, 0]),
    perY: rotate(toWorld, [0, 1, 0]),
  };
}

function levelIn({ centre, perX, perY }: RowView, x: number, y: number): Point {
  const drop = -(centre[2] + perX[2] * x + perY[2] * y);
  return {
    x: (centre[0] + perX[0] * x + perY[0] * y) / drop,
    y: (centre[1] + perX[1] * x + perY[1] * y) / drop,
  };
}

export function levelRays(
  pixels: Point[],
  { timeS, travelPerS, travelPerS2, grade }: Exposure,
  frame: FrameInfo,
  camera: Camera,
  reckoning: Reckoning,
): LevelRay[] {
  const focalLengthPx = camera.focalLengthInWidths * frame.width;
  const lens = { ...lensOf(frame), fx: focalLengthPx, fy: focalLengthPx };
  const firstRow = rowViewAt(timeS - camera.readoutS / 2, camera, reckoning);
  const middleRow = rowViewAt(timeS, camera, reckoning);
  const lastRow = rowViewAt(timeS + camera.readoutS / 2, camera, reckoning);

  return pixels.map((pixel) => {
    const straight = pixelToRay(pixel, lens);
    const bend = 1 + camera.distortion * (straight[0] * straight[0] + straight[1] * straight[1]);
    const x = straight[0] * bend;
    const y = straight[1] * bend;

    const rowShare = pixel.y / frame.height - 0.5;
    const atMiddle = levelIn(middleRow, x, y);
    const atEdge = levelIn(rowShare < 0 ? firstRow : lastRow, x, y);
    const edgeShare = 2 * Math.abs(rowShare);

    const sinceMiddleS = rowShare * camera.readoutS;
    const nearness = 1 + grade.x * atMiddle.x + grade.y * atMiddle.y;
    const byVelocity = nearness * sinceMiddleS;
    const byAcceleration = (byVelocity * sinceMiddleS) / 2;
    const movedX = travelPerS[0] * byVelocity + travelPerS2[0] * byAcceleration;
    const movedY = travelPerS[1] * byVelocity + travelPerS2[1] * byAcceleration;
    const risen = 1 + travelPerS[2] * byVelocity + travelPerS2[2] * byAcceleration;
    return {
      x: interpolate(atMiddle.x, atEdge.x, edgeShare) * risen + movedX,
      y: interpolate(atMiddle.y, atEdge.y, edgeShare) * risen + movedY,
      scalePx: (camera.focalLengthInWidths * TRACKER_WIDTH_PX) / (bend * bend),
    };
  });
}
