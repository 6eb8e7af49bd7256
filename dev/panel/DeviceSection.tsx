import { useSyncExternalStore, type ReactNode } from 'react';
import { LabelledSwitch } from '@/components/ui/LabelledSwitch';
import type { FakeDevice } from '../device.fake';
import { PanelSection } from './PanelSection';

export function DeviceSection({ device }: { device: FakeDevice }): ReactNode {
  const isForeground = useSyncExternalStore(device.onForegroundChange, device.isForeground);
  return (
    <PanelSection title="System">
      <LabelledSwitch
        label="App in background"
        hint="As a call or the lock button does"
        isOn={!isForeground}
        onChange={(isAway) => device.setForeground(!isAway)}
      />
    </PanelSection>
  );
}
