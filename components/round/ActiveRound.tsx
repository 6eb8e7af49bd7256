import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { GROW, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/components/ui/theme';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { isOpen } from '@/lib/rounds/holes';
import { currentDraftOf, currentHoleOf } from '@/lib/rounds/play';
import { useAppDispatch } from '@/store/hooks';
import { roundFinished } from '@/store/roundActions';
import type { Scorecard } from '@/types/round';
import { ClosedHolePad } from './ClosedHolePad';
import { FinishSheet } from './FinishSheet';
import { HoleHero } from './HoleHero';
import { HoleStrip } from './HoleStrip';
import { PadGuard } from './PadGuard';
import { PuttPad } from './PuttPad';
import { RoundHeader } from './RoundHeader';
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
      <RoundHeader card={card} onFinish={() => setIsFinishing(true)} />
      <HoleStrip card={card} />
      <PadGuard testID="putt-pad" step={step} style={styles.pad}>
        <HoleHero card={card} />
        {/* Each hole gets its own keys, so a tap queued on a busy phone can’t reach the next. */}
        {isOpen(hole) ? (
          <PuttPad key={hole.number} card={card} />
        ) : (
          <ClosedHolePad card={card} onFinish={finish} />
        )}
      </PadGuard>
      {isFinishing && (
        <FinishSheet card={card} onFinish={finish} onClose={() => setIsFinishing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, gap: SPACE.gap, marginBottom: -SPACE.small },
});
