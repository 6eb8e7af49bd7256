import { useEffect } from 'react';
import { useServices } from '@/components/app/services';
import { useIsInView } from './useIsInView';

/** Stops the phone from locking while the calling screen is in view. */
export function useKeepAwake(isNeeded = true): void {
  const { device } = useServices();
  const isInView = useIsInView();
  useEffect(() => {
    if (isInView && isNeeded) return device.keepAwake();
  }, [device, isInView, isNeeded]);
}
