import { router, Stack } from 'expo-router';
import { useCallback, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccess } from '@/components/access/useAccess';
import { useCameraAccess } from '@/components/camera/useCameraAccess';
import { ResultView } from '@/components/result/ResultView';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import { LiveResult } from './LiveResult';

interface Props extends ComponentProps<typeof ResultView> {
  readId: string;
  /** Opens on the live view, where the camera is allowed. */
  prefersLive: boolean;
}

/** A real read's two views, one tap apart. */
export function LiveOrMap({ readId, prefersLive, ...result }: Props): ReactNode {
  const isOnGreenAllowed = useAccess('plumb') === 'open';
  const { access } = useCameraAccess(prefersLive && isOnGreenAllowed);
  const [chosenView, setChosenView] = useState<'live' | 'map' | null>(null);

  const opensLive = prefersLive && (access === 'granted' || access === 'asking');
  const isLive = isOnGreenAllowed && (chosenView ? chosenView === 'live' : opensLive);

  const openPlumb = (): void => router.navigate(`/plumb?readId=${readId}`);
  const fallBackToMap = useCallback((cause: string) => {
    showToast('error', cause);
    setChosenView('map');
  }, []);

  const headerRight = (): ReactNode =>
    isOnGreenAllowed &&
    !isLive && (
      <View style={styles.headerButtons}>
        <IconButton icon="pin-outline" label="Plumb" onPress={openPlumb} />
        <IconButton
          icon="camera-outline"
          label="Show the live view"
          onPress={() => setChosenView('live')}
        />
      </View>
    );

  return (
    <>
      <Stack.Screen options={{ headerShown: !isLive, headerRight }} />
      {isLive ? (
        <LiveResult
          {...result}
          onPlumb={openPlumb}
          onShowMap={() => setChosenView('map')}
          onFailure={fallBackToMap}
        />
      ) : (
        <ResultView {...result} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ headerButtons: { flexDirection: 'row' } });
