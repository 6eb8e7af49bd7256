import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { reads } from '@/store/collections';
import { useAppDispatch } from '@/store/hooks';

interface Props {
  readId: string;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteReadSheet({ readId, onDeleted, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();

  function remove(): void {
    onClose();
    onDeleted?.();
    dispatch(reads.removed([readId]));
  }

  return (
    <ConfirmSheet
      title="Delete this read?"
      message="Its slope map goes with it. Putts that you logged from it are kept."
      confirmLabel="Delete read"
      onConfirm={remove}
      onCancel={onClose}
    />
  );
}
