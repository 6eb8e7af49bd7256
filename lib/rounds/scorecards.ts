import type { Putt, Round, Scorecard } from '@/types/round';

/** Gives each round its putts, in one pass. The rounds keep their order. */
export function scorecardsOf(rounds: Round[], putts: Putt[]): Scorecard[] {
  const cards = new Map<string, Scorecard>(rounds.map((round) => [round.id, { round, putts: [] }]));
  for (const putt of putts) cards.get(putt.roundId)?.putts.push(putt);
  return [...cards.values()];
}
