import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DeleteReadSheet } from '@/components/history/DeleteReadSheet';
import { Button } from '@/components/ui/Button';
import { GROW, Row } from '@/components/ui/Row';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { reads } from '@/store/collections';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { practiceDiscarded, selectTries } from '@/store/practice';

/** The read is already stored, so Save only goes Home. */
export function FreshReadActions({ readId }: { readId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const hasTries = useAppSelector((state) => selectTries(state, readId).length > 0);
  const [isAsking, setIsAsking] = useState(false);

  function discard(): void {
    router.dismissTo('/');
    dispatch(reads.removed([readId]));
    dispatch(practiceDiscarded(readId));
  }

  return (
    <Row>
      <Button
        kind="quiet"
        label="Discard"
        onPress={hasTries ? () => setIsAsking(true) : discard}
        style={GROW}
      />
      <Button label="Save" onPress={() => router.dismissTo('/')} style={styles.main} />
      {isAsking && (
        <ConfirmSheet
          title="Discard this read?"
          message="Your tries at it go too, and won’t count in Stats."
          confirmLabel="Discard read and tries"
          onConfirm={discard}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Row>
  );
}

export function ReopenedReadActions({ readId }: { readId: string }): ReactNode {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Row>
      <Button kind="quiet" label="Delete" onPress={() => setIsDeleting(true)} style={GROW} />
      <Button label="Done" onPress={router.back} style={styles.main} />
      {isDeleting && (
        <DeleteReadSheet
          readId={readId}
          onDeleted={router.back}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 4 } });
