import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useHaptics } from '@/components/app/useHaptics';
import { useIsCramped } from '@/components/result/useIsCramped';
import { OutcomeCompass, OutcomeRow } from '@/components/round/OutcomeCompass';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { describeTally, describeTallyMisses } from '@/lib/practice/words';
import type { AppThunk } from '@/store/createStore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTries, tryLogged, tryUndone } from '@/store/practice';
import { selectActiveRound } from '@/store/rounds';
import type { PracticeTry } from '@/types/practice';
import type { Read } from '@/types/read';

/** Logs try after try at one read putt. In a round it is absent, since putts go on the card. */
export function PracticeTries({ read }: { read: Read }): ReactNode {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const tries = useAppSelector((state) => selectTries(state, read.id));
  const isInRound = useAppSelector((state) => selectActiveRound(state) !== undefined);
  const Keys = useIsCramped() ? OutcomeCompass : OutcomeRow;
  if (isInRound) return null;
  const hasTries = tries.length > 0;

  function change(thunk: AppThunk<PracticeTry[]>): void {
    const changed = dispatch(thunk);
    playHaptic('tick');
    AccessibilityInfo.announceForAccessibility(describeTally(changed));
  }

  return (
    <View>
      <View style={styles.head}>
        <View accessible style={styles.tally}>
          <Text variant="row">{hasTries ? describeTally(tries) : 'Practise this putt'}</Text>
          <Text variant="hint" tone="secondary">
            {hasTries ? describeTallyMisses(tries) : 'Tap how each try finishes.'}
          </Text>
        </View>
        <IconButton
          icon="arrow-undo"
          label="Undo the last try"
          disabled={!hasTries}
          onPress={() => change(tryUndone(read.id))}
        />
      </View>
      <Keys isSecondary onOutcome={(outcome) => change(tryLogged(read, outcome))} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', paddingBottom: 2 },
  tally: { flex: 1, justifyContent: 'center' },
});
