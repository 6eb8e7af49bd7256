/**
 * The outline of a ball or a cup, to a fraction of a pixel. The model is an ellipse whose axes are
 * the image's, in pixels: x counts columns and y rows.
 */
import { clamp } from '@/lib/maths/scalar';
import type { LumaImage } from '@/types/camera';
import { findEdges, type Edge, type Ellipse, type Shade } from './findEdges';

export interface Disc extends Ellipse {
  /** The mean step across the edge, in grey levels. */
  contrast: number;
  /** The share of the edge that lies on the ellipse: near 1 for a ball, low for a leaf or a shoe. */
  roundness: number;
}

const ROUGH_SPOKES = 16;
const FINE_SPOKES = 32;
/** How far either side of the expected edge a spoke looks, as a share of the radius. */
const ROUGH_REACH = 0.6;
const FINE_REACH = 0.2;
/** An edge this near the ellipse is on it: a share of the radius, or half a pixel if that is more. */
const ON_EDGE_SHARE = 0.07;
const ON_EDGE_PX = 0.5;
/** The rest of the edge may be hidden by a putter, or shaded to the grey of the turf. */
const LEAST_ROUNDNESS = 0.55;
const LEAST_ROUGH_ROUNDNESS = 0.4;
/** Tufts of grass pass for discs only when both their contrast and their roundness are poor. */
const LEAST_CLARITY = 16;
const FIT_ROUNDS = 6;

/** How surely a disc is one, in grey levels: its contrast, less the share of its edge that is missing. */
export function clarityOf(disc: Disc): number {
  'worklet';
  return disc.contrast * disc.roundness;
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
