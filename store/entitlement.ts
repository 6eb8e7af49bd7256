import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '@/types/billing';
import { dataLoaded } from './storedData';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: (): Entitlement | null => null,
  reducers: {
    entitlementChecked: (_, { payload }: PayloadAction<Entitlement>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(dataLoaded, (entitlement, { payload }) => payload.entitlement ?? entitlement),
});

export const { entitlementChecked } = entitlementSlice.actions;
