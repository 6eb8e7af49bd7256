import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useHaptics } from '@/components/app/useHaptics';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import type { Baseline } from '@/lib/rounds/expectedPutts';
import { HOLE_COUNT } from '@/lib/rounds/holes';
import { formatStrokesGained, strokesGainedTone } from '@/lib/rounds/strokesGained';
import { counted, describeTotals, roundDate, roundTitle } from '@/lib/rounds/words';
import type { TrendPoint } from '@/lib/stats/trend';
import { BASELINE_WORDS, describeTrend } from '@/lib/stats/words';
import { ChartCard } from './ChartCard';
import { TrendChart } from './TrendChart';

/** A short round says what it really gained, since its point on the chart is scaled up. */
function detailOf(point: TrendPoint): string {
  if (point.holeCount === HOLE_COUNT) return describeTotals(point);
  return `${formatStrokesGained(point.sg)} over ${counted(point.holeCount, 'hole')}`;
}

function describePoint(point: TrendPoint): string {
  const { round, sgPerRound } = point;
  return `${formatStrokesGained(sgPerRound)}, ${roundTitle(round)}, ${roundDate(round)}, ${detailOf(point)}`;
}

/** The trend chart, with the chosen round under it. Its arrows do all that dragging does. */
export function Trend({ trend, baseline }: { trend: TrendPoint[]; baseline: Baseline }): ReactNode {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosenIndex = trend.findIndex(({ round }) => round.id === chosenId);
  const index = chosenIndex === -1 ? trend.length - 1 : chosenIndex;
  const point = trend[index];

  function choose(nextIndex: number): void {
    if (nextIndex === index) return;
    setChosenId(trend[nextIndex].round.id);
    playHaptic('tick');
  }

  function step(by: number): void {
    choose(index + by);
    AccessibilityInfo.announceForAccessibility(describePoint(trend[index + by]));
  }

  return (
    <ChartCard title="Strokes gained per 18 holes" summary={describeTrend(trend)}>
      <TrendChart
        trend={trend}
        zeroLabel={BASELINE_WORDS[baseline].label}
        chosenIndex={index}
        onChoose={choose}
      />
      <View style={styles.chosen}>
        <IconButton
          icon="chevron-back"
          label="Earlier round"
          disabled={index === 0}
          onPress={() => step(-1)}
        />
        <Tappable
          aria-label={`Open recap: ${describePoint(point)}`}
          onPress={() => router.navigate(`/recap/${point.round.id}`)}
          style={styles.round}
        >
          <Text variant="smallFigure" tone={strokesGainedTone(point.sgPerRound)} centred>
            {formatStrokesGained(point.sgPerRound)}
          </Text>
          <Text variant="row" centred numberOfLines={2}>
            {roundTitle(point.round)}
          </Text>
          <Text variant="hint" tone="secondary" centred>
            {`${roundDate(point.round)}\n${detailOf(point)}`}
          </Text>
          <Text variant="caps" tone="accent" centred style={styles.link}>
            Open recap
          </Text>
        </Tappable>
        <IconButton
          icon="chevron-forward"
          label="Later round"
          disabled={index === trend.length - 1}
          onPress={() => step(1)}
        />
      </View>
    </ChartCard>
  );
}

const useStyles = themedStyles((palette) => ({
  chosen: {
    flexDirection: 'row',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  round: { flex: 1, gap: 2, paddingVertical: SPACE.gap },
  link: { marginTop: SPACE.tight },
}));
