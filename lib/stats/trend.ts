import { HOLE_COUNT } from '@/lib/rounds/holes';
import { roundTotals, type RoundTotals } from '@/lib/rounds/totals';
import type { Round, Scorecard } from '@/types/round';
import { sumOf } from './lists';

export interface TrendPoint extends RoundTotals {
  round: Round;
  sgPerRound: number;
}

/** Scales a total to 18 holes, which is what "a round" means in every figure. */
export function perRound(total: number, holeCount: number): number {
  return (total * HOLE_COUNT) / holeCount;
}

export function trendPointOf(card: Scorecard): TrendPoint {
  const totals = roundTotals(card);
  return { ...totals, round: card.round, sgPerRound: perRound(totals.sg, totals.holeCount) };
}

export function totalOf(points: TrendPoint[], figure: keyof RoundTotals): number {
  return sumOf(points, (point) => point[figure]);
}

/** Every hole weighs the same, so three holes at dusk can't swing a season. */
export function averagePerRound(points: TrendPoint[], figure: keyof RoundTotals): number {
  return perRound(totalOf(points, figure), totalOf(points, 'holeCount'));
}
