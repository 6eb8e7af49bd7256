import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useEntitlementRefresh } from '@/components/access/useEntitlementRefresh';
import { GlanceSync } from '@/components/glance/GlanceSync';
import { LinkOpener } from '@/components/glance/LinkOpener';
import { Intro } from '@/components/intro/Intro';
import { StoredDataGate } from '@/components/storage/StoredDataGate';
import { ToastHost } from '@/components/ui/toast';
import { useAppSelector } from '@/store/hooks';
import { AppStack } from './AppStack';

/** The root layout. Whatever link opened the app, its route waits for the data and the intro. */
export function AppLayout(): ReactNode {
  const hasSeenIntro = useAppSelector((state) => state.settings.hasSeenIntro);
  useEntitlementRefresh();
  return (
    <>
      <StatusBar style="auto" />
      <StoredDataGate>{hasSeenIntro ? <AppStack /> : <Intro />}</StoredDataGate>
      <ToastHost />
      <GlanceSync />
      <LinkOpener />
    </>
  );
}
