/** Where the trend is drawn, in points from the chart's top left. Rounds are evenly spaced. */
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { clamp } from '@/lib/maths/scalar';
import type { Point } from '@/types/geometry';
import { averagePerRound, type TrendPoint } from './trend';

export const AVERAGED_ROUND_COUNT = 10;
const GRID_LINE_COUNT = 4;

/** The axis reaches at least this far either side of zero, so that small changes look small. */
const LEAST_REACH_STROKES = 1;

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface TrendPlot {
  /** One for each round. */
  dots: Point[];
  gridLines: { sg: number; y: number }[];
  /** SVG paths, through each round and through the running average. */
  roundsPath: string;
  averagePath: string;
  /** The index of the round nearest to `x`. */
  indexAt(x: number): number;
}

function pathThrough(points: Point[]): string {
  return line()(points.map(({ x, y }) => [x, y])) ?? '';
}

export function plotTrend(trend: TrendPoint[], { left, right, top, bottom }: Bounds): TrendPlot {
  const figures = trend.map(({ sgPerRound }) => sgPerRound);
  const lowest = Math.min(-LEAST_REACH_STROKES, ...figures);
  const highest = Math.max(LEAST_REACH_STROKES, ...figures);
  const lastIndex = trend.length - 1;
  const xOf = scaleLinear([0, lastIndex], [left, right]);
  const yOf = scaleLinear([lowest, highest], [bottom, top]).nice(GRID_LINE_COUNT);

  const dots = figures.map((sg, index) => ({ x: xOf(index), y: yOf(sg) }));
  const averages = dots.slice(AVERAGED_ROUND_COUNT - 1).map(({ x }, start) => ({
    x,
    y: yOf(averagePerRound(trend.slice(start, start + AVERAGED_ROUND_COUNT), 'sg')),
  }));
  return {
    dots,
    gridLines: yOf.ticks(GRID_LINE_COUNT).map((sg) => ({ sg, y: yOf(sg) })),
    roundsPath: pathThrough(dots),
    averagePath: pathThrough(averages),
    indexAt: (x) => clamp(Math.round(xOf.invert(x)), 0, lastIndex),
  };
}
