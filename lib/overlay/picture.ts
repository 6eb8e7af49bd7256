/** A ground plan in perspective, as SVG paths in points of the preview. It is made on the UI thread. */
import { clamp } from '@/lib/maths/scalar';
import type { Point, Size, Vector3 } from '@/types/geometry';
import type { GroundPlan } from './groundPlan';
import { project, type PuttView, type ViewPoint } from './project';

/** The line is about half as wide as the ball, but never too thin to see in the sun. */
const RIBBON = { halfWidthM: 0.012, leastHalfWidth: 1.4, mostHalfWidth: 6 };

/** The aim's lozenge stands on its lowest corner, and keeps its size at any distance. */
const LOZENGE = { halfWidth: 7, halfHeight: 10 };

export interface Picture {
  paths: Record<
    'ribbon' | 'startLine' | 'breakArea' | 'aimRange' | 'rings' | 'arrows' | 'lozenge',
    string
  >;
  /** Where the labels hang. Null for a place that is beside or behind the phone. */
  places: Record<'ball' | 'middle' | 'aim', Point | null>;
}

function polyline(points: Point[]): string {
  'worklet';
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** The area between two lines that run the same way. */
function between(one: Point[], other: Point[]): string {
  'worklet';
  return polyline(one.concat(other.slice().reverse(), one.slice(0, 1)));
}

function ribbonEdge(path: ViewPoint[], side: 1 | -1): Point[] {
  'worklet';
  return path.map(({ x, y, pointsPerM }, index) => {
    const before = path[Math.max(index - 1, 0)];
    const after = path[Math.min(index + 1, path.length - 1)];
    const headingRad = Math.atan2(after.y - before.y, after.x - before.x);
    const reach =
      side * clamp(RIBBON.halfWidthM * pointsPerM, RIBBON.leastHalfWidth, RIBBON.mostHalfWidth);
    return { x: x - reach * Math.sin(headingRad), y: y + reach * Math.cos(headingRad) };
  });
}

function lozengeOn(foot: Point): string {
  'worklet';
  const { halfWidth, halfHeight } = LOZENGE;
  return `${polyline([foot])}l${halfWidth} ${-halfHeight}l${-halfWidth} ${-halfHeight}l${-halfWidth} ${halfHeight}z`;
}

/** With no view, every path is empty. */
export function drawPicture(plan: GroundPlan, view: PuttView | null, preview: Size): Picture {
  'worklet';
  const place = (pointM: Vector3): ViewPoint | null => view && project(pointM, view, preview);
  const trace = (pointsM: Vector3[]): ViewPoint[] =>
    pointsM.map(place).filter((point) => point !== null);
  const strokes = (lines: Vector3[][]): string =>
    lines.map((line) => polyline(trace(line))).join('');

  const path = trace(plan.path);
  const startLine = trace(plan.startLine);
  const aim = place(plan.aim);
  return {
    paths: {
      ribbon: between(ribbonEdge(path, 1), ribbonEdge(path, -1)),
      startLine: polyline(startLine),
      breakArea: between(startLine, path),
      aimRange: strokes([plan.aimRange]),
      rings: strokes(plan.rings),
      arrows: strokes(plan.arrows),
      lozenge: aim ? lozengeOn(aim) : '',
    },
    places: {
      ball: place([0, 0, 0]),
      middle: place(plan.startLine[plan.startLine.length >> 1]),
      aim,
    },
  };
}
