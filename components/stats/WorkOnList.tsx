import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '@/components/app/useUnits';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatStrokesGained } from '@/lib/rounds/strokesGained';
import { counted } from '@/lib/rounds/words';
import { drillFor } from '@/lib/stats/drills';
import { describeWeakness, weaknessTitle } from '@/lib/stats/words';
import { LEAST_BAND_PUTTS, type Weakness, type WorkOn } from '@/lib/stats/workOn';

export function WorkOnList({ workOn }: { workOn: WorkOn }): ReactNode {
  if (workOn.weaknesses.length === 0) {
    return (
      <Card>
        <Text variant="row">{counted(workOn.neededPuttCount, 'more putt')} needed</Text>
        <Text variant="hint" tone="secondary">
          A distance or slope is judged once it has {LEAST_BAND_PUTTS} putts that weren’t given.
        </Text>
      </Card>
    );
  }
  return (
    <>
      {workOn.weaknesses.map((weakness, index) => (
        <WeaknessCard key={index} weakness={weakness} rank={index + 1} />
      ))}
      {workOn.weaknesses.length > 1 && (
        <Text variant="hint" tone="secondary" centred>
          Ranked by strokes lost on each putt.
        </Text>
      )}
    </>
  );
}

function WeaknessCard({ weakness, rank }: { weakness: Weakness; rank: number }): ReactNode {
  const title = weaknessTitle(weakness.band, useUnits());
  const count = `${counted(weakness.puttCount, 'putt')}, ${formatStrokesGained(weakness.sgPerPutt)} each`;
  const cost = describeWeakness(weakness);
  const drill = drillFor(weakness.band);
  return (
    <Card
      kind={rank === 1 ? 'callout' : 'plain'}
      accessible
      aria-label={`Work on ${rank}: ${title}. ${count}. ${cost} Drill: ${drill}`}
    >
      <View style={styles.head}>
        <Text variant="figure" tone="accent">
          {rank}
        </Text>
        <View style={styles.name}>
          <Text variant="smallFigure">{title}</Text>
          <Text variant="hint" tone="secondary">
            {count}
          </Text>
        </View>
      </View>
      <Text variant="row">{cost}</Text>
      <Text variant="hint" tone="secondary">
        <Text variant="caps" tone="accent">
          Drill{'  '}
        </Text>
        {drill}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  name: { flex: 1 },
});
