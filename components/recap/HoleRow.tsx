import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PuttChips } from '@/components/round/PuttChips';
import { Text } from '@/components/ui/Text';
import { SPACE, themedStyles } from '@/components/ui/theme';
import type { Hole } from '@/lib/rounds/holes';
import { formatStrokesGained, strokesGainedTone } from '@/lib/rounds/strokesGained';
import { totalStrokesGained } from '@/lib/rounds/totals';
import { describeHole } from '@/lib/rounds/words';
import type { Putt } from '@/types/round';

interface Props {
  hole: Hole;
  onEdit: (putt: Putt) => void;
}

export function HoleRow({ hole, onEdit }: Props): ReactNode {
  const styles = useStyles();
  const sg = totalStrokesGained(hole.putts);
  return (
    <View style={styles.row}>
      <View accessible style={styles.words}>
        <Text variant="smallFigure">{`Hole ${hole.number}`}</Text>
        <Text variant="hint" tone="secondary">
          {describeHole(hole)}
          {hole.putts.length > 0 && (
            <Text
              variant="hint"
              tone={strokesGainedTone(sg)}
            >{`  ${formatStrokesGained(sg)}`}</Text>
          )}
        </Text>
      </View>
      <PuttChips putts={hole.putts} onEdit={onEdit} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingVertical: SPACE.small,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  words: { flex: 1, minWidth: 120 },
}));
