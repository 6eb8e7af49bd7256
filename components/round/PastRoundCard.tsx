import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionCard } from '@/components/ui/ActionCard';
import { formatStrokesGained } from '@/lib/rounds/strokesGained';
import { roundTotals } from '@/lib/rounds/totals';
import { describeTotals, roundDate, roundTitle } from '@/lib/rounds/words';
import type { Scorecard } from '@/types/round';

export function PastRoundCard({ card }: { card: Scorecard }): ReactNode {
  const totals = roundTotals(card);
  return (
    <ActionCard
      title={roundTitle(card.round)}
      hint={`${roundDate(card.round)} · ${describeTotals(totals)}`}
      value={formatStrokesGained(totals.sg)}
      onPress={() => router.navigate(`/recap/${card.round.id}`)}
    />
  );
}
