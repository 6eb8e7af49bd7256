import { createSelector } from '@reduxjs/toolkit';
import { scorecardsOf } from '@/lib/rounds/scorecards';
import type { Round, Scorecard } from '@/types/round';
import type { AppState } from './createStore';

export function selectActiveRound(state: AppState): Round | undefined {
  return state.rounds.findLast(({ status }) => status === 'active');
}

/** The active round, while this read is the putt that it is waiting to have logged. */
export function selectRoundAwaitingRead(state: AppState, readId: string): Round | undefined {
  const round = selectActiveRound(state);
  return round?.draft?.lie.readId === readId ? round : undefined;
}

export const selectScorecard = createSelector(
  (state: AppState, roundId: string) => state.rounds.findLast(({ id }) => id === roundId),
  (state: AppState) => state.putts,
  (round, putts): Scorecard | undefined =>
    round && { round, putts: putts.filter(({ roundId }) => roundId === round.id) },
);

export function selectActiveScorecard(state: AppState): Scorecard | undefined {
  const round = selectActiveRound(state);
  return round && selectScorecard(state, round.id);
}

/** The finished rounds, newest first. */
export const selectPastScorecards = createSelector(
  (state: AppState) => state.rounds,
  (state: AppState) => state.putts,
  (rounds, putts): Scorecard[] =>
    scorecardsOf(rounds, putts)
      .filter(({ round }) => round.status === 'finished')
      .sort(
        (first, second) => Date.parse(second.round.startedAt) - Date.parse(first.round.startedAt),
      ),
);
