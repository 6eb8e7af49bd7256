import { saveRequested } from '@/store/persistence/thunks';
import { launchStore } from '../launchStore';
import { FakeStorage } from '../storage.fake';
import { playedCard } from './scorecards';

const CARD = playedCard([[3, 0]]);

export const ROUND = CARD.round;

export const SAMPLES = [
  { s: 0, x: 0, y: 0, z: 0, gradeXPct: 2, gradeYPct: -0.5 },
  { s: 3, x: 0.4, y: 2.9, z: -0.007, gradeXPct: 2.125, gradeYPct: -0.75 },
];

export const READ = {
  id: 'read',
  createdAt: '2026-06-06T12:00:00.000Z',
  roundPuttId: null,
  isDemo: false,
  method: 'level',
  lengthM: 3,
  stimpFt: 10,
  doubt: { sideGradePct: 0.1, lengthM: 0.1 },
  breakCm: 28,
  aimOffsetCm: 29,
  aimRangeCm: 3,
  playsAsM: 3,
  breakDir: 'left',
  plumbDeg: null,
  status: 'computed',
};

export function puttCalled(id) {
  return { ...CARD.putts[0], id };
}

export function manyPutts(count) {
  return Array.from({ length: count }, (_, index) => puttCalled(`putt-${index}`));
}

/** Dispatches the actions of one tap, and resolves to whether they were saved. */
export function tap(store, ...actions) {
  actions.forEach((action) => store.dispatch(action));
  return store.dispatch(saveRequested());
}

/** The same disk, with its faults gone. */
export function mended(storage) {
  return new FakeStorage(new Map(storage.values));
}

export async function stateAfterRestart(storage) {
  return (await launchStore(mended(storage))).getState();
}
