import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { roundStimpFt } from '@/lib/speed/stimp';
import type { SpeedMeasurement } from '@/types/speed';
import { rounds, speeds } from './collections';
import type { AppThunk } from './createStore';
import { selectActiveRound } from './rounds';
import { settingsChanged } from './settings';

export type NewSpeed = Omit<SpeedMeasurement, 'id' | 'createdAt'>;

/** Sets the speed for Home, new reads and the active round. */
export function speedChosen(stimpFt: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(settingsChanged({ currentStimpFt: stimpFt }));
    const round = selectActiveRound(getState());
    if (round) dispatch(rounds.saved([{ ...round, stimpFt }]));
  };
}

/**
 * Keeps a measurement, to the nearest half foot, and makes it the current speed. One preset within a
 * minute of another is a change of mind, so it takes that one's place.
 */
export function speedSaved(speed: NewSpeed): AppThunk {
  return (dispatch, getState, { newId, now }) => {
    const stimpFt = roundStimpFt(speed.stimpFt);
    const last = getState().speeds.at(-1);
    const isChangeOfMind =
      speed.method === 'preset' &&
      last?.method === 'preset' &&
      differenceInMinutes(now(), last.createdAt) === 0;
    const id = isChangeOfMind ? last.id : newId();
    dispatch(speeds.saved([{ ...speed, stimpFt, id, createdAt: now().toISOString() }]));
    dispatch(speedChosen(stimpFt));
  };
}
