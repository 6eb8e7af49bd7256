import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Calibration } from '@/types/calibration';
import { dataErased, dataLoaded } from './storedData';

export const UNCALIBRATED: Calibration = { level: null, walk: null };

export const calibrationSlice = createSlice({
  name: 'calibration',
  initialState: UNCALIBRATED,
  reducers: {
    calibrationChanged: (calibration, { payload }: PayloadAction<Partial<Calibration>>) => ({
      ...calibration,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataLoaded, (calibration, { payload }) => payload.calibration ?? calibration)
      .addCase(dataErased, () => UNCALIBRATED),
});

export const { calibrationChanged } = calibrationSlice.actions;
