/**
 * Finds cups from behind the ball, whether they look dark, white or both. Places are in pixels of a
 * frame from an upright phone: x counts columns, down the screen, and y counts rows, across it.
 */
import { isCovered, suits, type PixelWindow } from '@/lib/vision/findDiscs';
import type { Ellipse } from '@/lib/vision/findEdges';
import { clarityOf, type Disc } from '@/lib/vision/measureDisc';
import type { LumaImage } from '@/types/camera';
import type { Point } from '@/types/geometry';
import { measureCup, UNLIKE_TURF, type CupSize } from './measureCup';

/** Bounds the work in a cluttered picture. */
const MOST_TRIES = 6;
/** It takes a better outline to be found than to be followed. */
const LEAST_ROUNDNESS = 0.6;

export interface CupSearch extends CupSize {
  /** Where the cup's centre may lie. */
  window: PixelWindow;
}

interface Spot extends Point {
  /** In grey levels. */
  standout: number;
}

/** How far a grey lies outside the two that flank it, or 0 if it could be turf like them. */
function standoutOf(grey: number, oneSide: number, otherSide: number): number {
  'worklet';
  const standout = Math.max(
    grey - Math.max(oneSide, otherSide),
    Math.min(oneSide, otherSide) - grey,
  );
  return standout > (UNLIKE_TURF * (oneSide + otherSide)) / 2 ? standout : 0;
}

/** Where two points side by side stand out from the turf. A cup spans them, and a flagstick can't. */
function scanForSpots(image: LumaImage, search: CupSearch): Spot[] {
  'worklet';
  const { pixels, bytesPerRow, width, height } = image;
  const { window } = search;
  const stepX = Math.max(1, Math.floor(search.leastRadiusPx * search.aspect));
  const stepY = Math.floor(search.leastRadiusPx);
  const clearPx = Math.ceil(2 * search.mostRadiusPx);
  const left = Math.max(0, Math.floor(window.left));
  const right = Math.min(width - 1, window.right);
  const bottom = Math.min(height - 1 - stepY, window.bottom);

  const spots: Spot[] = [];
  for (let y = Math.max(0, Math.floor(window.top)); y <= bottom; y += stepY) {
    const row = y * bytesPerRow;
    const nextRow = (y + stepY) * bytesPerRow;
    const oneSide = Math.max(0, y - clearPx) * bytesPerRow;
    const otherSide = Math.min(height - 1, y + clearPx) * bytesPerRow;
    for (let x = left; x <= right; x += stepX) {
      // Nearly all turf is ruled out here.
      const ratio = pixels[row + x] / pixels[oneSide + x];
      if (ratio > 1 - UNLIKE_TURF && ratio < 1 + UNLIKE_TURF) continue;
      const standout = Math.min(
        standoutOf(pixels[row + x], pixels[oneSide + x], pixels[otherSide + x]),
        standoutOf(pixels[nextRow + x], pixels[oneSide + x], pixels[otherSide + x]),
      );
      if (standout > 0) spots.push({ x, y, standout });
    }
  }
  return spots;
}

/** The cups that suit a search, the clearest first, other than those already `known`. */
export function findCups(image: LumaImage, search: CupSearch, known: Ellipse[] = []): Disc[] {
  'worklet';
  const radiusYPx = 2 * search.leastRadiusPx;
  const radiusXPx = radiusYPx * search.aspect;
  const tried: Ellipse[] = [];
  const cups: Disc[] = [];
  for (const spot of scanForSpots(image, search).sort((a, b) => b.standout - a.standout)) {
    if (tried.length === MOST_TRIES) break;
    if (isCovered(spot, known) || isCovered(spot, tried)) continue;
    const cup = measureCup(image, spot, search);
    tried.push(cup ?? { ...spot, radiusXPx, radiusYPx });
    if (!cup || cup.roundness < LEAST_ROUNDNESS) continue;
    if (suits(cup, search) && !isCovered(cup, known.concat(cups))) cups.push(cup);
  }
  return cups.sort((a, b) => clarityOf(b) - clarityOf(a));
}
