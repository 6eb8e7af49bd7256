/**
 * The quick first look for discs. A grid one radius apart must touch every disc, so only its points
 * are compared with a ring around them. Positions are in pixels, with x counting columns and y rows.
 */
import type { LumaImage } from '@/types/camera';
import type { Point } from '@/types/geometry';
import type { Ellipse, Shade } from './findEdges';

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

export interface Candidate extends Ellipse {
  /** In grey levels. */
  standout: number;
}

/** Grey levels by which a disc must stand out from the turf: on every side, and on the whole. */
const LEAST_STANDOUT = 12;
const LEAST_MEAN_STANDOUT = 18;
/** In grid steps. It clears a disc of twice the grid's radius that the grid met off centre. */
const RING_STEPS = 3;
const LEAST_RING_PX = 3;
/** One point of the ring may fall on something else, such as a putter or a flagstick. */
const RING_POINTS_EXCUSED = 1;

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

/** The mean of a ring of points round a pixel, or null unless the pixel stands out from them. */
function surroundOf(image: LumaImage, at: number, ring: Point, sign: number): number | null {
  'worklet';
  const { pixels, bytesPerRow } = image;
  const cornerX = Math.round(ring.x * Math.SQRT1_2);
  const cornerY = Math.round(ring.y * Math.SQRT1_2) * bytesPerRow;
  const offsets = [ring.x, ring.y * bytesPerRow, cornerY + cornerX, cornerY - cornerX];
  let excused = 0;
  let sum = 0;
  for (let index = 0; index < 2 * offsets.length; index++) {
    const grey = pixels[index % 2 === 0 ? at + offsets[index >> 1] : at - offsets[index >> 1]];
    if (sign * (pixels[at] - grey) >= LEAST_STANDOUT) sum += grey;
    else if (++excused > RING_POINTS_EXCUSED) return null;
  }
  return sum / (2 * offsets.length - excused);
}

/** The rough outline of the blob under a pixel, from chords that run until the turf's grey is near. */
function outlineAt(image: LumaImage, at: number, ring: Point, surround: number): Candidate {
  'worklet';
  const { pixels, bytesPerRow } = image;
  const sign = Math.sign(pixels[at] - surround);
  const level = (sign * (pixels[at] + 2 * surround)) / 3;
  const before = runLength(pixels, at, -1, ring.x, sign, level);
  const after = runLength(pixels, at, 1, ring.x, sign, level);
  const acrossAt = at + ((after - before) >> 1);
  const up = runLength(pixels, acrossAt, -bytesPerRow, ring.y, sign, level);
  const down = runLength(pixels, acrossAt, bytesPerRow, ring.y, sign, level);
  const centreAt = acrossAt + ((down - up) >> 1) * bytesPerRow;
  const left = runLength(pixels, centreAt, -1, ring.x, sign, level);
  const right = runLength(pixels, centreAt, 1, ring.x, sign, level);

  // A disc fills the four corners between its chords, and a tuft of grass does not.
  const [leftAt, rightAt] = [centreAt - (left >> 1), centreAt + (right >> 1)];
  const rows = ((up + down) >> 2) * bytesPerRow;
  const corners =
    pixels[leftAt - rows] + pixels[leftAt + rows] + pixels[rightAt - rows] + pixels[rightAt + rows];
  return {
    x: (centreAt % bytesPerRow) + (right - left) / 2,
    y: Math.floor(at / bytesPerRow) + (down - up) / 2,
    radiusXPx: (left + right + 1) / 2,
    radiusYPx: (up + down + 1) / 2,
    standout: sign * (corners / 4 - surround),
  };
}

/** Blobs of about one to two times `radiusPx`. */
export function scanForBlobs(image: LumaImage, search: DiscSearch, radiusPx: number): Candidate[] {
  'worklet';
  const { pixels, bytesPerRow } = image;
  const sign = search.shade === 'lighter' ? 1 : -1;
  const stepX = Math.max(1, Math.floor(radiusPx * search.aspect));
  const stepY = Math.max(1, Math.floor(radiusPx));
  const ringX = Math.max(LEAST_RING_PX, Math.round(RING_STEPS * radiusPx * search.aspect));
  const ringY = Math.max(LEAST_RING_PX, Math.round(RING_STEPS * radiusPx));
  const ring = { x: ringX, y: ringY };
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
      const surround = surroundOf(image, at, ring, sign);
      if (surround !== null) candidates.push(outlineAt(image, at, ring, surround));
    }
  }
  return candidates.filter(
    ({ radiusXPx, radiusYPx, standout }) =>
      standout >= LEAST_MEAN_STANDOUT &&
      Math.min(radiusXPx / search.aspect, radiusYPx) >= radiusPx / 2,
  );
}
