import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '@/components/ui/theme';
import { wasPlayed, type Hole } from '@/lib/rounds/holes';
import { describeHole, holeMark } from '@/lib/rounds/words';
import { CardText } from './CardText';

interface Props {
  name: 'Out' | 'In';
  holes: Hole[];
}

/** Putts on nine holes. Like birdies and bogeys, one-putts are ringed and three-putts boxed. */
export function NineGrid({ name, holes }: Props): ReactNode {
  const styles = useStyles();
  const puttCount = holes.flatMap(({ putts }) => putts).length;
  const spokenHoles = holes.map((hole) => `Hole ${hole.number}, ${describeHole(hole)}`);
  return (
    <View accessible aria-label={spokenHoles.join('. ')} style={styles.nine}>
      {holes.map((hole) => (
        <View key={hole.number} style={styles.column}>
          <CardText variant="hint" tone="secondary" style={styles.heading}>
            {hole.number}
          </CardText>
          <View
            style={[
              styles.mark,
              hole.status === 'holed' && hole.putts.length === 1 && styles.ringed,
              hole.putts.length >= 3 && styles.boxed,
            ]}
          >
            <CardText variant="row" tone={wasPlayed(hole) ? 'text' : 'secondary'}>
              {holeMark(hole)}
            </CardText>
          </View>
        </View>
      ))}
      <View style={[styles.column, styles.total]}>
        <CardText variant="hint" tone="accent" style={styles.heading}>
          {name}
        </CardText>
        <View style={styles.mark}>
          <CardText variant="row" tone="accent">
            {holes.some(wasPlayed) ? puttCount : '–'}
          </CardText>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  nine: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  total: { flex: 1.2, borderLeftWidth: 1, borderLeftColor: palette.accentBorder },
  heading: { fontSize: 12 },
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  ringed: { borderWidth: 1, borderRadius: RADIUS.button, borderColor: palette.accent },
  boxed: { borderWidth: 1, borderColor: palette.loss },
}));
