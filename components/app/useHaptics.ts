import { useCallback } from 'react';
import { useAppSelector } from '@/store/hooks';
import type { HapticCue } from '@/types/services';
import { useServices } from './services';

/** Returns a function that plays a cue, unless the golfer has turned haptics off. */
export function useHaptics(): (cue: HapticCue) => void {
  const { device } = useServices();
  const areOn = useAppSelector((state) => state.settings.haptics);
  return useCallback(
    (cue) => {
      if (areOn) device.playHaptic(cue);
    },
    [areOn, device],
  );
}
