/**
 * Draws the turf, and the trees and sky beyond it. Rays are met with the green only at the corners
 * of a coarse mesh. Between them a ray's direction and nearness (1 / depth) are interpolated, which
 * is exact over a plane and runs on smoothly past the horizon, where nearness is negative.
 */
import { rotate } from '@/lib/maths/rotation';
import type { Point, Vector3 } from '@/types/geometry';
import type { Green } from '../green';
import type { Lens } from './lens';
import * as turf from './turf';

// Looked up once: in Jest and tsx, reaching a global or an import costs more than a pixel does.
const { ceil, max, min, sqrt } = Math;
const { drawTurf, tileFor, turfLuma } = turf;

/** A ray that meets the turf at (x, y) / nearness from the camera's place at the middle row. */
interface Ray {
  x: number;
  y: number;
  nearness: number;
}

interface Drawing {
  pixels: Uint8Array;
  lens: Lens;
  green: Green;
  cameraM: Vector3;
  cameraHeightM: number;
  treeTile: turf.Tile;
}

const CELL_PIXELS = 32;
/** Over a run this short, perspective moves the turf by about a tenth of a pixel. */
const RUN_PIXELS = 8;
/** The turf ends 60 m away. */
const LEAST_NEARNESS = 1 / 60;
const LEAST_CAMERA_HEIGHT_M = 0.01;
const MEETING_PASSES = 3;
const TALLEST_TREE_RAD = 0.12;

function heightOver(green: Green, pointM: Vector3): number {
  return max(pointM[2] - green.heightM(pointM[0], pointM[1]), LEAST_CAMERA_HEIGHT_M);
}

function meshRow({ lens, green, cameraM }: Drawing, row: number): Ray[] {
  const { positionM, attitude } = lens.poseAtRow(row);
  const heightM = heightOver(green, positionM);
  const footM = green.heightM(positionM[0], positionM[1]);
  const rays: Ray[] = [];
  for (let cell = 0; cell <= ceil(lens.width / CELL_PIXELS); cell++) {
    const ray = rotate(attitude, lens.rayThrough(cell * CELL_PIXELS, row));
    // Meet level ground first, then the slope from under the camera to the last meeting.
    let nearness = -ray[2] / heightM;
    for (let pass = 0; pass < MEETING_PASSES; pass++) {
      const depthM = 1 / max(nearness, LEAST_NEARNESS);
      const metM = green.heightM(positionM[0] + ray[0] * depthM, positionM[1] + ray[1] * depthM);
      nearness = ((metM - footM) / depthM - ray[2]) / heightM;
    }
    rays.push({
      x: ray[0] + (positionM[0] - cameraM[0]) * nearness,
      y: ray[1] + (positionM[1] - cameraM[1]) * nearness,
      nearness,
    });
  }
  return rays;
}

function mixRays(from: Ray, to: Ray, share: number): Ray {
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    nearness: from.nearness + (to.nearness - from.nearness) * share,
  };
}

function spotOf({ cameraM }: Drawing, { x, y, nearness }: Ray): Point {
  return { x: cameraM[0] + x / nearness, y: cameraM[1] + y / nearness };
}

function elevationRad({ cameraHeightM }: Drawing, { x, y, nearness }: Ray): number {
  return (-nearness * cameraHeightM) / sqrt(x * x + y * y);
}

/** About how much turf a pixel covers. It grows with distance, and as the view grazes the ground. */
function footprintM({ lens, cameraHeightM }: Drawing, { x, y, nearness }: Ray): number {
  const depthM = 1 / max(nearness, LEAST_NEARNESS);
  const slant = max((depthM * sqrt(x * x + y * y)) / cameraHeightM, 1);
  return (depthM * sqrt(slant)) / lens.intrinsics.fx;
}

function skyLuma(upRad: number): number {
  return max(236 - 130 * upRad, 180);
}

/** Near the horizon: the last turf, a line of trees shaped by the turf's own blotches, or sky. */
function horizonLuma(drawing: Drawing, tile: turf.Tile, ray: Ray): number {
  if (ray.nearness > LEAST_NEARNESS) {
    const { x, y } = spotOf(drawing, ray);
    return turfLuma(tile, x, y);
  }
  const upRad = elevationRad(drawing, ray);
  const bearing = ray.x / sqrt(ray.x * ray.x + ray.y * ray.y);
  const foliage = turfLuma(drawing.treeTile, 1.2 * bearing, 1.2 * upRad);
  const crown = turfLuma(drawing.treeTile, 0.25 * bearing, 0.25 * upRad);
  return upRad < (crown + 0.5 * foliage - 135) / 500 ? foliage - 60 : skyLuma(upRad);
}

/** One row of one cell, from pixel `first` up to `end`. */
function drawRow(
  drawing: Drawing,
  tile: turf.Tile,
  left: Ray,
  right: Ray,
  first: number,
  end: number,
): void {
  const { pixels } = drawing;
  for (let start = first; start < end; start += RUN_PIXELS) {
    const stop = min(start + RUN_PIXELS, end);
    const from = mixRays(left, right, (start - first) / CELL_PIXELS);
    const to = mixRays(left, right, (stop - first) / CELL_PIXELS);
    if (min(from.nearness, to.nearness) > LEAST_NEARNESS) {
      drawTurf(pixels, start, stop, tile, spotOf(drawing, from), spotOf(drawing, to));
    } else if (min(elevationRad(drawing, from), elevationRad(drawing, to)) > TALLEST_TREE_RAD) {
      pixels.fill(skyLuma(elevationRad(drawing, from)), start, stop);
    } else {
      for (let index = start; index < stop; index++) {
        pixels[index] = horizonLuma(
          drawing,
          tile,
          mixRays(left, right, (index - first) / CELL_PIXELS),
        );
      }
    }
  }
}

/** Unpadded luma. Trees are darker than the turf and the sky lighter, so luma alone can colour it. */
export function drawLandscape(lens: Lens, green: Green): Uint8Array {
  const { width, height } = lens;
  const cameraM = lens.poseAtRow(height / 2).positionM;
  const drawing: Drawing = {
    pixels: new Uint8Array(width * height),
    lens,
    green,
    cameraM,
    cameraHeightM: heightOver(green, cameraM),
    treeTile: tileFor(0.01),
  };
  let above = meshRow(drawing, 0);
  for (let top = 0; top < height; top += CELL_PIXELS) {
    const below = meshRow(drawing, top + CELL_PIXELS);
    for (let cell = 0; cell < above.length - 1; cell++) {
      const tile = tileFor(footprintM(drawing, above[cell + 1]));
      const columns = min(CELL_PIXELS, width - cell * CELL_PIXELS);
      for (let row = top; row < min(top + CELL_PIXELS, height); row++) {
        const left = mixRays(above[cell], below[cell], (row - top) / CELL_PIXELS);
        const right = mixRays(above[cell + 1], below[cell + 1], (row - top) / CELL_PIXELS);
        const first = row * width + cell * CELL_PIXELS;
        drawRow(drawing, tile, left, right, first, first + columns);
      }
    }
    above = below;
  }
  return drawing.pixels;
}
