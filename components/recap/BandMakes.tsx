import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnits } from '@/components/app/useUnits';
import { SPACE, themedStyles } from '@/components/ui/theme';
import { makeRatesByDistance } from '@/lib/stats/makeRates';
import { bandName } from '@/lib/stats/words';
import type { Putt } from '@/types/round';
import { CardText } from './CardText';

export function BandMakes({ putts }: { putts: Putt[] }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  return (
    <View>
      <CardText variant="caps" tone="accent" style={styles.title}>
        Putts made
      </CardText>
      {makeRatesByDistance(putts).map(({ band, madeCount, struckCount }) => {
        const name = bandName(band, units);
        return (
          <View
            key={name}
            accessible
            aria-label={`${name}, made ${madeCount} of ${struckCount}`}
            style={styles.row}
          >
            <CardText variant="hint" tone="secondary" style={styles[units]}>
              {name}
            </CardText>
            <View style={styles.track}>
              <View style={[styles.made, { flex: madeCount }]} />
              <View style={{ flex: struckCount - madeCount }} />
            </View>
            <CardText variant="hint" style={styles.count}>
              {struckCount > 0 ? `${madeCount}/${struckCount}` : '–'}
            </CardText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  title: { marginBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  m: { width: 46 },
  ft: { width: 82 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: 3,
    backgroundColor: palette.border,
  },
  made: { borderRadius: 3, backgroundColor: palette.accent },
  count: { width: 42, textAlign: 'right', fontWeight: '700' },
}));
