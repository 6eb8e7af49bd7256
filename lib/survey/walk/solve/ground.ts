/**
 * Points on the turf. A spot that crossed the view further than its stride's plane says is nearer
 * than the plane, and that gives its depth.
 *
 * Points are in the putt's frame, in metres, placed by the ball and cup that their own way saw.
 */
import { turnPoint } from '@/lib/maths/point';
import { rotate } from '@/lib/maths/rotation';
import { scale, subtract } from '@/lib/maths/vector';
import type { Point } from '@/types/geometry';
import { lengthOf, type Way } from './ends';
import { keyPoses, rayPairsOf, type WalkModel } from './model';
import { spotOf, TOLERANCE_PX, trustOf } from './stride';
import type { Work } from './work';

/** In camera heights. A shorter sweep shows noise, not depth. */
const LEAST_SWEEP = 0.03;

export interface GroundPoint extends Point {
  z: number;
  weight: number;
  /** Which way the phone's right edge pointed when it saw this. */
  phoneRight: Point;
}

/** The way is stretched to `lengthM`, so that both ways' cups coincide. Progress is of the whole walk. */
export function* groundPointsOf(model: WalkModel, way: Way, lengthM: number): Work<GroundPoint[]> {
  const [towardX, towardY] = subtract(way.cup.placeM, way.ball.placeM);
  const toPuttRad = Math.atan2(towardX, towardY);
  const stretch = lengthM / lengthOf(way);
  const pairsAt = rayPairsOf(model);
  const poses = keyPoses(model);

  const points: GroundPoint[] = [];
  for (let index = way.fromIndex; index < way.toIndex; index++) {
    const stride = model.strides[index];
    if (!stride) continue;
    const lens = model.path[index];
    const heightM = lens.heightM * stretch;
    const [lensX, lensY, lensZ] = scale(subtract(lens.positionM, way.ball.placeM), stretch);
    const [rightX, rightY] = rotate(poses[index].attitude, [1, 0, 0]);
    const phoneRight = turnPoint({ x: rightX, y: rightY }, toPuttRad);

    for (const pair of pairsAt(index)) {
      const spot = spotOf(pair, stride);
      const sweep = Math.hypot(spot.sweepX, spot.sweepY);
      if (sweep < LEAST_SWEEP) continue;
      const furtherPx = (spot.misfitX * spot.sweepX + spot.misfitY * spot.sweepY) / sweep;
      // The point keeps its place on the plane. Moved along its ray, noise would look like a ridge.
      const dropM = heightM / spot.nearness;
      const abovePlaneM = (dropM * furtherPx) / (sweep * spot.scalePx);
      const place = { x: lensX + pair.a.x * dropM, y: lensY + pair.a.y * dropM };
      const { x, y } = turnPoint(place, toPuttRad);
      const weight = (sweep * trustOf(spot, TOLERANCE_PX)) ** 2;
      points.push({ x, y, z: lensZ - dropM + abovePlaneM, weight, phoneRight });
    }
    yield (index + 1) / model.strides.length;
  }
  return points;
}
