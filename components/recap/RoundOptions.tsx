import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccess } from '@/components/access/useAccess';
import { CourseField } from '@/components/round/CourseField';
import { useRoundChange } from '@/components/round/useRoundChange';
import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet, Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toast';
import { tidyCourseName } from '@/lib/rounds/courses';
import { renameCourse } from '@/lib/rounds/edit';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { roundDeleted, roundReopened } from '@/store/roundActions';
import { selectActiveRound } from '@/store/rounds';
import type { Round, Scorecard } from '@/types/round';

/** Rename, reopen or delete a finished round. */
export function RoundOptions({ card }: { card: Scorecard }): ReactNode {
  const dispatch = useAppDispatch();
  const access = useAccess('round');
  const activeRound = useAppSelector(selectActiveRound);
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);

  function reopen(): void {
    if (activeRound) return showToast('error', 'Finish the round in play first.');
    if (access !== 'open') return router.navigate('/paywall');
    dispatch(roundReopened(card.round));
    router.dismissTo('/round');
  }

  function remove(): void {
    router.back();
    dispatch(roundDeleted(card));
  }

  return (
    <View style={styles.options}>
      <ActionCard icon="create-outline" title="Rename course" onPress={() => setSheet('rename')} />
      <ActionCard
        icon="golf-outline"
        title="Reopen round"
        hint="Play on, or log a hole again"
        onPress={reopen}
      />
      <Button kind="danger" label="Delete round" onPress={() => setSheet('delete')} />
      {sheet === 'rename' && <RenameSheet round={card.round} onClose={() => setSheet(null)} />}
      {sheet === 'delete' && (
        <ConfirmSheet
          title="Delete this round?"
          message="Its putts will leave your stats for good. Its reads stay in your history."
          confirmLabel="Delete round and putts"
          onConfirm={remove}
          onCancel={() => setSheet(null)}
        />
      )}
    </View>
  );
}

function RenameSheet({ round, onClose }: { round: Round; onClose: () => void }): ReactNode {
  const change = useRoundChange(round.id);
  const [course, setCourse] = useState(round.courseName ?? '');

  function save(): void {
    change((card) => renameCourse(card, tidyCourseName(course)));
    onClose();
  }

  return (
    <Sheet title="Rename course" onClose={onClose}>
      <CourseField autoFocus value={course} onChangeText={setCourse} onSubmitEditing={save} />
      <Button label="Save name" onPress={save} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACE.gap, marginTop: SPACE.section } });
