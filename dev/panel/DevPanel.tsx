import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FixedScheme, SPACE } from '@/components/ui/theme';
import type { AppStore } from '@/store/createStore';
import type { StandIns } from '../standIns';
import type { BrowserStorage } from '../storage.browser';
import { BillingSection } from './BillingSection';
import { DeviceSection } from './DeviceSection';
import { GlanceSection } from './GlanceSection';
import { SeasonSection } from './SeasonSection';
import { SharingSection } from './SharingSection';
import { SimulatorSection } from './SimulatorSection';
import { StorageSection } from './StorageSection';

interface Props {
  standIns: StandIns;
  storage: BrowserStorage;
  store: AppStore;
}

export function DevPanel({ standIns, storage, store }: Props): ReactNode {
  return (
    <FixedScheme value="dark">
      <ScrollView contentContainerStyle={styles.panel}>
        <Text role="heading" variant="smallFigure">
          Dev panel
        </Text>
        <SimulatorSection simulator={standIns.simulator} store={store} />
        <DeviceSection device={standIns.device} />
        <BillingSection billing={standIns.billing} store={store} />
        <StorageSection storage={storage} />
        <SeasonSection store={store} />
        <GlanceSection glance={standIns.glance} />
        <SharingSection sharing={standIns.sharing} />
      </ScrollView>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACE.gap, padding: SPACE.gap } });
