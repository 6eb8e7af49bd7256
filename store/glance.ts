import { createSelector } from '@reduxjs/toolkit';
import { glanceOf } from '@/lib/glance/glanceOf';
import type { Scorecard } from '@/types/round';
import type { AppState } from './createStore';
import { selectScorecard } from './rounds';

/** The round in play, which may be an old one reopened, or else the last one started. */
const selectShownRound = createSelector(
  (state: AppState) => state.rounds,
  (rounds) => rounds.findLast(({ status }) => status === 'active') ?? rounds.at(-1),
);

function selectShownScorecard(state: AppState): Scorecard | undefined {
  const round = selectShownRound(state);
  return round && selectScorecard(state, round.id);
}

export const selectGlance = createSelector(
  (state: AppState) => state.settings.currentStimpFt,
  selectShownScorecard,
  glanceOf,
);
