import fc from 'fast-check';
import { launchStore, storageHolding } from '@/dev/launchStore';
import { manyPutts, mended, puttCalled, READ, ROUND, tap } from '@/dev/testing/storedRecords';
import { putts } from '../collections';
import { settingsChanged } from '../settings';
import { dataRequested, erasureRequested } from './thunks';

const STORED = { reads: [READ], rounds: [ROUND], putts: manyPutts(3) };
const CUT_SHORT = '[{"id":"putt-0","ho';
const LATER_TAP = [putts.saved([puttCalled('new')]), settingsChanged({ units: 'm' })];

let storage;
beforeEach(async () => {
  storage = await storageHolding(STORED);
});

const loadedState = async () => (await launchStore(storage)).getState();

const textsKeptAside = () =>
  [...storage.values].filter(([key]) => key.startsWith('damaged.')).map(([, text]) => text);

test('a corrupt key loads as empty, and the rest loads', async () => {
  storage.values.set('putts', CUT_SHORT);
  expect(await loadedState()).toMatchObject({ ...STORED, putts: [] });
});

test('a corrupt key’s text is kept under a side key', async () => {
  storage.values.set('putts', CUT_SHORT);
  await tap(await launchStore(storage), ...LATER_TAP);
  expect(textsKeptAside()).toEqual([CUT_SHORT]);
});

test('a corrupt key isn’t written over until its text has been kept', async () => {
  storage.values.set('putts', CUT_SHORT);
  storage.fails = (call, key) => call === 'setItem' && key.startsWith('damaged.');
  await tap(await launchStore(storage), ...LATER_TAP);
  expect(storage.values.get('putts')).toBe(CUT_SHORT);
});

test('a corrupt key is repaired once, not at every launch', async () => {
  storage.values.set('putts', CUT_SHORT);
  await tap(await launchStore(storage));
  const nextLaunch = mended(storage);
  await tap(await launchStore(nextLaunch));
  expect(nextLaunch.writtenKeys).toEqual([]);
});

describe('one bad record', () => {
  const [first, second, third] = STORED.putts;
  const text = JSON.stringify([first, { ...second, hole: 19 }, third]);
  beforeEach(() => void storage.values.set('putts', text));

  test('doesn’t cost the others', async () => {
    expect((await loadedState()).putts).toEqual([first, third]);
  });

  test('is kept under a side key', async () => {
    await tap(await launchStore(storage));
    expect(textsKeptAside()).toEqual([text]);
  });
});

test('one bad setting takes its default, and doesn’t cost the others', async () => {
  storage.values.set('settings', JSON.stringify({ currentStimpFt: 99, freeReadsUsed: 2 }));
  expect((await loadedState()).settings).toMatchObject({ currentStimpFt: 10, freeReadsUsed: 2 });
});

test('the rounds load whatever another key holds', async () => {
  const key = fc.constantFrom('putts', 'settings', 'calibration', 'entitlement', 'journal');
  await fc.assert(
    fc.asyncProperty(key, fc.oneof(fc.string(), fc.json()), async (damagedKey, text) => {
      const damaged = mended(storage);
      damaged.values.set(damagedKey, text);
      expect((await launchStore(damaged)).getState().rounds).toEqual([ROUND]);
    }),
  );
});

test.each(['formatVersion', 'journal', 'settings', 'putts'])(
  'nothing is written after a failed read of %s',
  async (failingKey) => {
    storage.fails = (call, key) => call === 'getItem' && key === failingKey;
    await tap(await launchStore(storage), ...LATER_TAP);
    expect(storage.writtenKeys).toEqual([]);
  },
);

test('a failed load can be tried again', async () => {
  storage.fails = (call) => call === 'getAllKeys';
  const store = await launchStore(storage);
  storage.fails = () => false;
  await store.dispatch(dataRequested());
  expect(store.getState()).toMatchObject(STORED);
});

test('a key that iOS hides after failing to read it isn’t written over on a second try', async () => {
  storage.fails = (call, key) => call === 'getItem' && key === 'putts';
  const store = await launchStore(storage);
  storage.values.delete('putts');
  await store.dispatch(dataRequested());
  await tap(store, ...LATER_TAP);
  expect(storage.writtenKeys).toEqual([]);
});

test('data from a newer format is left untouched', async () => {
  storage.values.set('formatVersion', '2');
  storage.values.set('putts', '{"anotherShape":true}');
  await tap(await launchStore(storage), ...LATER_TAP, erasureRequested());
  expect(storage.writtenKeys).toEqual([]);
});
