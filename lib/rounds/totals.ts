/**
 * Every logged putt counts, also on a hole that was picked up or left unfinished. A miss is already
 * charged with the putts expected from its leave, so walking away from one hides no loss.
 */
import type { Putt, Scorecard } from '@/types/round';

export interface RoundTotals {
  /** Holes with a putt, a chip-in or a pick-up. */
  holeCount: number;
  /** Given putts included. */
  puttCount: number;
  /** Holes with three putts or more. */
  threePuttCount: number;
  /** Against a tour putter. */
  sg: number;
}

export function totalStrokesGained(putts: Putt[]): number {
  return putts.reduce((total, { sg }) => total + sg, 0);
}

export function roundTotals({ round, putts }: Scorecard): RoundTotals {
  return {
    holeCount: new Set([...putts, ...round.holeEndings].map(({ hole }) => hole)).size,
    puttCount: putts.length,
    threePuttCount: putts.filter(({ seq }) => seq === 3).length,
    sg: totalStrokesGained(putts),
  };
}

/** A given putt counts a stroke, but says nothing of how well the golfer holes out. */
export function wasStruck({ outcome }: Pick<Putt, 'outcome'>): boolean {
  return outcome !== 'given';
}

/** The struck putt that gained the most, which may be a good lag. */
export function bestPutt(putts: Putt[]): Putt | undefined {
  return putts
    .filter(wasStruck)
    .sort((first, second) => second.sg - first.sg)
    .at(0);
}
