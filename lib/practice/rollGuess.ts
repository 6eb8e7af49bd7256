/**
 * What the golfer's own aim would have done at the read's pace, in metres in the putt's frame.
 *
 * A ball over the cup's centre drops at up to about 1.63 m/s. That limit falls with the square of
 * the ball's distance from the centre, to nothing at the rim.
 */
import { CUP_RADIUS_M } from '@/lib/constants';
import { distanceBetween } from '@/lib/maths/point';
import { clamp, interpolate } from '@/lib/maths/scalar';
import { rollPutt } from '@/lib/putt/rollPutt';
import type { Point } from '@/types/geometry';
import type { PathPoint, SolvedPutt } from '@/types/read';

const FASTEST_DROP_MPS = 1.63;

export interface RolledGuess {
  aimOffsetCm: number;
  /** Ends in the cup, or where the ball stops. */
  path: Point[];
  isHoled: boolean;
}

function nearestOnStep(from: Point, to: Point, target: Point): Point {
  const along = (target.x - from.x) * (to.x - from.x) + (target.y - from.y) * (to.y - from.y);
  const share = clamp(along / distanceBetween(from, to) ** 2, 0, 1);
  return { x: interpolate(from.x, to.x, share), y: interpolate(from.y, to.y, share) };
}

function dropsBetween(from: PathPoint, to: PathPoint, cup: Point): boolean {
  const offCentreShare = distanceBetween(nearestOnStep(from, to, cup), cup) / CUP_RADIUS_M;
  const speedMps = distanceBetween(from, to) / (to.timeS - from.timeS);
  return speedMps < FASTEST_DROP_MPS * (1 - offCentreShare ** 2);
}

export function rollGuess({ survey, solution }: SolvedPutt, aimOffsetCm: number): RolledGuess {
  const cup = { x: 0, y: survey.lengthM };
  const path = rollPutt(survey, solution, aimOffsetCm);
  const dropIndex = path.findIndex(
    (to, index) => index > 0 && dropsBetween(path[index - 1], to, cup),
  );
  if (dropIndex === -1) return { aimOffsetCm, path, isHoled: false };
  return { aimOffsetCm, path: [...path.slice(0, dropIndex), cup], isHoled: true };
}
