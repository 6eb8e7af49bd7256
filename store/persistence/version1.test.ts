/** The fixture is what golfers' phones hold in format 1. Later releases must open it as it is. */
import { launchStore } from '@/dev/launchStore';
import { FakeStorage } from '@/dev/storage.fake';
import { tap } from '@/dev/testing/storedRecords';
import { samplesRequested } from '../samples';
import fixture from './version1.fixture.json';

let storage;
let store;
beforeEach(async () => {
  const texts = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  storage = new FakeStorage(new Map(texts));
  store = await launchStore(storage);
});

test('nothing in format 1 is taken for damage', async () => {
  await tap(store);
  expect(storage.writtenKeys.filter((key) => key.startsWith('damaged.'))).toEqual([]);
});

test.each(['settings', 'calibration', 'entitlement', 'reads', 'speeds', 'tries', 'guesses'])(
  'format 1 gives its %s',
  (name) => expect(store.getState()[name]).toMatchObject(fixture[name]),
);

test('format 1 gives its rounds, as the journal left them', () => {
  const [finished, active] = fixture.rounds;
  expect(store.getState().rounds).toMatchObject([finished, { ...active, draft: null }]);
});

test('format 1 gives its putts, from both pages and the journal', () => {
  const { appended } = fixture.journal.collections[1];
  expect(store.getState().putts).toMatchObject([
    ...fixture.putts,
    ...fixture['putts.3'],
    ...appended,
  ]);
});

test('format 1 gives a read’s slope samples', async () => {
  await store.dispatch(samplesRequested('read-1'));
  const atCup = { s: 4.3, x: 0.4, y: 4.2, z: 0.008, gradeXPct: 2.1, gradeYPct: -0.1 };
  expect(store.getState().samples['read-1'][1]).toEqual(atCup);
});
