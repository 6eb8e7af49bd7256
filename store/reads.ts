import { lruMemoize } from '@reduxjs/toolkit';
import { solvePutt } from '@/lib/putt/solvePutt';
import { lieOfRead } from '@/lib/rounds/play';
import type { Read, ReadMethod, SlopeSample, SolvedPutt, Survey, SurveyDoubt } from '@/types/read';
import { freeReadSpent } from './access';
import { reads } from './collections';
import type { AppState, AppThunk } from './createStore';
import { roundedAsStored } from './persistence/sampleRows';
import { practiceCorrected } from './practice';
import { readPutInPlay } from './roundActions';
import { selectRoundAwaitingRead } from './rounds';
import { samplesSaved } from './samples';

/** Remembers its last answer, so that the Result shows what a thunk has just solved at no cost. */
const solve = lruMemoize(
  (
    samples: SlopeSample[],
    lengthM: number,
    doubt: SurveyDoubt,
    stimpFt: number,
  ): SolvedPutt | null => {
    const survey = { samples, lengthM, doubt };
    const solution = solvePutt(survey, stimpFt);
    return solution && { survey, solution };
  },
);

export function selectRead(state: AppState, readId: string): Read | undefined {
  return state.reads.findLast(({ id }) => id === readId);
}

/** Null until the read's samples have loaded. */
export function selectSolvedPutt(state: AppState, read: Read): SolvedPutt | null {
  const samples = state.samples[read.id];
  return samples ? solve(samples, read.lengthM, read.doubt, read.stimpFt) : null;
}

type ReadFacts = Pick<Read, 'id' | 'createdAt' | 'method' | 'roundPuttId' | 'plumbDeg'>;

/** Solves a survey and stores it as this read. Stores nothing, and gives null, where no putt drops. */
export function readSolved(
  facts: ReadFacts,
  survey: Survey,
  stimpFt: number,
): AppThunk<Read | null> {
  return (dispatch, getState) => {
    // Solving what storage will give back makes a reopened read show just what it first showed.
    const isStored = survey.samples === getState().samples[facts.id];
    const samples = isStored ? survey.samples : roundedAsStored(survey.samples);
    const { lengthM, doubt } = survey;
    const solved = solve(samples, lengthM, doubt, stimpFt);
    if (!solved) return null;
    const { aimOffsetCm, aimRangeCm, breakCm, breakDir, playsAsM } = solved.solution;
    const figures = {
      lengthM,
      doubt,
      stimpFt,
      aimOffsetCm,
      aimRangeCm,
      breakCm,
      breakDir,
      playsAsM,
    };
    const read: Read = { ...facts, ...figures, isDemo: false, status: 'computed' };
    const isNew = !selectRead(getState(), read.id);
    dispatch(samplesSaved({ readId: read.id, samples }));
    dispatch(reads.saved([read]));
    if (!isNew) dispatch(practiceCorrected(read));
    if (isNew || selectRoundAwaitingRead(getState(), read.id)) {
      dispatch(readPutInPlay(lieOfRead(read, solved.solution.meanGradePct)));
    }
    return read;
  };
}

/** Ends a capture. The read is stored at once, so pocketing the phone loses nothing. */
export function readComputed(survey: Survey, method: ReadMethod): AppThunk<Read | null> {
  return (dispatch, getState, { newId, now }) => {
    const facts = {
      id: newId(),
      createdAt: now().toISOString(),
      method,
      roundPuttId: null,
      plumbDeg: null,
    };
    const read = dispatch(readSolved(facts, survey, getState().settings.currentStimpFt));
    if (read) dispatch(freeReadSpent());
    return read;
  };
}
