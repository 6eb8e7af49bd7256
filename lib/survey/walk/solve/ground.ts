/**
 * Points on the turf. A spot that crossed the view further than its stride's plane says is nearer
 * than the plane, and that gives its depth.
 *
 * Points are in the putt's frame, in metres, placed by the ball and cup that their own way saw.
 */
import { turnPoint } from '@/lib/maths/point';
import { rotate } from '@/lib/maths/rotation';
import { subtract } from '@/lib/maths/vector';
import type { Point } from '@/types/geometry';
import { lengthOf, type Way } from './ends';
import { keyPoses, rayPairsOf, type WalkModel } from './model';
import { spotOf, TOLERANCE_PX, trustOf } from './stride';

/** In camera heights. A shorter sweep shows noise, not depth. */
const LEAST_SWEEP = 0.03;

export interface GroundPoint extends Point {
  z: number;
  weight: number;
  /** Which way the phone's right edge pointed when it saw this. */
  phoneRight: Point;
}

/** The way is stretched to `lengthM`, so that both ways' cups coincide. */
export function groundPointsOf(model: WalkModel, way: Way, lengthM: number): GroundPoint[] {
  const [towardX, towardY] = subtract(way.cup.placeM, way.ball.placeM);
  const toPuttRad = Math.atan2(towardX, towardY);
  const stretch = lengthM / lengthOf(way);
  const pairsAt = rayPairsOf(model);
  const poses = keyPoses(model);

  const points: GroundPoint[] = [];
  for (let index = way.fromIndex; index < way.toIndex; index++) {
    const stride = model.strides[index];
    if (!stride) continue;
    const { positionM, heightM } = model.path[index];
    const [lensX, lensY, lensZ] = subtract(positionM, way.ball.placeM);
    const [rightX, rightY] = rotate(poses[index].attitude, [1, 0, 0]);
    const phoneRight = turnPoint({ x: rightX, y: rightY }, toPuttRad);

    for (const pair of pairsAt(index)) {
      const spot = spotOf(pair, stride);
      const sweep = Math.hypot(spot.sweepX, spot.sweepY);
      if (sweep < LEAST_SWEEP) continue;
      const furtherPx = (spot.misfitX * spot.sweepX + spot.misfitY * spot.sweepY) / sweep;
      const dropM = heightM / (spot.nearness + furtherPx / (sweep * spot.scalePx));
      const { x, y } = turnPoint(
        { x: lensX + pair.a.x * dropM, y: lensY + pair.a.y * dropM },
        toPuttRad,
      );
      const weight = sweep * sweep * trustOf(spot, TOLERANCE_PX) ** 2;
      points.push({
        x: x * stretch,
        y: y * stretch,
        z: (lensZ - dropM) * stretch,
        weight,
        phoneRight,
      });
    }
  }
  return points;
}
