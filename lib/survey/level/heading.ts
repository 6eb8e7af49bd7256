import type { Point } from '@/types/geometry';

/** The direction of a level move, seen from above, in radians anticlockwise from +y. */
export function headingOf({ x, y }: Point): number {
  return Math.atan2(-x, y);
}
