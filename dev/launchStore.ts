import { createStore, type AppStore } from '@/store/createStore';
import { Archive } from '@/store/persistence/Archive';
import { dataOf, emptyContents } from '@/store/persistence/contents';
import { dataRequested } from '@/store/persistence/thunks';
import type { SamplesByRead } from '@/store/samples';
import type { StoredData } from '@/store/storedData';
import { FakeBilling } from './billing.fake';
import { FakeDevice } from './device.fake';
import { FakeStorage } from './storage.fake';

/** A phone's storage that holds this data, written as the app writes it. */
export async function storageHolding(
  stored: Partial<StoredData & { samples: SamplesByRead }>,
): Promise<FakeStorage> {
  const storage = new FakeStorage();
  const state = { ...dataOf(emptyContents(null)), samples: {}, ...stored };
  await new Archive(storage).save(() => state);
  return new FakeStorage(storage.values);
}

/** The app without its screens, launched on this storage, for tests and benchmarks. */
export async function launchStore(
  storage: FakeStorage,
  device = new FakeDevice(),
): Promise<AppStore> {
  const now = (): Date => new Date();
  const newId = (): string => crypto.randomUUID();
  const store = createStore({ now, newId, storage, device, billing: new FakeBilling(now) });
  await store.dispatch(dataRequested());
  return store;
}
