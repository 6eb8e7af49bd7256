import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ReadCard } from '@/components/history/ReadCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/ornaments';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';

const RECENT_COUNT = 3;

export function RecentReads(): ReactNode {
  const recent = useAppSelector((state) => state.reads)
    .slice(-RECENT_COUNT)
    .reverse();
  return (
    <>
      <SectionTitle>Recent reads</SectionTitle>
      {recent.map((read) => (
        <ReadCard key={read.id} read={read} />
      ))}
      {recent.length > 0 ? (
        <Button kind="quiet" label="All reads" onPress={() => router.navigate('/history')} />
      ) : (
        <Card>
          <Text variant="row" centred>
            No reads yet
          </Text>
          <Text variant="hint" tone="secondary" centred>
            Read a putt on a real green, or try the demo green from anywhere.
          </Text>
        </Card>
      )}
    </>
  );
}
