/** One exposure: what lay before the lens, and the frame that the phone makes of it. */
import type { LumaFrame } from '@/types/camera';
import type { Size } from '@/types/geometry';
import { flawsOf } from '../flaws';
import type { Scene } from '../golfer/activity';
import { Random } from '../random';
import type { Setup } from '../setup';
import { drawFigure, projectShape, type Figure } from './figures';
import { drawLandscape } from './landscape';
import type { Lens } from './lens';

export interface Shot {
  /** When the middle row was exposed, on the sensors' clock. */
  timeS: number;
  lens: Lens;
  landscape: Uint8Array;
  figures: Figure[];
  /** 1 in full sun. */
  brightness: number;
}

const BRIGHTNESS = { sun: 1, shade: 0.7, dark: 0.06, covered: 0.02 };
/** Glaring, so that code which reads the padding as picture fails. */
const PADDING_LUMA = 255;

/** A power of two. Each frame takes its grain from a random place in the table. */
const GRAIN_WORDS = 1 << 13;
const grainSource = new Random(0);
/** 0 to 3 grey levels a pixel. Nothing is drawn so bright that this would overflow its byte. */
const GRAIN = new Int32Array(GRAIN_WORDS).map(() => (grainSource.uniform() * 2 ** 32) & 0x03030303);

export function shoot(setup: Setup, scene: Scene, lens: Lens, timeS: number): Shot {
  const isCovered = scene.isLensCovered || setup.camera === 'covered';
  return {
    timeS,
    lens,
    landscape: drawLandscape(lens, scene.green),
    figures: scene.shapes
      .filter((shape) => shape.finish !== 'shadow' || setup.light === 'sun')
      .flatMap((shape) => projectShape(lens, shape) ?? []),
    brightness: BRIGHTNESS[isCovered ? 'covered' : setup.light],
  };
}

/** Dims the picture and adds grain, four pixels to a word. */
function expose(pixels: Uint8Array, brightness: number, noise: Random): void {
  const words = new Int32Array(pixels.buffer, 0, pixels.length >> 2);
  const gain = Math.round(brightness * 256);
  const grainStart = Math.floor(noise.uniform() * GRAIN_WORDS);
  for (let index = 0; index < words.length; index++) {
    const even = (Math.imul(words[index] & 0xff00ff, gain) >> 8) & 0xff00ff;
    const odd = Math.imul((words[index] >> 8) & 0xff00ff, gain) & ~0xff00ff;
    words[index] = (even | odd) + GRAIN[(grainStart + index) & (GRAIN_WORDS - 1)];
  }
}

function padRows(pixels: Uint8Array, { width, height }: Size, bytesPerRow: number): Uint8Array {
  const padded = new Uint8Array(bytesPerRow * height).fill(PADDING_LUMA);
  for (let row = 0; row < height; row++) {
    padded.set(pixels.subarray(row * width, (row + 1) * width), row * bytesPerRow);
  }
  return padded;
}

/** Each frame has pixels of its own, so a benchmark may keep it. */
export function toFrame(setup: Setup, shot: Shot, noise: Random): LumaFrame {
  const { width, height, intrinsics } = shot.lens;
  const isIos = setup.platform === 'ios';
  const focal = intrinsics.fx * (1 + flawsOf(setup).focalError);
  const bytesPerRow = width + setup.rowPaddingBytes;
  const pixels = shot.landscape.slice();
  shot.figures.forEach((figure) => drawFigure(pixels, shot.lens, figure));
  expose(pixels, shot.brightness, noise);
  return {
    pixels: bytesPerRow > width ? padRows(pixels, shot.lens, bytesPerRow) : pixels,
    width,
    height,
    bytesPerRow,
    timeS: shot.timeS + (isIos ? 0 : setup.androidFrameClockAheadS),
    intrinsics: isIos && setup.hasIntrinsics ? { ...intrinsics, fx: focal, fy: focal } : null,
  };
}
