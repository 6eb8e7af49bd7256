import { useSyncExternalStore } from 'react';
import { useServices } from './services';

export function useIsForeground(): boolean {
  const { device } = useServices();
  return useSyncExternalStore(device.onForegroundChange, device.isForeground);
}
