/**
 * A disc's edge is where brightness changes fastest along each of a ring of spokes.
 * Positions are in pixels: x counts columns and y rows, with whole numbers at pixel centres.
 */
import type { LumaImage } from '@/types/camera';
import type { Point } from '@/types/geometry';

export interface Ellipse extends Point {
  radiusXPx: number;
  radiusYPx: number;
}

/** How a disc compares with the turf around it. */
export type Shade = 'lighter' | 'darker';

export interface Edge {
  cos: number;
  sin: number;
  /** From the centre, in radii of the ellipse that was searched. */
  distance: number;
  step: number;
}

const LEAST_REACH_PX = 2;
/** A lens spreads an edge over about this many pixels each way. */
const EDGE_SPREAD_PX = 2;
/** The blur of a pixel's own width (1/12) and of sampling between pixels (1/6), as a variance. */
const PIXEL_BLUR_PX2 = 0.25;
/** A smaller step in grey levels is the turf's own grain. */
const LEAST_EDGE_STEP = 10;

/** Brightness at one-pixel steps along a line, or null where the line leaves the image. */
function profileAlong(image: LumaImage, from: Point, along: Point, count: number): number[] | null {
  'worklet';
  const { pixels, bytesPerRow, width, height } = image;
  const { x: fromX, y: fromY } = from;
  const { x: stepX, y: stepY } = along;
  const toX = fromX + stepX * (count - 1);
  const toY = fromY + stepY * (count - 1);
  const isInside =
    Math.min(fromX, toX, fromY, toY) >= 0 &&
    Math.max(fromX, toX) < width - 1 &&
    Math.max(fromY, toY) < height - 1;
  if (!isInside) return null;

  const profile = new Array<number>(count);
  for (let index = 0; index < count; index++) {
    const x = fromX + stepX * index;
    const y = fromY + stepY * index;
    const column = x | 0;
    const row = y | 0;
    const at = row * bytesPerRow + column;
    const upperLeft = pixels[at];
    const lowerLeft = pixels[at + bytesPerRow];
    const upper = upperLeft + (pixels[at + 1] - upperLeft) * (x - column);
    const lower = lowerLeft + (pixels[at + bytesPerRow + 1] - lowerLeft) * (x - column);
    profile[index] = upper + (lower - upper) * (y - row);
  }
  return profile;
}

/** Where a profile falls fastest (or rises, for a `sign` of -1), and by how much in all. */
function steepestFall(profile: number[], sign: number): { at: number; step: number } {
  'worklet';
  let steepest = EDGE_SPREAD_PX;
  let mostFall = -Infinity;
  for (let index = EDGE_SPREAD_PX; index < profile.length - EDGE_SPREAD_PX; index++) {
    const fall = sign * (profile[index - 1] - profile[index + 1]);
    if (fall > mostFall) {
      mostFall = fall;
      steepest = index;
    }
  }
  let step = 0;
  let moment = 0;
  let weightSum = 0;
  for (let index = steepest - EDGE_SPREAD_PX; index < steepest + EDGE_SPREAD_PX; index++) {
    const fall = sign * (profile[index] - profile[index + 1]);
    if (fall <= 0) continue;
    step += fall;
    // Less than half the steepest slope is the ball's own shading, which would draw the edge inward.
    const weight = Math.max(0, fall - mostFall / 4);
    moment += weight * (index + 0.5);
    weightSum += weight;
  }
  return { at: moment / weightSum, step };
}

/** The edges on a ring of spokes, each looked for within `reach` radii of the ellipse `near`. */
export function findEdges(
  image: LumaImage,
  near: Ellipse,
  shade: Shade,
  spokeCount: number,
  reach: number,
): Edge[] {
  'worklet';
  // Blur draws a curved edge inward, which matters for a far ball.
  const shrinkagePx = PIXEL_BLUR_PX2 / (2 * near.radiusYPx);
  const edges: Edge[] = [];
  for (let spoke = 0; spoke < spokeCount; spoke++) {
    const cos = Math.cos((2 * Math.PI * spoke) / spokeCount);
    const sin = Math.sin((2 * Math.PI * spoke) / spokeCount);
    const radiusPx = Math.hypot(near.radiusXPx * cos, near.radiusYPx * sin);
    const along = { x: (near.radiusXPx * cos) / radiusPx, y: (near.radiusYPx * sin) / radiusPx };
    const marginPx = Math.max(LEAST_REACH_PX, Math.round(reach * radiusPx)) + EDGE_SPREAD_PX;
    const startPx = radiusPx - marginPx;
    const from = { x: near.x + along.x * startPx, y: near.y + along.y * startPx };
    const profile = profileAlong(image, from, along, 2 * marginPx + 1);
    if (!profile) continue;
    const { at, step } = steepestFall(profile, shade === 'lighter' ? 1 : -1);
    if (step < LEAST_EDGE_STEP) continue;
    edges.push({ cos, sin, distance: (startPx + at + shrinkagePx) / radiusPx, step });
  }
  return edges;
}
