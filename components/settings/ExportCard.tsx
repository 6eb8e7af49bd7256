import { useRef, type ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { ActionCard } from '@/components/ui/ActionCard';
import { showToast } from '@/components/ui/toast';
import { puttsCsv } from '@/lib/export/puttsCsv';
import { scorecardsOf } from '@/lib/rounds/scorecards';
import { useAppSelector } from '@/store/hooks';

export function ExportCard(): ReactNode {
  const { sharing } = useServices();
  const rounds = useAppSelector((state) => state.rounds);
  const putts = useAppSelector((state) => state.putts);
  const isSharing = useRef(false);

  async function share(): Promise<void> {
    if (putts.length === 0) return showToast('error', 'No putts to export. Log a round first.');
    if (isSharing.current) return;
    isSharing.current = true;
    const text = puttsCsv(scorecardsOf(rounds, putts));
    await sharing
      .shareText({ name: 'borrowline-putts.csv', mimeType: 'text/csv', text })
      .catch(() => showToast('error', 'Couldn’t share the file. Try again.'));
    isSharing.current = false;
  }

  return (
    <ActionCard
      icon="share-outline"
      title="Export putts"
      hint="A CSV file for any spreadsheet"
      onPress={share}
    />
  );
}
