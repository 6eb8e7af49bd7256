import fc from 'fast-check';
import { launchStore, storageHolding } from '@/dev/launchStore';
import {
  manyPutts,
  mended,
  puttCalled,
  READ,
  ROUND,
  SAMPLES,
  stateAfterRestart,
  tap,
} from '@/dev/testing/storedRecords';
import { putts, reads, rounds } from '../collections';
import { samplesSaved } from '../samples';
import { settingsChanged } from '../settings';
import { erasureRequested } from './thunks';

const ENTITLEMENT = { active: true, trialEndsAt: null, checkedAt: '2026-06-01T12:00:00.000Z' };

/** The long id fills the first page. */
const TWO_PAGES = ['putt-0', 'long'.repeat(125_000), 'putt-2'].map(puttCalled);

/** It touches six keys, two of them pages of the same collection. */
const BUSY_TAP = [
  samplesSaved({ readId: 'read', samples: SAMPLES }),
  reads.saved([READ]),
  rounds.saved([{ ...ROUND, currentHole: 2 }]),
  putts.removed(['putt-0']),
  putts.saved([puttCalled('new')]),
  settingsChanged({ freeReadsUsed: 1 }),
];

/** Launches and does whatever is left to do, unless the power goes first. */
async function run(disk, actions, writesUntilPowerCut = Infinity) {
  const storage = Object.assign(mended(disk), { writesUntilPowerCut });
  await tap(await launchStore(storage), ...actions);
  return storage;
}

function parsed({ values }) {
  return Object.fromEntries([...values].map(([key, text]) => [key, JSON.parse(text)]));
}

describe('a power cut', () => {
  let before;
  let after;
  beforeAll(async () => {
    before = await storageHolding({ rounds: [ROUND], putts: TWO_PAGES, entitlement: ENTITLEMENT });
    after = await run(before, BUSY_TAP);
  });

  test('can fall between any of a tap’s eight writes', () => {
    expect(after.writtenKeys).toHaveLength(8);
  });

  test('before the first write loses only that tap', async () => {
    const cut = await run(before, BUSY_TAP, 0);
    expect(parsed(await run(cut, []))).toEqual(parsed(before));
  });

  test.each([1, 2, 3, 4, 5, 6, 7])('after write %i loses and doubles nothing', async (count) => {
    const cut = await run(before, BUSY_TAP, count);
    expect(parsed(await run(cut, []))).toEqual(parsed(after));
  });

  test('during the recovery from another loses nothing', async () => {
    const cutTwice = await run(await run(before, BUSY_TAP, 2), [], 5);
    expect(parsed(await run(cutTwice, []))).toEqual(parsed(after));
  });

  test('is made good on screen even if the disk is now full', async () => {
    const storage = Object.assign(mended(await run(before, BUSY_TAP, 1)), { isFull: true });
    expect((await launchStore(storage)).getState().reads).toEqual([READ]);
  });

  test.each([1, 2, 3, 4, 5])('after write %i of Delete all data leaves no part', async (count) => {
    const cut = await run(before, [erasureRequested()], count);
    expect([...(await run(cut, [])).values.keys()]).toEqual(['entitlement']);
  });
});

test('whichever writes fail, everything is stored once they work again', async () => {
  const before = await storageHolding({ rounds: [ROUND], putts: manyPutts(2) });
  const taps = [BUSY_TAP, [reads.removed(['read'])], [putts.saved([puttCalled('last')])]];
  const expected = await run(before, taps.flat());

  await fc.assert(
    fc.asyncProperty(fc.infiniteStream(fc.boolean()), async (failures) => {
      const storage = mended(before);
      const store = await launchStore(storage);
      storage.fails = () => failures.next().value;
      for (const actions of taps) await tap(store, ...actions);
      storage.fails = () => false;
      await tap(store);
      expect(parsed(storage)).toEqual(parsed(expected));
    }),
    { numRuns: 40 },
  );
});

describe('Delete all data', () => {
  let storage;
  let store;
  const keys = () => [...storage.values.keys()];
  beforeEach(async () => {
    storage = await storageHolding({
      reads: [READ],
      samples: { read: SAMPLES },
      entitlement: ENTITLEMENT,
    });
    storage.values.set('damaged.putts.1', '[{');
    store = await launchStore(storage);
  });

  test('removes every key but the entitlement’s, side keys included', async () => {
    await tap(store, erasureRequested());
    expect(keys()).toEqual(['entitlement']);
  });

  test('isn’t undone by a save that is under way', async () => {
    storage.fails = (_call, key) => {
      if (key === 'rounds') {
        storage.fails = () => false;
        store.dispatch(erasureRequested());
      }
      return false;
    };
    await tap(store, ...BUSY_TAP);
    await tap(store);
    expect(keys()).toEqual(['entitlement']);
  });

  test('isn’t undone by a save that was waiting for room', async () => {
    storage.isFull = true;
    await tap(store, ...BUSY_TAP);
    await tap(store, erasureRequested());
    storage.isFull = false;
    await tap(store);
    expect(keys()).toEqual(['entitlement']);
  });

  test('works on a full disk', async () => {
    storage.isFull = true;
    expect(await store.dispatch(erasureRequested())).toBe(true);
  });

  test('is finished later if it fails, without costing what was logged since', async () => {
    storage.fails = (call) => call === 'removeItem';
    await tap(store, erasureRequested());
    await tap(store, rounds.saved([ROUND]));
    storage.fails = () => false;
    await tap(store);
    expect(await stateAfterRestart(storage)).toMatchObject({ reads: [], rounds: [ROUND] });
  });
});
