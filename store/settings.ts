import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { PRESET_STIMP_FT } from '@/lib/speed/stimp';
import type { Settings } from '@/types/settings';
import { dataErased, dataLoaded } from './storedData';

export const DEFAULT_SETTINGS: Settings = {
  units: null,
  haptics: true,
  crashReports: false,
  freeReadsUsed: 0,
  currentStimpFt: PRESET_STIMP_FT.medium,
  readMethod: 'walk',
  guessFirst: false,
  hasSeenIntro: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataLoaded, (settings, { payload }) => payload.settings ?? settings)
      .addCase(dataErased, () => DEFAULT_SETTINGS),
});

export const { settingsChanged } = settingsSlice.actions;
