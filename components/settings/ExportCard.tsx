import { useRef, type ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { useShownSelector } from '@/components/app/useShownSelector';
import { ActionCard } from '@/components/ui/ActionCard';
import { showToast } from '@/components/ui/toast';
import { puttsCsv } from '@/lib/export/puttsCsv';
import { scorecardsOf } from '@/lib/rounds/scorecards';

export function ExportCard(): ReactNode {
  const { sharing } = useServices();
  const rounds = useShownSelector((state) => state.rounds);
  const putts = useShownSelector((state) => state.putts);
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
