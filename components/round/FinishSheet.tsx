import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet, Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { holesOf } from '@/lib/rounds/holes';
import { roundTotals } from '@/lib/rounds/totals';
import { counted } from '@/lib/rounds/words';
import { useAppDispatch } from '@/store/hooks';
import { roundDeleted } from '@/store/roundActions';
import type { Scorecard } from '@/types/round';

interface Props {
  card: Scorecard;
  onFinish: () => void;
  onClose: () => void;
}

export function FinishSheet({ card, onFinish, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { holeCount } = roundTotals(card);
  if (holeCount === 0) {
    return (
      <ConfirmSheet
        title="Discard this round?"
        message="No holes have been played, so there is nothing to keep."
        confirmLabel="Discard round"
        onConfirm={() => dispatch(roundDeleted(card))}
        onCancel={onClose}
      />
    );
  }

  const unfinished = holesOf(card)
    .filter(({ number, status }) => status === 'unfinished' || number === card.round.draft?.hole)
    .map(({ number }) => `hole ${number}`);
  return (
    <Sheet title={`Finish after ${counted(holeCount, 'hole')}?`} onClose={onClose}>
      {unfinished.length > 0 && (
        <Text>{`Not holed out: ${unfinished.join(', ')}. Only putts logged in full will count.`}</Text>
      )}
      <Text tone="secondary">You can still edit any putt afterwards.</Text>
      <Button label="Finish round" onPress={onFinish} />
      <Button kind="quiet" label="Keep playing" onPress={onClose} />
    </Sheet>
  );
}
