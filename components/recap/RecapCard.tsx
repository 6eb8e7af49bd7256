import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '@/components/app/useUnits';
import { Emblem } from '@/components/ui/Emblem';
import { LozengeRule } from '@/components/ui/ornaments';
import { FixedScheme, PALETTES, RADIUS, SPACE } from '@/components/ui/theme';
import { formatDistance } from '@/lib/format/distance';
import { holesOf, type HoleStatus } from '@/lib/rounds/holes';
import { formatStrokesGained } from '@/lib/rounds/strokesGained';
import { bestPutt, roundTotals } from '@/lib/rounds/totals';
import { roundDate, roundTitle } from '@/lib/rounds/words';
import type { Putt, Scorecard } from '@/types/round';
import { BandMakes } from './BandMakes';
import { CardText } from './CardText';
import { NineGrid } from './NineGrid';

const { page, accentBorder, wash } = PALETTES.dark;

/** Gold light falling across black. It is opaque, since the picture may be posted on any ground. */
const GROUND = ['#2a210b', page, '#171207'] as const;

/** A course name with more characters than this is set smaller. */
const LONG_TITLE = 20;

const LEGEND: [status: HoleStatus, meaning: string][] = [
  ['chipIn', '0 chip-in'],
  ['pickUp', 'P picked up'],
  ['unfinished', '+ unfinished'],
];

/** The picture that is shared. It is black and gold in both themes. */
export function RecapCard({ card, ref }: { card: Scorecard; ref: Ref<View> }): ReactNode {
  const title = roundTitle(card.round);
  const totals = roundTotals(card);
  const sg = formatStrokesGained(totals.sg);
  const best = bestPutt(card.putts);
  const holes = holesOf(card);
  const legend = LEGEND.filter(([status]) => holes.some((hole) => hole.status === status));
  return (
    <FixedScheme value="dark">
      <View ref={ref} testID="recap-card" collapsable={false} style={styles.card}>
        <LinearGradient
          colors={GROUND}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.ground}
        >
          <View style={styles.frame}>
            <View style={styles.titles}>
              <CardText
                role="heading"
                variant={title.length > LONG_TITLE ? 'smallFigure' : 'title'}
                centred
              >
                {title}
              </CardText>
              <CardText variant="caps" tone="secondary" centred>
                {roundDate(card.round)}
              </CardText>
            </View>
            <View
              accessible
              aria-label={`Strokes gained against tour, ${sg}`}
              style={styles.headline}
            >
              <CardText variant="hero" tone="highlight" centred style={styles.figure}>
                {sg}
              </CardText>
              <CardText variant="caps" tone="accent" centred>
                Strokes gained vs tour
              </CardText>
            </View>
            <View style={styles.row}>
              <Total label="Holes" count={totals.holeCount} />
              <Total label="Putts" count={totals.puttCount} />
              <Total label="3-putts" count={totals.threePuttCount} />
            </View>
            <LozengeRule />
            <View style={styles.titles}>
              <NineGrid name="Out" holes={holes.slice(0, 9)} />
              <NineGrid name="In" holes={holes.slice(9)} />
              {legend.length > 0 && (
                <CardText variant="hint" tone="secondary" centred style={styles.legend}>
                  {legend.map(([, meaning]) => meaning).join(' · ')}
                </CardText>
              )}
            </View>
            <BandMakes putts={card.putts} />
            {best && <BestPutt putt={best} />}
            <View style={[styles.row, styles.brand]}>
              <Emblem size={22} />
              <CardText variant="section" tone="accent">
                Borrowline
              </CardText>
            </View>
          </View>
        </LinearGradient>
      </View>
    </FixedScheme>
  );
}

function Total({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${count}`} style={styles.fill}>
      <CardText variant="title" centred>
        {count}
      </CardText>
      <CardText variant="caps" tone="secondary" centred>
        {label}
      </CardText>
    </View>
  );
}

function BestPutt({ putt }: { putt: Putt }): ReactNode {
  const units = useUnits();
  const start = formatDistance(putt.startDistM, units);
  const feat =
    putt.outcome === 'made'
      ? `Holed from ${start}`
      : `${start} to ${formatDistance(putt.leaveDistM, units)}`;
  return (
    <View accessible style={styles.row}>
      <View style={styles.fill}>
        <CardText variant="caps" tone="accent">{`Best putt · hole ${putt.hole}`}</CardText>
        <CardText variant="smallFigure">{feat}</CardText>
      </View>
      <CardText variant="smallFigure" tone="highlight">
        {formatStrokesGained(putt.sg)}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  ground: { padding: SPACE.tight },
  frame: { gap: 10, padding: SPACE.gap, borderWidth: 1, borderColor: accentBorder },
  titles: { gap: 4 },
  headline: {
    paddingBottom: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: accentBorder,
    backgroundColor: wash,
  },
  figure: { fontSize: 56 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  legend: { fontSize: 12 },
  brand: {
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: accentBorder,
  },
});
