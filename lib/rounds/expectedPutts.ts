/**
 * E(d): the mean number of putts that it takes to hole out from a distance. The table is in feet,
 * and is joined by straight lines. docs/rounds.md credits its sources.
 */
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import table from '@/assets/expectedPutts.json';
import { M_PER_FT } from '@/lib/constants';

/** Whom a golfer is compared with. The scratch and nineties figures are approximate. */
export type Baseline = 'tour' | 'scratch' | 'nineties';

/** One column against metres, starting from its value for a ball on the cup's lip. */
function curveOf(column: Baseline | 'tourOnePuttPct', atLip: number): ScaleLinear<number, number> {
  const distancesM = [0];
  const values = [atLip];
  for (const row of table) {
    const value = row[column];
    if (value === null) continue;
    distancesM.push(row.distanceFt * M_PER_FT);
    values.push(value);
  }
  return scaleLinear(distancesM, values);
}

const EXPECTED_PUTTS = {
  tour: curveOf('tour', 1),
  scratch: curveOf('scratch', 1),
  nineties: curveOf('nineties', 1),
};
const TOUR_ONE_PUTT_PCT = curveOf('tourOnePuttPct', 100).clamp(true);

/** 0 for a holed ball, and at least 1 for any other. Past the table, its last slope continues. */
export function expectedPutts(distanceM: number, baseline: Baseline = 'tour'): number {
  return distanceM === 0 ? 0 : EXPECTED_PUTTS[baseline](distanceM);
}

/** How often a tour player holes from this distance, from 0 to 100. */
export function tourOnePuttPct(distanceM: number): number {
  return TOUR_ONE_PUTT_PCT(distanceM);
}
