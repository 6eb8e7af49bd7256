/** A ball as one frame showed it, in that frame's pixels or carried over the turf into another's. */
import { distanceBetween } from '@/lib/maths/point';
import { applyHomography, type Homography } from '@/lib/vision/homography';
import type { Point } from '@/types/geometry';
import type { BallSize } from './glare';

export interface Sighting extends Point, BallSize {
  timeS: number;
}

/** Its two sides are carried, so that its size changes as that of the turf under it does. */
export function carrySighting(homography: Homography, sighting: Sighting): Sighting {
  const { timeS, x, y, radiusPx, radiusDoubtPx } = sighting;
  const right = applyHomography(homography, { x, y: y - radiusPx });
  const left = applyHomography(homography, { x, y: y + radiusPx });
  return {
    timeS,
    x: (left.x + right.x) / 2,
    y: (left.y + right.y) / 2,
    radiusPx: distanceBetween(left, right) / 2,
    radiusDoubtPx,
  };
}

/** How far `other` is from `ball` in the picture. In the ball's radii, it suits any range or frame. */
export function radiiBetween(ball: Sighting, other: Point): number {
  return distanceBetween(ball, other) / ball.radiusPx;
}

export function latestOf(path: Sighting[]): Sighting {
  return path[path.length - 1];
}
