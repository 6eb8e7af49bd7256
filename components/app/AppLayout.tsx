import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useEntitlementRefresh } from '@/components/access/useEntitlementRefresh';
import { StoredDataGate } from '@/components/storage/StoredDataGate';
import { ToastHost } from '@/components/ui/toast';
import { AppStack } from './AppStack';

/** The root layout. No route is drawn, whatever link opened the app, until its data has loaded. */
export function AppLayout(): ReactNode {
  useEntitlementRefresh();
  return (
    <>
      <StatusBar style="auto" />
      <StoredDataGate>
        <AppStack />
      </StoredDataGate>
      <ToastHost />
    </>
  );
}
