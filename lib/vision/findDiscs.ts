/**
 * Finds balls and cups: round blobs that are lighter or darker than the turf on every side.
 * Positions and sizes are in pixels of the image given, with x counting columns and y rows.
 *
 * A grid one radius apart must touch any such blob, so only its points are tried, for each doubling
 * of the radius. The few that stand out from a ring around them have their outline measured.
 */
import type { LumaImage } from '@/types/camera';
import type { Point } from '@/types/geometry';
import { clarityOf, measureDisc, type Disc, type Ellipse, type Shade } from './measureDisc';

/** A box of pixels. It may overhang the image. */
export interface PixelWindow {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface DiscSearch {
  /** Where the disc's centre may lie. The work grows with its area over the least radius squared. */
  window: PixelWindow;
  shade: Shade;
  /** Limits on the radius along y, which is sideways when the phone is upright. */
  leastRadiusPx: number;
  mostRadiusPx: number;
  /**
   * The expected radius along x over that along y, within a factor of two: 1 for a ball, and for a
   * cup seen from behind the sine of the angle that the camera looks down on it.
   */
  aspect: number;
}

/** Grey levels by which a disc must stand out from the turf all round it. */
const LEAST_STANDOUT = 12;
/** In grid steps. It clears a disc of twice the grid's radius that the grid met off centre. */
const RING_STEPS = 3;
const LEAST_RING_PX = 3;
/** One point of the ring may fall on something else, such as a putter or a flagstick. */
const RING_POINTS_EXCUSED = 1;
/** Bounds the work in a cluttered picture. */
const MOST_CANDIDATES = 8;
const ASPECT_TOLERANCE = 2;
/** A blob this much longer than expected may be a ball joined to the putter behind it. */
const JOINED_STRETCH = 1.3;

interface Candidate extends Ellipse {
  standout: number;
}

export function windowAround(centre: Point, reachPx: number): PixelWindow {
  'worklet';
  const { x, y } = centre;
  return { left: x - reachPx, top: y - reachPx, right: x + reachPx, bottom: y + reachPx };
}

/** How many pixels in a row, from `at` in steps of `stride`, stay beyond `level`. */
function runLength(
  pixels: Uint8Array,
  at: number,
  stride: number,
  mostPx: number,
  sign: number,
  level: number,
): number {
  'worklet';
  let length = 0;
  while (length < mostPx && sign * pixels[at + (length + 1) * stride] > level) length++;
  return length;
}

/** The rough outline of the blob under one pixel, from its chords, if it stands out from the ring. */
function candidateAt(image: LumaImage, pixel: Point, ring: Point, sign: number): Candidate | null {
  'worklet';
  const { pixels, bytesPerRow } = image;
  const at = pixel.y * bytesPerRow + pixel.x;
  const cornerX = Math.round(ring.x * Math.SQRT1_2);
  const cornerY = Math.round(ring.y * Math.SQRT1_2) * bytesPerRow;
  const offsets = [ring.x, ring.y * bytesPerRow, cornerY + cornerX, cornerY - cornerX];
  let excused = 0;
  let sum = 0;
  for (let index = 0; index < 2 * offsets.length; index++) {
    const offset = index % 2 === 0 ? offsets[index >> 1] : -offsets[index >> 1];
    const difference = sign * (pixels[at] - pixels[at + offset]);
    if (difference >= LEAST_STANDOUT) sum += difference;
    else if (++excused > RING_POINTS_EXCUSED) return null;
  }
  const standout = sum / (2 * offsets.length - excused);
  const level = sign * pixels[at] - (2 * standout) / 3;

  const before = runLength(pixels, at, -1, ring.x, sign, level);
  const after = runLength(pixels, at, 1, ring.x, sign, level);
  const acrossAt = at + ((after - before) >> 1);
  const up = runLength(pixels, acrossAt, -bytesPerRow, ring.y, sign, level);
  const down = runLength(pixels, acrossAt, bytesPerRow, ring.y, sign, level);
  const centreAt = acrossAt + ((down - up) >> 1) * bytesPerRow;
  const left = runLength(pixels, centreAt, -1, ring.x, sign, level);
  const right = runLength(pixels, centreAt, 1, ring.x, sign, level);
  return {
    x: (centreAt % bytesPerRow) + (right - left) / 2,
    y: pixel.y + (down - up) / 2,
    radiusXPx: (left + right + 1) / 2,
    radiusYPx: (up + down + 1) / 2,
    standout,
  };
}

/** Blobs of about one to two times `radiusPx`. */
function scanGrid(image: LumaImage, search: DiscSearch, radiusPx: number): Candidate[] {
  'worklet';
  const { pixels, bytesPerRow } = image;
  const sign = search.shade === 'lighter' ? 1 : -1;
  const stepX = Math.max(1, Math.floor(radiusPx * search.aspect));
  const stepY = Math.max(1, Math.floor(radiusPx));
  const ringX = Math.max(LEAST_RING_PX, Math.round(RING_STEPS * radiusPx * search.aspect));
  const ringY = Math.max(LEAST_RING_PX, Math.round(RING_STEPS * radiusPx));
  const ringRows = ringY * bytesPerRow;
  const left = Math.max(ringX, Math.floor(search.window.left));
  const top = Math.max(ringY, Math.floor(search.window.top));
  const right = Math.min(image.width - 1 - ringX, search.window.right + stepX / 2);
  const bottom = Math.min(image.height - 1 - ringY, search.window.bottom + stepY / 2);

  const candidates: Candidate[] = [];
  for (let y = top; y <= bottom; y += stepY) {
    for (let x = left, at = y * bytesPerRow + left; x <= right; x += stepX, at += stepX) {
      // Nearly all turf is ruled out here, by a pair of opposite points on the ring.
      const limit = sign * pixels[at] - LEAST_STANDOUT;
      if (sign * pixels[at - ringX] > limit && sign * pixels[at + ringX] > limit) continue;
      if (sign * pixels[at - ringRows] > limit || sign * pixels[at + ringRows] > limit) continue;
      const candidate = candidateAt(image, { x, y }, { x: ringX, y: ringY }, sign);
      if (!candidate || candidate.radiusYPx < radiusPx / 2) continue;
      if (candidate.radiusXPx >= (radiusPx * search.aspect) / 2) candidates.push(candidate);
    }
  }
  return candidates;
}

/** The clearest disc that a blob makes: the whole of it, or either end if it is too long. */
function measureCandidate(image: LumaImage, blob: Ellipse, search: DiscSearch): Disc | null {
  'worklet';
  let clearest = measureDisc(image, blob, search.shade);
  const radiusXPx = blob.radiusYPx * search.aspect;
  if (blob.radiusXPx < JOINED_STRETCH * radiusXPx) return clearest;
  for (const offsetPx of [radiusXPx - blob.radiusXPx, blob.radiusXPx - radiusXPx]) {
    const end = measureDisc(image, { ...blob, x: blob.x + offsetPx, radiusXPx }, search.shade);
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

export function suits(disc: Disc, search: DiscSearch): boolean {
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
    candidates = candidates.concat(scanGrid(image, search, px));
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
