import type { ReactNode } from 'react';
import { Shutter } from '@/components/camera/Shutter';
import { Tool } from '@/components/camera/Tool';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import type { LiveWalk } from './useWalk';
import { STEP_WORDS } from './walkWords';

interface Props {
  live: LiveWalk;
  canReadNow: boolean;
  onRestart: () => void;
  onUseLevel: () => void;
}

export function WalkControls({ live, canReadNow, onRestart, onUseLevel }: Props): ReactNode {
  const { step, canTap } = live.status;
  const levelRead = <Tool icon="swap-horizontal-outline" label="Level read" onPress={onUseLevel} />;
  const restart = <Tool icon="refresh-outline" label="Restart" onPress={onRestart} />;
  return (
    <DoubleTapGuard step={step}>
      <Shutter
        label={STEP_WORDS[step].shutter}
        disabled={!canTap}
        onPress={live.tap}
        left={step === 'mark' ? levelRead : restart}
        right={canReadNow && <Tool icon="flash-outline" label="Read now" onPress={live.readNow} />}
      />
    </DoubleTapGuard>
  );
}
