import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/store/hooks';
import { useServices } from './services';

/** Stands in for the app after a render error. The store lives above it, so no data is lost. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  const mayReport = useAppSelector((state) => state.settings.crashReports);

  useEffect(() => {
    if (mayReport) crashReporter.report(error);
  }, [crashReporter, error, mayReport]);

  // The screen that failed might only fail again. If it was Home, Settings still has the export.
  function restartAt(path: '/' | '/settings'): void {
    router.replace(path);
    void retry();
  }

  return (
    <Screen frame="bare">
      <Notice
        icon="bandage-outline"
        title="Something went wrong"
        message="Borrowline couldn’t draw that screen. Your reads and rounds are safe."
      >
        <Button label="Back to Home" onPress={() => restartAt('/')} />
        <Button kind="quiet" label="Open Settings" onPress={() => restartAt('/settings')} />
      </Notice>
    </Screen>
  );
}
