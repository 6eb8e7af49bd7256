/**
 * A square of turf remembered from one frame, so that `matchPatch.ts` can find it in later ones.
 * Places are in pixels: x is the column and y the row, and whole numbers are pixels' centres.
 */
import type { LumaImage } from '@/types/camera';

export interface Patch {
  sizePx: number;
  /** Brightness and its gradients, row by row, each less its mean so that exposure doesn't matter. */
  template: Float32Array;
  gradientX: Float32Array;
  gradientY: Float32Array;
  /** The point that is followed, from the template's first pixel. */
  pointX: number;
  pointY: number;
  /** Of the brightness, in grey levels squared. */
  variance: number;
  /** Sums of products of the gradients (X, Y) and the template (T), which every match needs. */
  sumXX: number;
  sumXY: number;
  sumYY: number;
  sumXT: number;
  sumYT: number;
}

/** Room for a patch, which `takePatch` fills as often as needed. */
export function createPatch(sizePx: number): Patch {
  'worklet';
  const area = sizePx * sizePx;
  return {
    sizePx,
    template: new Float32Array(area),
    gradientX: new Float32Array(area),
    gradientY: new Float32Array(area),
    pointX: 0,
    pointY: 0,
    variance: 0,
    sumXX: 0,
    sumXY: 0,
    sumYY: 0,
    sumXT: 0,
    sumYT: 0,
  };
}

/** Whether a patch with this first pixel lies inside the image, with a pixel to spare all round. */
export function fitsImage(patch: Patch, image: LumaImage, left: number, top: number): boolean {
  'worklet';
  const { sizePx } = patch;
  return left >= 1 && top >= 1 && left + sizePx < image.width && top + sizePx < image.height;
}

function removeMeansAndSum(patch: Patch, meanT: number, meanX: number, meanY: number): void {
  'worklet';
  const { template, gradientX, gradientY } = patch;
  const area = template.length;
  let [sumTT, sumXX, sumXY, sumYY, sumXT, sumYT] = [0, 0, 0, 0, 0, 0];
  for (let index = 0; index < area; index++) {
    const value = (template[index] -= meanT);
    const alongX = (gradientX[index] -= meanX);
    const alongY = (gradientY[index] -= meanY);
    sumTT += value * value;
    sumXX += alongX * alongX;
    sumXY += alongX * alongY;
    sumYY += alongY * alongY;
    sumXT += alongX * value;
    sumYT += alongY * value;
  }
  Object.assign(patch, { variance: sumTT / area, sumXX, sumXY, sumYY, sumXT, sumYT });
}

/** Remembers the turf round (x, y). False, with the patch unchanged, too near the image's edge. */
export function takePatch(patch: Patch, image: LumaImage, x: number, y: number): boolean {
  'worklet';
  const { sizePx, template, gradientX, gradientY } = patch;
  const { pixels, bytesPerRow } = image;
  const left = Math.round(x - (sizePx - 1) / 2);
  const top = Math.round(y - (sizePx - 1) / 2);
  if (!fitsImage(patch, image, left, top)) return false;

  let [index, sumT, sumX, sumY] = [0, 0, 0, 0];
  for (let row = top; row < top + sizePx; row++) {
    const rowStart = row * bytesPerRow + left;
    for (let at = rowStart; at < rowStart + sizePx; at++, index++) {
      sumT += template[index] = pixels[at];
      sumX += gradientX[index] = (pixels[at + 1] - pixels[at - 1]) / 2;
      sumY += gradientY[index] = (pixels[at + bytesPerRow] - pixels[at - bytesPerRow]) / 2;
    }
  }
  removeMeansAndSum(patch, sumT / index, sumX / index, sumY / index);
  patch.pointX = x - left;
  patch.pointY = y - top;
  return true;
}
