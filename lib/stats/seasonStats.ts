import type { Baseline } from '@/lib/rounds/expectedPutts';
import { strokesGained } from '@/lib/rounds/strokesGained';
import { wasStruck } from '@/lib/rounds/totals';
import type { Scorecard } from '@/types/round';
import { groupByDistance, groupBySlope } from './bandGroups';
import { makeRateOf, type MakeRate } from './makeRates';
import { missPatternOf, type MissPattern } from './missPattern';
import { averagePerRound, totalOf, trendPointOf, type TrendPoint } from './trend';
import { workOnOf, type WorkOn } from './workOn';

interface StatsFilter {
  /** How many of the latest rounds to count. Infinity counts them all. */
  roundCount: number;
  baseline: Baseline;
}

/** Strokes gained are against the filter's baseline. */
export interface SeasonStats {
  /** Oldest first. */
  trend: TrendPoint[];
  holeCount: number;
  puttCount: number;
  threePuttCount: number;
  sgPerRound: number;
  puttsPerRound: number;
  threePuttsPerRound: number;
  byDistance: MakeRate[];
  bySlope: MakeRate[];
  workOn: WorkOn;
  misses: MissPattern;
}

/** A copy of a card, scored against another baseline than the tour's that is stored. */
function scoredAgainst(baseline: Baseline, card: Scorecard): Scorecard {
  if (baseline === 'tour') return card;
  const putts = card.putts.map((putt) => ({ ...putt, sg: strokesGained(putt, baseline) }));
  return { ...card, putts };
}

/** `cards` are the finished rounds, newest first. Null where none of them has a putt. */
export function seasonStats(
  cards: Scorecard[],
  { roundCount, baseline }: StatsFilter,
): SeasonStats | null {
  const counted = cards
    .filter(({ putts }) => putts.length > 0)
    .slice(0, roundCount)
    .map((card) => scoredAgainst(baseline, card));
  if (counted.length === 0) return null;

  const trend = counted.map(trendPointOf).reverse();
  const holeCount = totalOf(trend, 'holeCount');
  const struck = counted.flatMap(({ putts }) => putts).filter(wasStruck);
  const distanceGroups = groupByDistance(struck);
  const slopeGroups = groupBySlope(struck);
  return {
    trend,
    holeCount,
    puttCount: totalOf(trend, 'puttCount'),
    threePuttCount: totalOf(trend, 'threePuttCount'),
    sgPerRound: averagePerRound(trend, 'sg'),
    puttsPerRound: averagePerRound(trend, 'puttCount'),
    threePuttsPerRound: averagePerRound(trend, 'threePuttCount'),
    byDistance: distanceGroups.map(makeRateOf),
    bySlope: slopeGroups.map(makeRateOf),
    workOn: workOnOf([...distanceGroups, ...slopeGroups], holeCount),
    misses: missPatternOf(struck),
  };
}
