/**
 * A homography carries each point of flat ground from one picture of it to another, however the
 * camera moved or its stabiliser slid between them. Points are in pixels.
 */
import { mat3 } from 'gl-matrix';
import { mean, median, rootMeanSquare } from 'simple-statistics';
import { LeastSquares } from '@/lib/maths/leastSquares';
import type { Point } from '@/types/geometry';

/** A 3 × 3 matrix on (x, y, 1), column by column as gl-matrix keeps it. */
export type Homography = number[];

/** One spot of ground in two pictures. */
export interface PointPair {
  from: Point;
  to: Point;
}

/** Four pairs fix a homography, so it takes more to show that they agree. */
export const LEAST_PAIRS = 7;

/** Each round halves the say of a pair that is this far out, so that wrong pairs fade away. */
const TOLERANCES_PX = [16, 4, 1, 0.5];
const AGREEMENT_PX = 2;
/** A faint pull toward a plain shift, for pairs that cover only a strip of the picture. */
const SHIFT_ONLY_WEIGHT = 1e-4;

function shiftBy({ x, y }: Point): Homography {
  return [1, 0, 0, 0, 1, 0, x, y, 1];
}

export function applyHomography(matrix: Homography, { x, y }: Point): Point {
  'worklet';
  const divisor = matrix[2] * x + matrix[5] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[3] * y + matrix[6]) / divisor,
    y: (matrix[1] * x + matrix[4] * y + matrix[7]) / divisor,
  };
}

export function invertHomography(homography: Homography): Homography {
  const inverse = homography.slice();
  mat3.invert(inverse, homography);
  return inverse;
}

/** The homography that applies `inner` first, then `outer`. */
export function composeHomographies(outer: Homography, inner: Homography): Homography {
  const both = outer.slice();
  mat3.multiply(both, outer, inner);
  return both;
}

function misfitPx(homography: Homography, { from, to }: PointPair): number {
  const carried = applyHomography(homography, from);
  return Math.hypot(carried.x - to.x, carried.y - to.y);
}

/** Moves points to about the unit circle, where the fit's equations are well balanced. */
function normaliserOf(points: Point[]): Homography {
  const x = mean(points.map((point) => point.x));
  const y = mean(points.map((point) => point.y));
  const spread = rootMeanSquare(points.map((point) => Math.hypot(point.x - x, point.y - y)));
  return [1 / spread, 0, 0, 0, 1 / spread, 0, -x / spread, -y / spread, 1];
}

function fitWeighted(
  pairs: PointPair[],
  weights: number[],
  normaliser: Homography,
): Homography | null {
  const fit = new LeastSquares(8);
  [1, 0, 0, 0, 1, 0].forEach((value, unknown) => fit.holdNear(unknown, value, SHIFT_ONLY_WEIGHT));
  pairs.forEach((pair, index) => {
    const { x, y } = applyHomography(normaliser, pair.from);
    const to = applyHomography(normaliser, pair.to);
    fit.addEquation([x, 0, -x * to.x, y, 0, -y * to.x, 1, 0], to.x, weights[index]);
    fit.addEquation([0, x, -x * to.y, 0, y, -y * to.y, 0, 1], to.y, weights[index]);
  });
  const unknowns = fit.solve();
  if (!unknowns) return null;
  const fromPixels = composeHomographies([...unknowns, 1], normaliser);
  return composeHomographies(invertHomography(normaliser), fromPixels);
}

/** The homography from each `from` to its `to`, ignoring stray pairs. Null unless most agree. */
export function fitHomography(pairs: PointPair[]): Homography | null {
  if (pairs.length < LEAST_PAIRS) return null;
  const normaliser = normaliserOf(pairs.map(({ from }) => from));
  let homography = shiftBy({
    x: median(pairs.map(({ from, to }) => to.x - from.x)),
    y: median(pairs.map(({ from, to }) => to.y - from.y)),
  });
  for (const tolerancePx of TOLERANCES_PX) {
    const weights = pairs.map((pair) => 1 / (1 + (misfitPx(homography, pair) / tolerancePx) ** 2));
    const better = fitWeighted(pairs, weights, normaliser);
    if (!better) return null;
    homography = better;
  }
  const agreeing = pairs.filter((pair) => misfitPx(homography, pair) < AGREEMENT_PX);
  return agreeing.length >= Math.max(LEAST_PAIRS, pairs.length / 2) ? homography : null;
}
