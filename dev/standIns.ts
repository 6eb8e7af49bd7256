import type { KeyValueStorage, Services } from '@/types/services';
import { FakeBilling } from './billing.fake';
import { FakeCrashReporter } from './crashReporter.fake';
import { FakeDevice } from './device.fake';
import { FakeGlance } from './glance.fake';
import { FakePager } from './pager.fake';
import { FakeSharing } from './sharing.fake';
import { simulatedCamera, type Viewfinder } from './simulator/live/camera';
import { LiveSimulator } from './simulator/live/LiveSimulator';
import { simulatedMotion } from './simulator/live/motion';

/** The services, with the controls that the dev panel and the tests reach for. */
export interface StandIns extends Services {
  device: FakeDevice;
  billing: FakeBilling;
  crashReporter: FakeCrashReporter;
  sharing: FakeSharing;
  glance: FakeGlance;
  /** The golfer and phone behind `motion` and `camera`. */
  simulator: LiveSimulator;
}

export function createStandIns(storage: KeyValueStorage, viewfinder?: Viewfinder): StandIns {
  const now = (): Date => new Date();
  const device = new FakeDevice();
  const simulator = new LiveSimulator(device);
  return {
    now,
    newId: () => crypto.randomUUID(),
    storage,
    device,
    billing: new FakeBilling(now),
    crashReporter: new FakeCrashReporter(),
    Pager: FakePager,
    sharing: new FakeSharing(),
    glance: new FakeGlance(),
    simulator,
    motion: simulatedMotion(simulator),
    camera: simulatedCamera(simulator, viewfinder),
  };
}
