import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useUnits } from '@/components/app/useUnits';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { clamp } from '@/lib/maths/scalar';
import type { MakeRate } from '@/lib/stats/makeRates';
import { bandName, describeMakeRates, formatShare } from '@/lib/stats/words';
import { ChartCard } from './ChartCard';

const BAR = { y: 4, height: 14, rx: 3 };
const TICK_HEIGHT = 22;

interface Props {
  title: string;
  rates: MakeRate[];
  /** Stands in for the bars while none of them has a putt. */
  emptyMessage: string;
}

export function MakeRateChart({ title, rates, emptyMessage }: Props): ReactNode {
  if (rates.every(({ struckCount }) => struckCount === 0)) {
    return <ChartCard title={title} summary={emptyMessage} />;
  }
  return (
    <ChartCard title={title} summary={describeMakeRates(rates)}>
      {rates.map((rate, index) => (
        <BandRow key={index} rate={rate} />
      ))}
    </ChartCard>
  );
}

function BandRow({ rate }: { rate: MakeRate }): ReactNode {
  const name = bandName(rate.band, useUnits());
  if (rate.struckCount === 0) {
    return (
      <Row accessible aria-label={`${name}: no putts`} style={styles.ends}>
        <Text variant="row" tone="secondary">
          {name}
        </Text>
        <Text variant="hint" tone="secondary">
          No putts
        </Text>
      </Row>
    );
  }
  const madeShare = rate.madeCount / rate.struckCount;
  const tourShare = rate.tourMadeCount / rate.struckCount;
  const [made, tour] = [madeShare, tourShare].map(formatShare);
  const count = `${rate.madeCount} of ${rate.struckCount}`;
  return (
    <View accessible aria-label={`${name}: made ${made}, ${count}. Tour ${tour}`}>
      <Row style={styles.ends}>
        <Text variant="row" style={styles.name}>
          {name}
        </Text>
        <Text variant="smallFigure" tone="accent">
          {made}
        </Text>
      </Row>
      <TickedBar share={madeShare} tickShare={tourShare} />
      <Row style={styles.ends}>
        <Text variant="hint" tone="secondary">
          {count}
        </Text>
        <Text variant="hint" tone="secondary">
          Tour {tour}
        </Text>
      </Row>
    </View>
  );
}

function TickedBar({ share, tickShare }: { share: number; tickShare: number }): ReactNode {
  const palette = usePalette();
  // Held just inside the ends, where half of it would be cut off.
  const tickX = `${clamp(100 * tickShare, 0.5, 99.5)}%`;
  const tick = { x1: tickX, x2: tickX, y1: 0, y2: TICK_HEIGHT };
  return (
    <Svg width="100%" height={TICK_HEIGHT}>
      <Rect {...BAR} width="100%" fill={palette.border} />
      <Rect {...BAR} width={`${100 * share}%`} fill={palette.accent} />
      <Line {...tick} stroke={palette.card} strokeWidth={6} />
      <Line {...tick} stroke={palette.text} strokeWidth={2} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ends: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
  name: { flex: 1 },
});
