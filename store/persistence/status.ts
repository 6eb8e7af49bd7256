import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageStatus =
  'unopened' | 'loading' | 'loadFailed' | 'newerFormat' | 'saved' | 'saveFailed';

export function isLoaded(status: StorageStatus): boolean {
  return status === 'saved' || status === 'saveFailed';
}

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: (): StorageStatus => 'unopened',
  reducers: {
    storageStatusChanged: (_, { payload }: PayloadAction<StorageStatus>) => payload,
  },
});

export const { storageStatusChanged } = storageStatusSlice.actions;
