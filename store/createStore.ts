import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '@/types/services';
import { pendingOrderSlice } from './billing';
import { calibrationSlice } from './calibration';
import { guesses, putts, reads, rounds, speeds, tries } from './collections';
import { entitlementSlice } from './entitlement';
import { Archive } from './persistence/Archive';
import { storageStatusSlice } from './persistence/status';
import { saveRequested } from './persistence/thunks';
import { roundHistorySlice } from './roundHistory';
import { samplesSlice } from './samples';
import { settingsSlice } from './settings';

const reducer = combineReducers({
  reads: reads.reducer,
  samples: samplesSlice.reducer,
  rounds: rounds.reducer,
  putts: putts.reducer,
  roundHistory: roundHistorySlice.reducer,
  speeds: speeds.reducer,
  tries: tries.reducer,
  guesses: guesses.reducer,
  settings: settingsSlice.reducer,
  calibration: calibrationSlice.reducer,
  entitlement: entitlementSlice.reducer,
  pendingOrder: pendingOrderSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
});

export type StoreServices = Pick<Services, 'now' | 'newId' | 'storage' | 'billing' | 'device'>;

/** What thunks are handed as their third argument. */
type ThunkServices = StoreServices & { archive: Archive };

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, ThunkServices, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createStore(services: StoreServices): AppStore {
  const store = configureStore({
    reducer,
    // The two development checks walk the whole state on every action, which a long history makes slow.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, archive: new Archive(services.storage) } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.subscribe(() => void store.dispatch(saveRequested()));
  return store;
}
