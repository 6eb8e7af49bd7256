import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderFailure, RestoreButton } from '@/components/access/ordering';
import { useReadsLeft } from '@/components/access/useAccess';
import { useOrder } from '@/components/access/useOrder';
import { usePlanSummary } from '@/components/access/usePlanSummary';
import { ActionCard } from '@/components/ui/ActionCard';
import { SectionTitle } from '@/components/ui/ornaments';
import { FREE_READS } from '@/lib/access/access';

export function PlanSection(): ReactNode {
  const readsLeft = useReadsLeft();
  const summary = usePlanSummary();
  const ordering = useOrder();
  return (
    <>
      <SectionTitle>Plan</SectionTitle>
      <ActionCard
        icon="ribbon-outline"
        title={readsLeft === null ? 'Borrowline Pro' : 'Free plan'}
        hint={summary ?? `${readsLeft} of ${FREE_READS} free reads to go. See what Pro adds.`}
        onPress={() => router.navigate('/paywall')}
      />
      <OrderFailure ordering={ordering} />
      <RestoreButton ordering={ordering} />
    </>
  );
}
