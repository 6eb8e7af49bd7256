/**
 * A stride is the camera's move from one key frame to the next, with the plane of turf under it.
 * A spot of turf with level rays a and b in the two frames obeys
 *
 *     a - b' = (1 + grade · a) × (move.xy + move.z × b'),    where b' is b turned by a small yaw.
 *
 * The first bracket is the spot's nearness: the camera's height over the spot's depth. The second is
 * its sweep: how far it would cross the view at the camera's own height. Moves are in camera heights,
 * in the world's axes, and misfits are in the tracker's pixels.
 */
import { median } from 'simple-statistics';
import { LeastSquares } from '@/lib/maths/leastSquares';
import { meanPoint } from '@/lib/maths/point';
import { add } from '@/lib/maths/vector';
import type { Point, Vector3 } from '@/types/geometry';
import type { LevelRay } from './camera';

/** About how well a patch is followed from one key frame to the next. */
export const TRACK_NOISE_PX = 0.1;
/** A track this far out counts half. A stride that has no earlier fit starts more loosely. */
export const TOLERANCE_PX = 0.5;
const FIRST_TOLERANCES_PX = [3, 1];
/** A camera that stands still sees no grade, so it is held loosely near level. */
const USUAL_GRADE = 0.03;

/** The unknowns, in order: the move's x, y and z, the yaw, and the grade's x and y. */
const STRIDE_UNKNOWNS = 6;
export const YAW_UNKNOWN = 3;

export interface Stride {
  move: Vector3;
  /** The turn that the gyroscope missed. It is near zero when the camera is known well. */
  yawRad: number;
  grade: Point;
  /** The level ray to the middle of its turf, from the first of its key frames. */
  middle: Point;
}

/** One spot of turf, as two neighbouring key frames saw it. */
export interface RayPair {
  a: LevelRay;
  b: LevelRay;
}

/** How one spot sits with a stride. */
export interface Spot {
  nearness: number;
  sweepX: number;
  sweepY: number;
  misfitX: number;
  misfitY: number;
  scalePx: number;
}

export function spotOf({ a, b }: RayPair, { move, yawRad, grade }: Stride): Spot {
  const turnedX = b.x - yawRad * b.y;
  const turnedY = b.y + yawRad * b.x;
  const nearness = 1 + grade.x * a.x + grade.y * a.y;
  const sweepX = move[0] + move[2] * turnedX;
  const sweepY = move[1] + move[2] * turnedY;
  const scalePx = (a.scalePx + b.scalePx) / 2;
  const misfitX = scalePx * (a.x - turnedX - nearness * sweepX);
  const misfitY = scalePx * (a.y - turnedY - nearness * sweepY);
  return { nearness, sweepX, sweepY, misfitX, misfitY, scalePx };
}

/** Near 1 for a spot that fits, and near 0 for a stray one. */
export function trustOf({ misfitX, misfitY }: Spot, tolerancePx: number): number {
  return 1 / (1 + (misfitX * misfitX + misfitY * misfitY) / (tolerancePx * tolerancePx));
}

/** How much of a spot's misfit in the direction (x, y) one unit of each unknown would explain. */
export function strideTerms({ a, b }: RayPair, spot: Spot, x: number, y: number): number[] {
  const movePx = spot.scalePx * spot.nearness;
  const sweepPx = spot.scalePx * (spot.sweepX * x + spot.sweepY * y);
  const yawPx = spot.scalePx * (b.x * y - b.y * x);
  return [
    movePx * x,
    movePx * y,
    movePx * (b.x * x + b.y * y),
    yawPx,
    sweepPx * a.x,
    sweepPx * a.y,
  ];
}

/** A fit for changes to a stride, and to any further unknowns, where a good track has weight 1. */
export function startStrideFit({ grade }: Stride, furtherUnknowns: number): LeastSquares {
  const fit = new LeastSquares(STRIDE_UNKNOWNS + furtherUnknowns);
  fit.holdNear(YAW_UNKNOWN + 1, -grade.x, (TRACK_NOISE_PX / USUAL_GRADE) ** 2);
  fit.holdNear(YAW_UNKNOWN + 2, -grade.y, (TRACK_NOISE_PX / USUAL_GRADE) ** 2);
  return fit;
}

function improve(stride: Stride, pairs: RayPair[], tolerancePx: number): Stride {
  const fit = startStrideFit(stride, 0);
  for (const pair of pairs) {
    const spot = spotOf(pair, stride);
    const trust = trustOf(spot, tolerancePx);
    fit.addEquation(strideTerms(pair, spot, 1, 0), spot.misfitX, trust);
    fit.addEquation(strideTerms(pair, spot, 0, 1), spot.misfitY, trust);
  }
  const changes = fit.solve();
  if (!changes) return stride;
  const [moveX, moveY, moveZ, yawRad, gradeX, gradeY] = changes;
  return {
    ...stride,
    move: add(stride.move, [moveX, moveY, moveZ]),
    yawRad: stride.yawRad + yawRad,
    grade: { x: stride.grade.x + gradeX, y: stride.grade.y + gradeY },
  };
}

function guessStride(pairs: RayPair[]): Omit<Stride, 'middle'> {
  const moveX = median(pairs.map(({ a, b }) => a.x - b.x));
  const moveY = median(pairs.map(({ a, b }) => a.y - b.y));
  return { move: [moveX, moveY, 0], yawRad: 0, grade: { x: 0, y: 0 } };
}

/** A few Gauss-Newton steps, from the stride's earlier fit if it has one. */
export function fitStride(pairs: RayPair[], earlier: Stride | null): Stride {
  const middle = meanPoint(pairs.map(({ a }) => a));
  return (earlier ? [TOLERANCE_PX] : FIRST_TOLERANCES_PX).reduce(
    (stride, tolerancePx) => improve(stride, pairs, tolerancePx),
    { ...(earlier ?? guessStride(pairs)), middle },
  );
}
