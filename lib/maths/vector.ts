/** Arithmetic on 3-vectors, in whatever axes and units the caller uses. Nothing is changed in place. */
import type { Vector3 } from '@/types/geometry';

export function add(a: Vector3, b: Vector3): Vector3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtract(a: Vector3, b: Vector3): Vector3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scale(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** `a` plus `factor` times `b`. */
export function addScaled(a: Vector3, b: Vector3, factor: number): Vector3 {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function dot(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector3, b: Vector3): Vector3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function magnitude(vector: Vector3): number {
  return Math.sqrt(dot(vector, vector));
}

export function normalise(vector: Vector3): Vector3 {
  return scale(vector, 1 / magnitude(vector));
}

/** The point `share` of the way from `from` to `to`. */
export function mix(from: Vector3, to: Vector3, share: number): Vector3 {
  return addScaled(from, subtract(to, from), share);
}

export function meanVector(vectors: Vector3[]): Vector3 {
  return scale(vectors.reduce(add), 1 / vectors.length);
}
