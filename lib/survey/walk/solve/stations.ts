/**
 * The shape of the turf at one place along the putt: a quadratic through the points near it, with
 * weights that taper to nothing. All is in the putt's frame, in metres, and grades are rise over run.
 */
import { LeastSquares } from '@/lib/maths/leastSquares';
import { meanPoint } from '@/lib/maths/point';
import type { Point } from '@/types/geometry';
import type { GroundPoint } from './ground';

/** Along the line. A green's shape changes little within this, and it holds hundreds of points. */
const REACH_M = 0.7;
const LEAST_POINTS = 30;
/** Holds the curvature to nothing where the points are too few to show it. Hundreds outweigh it. */
const FLATNESS_WEIGHT = 1e-4;

export interface Station extends Point {
  z: number;
  grade: Point;
  /** The change of each grade for a metre to the right. */
  gradeChangePerM: Point;
  /** The mean direction of the phone's right edge. It is near zero where two ways cancel. */
  phoneRight: Point;
}

/** It stands in the middle of the turf that was seen, which may be beside the line. */
export function fitStation(points: GroundPoint[], y: number): Station | null {
  const near = points.filter((point) => Math.abs(point.y - y) < REACH_M);
  if (near.length < LEAST_POINTS) return null;
  const weights = near.map((point) => point.weight * (1 - ((point.y - y) / REACH_M) ** 2) ** 2);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const meanOf = (pick: (point: GroundPoint) => number): number =>
    near.reduce((sum, point, index) => sum + weights[index] * pick(point), 0) / totalWeight;

  const x = meanOf((point) => point.x);
  const fit = new LeastSquares(6);
  near.forEach((point, index) => {
    const right = point.x - x;
    const ahead = point.y - y;
    const terms = [1, right, ahead, (right * right) / 2, right * ahead, (ahead * ahead) / 2];
    fit.addEquation(terms, point.z, weights[index]);
  });
  for (const curvature of [3, 4, 5]) fit.holdNear(curvature, 0, FLATNESS_WEIGHT);
  const shape = fit.solve();
  if (!shape) return null;

  const [z, gradeX, gradeY, camber, twist] = shape;
  return {
    x,
    y,
    z,
    grade: { x: gradeX, y: gradeY },
    gradeChangePerM: { x: camber, y: twist },
    phoneRight: {
      x: meanOf((point) => point.phoneRight.x),
      y: meanOf((point) => point.phoneRight.y),
    },
  };
}

/** Both ways count the same, so that whatever error turned round with the phone cancels. */
export function meanStation(stations: Station[]): Station {
  return {
    ...meanPoint(stations),
    z: stations.reduce((sum, { z }) => sum + z, 0) / stations.length,
    grade: meanPoint(stations.map(({ grade }) => grade)),
    gradeChangePerM: meanPoint(stations.map(({ gradeChangePerM }) => gradeChangePerM)),
    phoneRight: meanPoint(stations.map(({ phoneRight }) => phoneRight)),
  };
}

/** The grade level with a station, at any x. */
export function gradeAt({ x, grade, gradeChangePerM }: Station, atX: number): Point {
  return { x: grade.x + gradeChangePerM.x * (atX - x), y: grade.y + gradeChangePerM.y * (atX - x) };
}
