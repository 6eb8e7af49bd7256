/**
 * Shrinks a frame of any size by a whole factor, so that pixel work costs the same on every phone.
 * Only the parts that are asked for are shrunk, since patches cover a small share of a frame.
 * In both images the centre of the first pixel is (0, 0).
 */
import type { LumaImage } from '@/types/camera';
import type { Point, Size } from '@/types/geometry';

/** Turf's grain still shows at this size, and a frame's work fits in its thirtieth of a second. */
const REDUCED_PIXEL_COUNT = 320 * 240;

export interface ReducedLuma extends LumaImage {
  /** One of its pixels spans this many of the frame's, each way. */
  factor: number;
}

/** A reduced image and its frame. A pixel shows that frame only once `reduceAround` has reached it. */
export interface ReducedFrame extends ReducedLuma {
  frame: LumaImage;
}

/** Reduced pixels, up to but not including `right` and `bottom`. */
interface Block {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** An empty image of about 320 × 240, for `reduceAround` to fill from frames of this size. */
export function createReducedLuma(frame: Size): ReducedLuma {
  'worklet';
  const exactFactor = Math.sqrt((frame.width * frame.height) / REDUCED_PIXEL_COUNT);
  const factor = Math.max(1, Math.round(exactFactor));
  const width = Math.floor(frame.width / factor);
  const height = Math.floor(frame.height / factor);
  return { pixels: new Uint8Array(width * height), width, height, bytesPerRow: width, factor };
}

function shrink(image: ReducedFrame, { left, top, right, bottom }: Block): void {
  'worklet';
  const { pixels: source, bytesPerRow } = image.frame;
  const { pixels, width, factor } = image;
  const inset = Math.floor(factor / 4);
  const across = factor - 1 - 2 * inset;
  for (let row = top; row < bottom; row++) {
    let upper = (row * factor + inset) * bytesPerRow + left * factor + inset;
    let lower = upper + across * bytesPerRow;
    const rowEnd = row * width + right;
    for (let index = row * width + left; index < rowEnd; index++) {
      pixels[index] =
        (source[upper] + source[upper + across] + source[lower] + source[lower + across] + 2) >> 2;
      upper += factor;
      lower += factor;
    }
  }
}

/**
 * The same as `shrink` by a factor of two, in under half the time. It reads four pixels as one
 * 32-bit word, and adds up two pixels' sources at once, in the low and high halves of one number.
 */
function halveByWords({ frame, pixels, width }: ReducedFrame, block: Block): void {
  'worklet';
  const { buffer, byteOffset, length } = frame.pixels;
  const words = new Int32Array(buffer, byteOffset, length >> 2);
  const wordsPerRow = frame.bytesPerRow >> 2;
  const firstWord = block.left >> 1;
  const evenBytes = 0x00ff00ff;
  const rounding = 0x00020002;
  for (let row = block.top; row < block.bottom; row++) {
    let at = 2 * row * wordsPerRow + firstWord;
    const rowEnd = row * width + block.right;
    for (let index = row * width + 2 * firstWord; index < rowEnd; index += 2, at++) {
      const upper = words[at];
      const lower = words[at + wordsPerRow];
      const lefts = (upper & evenBytes) + (lower & evenBytes);
      const sums = lefts + ((upper >> 8) & evenBytes) + ((lower >> 8) & evenBytes) + rounding;
      pixels[index] = sums >> 2;
      pixels[index + 1] = sums >> 18;
    }
  }
}

/**
 * Fills the reduced pixels within `reachPx` of a place, each way. Each becomes the mean of four of
 * the frame's, spread evenly about its centre.
 */
export function reduceAround(image: ReducedFrame, { x, y }: Point, reachPx: number): void {
  'worklet';
  const block = {
    left: Math.max(0, Math.ceil(x - reachPx)),
    top: Math.max(0, Math.ceil(y - reachPx)),
    right: Math.min(image.width, Math.floor(x + reachPx) + 1),
    bottom: Math.min(image.height, Math.floor(y + reachPx) + 1),
  };
  const { width, bytesPerRow, pixels } = image.frame;
  const isInWords = width % 4 === 0 && bytesPerRow % 4 === 0 && pixels.byteOffset % 4 === 0;
  if (image.factor === 2 && isInWords) halveByWords(image, block);
  else shrink(image, block);
}

/** A column or row of the reduced image, as one of the frame. */
export function toFramePx(reducedPx: number, { factor }: ReducedLuma): number {
  'worklet';
  return (reducedPx + 0.5) * factor - 0.5;
}
