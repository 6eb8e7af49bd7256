import type { ReactNode } from 'react';
import { useUnits } from '@/components/app/useUnits';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import { formatDistance, spoken } from '@/lib/format/distance';
import { OUTCOME_LABELS } from '@/lib/rounds/words';
import type { Putt } from '@/types/round';

interface Props {
  putts: Putt[];
  onEdit: (putt: Putt) => void;
}

/** One hole's putts. A tap on one edits it. */
export function PuttChips({ putts, onEdit }: Props): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  return (
    <Row style={styles.chips}>
      {putts.map((putt) => {
        const length = formatDistance(putt.startDistM, units);
        return (
          <Tappable
            key={putt.seq}
            aria-label={`Edit putt ${putt.seq} on hole ${putt.hole}, ${spoken(length)}, ${putt.outcome}`}
            onPress={() => onEdit(putt)}
            style={styles.chip}
          >
            <Text variant="row">{length}</Text>
            <Text variant="hint" tone={putt.outcome === 'made' ? 'accent' : 'secondary'}>
              {OUTCOME_LABELS[putt.outcome]}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { flexShrink: 1, justifyContent: 'flex-end', gap: SPACE.tight },
  chip: {
    minWidth: 60,
    alignItems: 'center',
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
