import { calibrationChanged, UNCALIBRATED } from '../calibration';
import type { AppThunk } from '../createStore';
import { dataErased, dataLoaded } from '../storedData';
import { isLoaded, storageStatusChanged } from './status';

/** Loads the stored data: at launch, and again after a failure. */
export function dataRequested(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { archive, device, now }) => {
    const { storageStatus } = getState();
    if (storageStatus === 'loading' || isLoaded(storageStatus)) return;
    dispatch(storageStatusChanged('loading'));
    const loaded = await archive.load(now()).catch(() => 'loadFailed' as const);
    if (loaded === 'loadFailed' || loaded === 'newerFormat') {
      dispatch(storageStatusChanged(loaded));
      return;
    }
    dispatch(dataLoaded(loaded));
    // A backup brings the old phone's calibration with it, which would tilt every read on this one.
    const mayBeNewPhone = await device.isFirstLaunch().catch(() => true);
    if (mayBeNewPhone) dispatch(calibrationChanged(UNCALIBRATED));
    dispatch(storageStatusChanged('saved'));
  };
}

/**
 * Resolves to whether the state is now stored. The store asks after every action. Nothing is
 * written until a load has succeeded, so defaults never replace data that couldn't be read.
 */
export function saveRequested(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { archive }) => {
    if (!isLoaded(getState().storageStatus)) return false;
    const isSaved = await archive.save(getState);
    const status = isSaved ? 'saved' : 'saveFailed';
    if (status !== getState().storageStatus) dispatch(storageStatusChanged(status));
    return isSaved;
  };
}

/** Delete all data. Resolves to whether storage is now clear. */
export function erasureRequested(): AppThunk<Promise<boolean>> {
  return (dispatch, _, { archive }) => {
    archive.eraseAtNextSave();
    dispatch(dataErased());
    return dispatch(saveRequested());
  };
}
