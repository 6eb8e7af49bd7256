import { createSelector } from '@reduxjs/toolkit';
import { sureBreakOf } from '@/lib/putt/sureBreak';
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

/** Tries and guesses copy their read's figures, to outlive it. */
function copiedToTry(read: Read): Pick<PracticeTry, 'readId' | 'lengthM' | 'breakDir'> {
  return { readId: read.id, lengthM: read.lengthM, breakDir: sureBreakOf(read) };
}

function copiedToGuess(read: Read): Pick<Guess, 'readId' | 'aimOffsetCm' | 'aimRangeCm'> {
  return { readId: read.id, aimOffsetCm: read.aimOffsetCm, aimRangeCm: read.aimRangeCm };
}

/** Gives the read's tries as they now stand, as does `tryUndone`. */
export function tryLogged(read: Read, outcome: PracticeTry['outcome']): AppThunk<PracticeTry[]> {
  return (dispatch, getState, { newId, now }) => {
    const createdAt = now().toISOString();
    dispatch(tries.saved([{ id: newId(), createdAt, outcome, ...copiedToTry(read) }]));
    return selectTries(getState(), read.id);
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
    const createdAt = now().toISOString();
    dispatch(guesses.saved([{ id: newId(), createdAt, guessOffsetCm, ...copiedToGuess(read) }]));
  };
}

/** Keeps a read's tries and guess true to a correction of its speed or length. */
export function practiceCorrected(read: Read): AppThunk {
  return (dispatch, getState) => {
    const guess = selectGuess(getState(), read.id);
    if (guess) dispatch(guesses.saved([{ ...guess, ...copiedToGuess(read) }]));
    const corrected = selectTries(getState(), read.id).map((each) => ({
      ...each,
      ...copiedToTry(read),
    }));
    if (corrected.length > 0) dispatch(tries.saved(corrected));
  };
}

/** A read that the golfer rejects must not go on judging their guess and their misses. */
export function practiceDiscarded(readId: string): AppThunk {
  return (dispatch, getState) => {
    const guess = selectGuess(getState(), readId);
    if (guess) dispatch(guesses.removed([guess.id]));
    const tryIds = selectTries(getState(), readId).map(({ id }) => id);
    if (tryIds.length > 0) dispatch(tries.removed(tryIds));
  };
}
