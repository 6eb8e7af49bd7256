import { createSelector } from '@reduxjs/toolkit';
import type { Guess, PracticeTry } from '@/types/practice';
import type { Read } from '@/types/read';
import { guesses, tries } from './collections';
import type { AppState, AppThunk } from './createStore';

/** The tries at one read, oldest first. */
export const selectTries = createSelector(
  (state: AppState) => state.tries,
  (_: AppState, readId: string) => readId,
  (allTries, readId): PracticeTry[] => allTries.filter((each) => each.readId === readId),
);

export function selectGuess(state: AppState, readId: string): Guess | undefined {
  return state.guesses.findLast((guess) => guess.readId === readId);
}

/** Gives the read's tries as they now stand, as does `tryUndone`. */
export function tryLogged(read: Read, outcome: PracticeTry['outcome']): AppThunk<PracticeTry[]> {
  return (dispatch, getState, { newId, now }) => {
    const { id: readId, lengthM, breakDir } = read;
    const createdAt = now().toISOString();
    dispatch(tries.saved([{ id: newId(), createdAt, readId, lengthM, breakDir, outcome }]));
    return selectTries(getState(), readId);
  };
}

export function tryUndone(readId: string): AppThunk<PracticeTry[]> {
  return (dispatch, getState) => {
    const last = selectTries(getState(), readId).at(-1);
    if (last) dispatch(tries.removed([last.id]));
    return selectTries(getState(), readId);
  };
}

/** A read takes one guess. Any later one is ignored. */
export function guessMade(read: Read, guessOffsetCm: number): AppThunk {
  return (dispatch, getState, { newId, now }) => {
    if (selectGuess(getState(), read.id)) return;
    const { id: readId, aimOffsetCm, aimRangeCm } = read;
    const createdAt = now().toISOString();
    const guess = { id: newId(), createdAt, readId, guessOffsetCm, aimOffsetCm, aimRangeCm };
    dispatch(guesses.saved([guess]));
  };
}

/** Tries and guesses copy their read's figures, to outlive it. This keeps them true to a correction. */
export function practiceCorrected(read: Read): AppThunk {
  return (dispatch, getState) => {
    const { lengthM, breakDir, aimOffsetCm, aimRangeCm } = read;
    const guess = selectGuess(getState(), read.id);
    if (guess) dispatch(guesses.saved([{ ...guess, aimOffsetCm, aimRangeCm }]));
    const corrected = selectTries(getState(), read.id).map((each) => ({
      ...each,
      lengthM,
      breakDir,
    }));
    if (corrected.length > 0) dispatch(tries.saved(corrected));
  };
}
