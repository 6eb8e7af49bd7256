import { createAction } from '@reduxjs/toolkit';
import type { Entitlement } from '@/types/billing';
import type { Calibration } from '@/types/calibration';
import type { Guess, PracticeTry } from '@/types/practice';
import type { Read } from '@/types/read';
import type { Putt, Round } from '@/types/round';
import type { Settings } from '@/types/settings';
import type { SpeedMeasurement } from '@/types/speed';

/** The state that is loaded at launch and saved on change. Lists are in the order of first saving. */
export interface StoredData {
  reads: Read[];
  rounds: Round[];
  putts: Putt[];
  speeds: SpeedMeasurement[];
  tries: PracticeTry[];
  guesses: Guess[];
  settings: Settings;
  calibration: Calibration;
  entitlement: Entitlement | null;
}

/** Parts that are left out keep the state they have. */
export const dataLoaded = createAction<Partial<StoredData>>('data/loaded');

/** Resets everything but the entitlement. */
export const dataErased = createAction('data/erased');
