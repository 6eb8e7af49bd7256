import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { SPACE } from '@/components/ui/theme';
import { OutcomeKey, type StruckOutcome } from './OutcomeKey';

interface Props {
  onOutcome: (outcome: StruckOutcome) => void;
  isSecondary?: boolean;
  /** For the corners either side of Short. */
  lowerLeft?: ReactNode;
  lowerRight?: ReactNode;
}

/** The cup as the golfer faces it, with a key for each way to miss. */
export function OutcomeCompass({ lowerLeft, lowerRight, ...keyProps }: Props): ReactNode {
  const keyFor = (outcome: StruckOutcome): ReactNode => (
    <View style={styles.cell}>
      <OutcomeKey outcome={outcome} {...keyProps} />
    </View>
  );
  return (
    <View style={styles.spaced}>
      <Row style={styles.spaced}>
        <View style={styles.cell} />
        {keyFor('long')}
        <View style={styles.cell} />
      </Row>
      <Row style={styles.spaced}>
        {keyFor('left')}
        {keyFor('made')}
        {keyFor('right')}
      </Row>
      <Row style={styles.spaced}>
        <View style={styles.cell}>{lowerLeft}</View>
        {keyFor('short')}
        <View style={styles.cell}>{lowerRight}</View>
      </Row>
    </View>
  );
}

/** Made comes last, so that it is the key to get a line of its own when large text wraps the row. */
const ROW_ORDER: StruckOutcome[] = ['left', 'short', 'long', 'right', 'made'];

/** The same keys in one line, where the read needs the room. */
export function OutcomeRow(keyProps: Pick<Props, 'onOutcome' | 'isSecondary'>): ReactNode {
  return (
    <Row style={styles.spaced}>
      {ROW_ORDER.map((outcome) => (
        <OutcomeKey key={outcome} outcome={outcome} {...keyProps} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: SPACE.tight },
  cell: { flex: 1 },
});
