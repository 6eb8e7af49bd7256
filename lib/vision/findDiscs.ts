/**
 * Finds balls and cups: round blobs that are lighter or darker than the turf on every side.
 * Positions and sizes are in pixels of the image given, with x counting columns and y rows.
 * A quick scan for each doubling of the radius gives a few candidates, whose outlines are measured.
 */
import type { LumaImage } from '@/types/camera';
import type { Point } from '@/types/geometry';
import type { Ellipse } from './findEdges';
import { clarityOf, measureDisc, type Disc } from './measureDisc';
import { scanForBlobs, type Candidate, type DiscSearch, type PixelWindow } from './scanForBlobs';

export type { DiscSearch, PixelWindow };

/** Bounds the work in a cluttered picture. */
const MOST_CANDIDATES = 8;
const ASPECT_TOLERANCE = 2;
/** A blob this much longer than expected may be a ball joined to the putter behind it. */
const JOINED_STRETCH = 1.3;

export function windowAround(centre: Point, reachPx: number): PixelWindow {
  'worklet';
  const { x, y } = centre;
  return { left: x - reachPx, top: y - reachPx, right: x + reachPx, bottom: y + reachPx };
}

/** The clearest disc that a blob makes: the whole of it, or either end if it is too long. */
function measureCandidate(image: LumaImage, blob: Ellipse, search: DiscSearch): Disc | null {
  'worklet';
  let clearest = measureDisc(image, blob, search.shade);
  const whole = clearest ?? blob;
  const radiusXPx = whole.radiusYPx * search.aspect;
  if (whole.radiusXPx < JOINED_STRETCH * radiusXPx) return clearest;
  for (const offsetPx of [radiusXPx - whole.radiusXPx, whole.radiusXPx - radiusXPx]) {
    const end = measureDisc(image, { ...whole, x: whole.x + offsetPx, radiusXPx }, search.shade);
    if (end && (!clearest || clarityOf(end) > clarityOf(clearest))) clearest = end;
  }
  return clearest;
}

export function isCovered(point: Point, outlines: Ellipse[]): boolean {
  'worklet';
  return outlines.some(
    ({ x, y, radiusXPx, radiusYPx }) =>
      Math.hypot((point.x - x) / radiusXPx, (point.y - y) / radiusYPx) < 1,
  );
}

export function suits(disc: Disc, search: Omit<DiscSearch, 'shade'>): boolean {
  'worklet';
  const { left, top, right, bottom } = search.window;
  const stretch = disc.radiusXPx / (disc.radiusYPx * search.aspect);
  const isInWindow = disc.x >= left && disc.x <= right && disc.y >= top && disc.y <= bottom;
  const isInRange = disc.radiusYPx >= search.leastRadiusPx && disc.radiusYPx <= search.mostRadiusPx;
  return isInWindow && isInRange && stretch < ASPECT_TOLERANCE && stretch > 1 / ASPECT_TOLERANCE;
}

/** The discs that suit a search, the clearest first, other than those already `known`. */
export function findDiscs(image: LumaImage, search: DiscSearch, known: Ellipse[] = []): Disc[] {
  'worklet';
  let candidates: Candidate[] = [];
  for (let px = Math.max(1, search.leastRadiusPx); px < search.mostRadiusPx; px *= 2) {
    candidates = candidates.concat(scanForBlobs(image, search, px));
  }
  candidates.sort((a, b) => b.standout - a.standout);

  const tried: Ellipse[] = [];
  const discs: Disc[] = [];
  for (const candidate of candidates) {
    if (tried.length === MOST_CANDIDATES) break;
    if (isCovered(candidate, known) || isCovered(candidate, tried)) continue;
    const disc = measureCandidate(image, candidate, search);
    tried.push(disc ?? candidate);
    if (disc && suits(disc, search) && !isCovered(disc, known.concat(discs))) discs.push(disc);
  }
  return discs.sort((a, b) => clarityOf(b) - clarityOf(a));
}
