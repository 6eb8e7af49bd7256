import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DeleteReadSheet } from '@/components/history/DeleteReadSheet';
import { Button } from '@/components/ui/Button';
import { GROW, Row } from '@/components/ui/Row';
import { reads } from '@/store/collections';
import { useAppDispatch } from '@/store/hooks';

/** The read is already stored, so Save only goes Home. */
export function FreshReadActions({ readId }: { readId: string }): ReactNode {
  const dispatch = useAppDispatch();

  function discard(): void {
    router.dismissTo('/');
    dispatch(reads.removed([readId]));
  }

  return (
    <Row>
      <Button kind="quiet" label="Discard" onPress={discard} style={GROW} />
      <Button label="Save" onPress={() => router.dismissTo('/')} style={styles.main} />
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
