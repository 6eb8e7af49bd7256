/**
 * Shapes as the camera sees them. Each is small beside its distance, so it appears as a unit circle
 * or square, stretched along two axes. (u, v) are a pixel's coordinates on those axes.
 */
import { add, normalise, subtract } from '@/lib/maths/vector';
import type { Point, Size, Vector3 } from '@/types/geometry';
import type { Look, Shape } from '../props';
import type { Lens } from './lens';

/** In pixels. `side` and `top` lead from the centre to the outline. */
export interface Figure extends Look {
  centre: Point;
  side: Point;
  top: Point;
}

/** `footShade` is how much darker the foot is than the top. `blur` is the edge's width in radii. */
export const FINISHES = {
  flat: { opacity: 1, footShade: 0, blur: 0 },
  rounded: { opacity: 1, footShade: 0.2, blur: 0 },
  shadow: { opacity: 0.4, footShade: 0, blur: 0.2 },
};

function length(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Null if any of the shape is behind the camera. */
export function projectShape(lens: Lens, shape: Shape): Figure | null {
  const { centreM, outline, colour, finish } = shape;
  function projectAxis(halfAxisM: Vector3): Point | null {
    const from = lens.project(subtract(centreM, halfAxisM));
    const to = lens.project(add(centreM, halfAxisM));
    return from && to && { x: (to.x - from.x) / 2, y: (to.y - from.y) / 2 };
  }
  const sightLine = normalise(subtract(centreM, lens.poseAtRow(lens.height / 2).positionM));
  const [side, top] = shape.halfAxesM(sightLine).map(projectAxis);
  const centre = lens.project(centreM);
  return centre && side && top && { centre, side, top, outline, colour, finish };
}

/** Draws on unpadded luma. Edge pixels are part covered, so its place holds to a fraction of one. */
export function drawFigure(pixels: Uint8Array, { width, height }: Size, figure: Figure): void {
  const { centre, side, top, colour } = figure;
  const { opacity, footShade, blur } = FINISHES[figure.finish];
  const isBox = figure.outline === 'box';
  const luma = 0.299 * colour[0] + 0.587 * colour[1] + 0.114 * colour[2];
  const area = side.x * top.y - side.y * top.x;
  const perColumn = { u: top.y / area, v: -side.y / area };
  const perRow = { u: -top.x / area, v: side.x / area };

  /** How much of a pixel is inside an edge that is `gap` away, along the unit vector (u, v). */
  function inside(gap: number, u: number, v: number): number {
    const pixelWidth = length(u * perColumn.u + v * perColumn.v, u * perRow.u + v * perRow.v);
    return Math.min(Math.max(0.5 + gap / Math.max(pixelWidth, blur), 0), 1);
  }

  function edgeCoverage(u: number, v: number): number {
    if (isBox) return inside(1 - Math.abs(u), 1, 0) * inside(1 - Math.abs(v), 0, 1);
    const radius = length(u, v);
    return radius === 0 ? 1 : inside(1 - radius, u / radius, v / radius);
  }

  const halfEdge =
    Math.max(length(perColumn.u, perColumn.v) + length(perRow.u, perRow.v), blur) / 2;
  const solidRadius = 1 - halfEdge;
  const outerRadius = (isBox ? Math.SQRT2 : 1) + halfEdge;
  const reachX = (isBox ? Math.SQRT2 : 1 + blur / 2) * length(side.x, top.x) + 1;
  const reachY = (isBox ? Math.SQRT2 : 1 + blur / 2) * length(side.y, top.y) + 1;
  const lastColumn = Math.min(Math.floor(centre.x + reachX), width - 1);
  const lastRow = Math.min(Math.floor(centre.y + reachY), height - 1);
  for (let row = Math.max(Math.ceil(centre.y - reachY), 0); row <= lastRow; row++) {
    for (let column = Math.max(Math.ceil(centre.x - reachX), 0); column <= lastColumn; column++) {
      const u = (column - centre.x) * perColumn.u + (row - centre.y) * perRow.u;
      const v = (column - centre.x) * perColumn.v + (row - centre.y) * perRow.v;
      const radius = length(u, v);
      if (radius < outerRadius) {
        const share = opacity * (radius < solidRadius ? 1 : edgeCoverage(u, v));
        const shaded = luma * (1 - (footShade * (1 - Math.min(v, 1))) / 2);
        const index = row * width + column;
        pixels[index] += (shaded - pixels[index]) * share + 0.5;
      }
    }
  }
}
