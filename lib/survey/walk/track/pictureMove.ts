/**
 * How the whole picture moved between two frames: a shift, and a zoom and turn about its centre.
 * Places are in pixels, with x the column and y the row. A positive turn takes x toward y.
 */
import { meanPoint } from '@/lib/maths/point';
import type { Point, Size } from '@/types/geometry';

export interface PictureMove {
  shiftX: number;
  shiftY: number;
  /** The logarithm of the magnification, so that zooms add up as turns do. */
  zoom: number;
  turnRad: number;
}

export interface Hop {
  from: Point;
  to: Point;
}

export function noMove(): PictureMove {
  'worklet';
  return { shiftX: 0, shiftY: 0, zoom: 0, turnRad: 0 };
}

/** The same movement, kept up for `share` of the time. */
export function scaleMove(move: PictureMove, share: number): PictureMove {
  'worklet';
  return {
    shiftX: move.shiftX * share,
    shiftY: move.shiftY * share,
    zoom: move.zoom * share,
    turnRad: move.turnRad * share,
  };
}

export function movePoint(point: Point, move: PictureMove, picture: Size): Point {
  'worklet';
  const cos = Math.exp(move.zoom) * Math.cos(move.turnRad);
  const sin = Math.exp(move.zoom) * Math.sin(move.turnRad);
  const x = point.x - picture.width / 2;
  const y = point.y - picture.height / 2;
  return {
    x: picture.width / 2 + move.shiftX + cos * x - sin * y,
    y: picture.height / 2 + move.shiftY + sin * x + cos * y,
  };
}

/** The move that fits two or more hops best, by least squares. */
export function fitPictureMove(hops: Hop[], picture: Size): PictureMove {
  'worklet';
  const before = meanPoint(hops.map((hop) => hop.from));
  const after = meanPoint(hops.map((hop) => hop.to));
  let spread = 0;
  let along = 0;
  let across = 0;
  for (const { from, to } of hops) {
    const fromX = from.x - before.x;
    const fromY = from.y - before.y;
    spread += fromX * fromX + fromY * fromY;
    along += fromX * (to.x - after.x) + fromY * (to.y - after.y);
    across += fromX * (to.y - after.y) - fromY * (to.x - after.x);
  }
  const zoom = Math.log(Math.hypot(along, across) / spread);
  const turnRad = Math.atan2(across, along);
  const unshifted = movePoint(before, { shiftX: 0, shiftY: 0, zoom, turnRad }, picture);
  return { shiftX: after.x - unshifted.x, shiftY: after.y - unshifted.y, zoom, turnRad };
}
