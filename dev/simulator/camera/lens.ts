/**
 * A pinhole camera during one frame. Columns run to the phone's bottom edge (device -y), rows to its
 * left edge (device -x), and it looks along device -z. Whole coordinates are pixels' centres.
 */
import { RAD_PER_DEG } from '@/lib/constants';
import { invert, rotate } from '@/lib/maths/rotation';
import { clamp } from '@/lib/maths/scalar';
import { meanVector, subtract } from '@/lib/maths/vector';
import type { Intrinsics } from '@/types/camera';
import type { Point, Size, Vector3 } from '@/types/geometry';
import type { Pose } from '../pose';
import type { Setup } from '../setup';

export interface Lens extends Size {
  /** Without the stabiliser's slide, which a phone does not report. */
  intrinsics: Intrinsics;
  /** The pose when a row was exposed. */
  poseAtRow(row: number): Pose;
  /** The direction that a pixel looks in, in the phone's axes, with a depth of 1. */
  rayThrough(column: number, row: number): Vector3;
  /** Where a point of the putt's frame appears (x is the column), or null if it is not in front. */
  project(pointM: Vector3): Point | null;
}

/** About 65° across the frame's long side, as on a phone's main camera. */
const FOCAL_WIDTHS = 0.78;
const READOUT_S = 0.018;
const NEAREST_M = 0.15;
const STABILISER = { share: 0.9, memoryS: 0.25, reachRad: 1.5 * RAD_PER_DEG, samples: 24 };

/** A stabiliser slides the picture so as to keep looking where the camera has lately pointed. */
function stabiliserSlideRad(poseAt: (timeS: number) => Pose, timeS: number): Point {
  const { share, memoryS, reachRad, samples } = STABILISER;
  const recentLooks = Array.from({ length: samples }, (_, index) => {
    // Spaced so that their plain mean is one that fades with age.
    const agoS = -memoryS * Math.log((index + 0.5) / samples);
    return rotate(poseAt(timeS - agoS).attitude, [0, 0, -1]);
  });
  const look = rotate(invert(poseAt(timeS).attitude), meanVector(recentLooks));
  return {
    x: clamp(share * look[1], -reachRad, reachRad),
    y: clamp(share * look[0], -reachRad, reachRad),
  };
}

/** The lens for the frame whose middle row is exposed at `timeS`. */
export function lensAt(setup: Setup, poseAt: (timeS: number) => Pose, timeS: number): Lens {
  const width = Math.round(setup.frameSize.width * setup.frameScale);
  const height = Math.round(setup.frameSize.height * setup.frameScale);
  const focal = FOCAL_WIDTHS * width;
  const intrinsics = { fx: focal, fy: focal, cx: (width - 1) / 2, cy: (height - 1) / 2 };
  const slideRad = setup.hasStabiliser ? stabiliserSlideRad(poseAt, timeS) : { x: 0, y: 0 };
  const centre = { x: intrinsics.cx + focal * slideRad.x, y: intrinsics.cy + focal * slideRad.y };
  const readoutS = setup.hasRollingShutter ? READOUT_S : 0;

  const posesByRow: Pose[] = [];
  function poseAtRow(row: number): Pose {
    const wholeRow = Math.round(clamp(row, 0, 2 * height));
    return (posesByRow[wholeRow] ??= poseAt(timeS + readoutS * (wholeRow / height - 0.5)));
  }

  function projectFrom({ positionM, attitude }: Pose, pointM: Vector3): Point | null {
    const seen = rotate(invert(attitude), subtract(pointM, positionM));
    const depthM = -seen[2];
    if (depthM < NEAREST_M) return null;
    return { x: centre.x - (focal * seen[1]) / depthM, y: centre.y - (focal * seen[0]) / depthM };
  }

  return {
    width,
    height,
    intrinsics,
    poseAtRow,
    rayThrough: (column, row) => [(centre.y - row) / focal, (centre.x - column) / focal, -1],
    project(pointM) {
      const roughly = projectFrom(poseAtRow(height / 2), pointM);
      return roughly && projectFrom(poseAtRow(roughly.y), pointM);
    },
  };
}
