import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { GROW, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { isOpen } from '@/lib/rounds/holes';
import { currentDraftOf, currentHoleOf } from '@/lib/rounds/play';
import { describeProgress, roundTitle } from '@/lib/rounds/words';
import { useAppDispatch } from '@/store/hooks';
import { roundFinished } from '@/store/roundActions';
import type { Scorecard } from '@/types/round';
import { ClosedHolePad } from './ClosedHolePad';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FinishSheet } from './FinishSheet';
import { HoleHero } from './HoleHero';
import { HoleStrip } from './HoleStrip';
import { PuttPad } from './PuttPad';
import { UndoButton } from './UndoButton';

export function ActiveRound({ card }: { card: Scorecard }): ReactNode {
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const [isFinishing, setIsFinishing] = useState(false);
  const { round } = card;
  const hole = currentHoleOf(card);
  const draft = currentDraftOf(card);
  const step = [hole.number, hole.status, hole.putts.length, draft !== null, draft?.miss].join();

  function finish(): void {
    dispatch(roundFinished(round));
    router.navigate(`/recap/${round.id}`);
  }

  const footer = (
    <Row>
      <UndoButton roundId={round.id} />
      {round.mode === 'withReads' && (
        <Button
          kind={isOpen(hole) && !draft ? 'solid' : 'outlined'}
          icon={hasLargeText ? undefined : 'locate'}
          label="Read"
          spokenLabel="Read this putt"
          disabled={!isOpen(hole)}
          onPress={() => router.navigate('/read')}
          style={GROW}
        />
      )}
    </Row>
  );

  return (
    <Screen frame="tab" footer={footer}>
      <View style={styles.head}>
        <View style={styles.title}>
          <Text role="heading" variant="smallFigure" numberOfLines={1}>
            {roundTitle(round)}
          </Text>
          <Text variant="hint" tone="secondary">
            {describeProgress(card)}
          </Text>
        </View>
        <IconButton
          icon="time-outline"
          label="Past rounds"
          onPress={() => router.navigate('/rounds')}
        />
        <Button
          kind="quiet"
          label="Finish"
          onPress={() => setIsFinishing(true)}
          style={styles.finish}
        />
      </View>
      <HoleStrip card={card} />
      <DoubleTapGuard testID="putt-pad" step={step} style={styles.pad}>
        <HoleHero card={card} />
        {isOpen(hole) ? <PuttPad card={card} /> : <ClosedHolePad card={card} onFinish={finish} />}
      </DoubleTapGuard>
      {isFinishing && (
        <FinishSheet card={card} onFinish={finish} onClose={() => setIsFinishing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  finish: { paddingHorizontal: 0 },
  pad: { flexGrow: 1, gap: SPACE.gap, marginBottom: -SPACE.small },
});
