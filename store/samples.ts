import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SlopeSample } from '@/types/read';
import { reads } from './collections';
import { dataErased } from './storedData';

/** The slope samples of the reads that were made or opened since launch, by the read's id. */
type SamplesByRead = Partial<Record<string, SlopeSample[]>>;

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
