import fc from 'fast-check';
import { launchStore, storageHolding } from '@/dev/launchStore';
import { longHistory } from '@/dev/season/longHistory';
import { FakeStorage } from '@/dev/storage.fake';
import {
  manyPutts,
  puttCalled,
  READ,
  SAMPLES,
  stateAfterRestart,
  tap,
} from '@/dev/testing/storedRecords';
import { putts, reads } from '../collections';
import { samplesRequested, samplesSaved } from '../samples';
import { settingsChanged } from '../settings';
import { dataLoaded } from '../storedData';

describe('with 5,000 reads and 500 rounds', () => {
  const { samples: _, ...history } = longHistory(500, 5000);
  const samples = Object.fromEntries(history.reads.map(({ id }) => [id, SAMPLES]));
  let storage;
  beforeAll(async () => {
    storage = await storageHolding({ ...history, samples });
  });

  test('every record survives a restart', async () => {
    const state = await stateAfterRestart(storage);
    expect(state).toEqual({ ...state, ...history });
  });

  test('every read keeps its samples', () => {
    expect(history.reads.filter(({ id }) => !storage.values.has(`samples.${id}`))).toEqual([]);
  });

  test('no value passes 1 MB', () => {
    const sizes = [...storage.values.values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });
});

test('a change is saved without being asked for', async () => {
  const storage = new FakeStorage();
  (await launchStore(storage)).dispatch(settingsChanged({ units: 'ft' }));
  await new Promise(setImmediate);
  expect((await stateAfterRestart(storage)).settings.units).toBe('ft');
});

test('the first save records the format’s version', async () => {
  const storage = new FakeStorage();
  await tap(await launchStore(storage), settingsChanged({ units: 'ft' }));
  expect(storage.values.get('formatVersion')).toBe('1');
});

test('launching and opening a read write nothing', async () => {
  const storage = await storageHolding({ reads: [READ], samples: { read: SAMPLES } });
  const store = await launchStore(storage);
  await store.dispatch(samplesRequested('read'));
  await tap(store);
  expect(storage.writtenKeys).toEqual([]);
});

test('a new putt rewrites only the last page', async () => {
  const storage = await storageHolding({ putts: manyPutts(4000) });
  await tap(await launchStore(storage), putts.saved([puttCalled('new')]));
  expect(storage.writtenKeys).toEqual(['putts.2']);
});

test('deleting an old putt rewrites only its own page', async () => {
  const storage = await storageHolding({ putts: manyPutts(4000) });
  await tap(await launchStore(storage), putts.removed(['putt-0']));
  expect(storage.writtenKeys).toEqual(['putts']);
});

test('a change too large to journal leaves nothing that Android can’t read', async () => {
  const storage = new FakeStorage();
  storage.writesUntilPowerCut = 2;
  await tap(await launchStore(storage), dataLoaded({ putts: manyPutts(15_000) }));
  expect((await stateAfterRestart(storage)).storageStatus).toBe('saved');
});

test('any run of taps comes back in the same order, across pages', async () => {
  // Ids this long fill a page with two putts.
  const ids = fc.subarray([...'abcdefg'].map((letter) => letter.repeat(250_000)));
  const action = fc.oneof(
    ids.map((chosen) => putts.removed(chosen)),
    fc
      .tuple(ids, fc.nat())
      .map(([chosen, sg]) => putts.saved(chosen.map((id) => ({ ...puttCalled(id), sg })))),
  );
  const inBrief = (state) => state.putts.map(({ id, sg }) => `${id[0]}${sg}`);

  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(action, { maxLength: 3 })), async (taps) => {
      const storage = new FakeStorage();
      const store = await launchStore(storage);
      for (const actions of taps) await tap(store, ...actions);
      expect(inBrief(await stateAfterRestart(storage))).toEqual(inBrief(store.getState()));
    }),
    { numRuns: 25 },
  );
});

describe('a read’s samples', () => {
  let storage;
  let store;
  beforeEach(async () => {
    storage = await storageHolding({ reads: [READ], samples: { read: SAMPLES } });
    store = await launchStore(storage);
  });

  test('don’t load at launch', () => {
    expect(store.getState().samples).toEqual({});
  });

  test('load on demand', async () => {
    await store.dispatch(samplesRequested('read'));
    expect(store.getState().samples.read).toEqual(SAMPLES);
  });

  test('are replaced when the read is refined, and kept to a millimetre', async () => {
    await tap(store, samplesSaved({ readId: 'read', samples: [{ ...SAMPLES[0], z: 1 / 3 }] }));
    expect(storage.values.get('samples.read')).toBe('[[0,0,0,0.333,2,-0.5]]');
  });

  test('are removed with the read', async () => {
    await tap(store, reads.removed(['read']));
    expect([...storage.values.keys()]).toEqual(['formatVersion']);
  });

  test('don’t come back if the read is deleted while they load', async () => {
    await Promise.all([
      store.dispatch(samplesRequested('read')),
      tap(store, reads.removed(['read'])),
    ]);
    await tap(store);
    expect(storage.values.has('samples.read')).toBe(false);
  });

  test('are reported missing when damaged', async () => {
    storage.values.set('samples.read', '[[0,0');
    expect(await store.dispatch(samplesRequested('read'))).toBe(false);
  });

  test('are reported missing when storage fails', async () => {
    storage.fails = () => true;
    expect(await store.dispatch(samplesRequested('read'))).toBe(false);
  });
});
