import { createSelector } from '@reduxjs/toolkit';
import { glanceOf } from '@/lib/glance/glanceOf';
import type { Scorecard } from '@/types/round';
import type { AppState } from './createStore';
import { selectActiveRound, selectScorecard } from './rounds';

/** The round in play, which may be an old one reopened, or else the last one started. */
function selectShownScorecard(state: AppState): Scorecard | undefined {
  const round = selectActiveRound(state) ?? state.rounds.at(-1);
  return round && selectScorecard(state, round.id);
}

export const selectGlance = createSelector(
  (state: AppState) => state.settings.currentStimpFt,
  selectShownScorecard,
  glanceOf,
);
