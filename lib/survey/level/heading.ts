/** Directions on level ground, seen from above. A heading is radians anticlockwise from +y. */
import { vec2 } from 'gl-matrix';
import type { Point } from '@/types/geometry';

export function headingOf({ x, y }: Point): number {
  return Math.atan2(-x, y);
}

/** Turns a place or a grade anticlockwise about the origin. */
export function turned({ x, y }: Point, angleRad: number): Point {
  const result = vec2.rotate([0, 0], [x, y], [0, 0], angleRad);
  return { x: result[0], y: result[1] };
}
