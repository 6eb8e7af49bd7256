/**
 * The grade at any point of a putt, from slope samples that may lie anywhere.
 *
 * Axes: the putt's frame, in metres (ball at the origin, y to the cup, x to the right).
 * A grade is rise over run, so 0.02 is 2%.
 *
 * Every 10 cm along y stands a station: the grade at the middle of the samples near it, and how
 * that grade changes sideways. A point takes its grade from the stations either side of it, or from
 * the last one where the samples end.
 */
import { clamp, interpolate, lastAtOrBefore } from '@/lib/maths/scalar';
import type { Point } from '@/types/geometry';
import type { SlopeSample } from '@/types/read';

const STATION_SPACING_M = 0.1;

/** Samples closer together sideways (a standard deviation) show their noise, not the green's shape. */
const LEAST_SIDEWAYS_SPREAD_M = 0.15;

/** How far from the samples a sideways change of grade is taken to go on. */
const SIDEWAYS_REACH_M = 1;

/** Gives dz/dx as `x` and dz/dy as `y`. */
export type SlopeMap = (x: number, y: number, sidewaysReachM?: number) => Point;

interface Station {
  x: number;
  y: number;
  gradeX: number;
  gradeY: number;
  /** The change of `gradeX` with each metre to the right: positive in a valley, negative on a ridge. */
  camberPerM: number;
}

function stationOf(samples: SlopeSample[]): Station {
  const mean = (pick: (sample: SlopeSample) => number): number =>
    samples.reduce((sum, sample) => sum + pick(sample), 0) / samples.length;

  const x = mean((sample) => sample.x);
  const spreadM2 = mean((sample) => (sample.x - x) ** 2);
  const showsCamber = spreadM2 >= LEAST_SIDEWAYS_SPREAD_M ** 2;
  return {
    x,
    y: mean((sample) => sample.y),
    gradeX: mean((sample) => sample.gradeXPct) / 100,
    gradeY: mean((sample) => sample.gradeYPct) / 100,
    camberPerM: showsCamber
      ? mean((sample) => (sample.x - x) * sample.gradeXPct) / spreadM2 / 100
      : 0,
  };
}

/** Groups samples into rows across the line. A row ends just short of where the next station stands. */
function rowsOf(samples: SlopeSample[]): SlopeSample[][] {
  const rows: SlopeSample[][] = [];
  for (const sample of [...samples].sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && sample.y - row[0].y < 0.85 * STATION_SPACING_M) row.push(sample);
    else rows.push([sample]);
  }
  return rows;
}

/** Needs at least one sample. */
export function createSlopeMap(samples: SlopeSample[]): SlopeMap {
  const stations = rowsOf(samples).map(stationOf);
  const stationYs = stations.map(({ y }) => y);

  return (x, y, sidewaysReachM = SIDEWAYS_REACH_M) => {
    const index = lastAtOrBefore(stationYs, y);
    const near = stations[index];
    const far = stations[index + 1];
    if (!far || y < near.y) {
      const asideM = clamp(x - near.x, -sidewaysReachM, sidewaysReachM);
      return { x: near.gradeX + near.camberPerM * asideM, y: near.gradeY };
    }

    const share = (y - near.y) / (far.y - near.y);
    const asideM = clamp(x - interpolate(near.x, far.x, share), -sidewaysReachM, sidewaysReachM);
    const camberPerM = interpolate(near.camberPerM, far.camberPerM, share);
    // On any surface, the y grade changes sideways exactly as the x grade changes along the line.
    const twistPerM = (far.gradeX - near.gradeX) / (far.y - near.y);
    return {
      x: interpolate(near.gradeX, far.gradeX, share) + camberPerM * asideM,
      y: interpolate(near.gradeY, far.gradeY, share) + twistPerM * asideM,
    };
  };
}
