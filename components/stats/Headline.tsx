import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import type { Baseline } from '@/lib/rounds/expectedPutts';
import { HOLE_COUNT } from '@/lib/rounds/holes';
import { formatStrokesGained, strokesGainedTone } from '@/lib/rounds/strokesGained';
import { counted } from '@/lib/rounds/words';
import type { SeasonStats } from '@/lib/stats/seasonStats';
import { BASELINE_WORDS } from '@/lib/stats/words';

interface Props {
  stats: SeasonStats;
  baseline: Baseline;
  /** The choice of baseline, which sits under the figure that it changes. */
  children: ReactNode;
}

/** Says when the figures are scaled up, or nine holes would seem to disagree with their own recap. */
function describePlay({ trend, holeCount }: SeasonStats): string {
  const rounds = counted(trend.length, 'round');
  if (holeCount === trend.length * HOLE_COUNT) return rounds;
  return `${rounds}\n${counted(holeCount, 'hole')}, scaled to ${HOLE_COUNT} a round`;
}

export function Headline({ stats, baseline, children }: Props): ReactNode {
  const figure = formatStrokesGained(stats.sgPerRound);
  const caption = `${BASELINE_WORDS[baseline].against}, over ${describePlay(stats)}`;
  return (
    <>
      <Card kind="hero" style={styles.card}>
        <View accessible aria-label={`Strokes gained a round, ${figure}, ${caption}`}>
          <Text variant="caps" tone="secondary" centred>
            Strokes gained a round
          </Text>
          <Text variant="hero" tone={strokesGainedTone(stats.sgPerRound)} centred>
            {figure}
          </Text>
          <Text variant="hint" tone="secondary" centred>
            {caption}
          </Text>
        </View>
        {children}
      </Card>
      <Row>
        <FigureTile
          label="Putts"
          figure={stats.puttsPerRound.toFixed(1)}
          caption={`a round, ${stats.puttCount} in all`}
        />
        <FigureTile
          label="3-putts"
          figure={stats.threePuttsPerRound.toFixed(1)}
          caption={`a round, ${stats.threePuttCount} in all`}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.gap, paddingHorizontal: SPACE.gap } });
