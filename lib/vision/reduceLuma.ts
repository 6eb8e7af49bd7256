/**
 * Shrinks a frame of any size by a whole factor, so that pixel work costs the same on every phone.
 * In both images the centre of the first pixel is (0, 0).
 */
import type { LumaImage } from '@/types/camera';
import type { Size } from '@/types/geometry';

/** Turf's grain still shows at this size, and a frame's work fits in its thirtieth of a second. */
const REDUCED_PIXEL_COUNT = 320 * 240;

export interface ReducedLuma extends LumaImage {
  /** One of its pixels spans this many of the frame's, each way. */
  factor: number;
}

/** An empty image of about 320 × 240, for `reduceLuma` to fill from frames of this size. */
export function createReducedLuma(frame: Size): ReducedLuma {
  'worklet';
  const exactFactor = Math.sqrt((frame.width * frame.height) / REDUCED_PIXEL_COUNT);
  const factor = Math.max(1, Math.round(exactFactor));
  const width = Math.floor(frame.width / factor);
  const height = Math.floor(frame.height / factor);
  return { pixels: new Uint8Array(width * height), width, height, bytesPerRow: width, factor };
}

function shrink(frame: LumaImage, reduced: ReducedLuma): void {
  'worklet';
  const { pixels: source, bytesPerRow } = frame;
  const { pixels, width, height, factor } = reduced;
  const inset = Math.floor(factor / 4);
  const across = factor - 1 - 2 * inset;
  for (let row = 0; row < height; row++) {
    let upper = (row * factor + inset) * bytesPerRow + inset;
    let lower = upper + across * bytesPerRow;
    const rowEnd = (row + 1) * width;
    for (let index = row * width; index < rowEnd; index++) {
      pixels[index] =
        (source[upper] + source[upper + across] + source[lower] + source[lower + across] + 2) >> 2;
      upper += factor;
      lower += factor;
    }
  }
}

/**
 * The same as `shrink` by a factor of two, in under half the time. It reads four pixels as one
 * 32-bit word, and adds up two blocks at once, in the low and high halves of one number.
 */
function halveByWords(frame: LumaImage, { pixels, width, height }: ReducedLuma): void {
  'worklet';
  const { buffer, byteOffset, length } = frame.pixels;
  const words = new Int32Array(buffer, byteOffset, length >> 2);
  const wordsPerRow = frame.bytesPerRow >> 2;
  const evenBytes = 0x00ff00ff;
  const rounding = 0x00020002;
  for (let row = 0; row < height; row++) {
    let at = 2 * row * wordsPerRow;
    const rowEnd = (row + 1) * width;
    for (let index = row * width; index < rowEnd; index += 2, at++) {
      const upper = words[at];
      const lower = words[at + wordsPerRow];
      const lefts = (upper & evenBytes) + (lower & evenBytes);
      const sums = lefts + ((upper >> 8) & evenBytes) + ((lower >> 8) & evenBytes) + rounding;
      pixels[index] = sums >> 2;
      pixels[index + 1] = sums >> 18;
    }
  }
}

/** Each pixel becomes the mean of four, spread evenly about the centre of its block in the frame. */
export function reduceLuma(frame: LumaImage, reduced: ReducedLuma): void {
  'worklet';
  const isInWords = [frame.width, frame.bytesPerRow, frame.pixels.byteOffset].every(
    (bytes) => bytes % 4 === 0,
  );
  if (reduced.factor === 2 && isInWords) halveByWords(frame, reduced);
  else shrink(frame, reduced);
}

/** A column or row of the reduced image, as one of the frame. */
export function toFramePx(reducedPx: number, { factor }: ReducedLuma): number {
  'worklet';
  return (reducedPx + 0.5) * factor - 0.5;
}
