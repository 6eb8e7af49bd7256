import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '@/components/app/services';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FixedScheme, PALETTES, RADIUS } from '@/components/ui/theme';
import type { AppStore } from '@/store/createStore';
import type { Services } from '@/types/services';
import type { FakeBilling } from '../billing.fake';
import { RecorderSection } from '../recorder/RecorderSection';
import { RecordScreen } from '../recorder/RecordScreen';
import type { RecordedKind } from '../recorder/scripts';
import type { Shelf } from '../recorder/shelf';
import { BillingSection } from './BillingSection';
import { SeasonSection } from './SeasonSection';

type Page = { name: 'tools'; lastError?: unknown } | { name: 'record'; kind: RecordedKind };

interface Props {
  services: Services & { billing: FakeBilling };
  store: AppStore;
  shelf: Shelf;
}

/** The dev tools on a phone: a tab at the screen's edge, which opens them over the app. */
export function PhoneTools({ services, store, shelf }: Props): ReactNode {
  const [page, setPage] = useState<Page | null>(null);

  /** Android's back button is ignored while recording, so that a slip can't lose one. */
  function close(): void {
    if (page?.name === 'tools') setPage(null);
  }

  return (
    <ServicesContext value={services}>
      <FixedScheme value="dark">
        <IconButton
          icon="construct-outline"
          label="Dev tools"
          onPress={() => setPage({ name: 'tools' })}
          style={styles.tab}
        />
        {page && (
          <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={close}>
            <SafeAreaProvider>
              {page.name === 'record' ? (
                <RecordScreen
                  kind={page.kind}
                  stimpFt={store.getState().settings.currentStimpFt}
                  shelf={shelf}
                  onEnd={(lastError) => setPage({ name: 'tools', lastError })}
                />
              ) : (
                <Screen frame="bare" footer={<Button label="Back to the app" onPress={close} />}>
                  <Text role="heading" variant="title">
                    Dev tools
                  </Text>
                  <RecorderSection
                    shelf={shelf}
                    lastError={page.lastError}
                    onRecord={(kind) => setPage({ name: 'record', kind })}
                  />
                  <BillingSection billing={services.billing} store={store} />
                  <SeasonSection store={store} />
                </Screen>
              )}
            </SafeAreaProvider>
          </Modal>
        )}
      </FixedScheme>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '22%',
    right: 0,
    borderTopLeftRadius: RADIUS.pill,
    borderBottomLeftRadius: RADIUS.pill,
    backgroundColor: PALETTES.dark.border,
    opacity: 0.7,
  },
});
