/** Arithmetic on points of a plane, in whatever units the caller uses. All are worklets. */
import type { Point } from '@/types/geometry';
import { interpolate } from './scalar';

export function distanceBetween(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function meanPoint(points: Point[]): Point {
  'worklet';
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Turned about the origin. A positive angle takes x toward y. */
export function turnPoint({ x, y }: Point, angleRad: number): Point {
  'worklet';
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return { x: cos * x - sin * y, y: sin * x + cos * y };
}

/** The point `share` of the way from `from` to `to`. */
export function mixPoints(from: Point, to: Point, share: number): Point {
  'worklet';
  return { x: interpolate(from.x, to.x, share), y: interpolate(from.y, to.y, share) };
}
