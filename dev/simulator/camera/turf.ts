/**
 * A square of turf that tiles the green: layers of random blotches, from blades to mower stripes.
 * Places on it are whole 65,536ths of a texel, because whole numbers draw several times faster.
 */
import type { Point } from '@/types/geometry';
import { Random } from '../random';

export type Tile = Uint8Array;

const TEXEL_M = 0.003;
/** A power of two, so that a mask wraps a coordinate. */
const TILE_TEXELS = 512;
const PLACES_PER_TEXEL = 1 << 16;
const PLACES_PER_M = PLACES_PER_TEXEL / TEXEL_M;

const MEAN_LUMA = 108;
const STRIPE_LUMA = 3.5;
/** The spread of blotches 1, 2, 4… texels wide. Together, about 7 grey levels in a 5 cm patch. */
const BLOTCH_LUMAS = [6, 7, 6, 4, 2.5, 1.5];

/** Reads between the values of a square grid that wraps. `size` is a power of two. */
function sampleGrid(grid: Uint8Array, size: number, placeX: number, placeY: number): number {
  const near = ((placeX >> 16) & (size - 1)) * size;
  const far = (((placeX >> 16) + 1) & (size - 1)) * size;
  const low = (placeY >> 16) & (size - 1);
  const high = (low + 1) & (size - 1);
  const farWeight = (placeX >> 8) & 255;
  const highWeight = (placeY >> 8) & 255;
  const nearValue = grid[near + low] * (256 - highWeight) + grid[near + high] * highWeight;
  const farValue = grid[far + low] * (256 - highWeight) + grid[far + high] * highWeight;
  return (nearValue * (256 - farWeight) + farValue * farWeight + (1 << 15)) >> 16;
}

function tileOf(lumaAt: (x: number, y: number) => number): Tile {
  const tile = new Uint8Array(TILE_TEXELS * TILE_TEXELS);
  for (let x = 0; x < TILE_TEXELS; x++) {
    for (let y = 0; y < TILE_TEXELS; y++) tile[x * TILE_TEXELS + y] = lumaAt(x, y);
  }
  return tile;
}

function mownStripes(): Tile {
  const across = Array.from({ length: TILE_TEXELS }, (_, texel) => {
    const wave = Math.sin((2 * Math.PI * texel) / TILE_TEXELS);
    return Math.round(MEAN_LUMA + STRIPE_LUMA * Math.tanh(4 * wave));
  });
  return tileOf((x, y) => across[(x + y) % TILE_TEXELS]);
}

function withBlotches(tile: Tile, layer: number): Tile {
  const random = new Random(100 + layer);
  const size = TILE_TEXELS >> layer;
  const step = PLACES_PER_TEXEL >> layer;
  const blotches = new Uint8Array(size * size).map(
    () => 128.5 + random.normal(BLOTCH_LUMAS[layer]),
  );
  return tileOf(
    (x, y) => tile[x * TILE_TEXELS + y] + sampleGrid(blotches, size, x * step, y * step) - 128,
  );
}

/** Finest first. Each leaves out one more layer. They are made when the first frame needs them. */
const tiles: Tile[] = [];

/** The tile without the blotches that would shimmer in a pixel covering `footprintM`. */
export function tileFor(footprintM: number): Tile {
  if (tiles.length === 0) {
    tiles.push(mownStripes());
    for (let layer = BLOTCH_LUMAS.length - 1; layer >= 0; layer--) {
      tiles.unshift(withBlotches(tiles[0], layer));
    }
  }
  let layer = 0;
  while (layer < BLOTCH_LUMAS.length && TEXEL_M * (1 << layer) < footprintM) layer++;
  return tiles[layer];
}

export function turfLuma(tile: Tile, xM: number, yM: number): number {
  return sampleGrid(tile, TILE_TEXELS, (xM * PLACES_PER_M) | 0, (yM * PLACES_PER_M) | 0);
}

/** Fills the pixels from `first` up to `end` with the turf from one spot up to another. */
export function drawTurf(
  pixels: Uint8Array,
  first: number,
  end: number,
  tile: Tile,
  from: Point,
  to: Point,
): void {
  const stepX = (((to.x - from.x) * PLACES_PER_M) / (end - first)) | 0;
  const stepY = (((to.y - from.y) * PLACES_PER_M) / (end - first)) | 0;
  let placeX = (from.x * PLACES_PER_M) | 0;
  let placeY = (from.y * PLACES_PER_M) | 0;
  for (let index = first; index < end; index++) {
    pixels[index] = sampleGrid(tile, TILE_TEXELS, placeX, placeY);
    placeX = (placeX + stepX) | 0;
    placeY = (placeY + stepY) | 0;
  }
}
