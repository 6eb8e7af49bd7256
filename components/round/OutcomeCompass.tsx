import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { OUTCOME_LABELS } from '@/lib/rounds/words';
import type { Miss } from '@/types/round';
import { KEY_GROWTH_LIMIT, PadKey } from './PadKey';

type StruckOutcome = Miss | 'made';

const ICONS: Record<StruckOutcome, IconName> = {
  made: 'golf',
  long: 'arrow-up',
  short: 'arrow-down',
  left: 'arrow-back',
  right: 'arrow-forward',
};

interface Props {
  onOutcome: (outcome: StruckOutcome) => void;
  /** For the corners either side of Short. */
  lowerLeft?: ReactNode;
  lowerRight?: ReactNode;
}

/** The cup as the golfer faces it, with a key for each way to miss. */
export function OutcomeCompass({ onOutcome, lowerLeft, lowerRight }: Props): ReactNode {
  function keyFor(outcome: StruckOutcome): ReactNode {
    const isMade = outcome === 'made';
    return (
      <View style={styles.cell}>
        <PadKey
          spokenLabel={isMade ? 'Made' : `Missed ${outcome}`}
          kind={isMade ? 'solid' : 'plain'}
          onPress={() => onOutcome(outcome)}
        >
          <Icon name={ICONS[outcome]} size={18} tone={isMade ? 'onAccent' : 'accent'} />
          <Text
            variant="button"
            tone={isMade ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={KEY_GROWTH_LIMIT}
          >
            {OUTCOME_LABELS[outcome]}
          </Text>
        </PadKey>
      </View>
    );
  }

  return (
    <View style={styles.compass}>
      <View style={styles.row}>
        <View style={styles.cell} />
        {keyFor('long')}
        <View style={styles.cell} />
      </View>
      <View style={styles.row}>
        {keyFor('left')}
        {keyFor('made')}
        {keyFor('right')}
      </View>
      <View style={styles.row}>
        <View style={styles.cell}>{lowerLeft}</View>
        {keyFor('short')}
        <View style={styles.cell}>{lowerRight}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compass: { gap: SPACE.tight },
  row: { flexDirection: 'row', gap: SPACE.tight },
  cell: { flex: 1 },
});
