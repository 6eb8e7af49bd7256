import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { currentHoleOf } from '@/lib/rounds/play';
import { describeHole } from '@/lib/rounds/words';
import type { Putt, Scorecard } from '@/types/round';
import { PuttChips } from './PuttChips';
import { PuttEditor } from './PuttEditor';

/** The current hole, with the putts logged on it so far. */
export function HoleHero({ card }: { card: Scorecard }): ReactNode {
  const [editedPutt, setEditedPutt] = useState<Putt | null>(null);
  const hole = currentHoleOf(card);
  const hasEnding = hole.status === 'chipIn' || hole.status === 'pickUp';
  return (
    <Card kind="hero" style={styles.hero}>
      <View>
        <Text role="heading" variant="hero" tone="accent" centred>
          {`Hole ${hole.number}`}
        </Text>
        {hasEnding && (
          <Text variant="caps" tone="secondary" centred>
            {describeHole(hole)}
          </Text>
        )}
      </View>
      {hole.putts.length > 0 && <PuttChips putts={hole.putts} onEdit={setEditedPutt} />}
      {editedPutt && (
        <PuttEditor card={card} putt={editedPutt} onClose={() => setEditedPutt(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACE.card,
    paddingVertical: SPACE.small,
  },
});
