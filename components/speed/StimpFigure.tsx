import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Lozenge } from '@/components/ui/ornaments';
import { Text } from '@/components/ui/Text';
import { SPACE, themedStyles } from '@/components/ui/theme';
import { clamp } from '@/lib/maths/scalar';
import { FASTEST_STIMP_FT, SLOWEST_STIMP_FT } from '@/lib/speed/stimp';

const SPAN_FT = FASTEST_STIMP_FT - SLOWEST_STIMP_FT;
const TICKS_FT = Array.from({ length: SPAN_FT + 1 }, (_, index) => SLOWEST_STIMP_FT + index);
const MARKER_SIZE = 11;

interface Props {
  label: string;
  stimpFt: number;
}

/** A green speed as the screen's large figure, over its place between the slowest and the fastest. */
export function StimpFigure({ label, stimpFt }: Props): ReactNode {
  const styles = useStyles();
  const share = clamp((stimpFt - SLOWEST_STIMP_FT) / SPAN_FT, 0, 1);
  return (
    <Card kind="hero" accessible aria-label={`${label}, ${stimpFt} feet`} style={styles.card}>
      <Text variant="caps" tone="secondary" centred>
        {label}
      </Text>
      <View style={styles.figure}>
        <Text variant="giant" tone="accent">
          {stimpFt}
        </Text>
        <Text variant="title" tone="accent">
          ft
        </Text>
      </View>
      <View style={styles.scale}>
        <Text variant="hint" tone="secondary">
          {SLOWEST_STIMP_FT}
        </Text>
        <View style={styles.ticks}>
          <View style={styles.rule} />
          {TICKS_FT.map((tickFt) => (
            <View key={tickFt} style={styles.tick} />
          ))}
          <View style={[styles.marker, { left: `${100 * share}%` }]}>
            <Lozenge size={MARKER_SIZE} />
          </View>
        </View>
        <Text variant="hint" tone="secondary">
          {FASTEST_STIMP_FT}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexGrow: 1, maxHeight: 240, justifyContent: 'space-around', gap: 0 },
  figure: { flexDirection: 'row', alignItems: 'baseline', alignSelf: 'center', gap: SPACE.small },
  scale: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  ticks: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  rule: { position: 'absolute', width: '100%', height: 1, backgroundColor: palette.accentBorder },
  tick: { width: 1, height: 7, backgroundColor: palette.accentBorder },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
}));
