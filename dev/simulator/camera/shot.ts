/** One exposure: what lay before the lens, and the frame that the phone makes of it. */
import type { LumaFrame } from '@/types/camera';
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
const GRAIN_LUMA = 1;
/** Glaring, so that code which reads the padding as picture fails. */
const PADDING_LUMA = 255;

const grainSource = new Random(0);
/** In 256ths of a grey level, with a half added for rounding. Each row takes a random stretch. */
const GRAIN = new Int16Array(32_000).map(() => (grainSource.normal(GRAIN_LUMA) + 0.5) * 256);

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

function exposeRow(
  light: Uint8Array,
  gain: number,
  grain: Int16Array,
  row: Uint8ClampedArray,
): void {
  for (let column = 0; column < light.length; column++) {
    row[column] = (light[column] * gain + grain[column]) >> 8;
  }
}

function expose(
  { lens, landscape, figures, brightness }: Shot,
  bytesPerRow: number,
  noise: Random,
): Uint8Array {
  const { width, height } = lens;
  const light = landscape.slice();
  figures.forEach((figure) => drawFigure(light, lens, figure));
  const gain = Math.round(brightness * 256);
  const pixels = new Uint8ClampedArray(bytesPerRow * height).fill(PADDING_LUMA);
  for (let row = 0; row < height; row++) {
    const grain = GRAIN.subarray(noise.uniform() * (GRAIN.length - width));
    exposeRow(
      light.subarray(row * width, (row + 1) * width),
      gain,
      grain,
      pixels.subarray(row * bytesPerRow),
    );
  }
  return new Uint8Array(pixels.buffer);
}

/** Each frame has pixels of its own, so a benchmark may keep it. */
export function toFrame(setup: Setup, shot: Shot, noise: Random): LumaFrame {
  const { width, height, intrinsics } = shot.lens;
  const isIos = setup.platform === 'ios';
  const focal = intrinsics.fx * (1 + flawsOf(setup).focalError);
  const bytesPerRow = width + setup.rowPaddingBytes;
  return {
    pixels: expose(shot, bytesPerRow, noise),
    width,
    height,
    bytesPerRow,
    timeS: shot.timeS + (isIos ? 0 : setup.androidFrameClockAheadS),
    intrinsics: isIos && setup.hasIntrinsics ? { ...intrinsics, fx: focal, fy: focal } : null,
  };
}
