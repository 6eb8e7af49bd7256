import type { ReactNode } from 'react';
import { AccessGate } from '@/components/access/AccessGate';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PracticeStats } from './PracticeStats';
import { RoundStats } from './RoundStats';

export function StatsScreen(): ReactNode {
  return (
    <AccessGate feature="stats">
      <Screen frame="tab">
        <Text role="heading" variant="title">
          Stats
        </Text>
        <RoundStats />
        <PracticeStats />
      </Screen>
    </AccessGate>
  );
}
