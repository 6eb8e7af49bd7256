import { launchStore } from '@/dev/launchStore';
import { FakeStorage } from '@/dev/storage.fake';
import { mended, READ, SAMPLES, tap } from '@/dev/testing/storedRecords';
import { changeLength } from '@/lib/putt/changeLength';
import { readComputed, readSolved, selectSolvedPutt } from './reads';
import { samplesRequested } from './samples';

const SURVEY = {
  lengthM: 3,
  doubt: READ.doubt,
  samples: SAMPLES.map((sample) => ({ ...sample, gradeXPct: sample.gradeXPct / 3 })),
};

let storage;
let store;
let read;
beforeEach(async () => {
  storage = new FakeStorage();
  store = await launchStore(storage);
  read = store.dispatch(readComputed(SURVEY, 'level'));
  await tap(store);
});

const shown = ({ getState }) => selectSolvedPutt(getState(), getState().reads[0]);

async function shownAfterRestart() {
  const restarted = await launchStore(mended(storage));
  await restarted.dispatch(samplesRequested(read.id));
  return shown(restarted);
}

test('a reopened read shows exactly what it first showed', async () => {
  expect(await shownAfterRestart()).toEqual(shown(store));
});

test('a reopened read shows exactly what its corrected length showed', async () => {
  await tap(store, readSolved(read, changeLength(shown(store).survey, 3.7), 10));
  expect(await shownAfterRestart()).toEqual(shown(store));
});

test('re-simulating at another speed doesn’t store the slope again', async () => {
  await tap(store, readSolved(read, shown(store).survey, 12));
  expect(storage.writtenKeys.filter((key) => key.startsWith('samples.'))).toHaveLength(1);
});
