import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SlopeSample } from '@/types/read';
import { reads } from './collections';
import type { AppThunk } from './createStore';
import { dataErased } from './storedData';

/** The slope samples of the reads that were made or opened since launch, by the read's id. */
export type SamplesByRead = Partial<Record<string, SlopeSample[]>>;

export const samplesSlice = createSlice({
  name: 'samples',
  initialState: (): SamplesByRead => ({}),
  reducers: {
    samplesSaved(byRead, { payload }: PayloadAction<{ readId: string; samples: SlopeSample[] }>) {
      byRead[payload.readId] = payload.samples;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(reads.removed, (byRead, { payload }) => payload.forEach((id) => delete byRead[id]))
      .addCase(dataErased, () => ({})),
});

export const { samplesSaved } = samplesSlice.actions;

/** Brings a read's samples into the state, and resolves to whether it could. */
export function samplesRequested(readId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { archive }) => {
    const areInState = (): boolean => getState().samples[readId] !== undefined;
    if (areInState()) return true;
    const samples = await archive.loadSamples(readId).catch(() => null);
    // The read may have been deleted or refined while they were loading.
    const areWanted = !areInState() && getState().reads.some(({ id }) => id === readId);
    if (samples && areWanted) dispatch(samplesSaved({ readId, samples }));
    return areInState();
  };
}
