/**
 * The outline of a cup seen from behind the ball, in pixels of a frame from an upright phone: a row
 * (y) runs down the screen, from the far lip to the near one.
 *
 * Such a cup has no one shade. It shows dark soil, a white liner or paint, and often a flagstick. So
 * each row gives the chord that is unlike the turf either way. Along a flagstick the chord never ends,
 * and across its shadow it is short. The other chords must make an ellipse.
 */
import { clamp, middleOf } from '@/lib/maths/scalar';
import type { Disc } from '@/lib/vision/measureDisc';
import type { LumaImage } from '@/types/camera';
import type { Point } from '@/types/geometry';

/** A share of the turf's own grey. Its grain and mower stripes stay within this. */
export const UNLIKE_TURF = 0.25;
/** Where soil meets liner, this many pixels may blend to the grey of the turf. */
const MOST_GAP_PX = 2;
/** An ellipse's chords are at least half its longest over this share of its width. */
const BODY_SHARE = Math.sqrt(3) / 2;
/** A chord is on the ellipse within a share of the longest, or the blur of its ends if that is more. */
const CHORD_TOLERANCE = { share: 0.2, leastPx: 1.5 };
/** A flagstick, its shadow and a blurred lip may spoil the rest of the chords. */
const LEAST_ROUNDNESS = 0.3;

/** How large a cup may look: its sideways radius, and its other radius as a share of that. */
export interface CupSize {
  leastRadiusPx: number;
  mostRadiusPx: number;
  aspect: number;
}

/** A column to take chords through, and how far from it they may end. */
interface Cut {
  image: LumaImage;
  x: number;
  reachPx: number;
  turfGrey: number;
}

interface Chord extends Point {
  lengthPx: number;
  contrast: number;
}

/** Turf at one distance is lit alike, so it is sampled to both sides of the cup. */
function turfGreyBeside(image: LumaImage, { x, y }: Point, radiusPx: number): number {
  'worklet';
  const greys = [-3, -2.7, -2.4, -2.1, -1.8, 1.8, 2.1, 2.4, 2.7, 3].map((radii) => {
    const row = clamp(Math.round(y + radii * radiusPx), 0, image.height - 1);
    return image.pixels[row * image.bytesPerRow + x];
  });
  return Math.max(1, middleOf(greys));
}

/** Where the turf starts again along a row: null if the row is all turf, and infinite if it never does. */
function lipOf(cut: Cut, y: number, way: 1 | -1): { x: number; contrast: number } | null {
  'worklet';
  const { image, x, reachPx, turfGrey } = cut;
  const { pixels } = image;
  const start = y * image.bytesPerRow + x;
  let last: number | null = null;
  for (let step = -MOST_GAP_PX; step <= Math.max(last ?? 0, 0) + MOST_GAP_PX; step++) {
    if (Math.abs(pixels[start + way * step] - turfGrey) > UNLIKE_TURF * turfGrey) last = step;
    if (last !== null && last >= reachPx) return { x: way * Infinity, contrast: 0 };
  }
  if (last === null) return null;

  // The last pixel and the next are each part cup, by how far they are from the turf's grey.
  const at = start + way * last;
  const sign = Math.sign(pixels[at] - turfGrey);
  const inside = sign * (pixels[at - way] - turfGrey);
  const onLip = sign * (pixels[at] - turfGrey);
  const outside = sign * (pixels[at + way] - turfGrey);
  const contrast = Math.max(inside, onLip);
  return { x: x + way * (last - 0.5 + (onLip + outside) / contrast), contrast };
}

/** The chords that end, from row `y` outward until the rows are plain turf. */
function chordsFrom(cut: Cut, y: number, way: 1 | -1, mostRows: number): Chord[] {
  'worklet';
  const chords: Chord[] = [];
  const endRow = clamp(y + way * mostRows, -1, cut.image.height);
  let plainRows = 0;
  for (let row = y; row !== endRow && plainRows <= MOST_GAP_PX; row += way) {
    const far = lipOf(cut, row, -1);
    const near = far && lipOf(cut, row, 1);
    plainRows = near ? 0 : plainRows + 1;
    if (!far || !near || near.x - far.x === Infinity) continue;
    const contrast = (far.contrast + near.contrast) / 2;
    chords.push({ x: (far.x + near.x) / 2, y: row, lengthPx: near.x - far.x, contrast });
  }
  return chords;
}

/**
 * The column on which these rows balance, by how unlike the turf each pixel is. Their lips give it
 * less well, since a thin one may blend to the turf's grey.
 */
function balanceColumn({ image, turfGrey }: Cut, chords: Chord[], radiusPx: number): number {
  'worklet';
  const middle = middleOf(chords.map((chord) => chord.x));
  const first = Math.max(0, Math.floor(middle - radiusPx - 1));
  const last = Math.min(image.width - 1, Math.ceil(middle + radiusPx + 1));
  // A white liner must not outweigh the soil beyond it.
  const mostWeight = 3 * UNLIKE_TURF * turfGrey;
  let weightSum = 0;
  let moment = 0;
  for (const { y } of chords) {
    for (let x = first; x <= last; x++) {
      const grey = image.pixels[y * image.bytesPerRow + x];
      const weight = Math.min(Math.abs(grey - turfGrey), mostWeight);
      weightSum += weight;
      moment += weight * x;
    }
  }
  return moment / weightSum;
}

/** `body` holds the chords of at least half the longest. */
function fitOutline(cut: Cut, body: Chord[], longestPx: number): Disc {
  'worklet';
  const rows = body.map((chord) => chord.y);
  const [firstRow, lastRow] = [Math.min(...rows), Math.max(...rows)];
  const rowCount = lastRow - firstRow + 1;
  const y = (firstRow + lastRow) / 2;
  const radiusYPx = rowCount / 2 / BODY_SHARE;
  const tolerancePx = Math.max(CHORD_TOLERANCE.leastPx, CHORD_TOLERANCE.share * longestPx);
  const onOutline = body.filter((chord) => {
    const expectedPx = longestPx * Math.sqrt(1 - ((chord.y - y) / radiusYPx) ** 2);
    return Math.abs(chord.lengthPx - expectedPx) < tolerancePx;
  });
  return {
    x: balanceColumn(cut, body, longestPx / 2),
    y,
    radiusXPx: longestPx / 2,
    radiusYPx,
    contrast: middleOf(body.map((chord) => chord.contrast)),
    roundness: onOutline.length / rowCount,
  };
}

/** The cup that a point lies in, or null if what is there is no ellipse. */
export function measureCup(image: LumaImage, inside: Point, size: CupSize): Disc | null {
  'worklet';
  const [x, y] = [Math.round(inside.x), Math.round(inside.y)];
  const mostRows = Math.ceil(2 * size.mostRadiusPx);
  const reachPx = Math.ceil(mostRows * size.aspect) + MOST_GAP_PX;
  const marginPx = reachPx + MOST_GAP_PX;
  if (x < marginPx || x >= image.width - marginPx || y < 0 || y >= image.height) return null;

  const cut = { image, x, reachPx, turfGrey: turfGreyBeside(image, { x, y }, size.mostRadiusPx) };
  const chords = chordsFrom(cut, y, 1, mostRows).concat(chordsFrom(cut, y - 1, -1, mostRows));
  // The very longest are passed over, since they may have strayed up the edge of a flagstick.
  const longest = chords.sort((a, b) => b.lengthPx - a.lengthPx).at(size.leastRadiusPx >> 1);
  if (!longest) return null;
  const body = chords.filter((chord) => chord.lengthPx >= longest.lengthPx / 2);
  const cup = fitOutline(cut, body, longest.lengthPx);
  return cup.roundness >= LEAST_ROUNDNESS ? cup : null;
}
