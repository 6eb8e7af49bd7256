import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { AppStore } from '@/store/createStore';
import { samplesSaved } from '@/store/samples';
import { dataLoaded } from '@/store/storedData';
import { sampleSeason } from '../season/sampleSeason';
import { PanelSection } from './PanelSection';

export function SeasonSection({ store }: { store: AppStore }): ReactNode {
  function load(roundCount: number): void {
    const { samples, ...records } = sampleSeason({ roundCount, endsAt: new Date() });
    store.dispatch(dataLoaded(records));
    for (const { id } of records.reads) {
      store.dispatch(samplesSaved({ readId: id, samples: samples[id] }));
    }
  }

  return (
    <PanelSection title="Sample season">
      <Text variant="hint" tone="secondary">
        Replaces the rounds, reads and practice.
      </Text>
      <Row>
        <Chip label="1 round" onPress={() => load(1)} />
        <Chip label="20 rounds" onPress={() => load(20)} />
        <Chip label="500 rounds" onPress={() => load(500)} />
      </Row>
    </PanelSection>
  );
}
