/**
 * Tells a double breaker from its path, in the putt's frame. The ball's heading grows as it turns
 * right. So a putt breaks left and then right where the heading dips below both its first and its last.
 */
import { RAD_PER_DEG } from '@/lib/constants';
import type { Point } from '@/types/geometry';

/** About what 0.7% of side slope does over the first half of a putt. A survey's noise does less. */
const LEAST_TURN_RAD = 1.5 * RAD_PER_DEG;

type Side = 'left' | 'right';

/** The ways that the ball turns, in order. Null where it doesn't turn both ways. */
export function doubleBreakOf(path: Point[]): [first: Side, second: Side] | null {
  const headingsRad = path
    .slice(1)
    .map(({ x, y }, index) => Math.atan2(x - path[index].x, y - path[index].y));
  const lastRad = headingsRad[headingsRad.length - 1];
  const endsRad = [headingsRad[0], lastRad];
  const leftwardRad = Math.min(...endsRad) - Math.min(...headingsRad);
  const rightwardRad = Math.max(...headingsRad) - Math.max(...endsRad);

  // A tier straightens a ball as it speeds it up. That is no second break, since it ends with the tier.
  const endsTurningRight = lastRad > headingsRad[headingsRad.length - 2];
  if (endsTurningRight) return leftwardRad > LEAST_TURN_RAD ? ['left', 'right'] : null;
  return rightwardRad > LEAST_TURN_RAD ? ['right', 'left'] : null;
}
