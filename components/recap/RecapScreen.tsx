import { FlashList } from '@shopify/flash-list';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PuttEditor } from '@/components/round/PuttEditor';
import { UndoButton } from '@/components/round/UndoButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/ornaments';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { holesOf, wasPlayed } from '@/lib/rounds/holes';
import { roundTotals } from '@/lib/rounds/totals';
import { describeTotals } from '@/lib/rounds/words';
import { useAppSelector } from '@/store/hooks';
import { selectCanUndo } from '@/store/roundActions';
import { selectScorecard } from '@/store/rounds';
import type { Putt, Scorecard } from '@/types/round';
import { HoleRow } from './HoleRow';
import { RecapCard } from './RecapCard';
import { RoundOptions } from './RoundOptions';
import { ShareButton } from './ShareButton';

export function RecapScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const card = useAppSelector((state) => selectScorecard(state, id));
  return (
    <>
      <Stack.Screen options={{ title: 'Recap' }} />
      {card?.round.status === 'finished' ? (
        <Recap card={card} />
      ) : (
        <Screen frame="header">
          <Notice
            icon="golf-outline"
            title="No recap"
            message={card ? 'Finish the round to see its recap.' : 'This round has been deleted.'}
          >
            <Button label="Go to Round" onPress={() => router.dismissTo('/round')} />
          </Notice>
        </Screen>
      )}
    </>
  );
}

function Recap({ card }: { card: Scorecard }): ReactNode {
  const { id, startHole } = card.round;
  const picture = useRef<View>(null);
  const canUndo = useAppSelector((state) => selectCanUndo(state, id));
  const [editedPutt, setEditedPutt] = useState<Putt | null>(null);

  const header = (
    <View style={styles.header}>
      <RecapCard ref={picture} card={card} />
      <SectionTitle>Hole by hole</SectionTitle>
      <Text variant="hint" tone="secondary" centred>
        {`${describeTotals(roundTotals(card))}. Tap a putt to edit it.`}
      </Text>
    </View>
  );
  const footer = (
    <Row>
      {canUndo && <UndoButton roundId={id} />}
      <ShareButton view={picture} />
    </Row>
  );

  return (
    <Screen frame="header" scrolls={false} footer={footer}>
      <FlashList
        data={holesOf(card, startHole).filter(wasPlayed)}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => <HoleRow hole={item} onEdit={setEditedPutt} />}
        ListHeaderComponent={header}
        ListFooterComponent={<RoundOptions card={card} />}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
      />
      {editedPutt && (
        <PuttEditor card={card} putt={editedPutt} onClose={() => setEditedPutt(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.card, paddingTop: SPACE.small },
  header: { gap: SPACE.small },
});
