import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUnits } from '@/components/app/useUnits';
import { ActionCard } from '@/components/ui/ActionCard';
import { formatDateTime } from '@/lib/format/dateTime';
import { formatDistance } from '@/lib/format/distance';
import { aimHeadline } from '@/lib/format/readWords';
import type { Read, ReadMethod } from '@/types/read';

const METHOD_NAMES: Record<ReadMethod, string> = { walk: 'Walk', level: 'Level' };

export function ReadCard({ read }: { read: Read }): ReactNode {
  const units = useUnits();
  return (
    <ActionCard
      title={aimHeadline(read, units)}
      hint={`${METHOD_NAMES[read.method]} · ${formatDateTime(read.createdAt)}`}
      value={formatDistance(read.lengthM, units)}
      onPress={() => router.navigate(`/result/${read.id}?from=history`)}
    />
  );
}
