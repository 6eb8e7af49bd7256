import { useState, type ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useAppDispatch } from '@/store/hooks';
import { erasureRequested } from '@/store/persistence/thunks';

export function DeleteAllData(): ReactNode {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const [isAsking, setIsAsking] = useState(false);

  async function erase(): Promise<void> {
    setIsAsking(false);
    try {
      const [isErased] = await Promise.all([dispatch(erasureRequested()), sharing.removeCopies()]);
      if (isErased) showToast('success', 'All data deleted');
      else showToast('error', 'Not everything is deleted yet. Borrowline keeps trying.');
    } catch {
      showToast('error', 'Couldn’t delete the files that you shared. Delete all data again.');
    }
  }

  return (
    <>
      <Button kind="danger" label="Delete all data" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Delete all data?"
          message="Every read, round, green speed and setting is removed from this phone, and can’t be brought back. A plan that you have bought stays."
          confirmLabel="Delete everything"
          onConfirm={erase}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
