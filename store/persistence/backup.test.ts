import { FakeDevice } from '@/dev/device.fake';
import { launchStore, storageHolding } from '@/dev/launchStore';
import { ROUND, stateAfterRestart, tap } from '@/dev/testing/storedRecords';
import { calibration } from './version1.fixture.json';

describe('a backup restored onto a new phone', () => {
  let state;
  beforeEach(async () => {
    const storage = await storageHolding({ rounds: [ROUND], calibration });
    const device = new FakeDevice();
    device.isNewPhone = true;
    await tap(await launchStore(storage, device));
    state = await stateAfterRestart(storage);
  });

  test('brings the rounds', () => {
    expect(state.rounds).toEqual([ROUND]);
  });

  test('doesn’t bring the old phone’s calibration', () => {
    expect(state.calibration).toEqual({ level: null, walk: null });
  });
});
