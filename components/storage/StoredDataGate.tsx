import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useIsForeground } from '@/components/app/useIsForeground';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dataRequested } from '@/store/persistence/thunks';
import { SaveWarning } from './SaveWarning';

/** Holds the splash screen, and every screen and link behind it, until the stored data is ready. */
export function StoredDataGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.storageStatus);
  const isWaiting = status === 'unopened' || status === 'loading';
  const isForeground = useIsForeground();

  // At launch, and after a failure each time that the golfer leaves or comes back.
  useEffect(() => void dispatch(dataRequested()), [dispatch, isForeground]);

  useEffect(() => {
    if (!isWaiting) SplashScreen.hide();
  }, [isWaiting]);

  if (isWaiting) return <Screen frame="bare">{null}</Screen>;
  if (status === 'newerFormat') {
    return (
      <Screen frame="bare">
        <Notice
          icon="arrow-up-circle-outline"
          title="Update Borrowline"
          message="Your rounds and reads were saved by a newer version. They are untouched, and will open once you update the app."
        />
      </Screen>
    );
  }
  if (status === 'loadFailed') {
    return (
      <Screen frame="bare">
        <Notice
          icon="file-tray-outline"
          title="Couldn’t open your data"
          message="The phone’s storage didn’t answer. Nothing has been changed or deleted. If trying again doesn’t help, close Borrowline fully and open it again."
        >
          <Button label="Try again" onPress={() => dispatch(dataRequested())} />
        </Notice>
      </Screen>
    );
  }
  return <SaveWarning isShown={status === 'saveFailed'}>{children}</SaveWarning>;
}
