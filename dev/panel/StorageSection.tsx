import { useState, type ReactNode } from 'react';
import { LabelledSwitch } from '@/components/ui/LabelledSwitch';
import type { BrowserStorage } from '../storage.browser';
import { PanelSection } from './PanelSection';

export function StorageSection({ storage }: { storage: BrowserStorage }): ReactNode {
  const [isFull, setIsFull] = useState(storage.isFull);
  const [isUnreadable, setIsUnreadable] = useState(storage.isUnreadable());
  return (
    <PanelSection title="Storage">
      <LabelledSwitch
        label="Disk full"
        isOn={isFull}
        onChange={(isOn) => {
          storage.setFull(isOn);
          setIsFull(isOn);
        }}
      />
      <LabelledSwitch
        label="Disk unreadable"
        hint="Reload to see a launch fail"
        isOn={isUnreadable}
        onChange={(isOn) => {
          storage.setUnreadable(isOn);
          setIsUnreadable(isOn);
        }}
      />
    </PanelSection>
  );
}
