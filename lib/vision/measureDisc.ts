/**
 * The outline of a ball or a cup, to a fraction of a pixel. The model is an ellipse whose axes are
 * the image's: x counts columns and y rows, with whole numbers at pixel centres. Its edge is where
 * brightness changes fastest along each of a ring of spokes.
 */
import { clamp } from '@/lib/maths/scalar';
import type { LumaImage } from '@/types/camera';
import type { Point } from '@/types/geometry';

export interface Ellipse extends Point {
  radiusXPx: number;
  radiusYPx: number;
}

export interface Disc extends Ellipse {
  /** The mean step across the edge, in grey levels. */
  contrast: number;
  /** The share of the edge that lies on the ellipse: near 1 for a ball, low for a leaf or a shoe. */
  roundness: number;
}

/** How a disc compares with the turf around it. */
export type Shade = 'lighter' | 'darker';

const ROUGH_SPOKES = 16;
const FINE_SPOKES = 32;
/** How far either side of the expected edge a spoke looks, as a share of the radius. */
const ROUGH_REACH = 0.6;
const FINE_REACH = 0.2;
const LEAST_REACH_PX = 2;
/** A lens spreads an edge over about this many pixels each way. */
const EDGE_SPREAD_PX = 2;
/** The blur of a pixel's own width (1/12) and of sampling between pixels (1/6), as a variance. */
const PIXEL_BLUR_PX2 = 0.25;
/** A smaller step in grey levels is the turf's own grain. */
const LEAST_EDGE_STEP = 10;
/** An edge this near the ellipse is on it: a share of the radius, or half a pixel if that is more. */
const ON_EDGE_SHARE = 0.07;
const ON_EDGE_PX = 0.5;
/** The rest of the edge may be hidden by a putter, or shaded to the grey of the turf. */
const LEAST_ROUNDNESS = 0.55;
const LEAST_ROUGH_ROUNDNESS = 0.4;
/** Tufts of grass pass for discs only when both their contrast and their roundness are poor. */
const LEAST_CLARITY = 16;
const FIT_ROUNDS = 6;

interface Edge {
  cos: number;
  sin: number;
  /** From the centre, in radii of the ellipse that was searched. */
  distance: number;
  step: number;
}

/** How surely a disc is one, in grey levels: its contrast, less the share of its edge that is missing. */
export function clarityOf(disc: Disc): number {
  'worklet';
  return disc.contrast * disc.roundness;
}

/** Brightness at one-pixel steps along a line, or null where the line leaves the image. */
function profileAlong(image: LumaImage, from: Point, along: Point, count: number): number[] | null {
  'worklet';
  const { pixels, bytesPerRow, width, height } = image;
  const profile: number[] = [];
  for (let index = 0; index < count; index++) {
    const x = from.x + along.x * index;
    const y = from.y + along.y * index;
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return null;
    const column = x | 0;
    const row = y | 0;
    const at = row * bytesPerRow + column;
    const below = at + bytesPerRow;
    const upper = pixels[at] + (pixels[at + 1] - pixels[at]) * (x - column);
    const lower = pixels[below] + (pixels[below + 1] - pixels[below]) * (x - column);
    profile.push(upper + (lower - upper) * (y - row));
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
  for (let index = steepest - EDGE_SPREAD_PX; index < steepest + EDGE_SPREAD_PX; index++) {
    const fall = sign * (profile[index] - profile[index + 1]);
    if (fall <= 0) continue;
    step += fall;
    moment += fall * (index + 0.5);
  }
  return { at: moment / step, step };
}

function findEdges(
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

/**
 * Fits distance = size + shiftX cos θ + shiftY sin θ + stretch cos 2θ. On evenly spaced spokes those
 * terms are independent, so each is corrected by its own share of the misfits. A stray edge pulls no
 * harder than one that is just off, and stops pulling as the fit closes in.
 */
function fitEllipse(edges: Edge[], near: Ellipse, spokeCount: number): Disc | null {
  'worklet';
  if (edges.length < LEAST_ROUNDNESS * spokeCount) return null;
  const onEdge = Math.max(ON_EDGE_SHARE, ON_EDGE_PX / Math.min(near.radiusXPx, near.radiusYPx));
  let size = 1;
  let shiftX = 0;
  let shiftY = 0;
  let stretch = 0;
  let onEdgeCount = 0;
  let stepSum = 0;
  for (let round = 0; round < FIT_ROUNDS; round++) {
    const tolerance = Math.max(onEdge, ROUGH_REACH / 2 ** round);
    let sizePull = 0;
    let shiftXPull = 0;
    let shiftYPull = 0;
    let stretchPull = 0;
    onEdgeCount = 0;
    stepSum = 0;
    for (let index = 0; index < edges.length; index++) {
      const { cos, sin, distance, step } = edges[index];
      const cos2 = cos * cos - sin * sin;
      const misfit = distance - (size + shiftX * cos + shiftY * sin + stretch * cos2);
      if (Math.abs(misfit) > 2 * tolerance) continue;
      const pull = clamp(misfit, -tolerance, tolerance);
      sizePull += pull;
      shiftXPull += 2 * pull * cos;
      shiftYPull += 2 * pull * sin;
      stretchPull += 2 * pull * cos2;
      if (pull !== misfit) continue;
      onEdgeCount++;
      stepSum += step;
    }
    size += sizePull / edges.length;
    shiftX += shiftXPull / edges.length;
    shiftY += shiftYPull / edges.length;
    stretch += stretchPull / edges.length;
  }
  if (onEdgeCount === 0 || size <= Math.abs(stretch)) return null;
  return {
    x: near.x + shiftX * near.radiusXPx,
    y: near.y + shiftY * near.radiusYPx,
    radiusXPx: (size + stretch) * near.radiusXPx,
    radiusYPx: (size - stretch) * near.radiusYPx,
    contrast: stepSum / onEdgeCount,
    roundness: onEdgeCount / spokeCount,
  };
}

/** The disc whose edge lies within half a radius of `guess`, or null if nothing round does. */
export function measureDisc(image: LumaImage, guess: Ellipse, shade: Shade): Disc | null {
  'worklet';
  const roughEdges = findEdges(image, guess, shade, ROUGH_SPOKES, ROUGH_REACH);
  const rough = fitEllipse(roughEdges, guess, ROUGH_SPOKES);
  if (!rough || rough.contrast < LEAST_CLARITY || rough.roundness < LEAST_ROUGH_ROUNDNESS)
    return null;
  const fineEdges = findEdges(image, rough, shade, FINE_SPOKES, FINE_REACH);
  const fine = fitEllipse(fineEdges, rough, FINE_SPOKES);
  if (!fine || fine.roundness < LEAST_ROUNDNESS || clarityOf(fine) < LEAST_CLARITY) return null;
  return fine;
}
