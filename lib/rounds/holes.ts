import type { HoleEnding, Miss, Putt, PuttOutcome, Scorecard } from '@/types/round';

export const HOLE_COUNT = 18;

/** A hole is `unfinished` while its last putt is a miss, and `holed` once one is made or given. */
export type HoleStatus = 'notPlayed' | 'unfinished' | 'holed' | HoleEnding;

export interface Hole {
  number: number;
  status: HoleStatus;
  /** In the order that they were struck. */
  putts: Putt[];
}

export function isMiss(outcome: PuttOutcome): outcome is Miss {
  return outcome !== 'made' && outcome !== 'given';
}

function statusAfter(lastPutt: Putt | undefined): HoleStatus {
  if (!lastPutt) return 'notPlayed';
  return isMiss(lastPutt.outcome) ? 'unfinished' : 'holed';
}

export function holeOf(card: Scorecard, number: number): Hole {
  const putts = card.putts
    .filter(({ hole }) => hole === number)
    .sort((first, second) => first.seq - second.seq);
  const ending = card.round.holeEndings.find(({ hole }) => hole === number)?.ending;
  return { number, putts, status: ending ?? statusAfter(putts.at(-1)) };
}

/** All eighteen holes, from `firstNumber` on and wrapping from 18 to 1. */
export function holesOf(card: Scorecard, firstNumber = 1): Hole[] {
  return Array.from({ length: HOLE_COUNT }, (_, step) =>
    holeOf(card, ((firstNumber - 1 + step) % HOLE_COUNT) + 1),
  );
}

/** True while the hole can take another putt. */
export function isOpen({ status }: Hole): boolean {
  return status === 'notPlayed' || status === 'unfinished';
}

export function wasPlayed({ status }: Hole): boolean {
  return status !== 'notPlayed';
}
