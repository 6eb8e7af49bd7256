import { FlashList } from '@shopify/flash-list';
import { router, Stack } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/components/ui/theme';
import { formatDateTime } from '@/lib/format/dateTime';
import { useAppSelector } from '@/store/hooks';
import { DeleteReadSheet } from './DeleteReadSheet';
import { ReadCard } from './ReadCard';

export function HistoryScreen(): ReactNode {
  const reads = useAppSelector((state) => state.reads);
  const newestFirst = useMemo(() => [...reads].reverse(), [reads]);
  const [deletingId, setDeletingId] = useState<string | null>(null);

  return (
    <Screen frame="header" scrolls={reads.length === 0}>
      <Stack.Screen options={{ title: 'All reads' }} />
      {reads.length === 0 ? (
        <Notice
          icon="golf-outline"
          title="No reads yet"
          message="Each putt that you read is kept here, to reopen whenever you like."
        >
          <Button
            kind="outlined"
            label="Try the demo green"
            onPress={() => router.replace('/demo')}
          />
        </Notice>
      ) : (
        <FlashList
          data={newestFirst}
          keyExtractor={(read) => read.id}
          contentContainerStyle={styles.list}
          renderItem={({ item: read }) => (
            <View style={styles.row}>
              <View style={styles.card}>
                <ReadCard read={read} />
              </View>
              <IconButton
                icon="trash-outline"
                tone="secondary"
                label={`Delete the read of ${formatDateTime(read.createdAt)}`}
                onPress={() => setDeletingId(read.id)}
              />
            </View>
          )}
        />
      )}
      {deletingId !== null && (
        <DeleteReadSheet readId={deletingId} onClose={() => setDeletingId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACE.card, paddingLeft: SPACE.gutter, paddingRight: SPACE.tight },
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACE.small },
  card: { flex: 1 },
});
