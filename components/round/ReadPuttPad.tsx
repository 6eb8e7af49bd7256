import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { goToHole, logLeave, logOutcome } from '@/lib/rounds/play';
import { askForLeave } from '@/lib/rounds/words';
import { useAppDispatch } from '@/store/hooks';
import { changeUndone } from '@/store/roundActions';
import type { Draft } from '@/types/round';
import { DistanceGrid } from './DistanceGrid';
import { OutcomeRow } from './OutcomeCompass';
import type { StruckOutcome } from './OutcomeKey';
import { PadGuard } from './PadGuard';
import { KEY_GROWTH_LIMIT } from './PadKey';
import { useRoundChange } from './useRoundChange';

interface Props {
  roundId: string;
  draft: Draft;
}

function returnToRound(): void {
  router.dismissTo('/round');
}

/** Logs a read putt at the foot of its Result, and goes back to the round by itself. */
export function ReadPuttPad({ roundId, draft }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const change = useRoundChange(roundId);
  const leaveQuestion = draft.miss && askForLeave(draft.miss);
  useAnnouncement(leaveQuestion);

  function chooseOutcome(outcome: StruckOutcome): void {
    change((card, id) => logOutcome(goToHole(card, draft.hole), outcome, id));
    if (outcome === 'made') returnToRound();
  }

  function chooseLeave(leaveM: number): void {
    change((card, id) => logLeave(goToHole(card, draft.hole), leaveM, id));
    returnToRound();
  }

  return (
    <PadGuard step={draft.miss ?? 'outcome'} style={styles.pad}>
      <View style={styles.head}>
        <Text variant="row" maxFontSizeMultiplier={KEY_GROWTH_LIMIT} style={styles.question}>
          {leaveQuestion ?? `Hole ${draft.hole}. Where did it finish?`}
        </Text>
        {draft.miss ? (
          <Button kind="quiet" label="Undo" onPress={() => dispatch(changeUndone(roundId))} />
        ) : (
          <Button
            kind="quiet"
            label="Save"
            spokenLabel="Save, and log it later"
            onPress={returnToRound}
          />
        )}
      </View>
      {draft.miss ? (
        <DistanceGrid kind="leave" onDistance={chooseLeave} />
      ) : (
        <OutcomeRow onOutcome={chooseOutcome} />
      )}
    </PadGuard>
  );
}

const styles = StyleSheet.create({
  pad: { marginTop: -SPACE.gap },
  head: { flexDirection: 'row', alignItems: 'center' },
  question: { flex: 1, paddingVertical: SPACE.tight },
});
