/**
 * Finds a patch again in a later image: `searchPatch` to the nearest pixel from a poor guess, and
 * `refinePatch` to a small fraction of one from a good guess. Places are in pixels, as in `patch.ts`.
 */
import type { LumaImage } from '@/types/camera';
import type { Point } from '@/types/geometry';
import { fitsImage, type Patch } from './patch';

/** Each step leaves a fraction of its own length, so what follows one this short is under the noise. */
const SETTLED_STEP_PX = 0.03;
const MOST_STEPS = 8;

export interface Match extends Point {
  /** 1 for the same picture, whatever the exposure, and about 0 for unrelated turf. */
  correlation: number;
}

/** The variance of the difference, on every other row and column: enough to pick a whole pixel. */
function roughMismatch(patch: Patch, image: LumaImage, left: number, top: number): number {
  'worklet';
  const { sizePx, template } = patch;
  const { pixels, bytesPerRow } = image;
  let sum = 0;
  let sumOfSquares = 0;
  for (let row = 0; row < sizePx; row += 2) {
    const imageRow = (top + row) * bytesPerRow + left;
    const templateRow = row * sizePx;
    for (let column = 0; column < sizePx; column += 2) {
      const difference = pixels[imageRow + column] - template[templateRow + column];
      sum += difference;
      sumOfSquares += difference * difference;
    }
  }
  return sumOfSquares - (sum * sum) / Math.ceil(sizePx / 2) ** 2;
}

/** The likeliest place within `reachPx` of (x, y). Only `refinePatch` can say if it is a match. */
export function searchPatch(
  patch: Patch,
  image: LumaImage,
  x: number,
  y: number,
  reachPx: number,
): Point {
  'worklet';
  const middleLeft = Math.round(x - patch.pointX);
  const middleTop = Math.round(y - patch.pointY);
  const best = { x, y };
  let leastMismatch = Infinity;
  for (let top = middleTop - reachPx; top <= middleTop + reachPx; top++) {
    for (let left = middleLeft - reachPx; left <= middleLeft + reachPx; left++) {
      if (!fitsImage(patch, image, left, top)) continue;
      const mismatch = roughMismatch(patch, image, left, top);
      if (mismatch >= leastMismatch) continue;
      leastMismatch = mismatch;
      best.x = left + patch.pointX;
      best.y = top + patch.pointY;
    }
  }
  return best;
}

/** One Lucas-Kanade step from (x, y), with the correlation found before it. */
function stepToward(patch: Patch, image: LumaImage, x: number, y: number): Match | null {
  'worklet';
  const { sizePx, template, gradientX, gradientY, sumXX, sumXY, sumYY } = patch;
  const { pixels, bytesPerRow } = image;
  const left = Math.floor(x - patch.pointX);
  const top = Math.floor(y - patch.pointY);
  if (!fitsImage(patch, image, left, top)) return null;
  const shareX = x - patch.pointX - left;
  const shareY = y - patch.pointY - top;

  // Sums of the image (I), sampled between its pixels, with itself and with the patch.
  let sumI = 0;
  let sumII = 0;
  let sumTI = 0;
  let sumXI = 0;
  let sumYI = 0;
  for (let row = 0; row < sizePx; row++) {
    let at = (top + row) * bytesPerRow + left;
    let before = pixels[at] + shareY * (pixels[at + bytesPerRow] - pixels[at]);
    const rowEnd = (row + 1) * sizePx;
    for (let index = row * sizePx; index < rowEnd; index++) {
      const upper = pixels[++at];
      const after = upper + shareY * (pixels[at + bytesPerRow] - upper);
      const value = before + shareX * (after - before);
      before = after;
      sumI += value;
      sumII += value * value;
      sumTI += value * template[index];
      sumXI += value * gradientX[index];
      sumYI += value * gradientY[index];
    }
  }

  const area = sizePx * sizePx;
  const variance = sumII / area - (sumI / area) ** 2;
  const determinant = sumXX * sumYY - sumXY * sumXY;
  if (variance <= 0 || determinant <= 0) return null;
  const gain = Math.sqrt(patch.variance / variance);
  const pullX = patch.sumXT - gain * sumXI;
  const pullY = patch.sumYT - gain * sumYI;
  return {
    x: x + (sumYY * pullX - sumXY * pullY) / determinant,
    y: y + (sumXX * pullY - sumXY * pullX) / determinant,
    correlation: sumTI / area / Math.sqrt(patch.variance * variance),
  };
}

/**
 * Slides the patch from (x, y), which must be within a pixel or so, to where it fits best
 * (zero-mean Lucas-Kanade). Null if it leaves the image, or either picture is blank.
 * A longer `settledStepPx` is quicker and coarser.
 */
export function refinePatch(
  patch: Patch,
  image: LumaImage,
  x: number,
  y: number,
  settledStepPx?: number,
): Match | null {
  'worklet';
  const leastStepPx = settledStepPx ?? SETTLED_STEP_PX;
  let match: Match = { x, y, correlation: 0 };
  for (let step = 0; step < MOST_STEPS; step++) {
    const next = stepToward(patch, image, match.x, match.y);
    if (!next || Math.hypot(next.x - match.x, next.y - match.y) < leastStepPx) return next;
    match = next;
  }
  return match;
}
