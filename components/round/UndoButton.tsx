import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { GROW } from '@/components/ui/Row';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { changeUndone, selectCanUndo } from '@/store/roundActions';

export function UndoButton({ roundId }: { roundId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => selectCanUndo(state, roundId));
  return (
    <Button
      kind="outlined"
      icon={useHasLargeText() ? undefined : 'arrow-undo'}
      label="Undo"
      disabled={!canUndo}
      onPress={() => dispatch(changeUndone(roundId))}
      style={GROW}
    />
  );
}
