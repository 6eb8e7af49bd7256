/**
 * Fits a putt to the top-down map. The putt's frame is in metres with y toward the cup, and the map
 * is in points with y down the screen, so the cup is at the top.
 */
import { clamp } from '@/lib/maths/scalar';
import type { Point, Size } from '@/types/geometry';

const MARGIN = { top: 58, bottom: 30, side: 70 };

/** A long putt's break would be lost at true scale, so the map is stretched sideways up to this much. */
const MOST_STRETCH = 3;

export interface MapView extends Size {
  /** Where the ball lies on the map. */
  origin: Point;
  pointsPerM: number;
  stretch: number;
}

/** The view that shows all of `places`. */
export function fitMapView(places: Point[], { width, height }: Size): MapView {
  const [across, along] = [places.map(({ x }) => x), places.map(({ y }) => y)];
  const [leftM, rightM] = [Math.min(...across), Math.max(...across)];
  const widestPerM = (width - 2 * MARGIN.side) / (rightM - leftM);
  const pointsPerM = Math.min(
    widestPerM,
    (height - MARGIN.top - MARGIN.bottom) / Math.max(...along),
  );
  const stretch = clamp(Math.floor(widestPerM / pointsPerM / 2), 1, MOST_STRETCH);
  const origin = {
    x: width / 2 - ((leftM + rightM) / 2) * pointsPerM * stretch,
    y: height - MARGIN.bottom,
  };
  return { width, height, origin, pointsPerM, stretch };
}

export function toMap({ origin, pointsPerM, stretch }: MapView, { x, y }: Point): Point {
  'worklet';
  return { x: origin.x + x * pointsPerM * stretch, y: origin.y - y * pointsPerM };
}

export function toGreen({ origin, pointsPerM, stretch }: MapView, { x, y }: Point): Point {
  return { x: (x - origin.x) / pointsPerM / stretch, y: (origin.y - y) / pointsPerM };
}

/** For an SVG polyline. */
export function toPolyline(view: MapView, places: Point[]): string {
  return places
    .map((place) => toMap(view, place))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}
