/**
 * Draws the turf, and the trees and sky beyond it. Rays are met with the green only at the corners
 * of a coarse mesh. Between them they are interpolated, which is exact over a plane and runs on
 * smoothly past the horizon, where nearness is negative.
 */
import { rotate } from '@/lib/maths/rotation';
import type { Vector3 } from '@/types/geometry';
import type { Green } from '../green';
import type { Lens } from './lens';
import * as turf from './turf';
import type { Ray, Tile } from './turf';

// Looked up once: under tsx, reaching an import costs more than a pixel does.
const { drawTurf, MEAN_LUMA, tileFor, turfLuma } = turf;

interface Drawing {
  pixels: Uint8Array;
  lens: Lens;
  green: Green;
  cameraM: Vector3;
  cameraHeightM: number;
  treeTile: Tile;
}

const CELL_PIXELS = 32;
/** The turf ends 60 m away. */
const LEAST_NEARNESS = 1 / 60;
const LEAST_CAMERA_HEIGHT_M = 0.01;
const MEETING_PASSES = 3;
const TALLEST_TREE_RAD = 0.12;

function heightOver(green: Green, pointM: Vector3): number {
  return Math.max(pointM[2] - green.heightM(pointM[0], pointM[1]), LEAST_CAMERA_HEIGHT_M);
}

function meshRow({ lens, green }: Drawing, row: number): Ray[] {
  const { positionM, attitude } = lens.poseAtRow(row);
  const heightM = heightOver(green, positionM);
  const footM = green.heightM(positionM[0], positionM[1]);
  const rays: Ray[] = [];
  for (let cell = 0; cell <= Math.ceil(lens.width / CELL_PIXELS); cell++) {
    const ray = rotate(attitude, lens.rayThrough(cell * CELL_PIXELS, row));
    // Meet level ground first, then the slope from under the camera to the last meeting.
    let nearness = -ray[2] / heightM;
    for (let pass = 0; pass < MEETING_PASSES; pass++) {
      const depthM = 1 / Math.max(nearness, LEAST_NEARNESS);
      const metM = green.heightM(positionM[0] + ray[0] * depthM, positionM[1] + ray[1] * depthM);
      nearness = ((metM - footM) / depthM - ray[2]) / heightM;
    }
    rays.push({
      x: ray[0] + positionM[0] * nearness,
      y: ray[1] + positionM[1] * nearness,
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

/** The level part of a ray's direction, for each unit of depth. */
function levelPart({ cameraM }: Drawing, { x, y, nearness }: Ray): number {
  const sideways = x - cameraM[0] * nearness;
  const ahead = y - cameraM[1] * nearness;
  return Math.sqrt(sideways * sideways + ahead * ahead);
}

/** The angle above the green's own horizon. */
function elevationRad(drawing: Drawing, ray: Ray): number {
  return (-ray.nearness * drawing.cameraHeightM) / levelPart(drawing, ray);
}

/** The sine of the angle to the right of the y axis. */
function bearingOf(drawing: Drawing, ray: Ray): number {
  return (ray.x - drawing.cameraM[0] * ray.nearness) / levelPart(drawing, ray);
}

/** About how much turf a pixel covers. It grows with distance, and as the view grazes the ground. */
function footprintM(drawing: Drawing, ray: Ray): number {
  const depthM = 1 / Math.max(ray.nearness, LEAST_NEARNESS);
  const slant = Math.max((depthM * levelPart(drawing, ray)) / drawing.cameraHeightM, 1);
  return (depthM * Math.sqrt(slant)) / drawing.lens.intrinsics.fx;
}

/** A line of trees, shaped by the turf's own blotches, under a sky that deepens with height. */
function distanceLuma(treeTile: Tile, bearing: number, upRad: number): number {
  const skyLuma = Math.max(236 - 130 * upRad, 180);
  if (upRad > TALLEST_TREE_RAD) return skyLuma;
  const foliage = turfLuma(treeTile, 1.2 * bearing, 1.2 * upRad);
  const crown = turfLuma(treeTile, 0.25 * bearing, 0.1 * upRad);
  return upRad < (crown + 0.5 * foliage - 135) / 500 ? foliage - 60 : skyLuma;
}

/** A row of a cell that holds some of what lies beyond the turf. */
function drawDistance(drawing: Drawing, first: number, end: number, from: Ray, to: Ray): void {
  const { pixels, treeTile } = drawing;
  const fromBearing = bearingOf(drawing, from);
  const toBearing = bearingOf(drawing, to);
  const fromUpRad = elevationRad(drawing, from);
  const toUpRad = elevationRad(drawing, to);
  for (let index = first; index < end; index++) {
    const share = (index - first) / (end - first);
    const isTurf = from.nearness + (to.nearness - from.nearness) * share > LEAST_NEARNESS;
    const bearing = fromBearing + (toBearing - fromBearing) * share;
    const upRad = fromUpRad + (toUpRad - fromUpRad) * share;
    pixels[index] = isTurf ? MEAN_LUMA : distanceLuma(treeTile, bearing, upRad);
  }
}

/** The cells between two rows of the mesh. The frame's edges may cut the last ones short. */
function drawBand(drawing: Drawing, top: number, above: Ray[], below: Ray[]): void {
  const { width, height } = drawing.lens;
  for (let cell = 0; cell < above.length - 1; cell++) {
    const tile = tileFor(footprintM(drawing, above[cell + 1]));
    const columns = Math.min(CELL_PIXELS, width - cell * CELL_PIXELS);
    const aboveEnd = mixRays(above[cell], above[cell + 1], columns / CELL_PIXELS);
    const belowEnd = mixRays(below[cell], below[cell + 1], columns / CELL_PIXELS);
    for (let row = top; row < Math.min(top + CELL_PIXELS, height); row++) {
      const from = mixRays(above[cell], below[cell], (row - top) / CELL_PIXELS);
      const to = mixRays(aboveEnd, belowEnd, (row - top) / CELL_PIXELS);
      const first = row * width + cell * CELL_PIXELS;
      if (Math.min(from.nearness, to.nearness) > LEAST_NEARNESS) {
        drawTurf(drawing.pixels, first, first + columns, tile, from, to);
      } else {
        drawDistance(drawing, first, first + columns, from, to);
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
    drawBand(drawing, top, above, below);
    above = below;
  }
  return drawing.pixels;
}
