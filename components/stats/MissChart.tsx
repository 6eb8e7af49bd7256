import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { SPACE, usePalette } from '@/components/ui/theme';
import { LINE_MISSES, PACE_MISSES, type MissPair, type MissPattern } from '@/lib/stats/missPattern';
import { describeMisses, MISS_WORDS } from '@/lib/stats/words';
import { ChartCard } from './ChartCard';

const BAR = { height: 14, rx: 3 };

interface Props {
  subject: 'Putts' | 'Tries';
  pattern: MissPattern;
}

export function MissChart({ subject, pattern }: Props): ReactNode {
  return (
    <>
      <MissSplit
        title={`${subject} missed for pace`}
        pattern={pattern}
        pair={PACE_MISSES}
        emptyMessage="None has missed short or long."
      />
      <MissSplit
        title={`${subject} missed for line`}
        pattern={pattern}
        pair={LINE_MISSES}
        emptyMessage="A left or right miss shows here as low side or high side, where a read found a clear break."
      />
    </>
  );
}

interface SplitProps {
  title: string;
  pattern: MissPattern;
  pair: MissPair;
  emptyMessage: string;
}

function MissSplit({ title, pattern, pair, emptyMessage }: SplitProps): ReactNode {
  const palette = usePalette();
  const [left, right] = pair.map((kind) => ({ ...MISS_WORDS[kind], count: pattern[kind] }));
  if (left.count + right.count === 0) return <ChartCard title={title} summary={emptyMessage} />;

  const splitX = `${(100 * left.count) / (left.count + right.count)}%`;
  return (
    <ChartCard title={title} summary={describeMisses(pattern, pair)}>
      <View accessible aria-label={`${left.label} ${left.count}, ${right.label} ${right.count}`}>
        <View style={styles.ends}>
          <View>
            <Text variant="smallFigure" tone="accent">
              {left.count}
            </Text>
            <Text variant="hint">{left.label}</Text>
          </View>
          <View style={styles.right}>
            <Text variant="smallFigure" tone="info">
              {right.count}
            </Text>
            <Text variant="hint">{right.label}</Text>
          </View>
        </View>
        <Svg width="100%" height={BAR.height}>
          <Rect {...BAR} width="100%" fill={palette.info} />
          <Rect {...BAR} width={splitX} fill={palette.accent} />
          <Line x1={splitX} x2={splitX} y2={BAR.height} stroke={palette.card} strokeWidth={4} />
        </Svg>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACE.tight },
  right: { alignItems: 'flex-end' },
});
