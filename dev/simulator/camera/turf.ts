/**
 * A square of turf that tiles the green: layers of random blotches, from mower stripes to blades.
 * Places on it are whole 65,536ths of a texel, because whole numbers draw several times faster.
 */
import { Random } from '../random';

export interface Tile {
  /** Texels each way. A power of two, so that a mask wraps a coordinate. */
  size: number;
  /** Each texel's four bytes are the lumas at its corners, so one read is enough to blend them. */
  texels: Int32Array;
}

/** A line of sight that meets the turf at (x, y) / nearness. */
export interface Ray {
  x: number;
  y: number;
  /** 1 / depth. */
  nearness: number;
}

export const MEAN_LUMA = 108;
const STRIPE_LUMA = 3.5;
const STRIPE_TEXELS = 16;
/** The spread of blotches from 48 mm wide down to 3 mm. Together, about 7 levels in a 5 cm patch. */
const BLOTCH_LUMAS = [2.5, 4, 6, 7, 6];
const TILE_M = 1.536;
const PLACES_PER_TEXEL = 1 << 16;
/** Over a run this short, leaving out perspective moves the turf by about a tenth of a pixel. */
const RUN_PIXELS = 8;

function tileOf(size: number, lumaAt: (x: number, y: number) => number): Tile {
  const lumas = new Uint8ClampedArray(size * size).map((_, index) =>
    lumaAt((index / size) | 0, index % size),
  );
  const at = (x: number, y: number): number => lumas[(x % size) * size + (y % size)];
  const texels = new Int32Array(size * size).map((_, index) => {
    const x = (index / size) | 0;
    const y = index % size;
    return at(x, y) | (at(x, y + 1) << 8) | (at(x + 1, y) << 16) | (at(x + 1, y + 1) << 24);
  });
  return { size, texels };
}

/** Blends a texel's four corners: first along y, both sides at once, and then along x. */
function blend(texels: Int32Array, size: number, placeX: number, placeY: number): number {
  const corners =
    texels[Math.imul((placeX >> 16) & (size - 1), size) | ((placeY >> 16) & (size - 1))];
  const weightX = (placeX >> 8) & 255;
  const weightY = (placeY >> 8) & 255;
  const sides =
    Math.imul(corners & 0xff00ff, 256 - weightY) + Math.imul((corners >> 8) & 0xff00ff, weightY);
  return (
    (Math.imul(sides & 0xffff, 256 - weightX) + Math.imul(sides >>> 16, weightX) + 0x8000) >> 16
  );
}

function mownStripes(): Tile {
  return tileOf(STRIPE_TEXELS, (x, y) => {
    const wave = Math.sin((2 * Math.PI * (x + y)) / STRIPE_TEXELS);
    return MEAN_LUMA + STRIPE_LUMA * Math.tanh(3 * wave);
  });
}

/** The same turf at twice the detail, with a new layer of blotches one texel wide. */
function refine({ size, texels }: Tile, blotchLuma: number): Tile {
  const random = new Random(size);
  const step = PLACES_PER_TEXEL / 2;
  return tileOf(
    2 * size,
    (x, y) => blend(texels, size, x * step, y * step) + random.normal(blotchLuma),
  );
}

/** Finest first. They are made when the first frame needs them. */
const tiles: Tile[] = [];

/** The tile without the blotches that would shimmer in a pixel covering `footprintM`. */
export function tileFor(footprintM: number): Tile {
  if (tiles.length === 0) {
    tiles.push(mownStripes());
    BLOTCH_LUMAS.forEach((blotchLuma) => tiles.unshift(refine(tiles[0], blotchLuma)));
  }
  return tiles.find(({ size }) => TILE_M / size >= footprintM) ?? tiles[tiles.length - 1];
}

export function turfLuma({ size, texels }: Tile, xM: number, yM: number): number {
  const placesPerM = (size * PLACES_PER_TEXEL) / TILE_M;
  return blend(texels, size, (xM * placesPerM) | 0, (yM * placesPerM) | 0);
}

/** Fills the pixels from `first` up to `end` with the turf that lies from one ray up to another. */
export function drawTurf(
  pixels: Uint8Array,
  first: number,
  end: number,
  { size, texels }: Tile,
  from: Ray,
  to: Ray,
): void {
  const placesPerM = (size * PLACES_PER_TEXEL) / TILE_M;
  let placeX = ((from.x / from.nearness) * placesPerM) | 0;
  let placeY = ((from.y / from.nearness) * placesPerM) | 0;
  for (let start = first; start < end; start += RUN_PIXELS) {
    const stop = Math.min(start + RUN_PIXELS, end);
    const share = (stop - first) / (end - first);
    const toPlaces = placesPerM / (from.nearness + (to.nearness - from.nearness) * share);
    const stopX = ((from.x + (to.x - from.x) * share) * toPlaces) | 0;
    const stopY = ((from.y + (to.y - from.y) * share) * toPlaces) | 0;
    const stepX = (((stopX - placeX) | 0) / (stop - start)) | 0;
    const stepY = (((stopY - placeY) | 0) / (stop - start)) | 0;
    for (let index = start; index < stop; index++) {
      pixels[index] = blend(texels, size, placeX, placeY);
      placeX = (placeX + stepX) | 0;
      placeY = (placeY + stepY) | 0;
    }
  }
}
