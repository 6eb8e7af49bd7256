import type { KeyValueStorage, Services } from '@/types/services';
import { FakeBilling } from './billing.fake';
import { FakeDevice } from './device.fake';
import { FakeSharing } from './sharing.fake';

/** The services, with the controls that the dev panel and the tests reach for. */
export interface StandIns extends Services {
  device: FakeDevice;
  billing: FakeBilling;
  sharing: FakeSharing;
}

export function createStandIns(storage: KeyValueStorage): StandIns {
  const now = (): Date => new Date();
  return {
    now,
    newId: () => crypto.randomUUID(),
    storage,
    device: new FakeDevice(),
    billing: new FakeBilling(now),
    sharing: new FakeSharing(),
    motion: { requestAccess: async () => 'absent', subscribe: () => () => {} },
    camera: { requestAccess: async () => 'absent', View: () => null },
  };
}
