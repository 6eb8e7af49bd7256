/** The sentences that stand beside each chart, and in its place for a screen reader. */
import { formatDistanceBand, SLOPE_BAND_WORDS } from '@/lib/rounds/bands';
import type { Baseline } from '@/lib/rounds/expectedPutts';
import { HOLE_COUNT } from '@/lib/rounds/holes';
import { formatStrokesGained } from '@/lib/rounds/strokesGained';
import { counted } from '@/lib/rounds/words';
import type { Units } from '@/types/settings';
import { isSlopeBand, type Band } from './bandGroups';
import { halvesOf, sumOf } from './lists';
import type { MakeRate } from './makeRates';
import {
  habitOf,
  LINE_MISSES,
  PACE_MISSES,
  type MissKind,
  type MissPair,
  type MissPattern,
} from './missPattern';
import { averagePerRound, type TrendPoint } from './trend';
import { LEAST_BAND_PUTTS, type Weakness } from './workOn';

/** With fewer rounds, a half of them is a single round and no average. */
const LEAST_ROUNDS_TO_COMPARE = 4;

export const BASELINE_WORDS: Record<Baseline, { label: string; against: string }> = {
  tour: { label: 'Tour', against: 'against a tour player' },
  scratch: { label: 'Scratch', against: 'against a scratch golfer (approximate)' },
  nineties: { label: '90s', against: 'against a 90s golfer (approximate)' },
};

export const MISS_WORDS: Record<MissKind, { label: string; habit: string; advice: string }> = {
  short: { label: 'Short', habit: 'short', advice: 'Roll it to finish just past the cup.' },
  long: {
    label: 'Long',
    habit: 'long',
    advice: 'A gentler ball has more of the cup to fall into.',
  },
  low: { label: 'Low side', habit: 'on the low side', advice: 'Play more break.' },
  high: { label: 'High side', habit: 'on the high side', advice: 'Play less break, or less pace.' },
};

/** 0.625 is "63%". */
export function formatShare(share: number): string {
  return `${Math.round(100 * share)}%`;
}

export function bandName(band: Band, units: Units): string {
  if (!isSlopeBand(band)) return formatDistanceBand(band, units);
  const { label, detail } = SLOPE_BAND_WORDS[band];
  return `${label}, ${detail}`;
}

export function weaknessTitle(band: Band, units: Units): string {
  if (!isSlopeBand(band)) return `Putts of ${formatDistanceBand(band, units)}`;
  return band === 'flat' ? 'Flat putts' : `${SLOPE_BAND_WORDS[band].label} slopes`;
}

export function describeWeakness({ sgPerRound, misses }: Weakness): string {
  const strokes = `${Math.abs(sgPerRound).toFixed(2)} strokes a round`;
  const cost =
    sgPerRound < 0
      ? `Costs ${strokes}.`
      : `Still gains ${strokes}, the lowest rate of any distance or slope with ${LEAST_BAND_PUTTS} putts.`;
  const habits = [PACE_MISSES, LINE_MISSES]
    .map((pair) => habitOf(misses, pair))
    .filter((kind) => kind !== null)
    .map((kind) => MISS_WORDS[kind].habit);
  return habits.length > 0 ? `${cost} You tend to miss these ${habits.join(' and ')}.` : cost;
}

/** A few holes scale up to an extreme figure, so a short round says how many it had. */
function describeExtreme({ sgPerRound, holeCount }: TrendPoint): string {
  const figure = formatStrokesGained(sgPerRound);
  return holeCount === HOLE_COUNT ? figure : `${figure} (from ${counted(holeCount, 'hole')})`;
}

export function describeTrend(trend: TrendPoint[]): string {
  if (trend.length === 1) return 'One round so far. Finish another to see a trend.';
  const ranked = [...trend].sort((first, second) => second.sgPerRound - first.sgPerRound);
  const [best, worst] = [ranked[0], ranked[ranked.length - 1]].map(describeExtreme);
  const range = `Best ${best}, worst ${worst}.`;
  if (trend.length < LEAST_ROUNDS_TO_COMPARE) return range;

  const { earlier, later } = halvesOf(trend);
  const average = (half: TrendPoint[]): string => formatStrokesGained(averagePerRound(half, 'sg'));
  return `${range} The last ${later.length} rounds average ${average(later)}, against ${average(earlier)} for the ${earlier.length} before.`;
}

export function describeMakeRates(rates: MakeRate[]): string {
  const struckCount = sumOf(rates, (rate) => rate.struckCount);
  const madeCount = sumOf(rates, (rate) => rate.madeCount);
  const tourMadeCount = Math.round(sumOf(rates, (rate) => rate.tourMadeCount));
  return `You holed ${madeCount} of ${struckCount}. From the same distances a tour player holes about ${tourMadeCount}, as the ticks show.`;
}

export function describeMisses(pattern: MissPattern, pair: MissPair): string {
  const missCount = pattern[pair[0]] + pattern[pair[1]];
  const kind = habitOf(pattern, pair);
  if (!kind) return `No clear habit in ${counted(missCount, 'missed putt')}.`;
  const { habit, advice } = MISS_WORDS[kind];
  return `${formatShare(pattern[kind] / missCount)} of these misses were ${habit}. ${advice}`;
}
