import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnits } from '@/components/app/useUnits';
import { Card } from '@/components/ui/Card';
import { LozengeRule } from '@/components/ui/ornaments';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { formatDistance } from '@/lib/format/distance';
import { currentDraftOf, currentHoleOf, latestPlayedHoleOf } from '@/lib/rounds/play';
import { formatStrokesGained } from '@/lib/rounds/strokesGained';
import { totalStrokesGained } from '@/lib/rounds/totals';
import { describeHole } from '@/lib/rounds/words';
import type { Putt, Scorecard } from '@/types/round';
import { PuttChips } from './PuttChips';
import { PuttEditor } from './PuttEditor';

/** The heights between the system's bars that these need, if every key is to stay in sight. */
const HEIGHT_FOR_FRAME = 715;
const HEIGHT_FOR_LARGE_FIGURE = 750;

/** Confirms what was just logged, since the round moves on at once. */
function describeLatestHole(card: Scorecard): string {
  const hole = latestPlayedHoleOf(card);
  if (!hole) return 'Play well';
  const summary = `Hole ${hole.number}: ${describeHole(hole)}`;
  if (card.round.mode === 'logOnly' || hole.putts.length === 0) return summary;
  return `${summary}, ${formatStrokesGained(totalStrokesGained(hole.putts))}`;
}

/** The current hole, with the putts logged on it so far. */
export function HoleHero({ card }: { card: Scorecard }): ReactNode {
  const units = useUnits();
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const isTall = height >= HEIGHT_FOR_LARGE_FIGURE;
  const [editedPutt, setEditedPutt] = useState<Putt | null>(null);
  const hole = currentHoleOf(card);
  const draft = currentDraftOf(card);
  const contents = (
    <>
      <Text role="heading" variant={isTall ? 'hero' : 'title'} tone="accent">
        {`Hole ${hole.number}`}
      </Text>
      {isTall && <LozengeRule />}
      {hole.putts.length > 0 && <PuttChips putts={hole.putts} onEdit={setEditedPutt} />}
      {!draft && <Text tone="secondary">{describeLatestHole(card)}</Text>}
      {draft?.miss && (
        <Text tone="secondary">
          {`Putt ${hole.putts.length + 1} from ${formatDistance(draft.lie.startDistM, units)}`}
        </Text>
      )}
      {editedPutt && (
        <PuttEditor card={card} putt={editedPutt} onClose={() => setEditedPutt(null)} />
      )}
    </>
  );
  if (height < HEIGHT_FOR_FRAME) return <Row style={styles.line}>{contents}</Row>;
  return (
    <Card kind="hero" style={styles.hero}>
      {contents}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.small,
  },
  line: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-between' },
});
