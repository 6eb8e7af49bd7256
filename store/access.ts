import { decideAccess, FREE_READS, type Access, type Feature } from '@/lib/access/access';
import { isEntitled, planStatus } from '@/lib/access/plan';
import type { AppState, AppThunk } from './createStore';
import { selectActiveRound } from './rounds';
import { settingsChanged } from './settings';

export function selectAccess(state: AppState, feature: Feature, now: Date): Access {
  return decideAccess(feature, {
    plan: planStatus(state.entitlement, now),
    freeReadsUsed: state.settings.freeReadsUsed,
    roundMode: selectActiveRound(state)?.mode ?? null,
  });
}

/** Null with a plan or a trial, when reads are unlimited. */
export function selectReadsLeft(state: AppState, now: Date): number | null {
  if (isEntitled(planStatus(state.entitlement, now))) return null;
  return FREE_READS - state.settings.freeReadsUsed;
}

/** Counts a newly computed read against the free ones, unless the golfer has a plan. */
export function freeReadSpent(): AppThunk {
  return (dispatch, getState, { now }) => {
    const readsLeft = selectReadsLeft(getState(), now());
    if (readsLeft === null || readsLeft === 0) return;
    dispatch(settingsChanged({ freeReadsUsed: getState().settings.freeReadsUsed + 1 }));
  };
}
