import { useEffect } from 'react';
import { useIsForeground } from '@/components/app/useIsForeground';
import { entitlementRefreshed } from '@/store/billing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { isLoaded } from '@/store/persistence/status';

/** Asks the store once the cached answer has loaded, and on each return to the app. */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const isCacheLoaded = useAppSelector((state) => isLoaded(state.storageStatus));
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isCacheLoaded && isForeground) void dispatch(entitlementRefreshed());
  }, [dispatch, isCacheLoaded, isForeground]);
}
