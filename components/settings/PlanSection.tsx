import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RestoreButton } from '@/components/access/ordering';
import { usePlanStatus } from '@/components/access/useAccess';
import { useOrder } from '@/components/access/useOrder';
import { usePlanSummary } from '@/components/access/usePlanSummary';
import { ActionCard } from '@/components/ui/ActionCard';
import { SectionTitle } from '@/components/ui/ornaments';
import { isEntitled } from '@/lib/access/plan';

export function PlanSection(): ReactNode {
  const hasPlan = isEntitled(usePlanStatus());
  const summary = usePlanSummary();
  const ordering = useOrder();
  return (
    <>
      <SectionTitle>Plan</SectionTitle>
      <ActionCard
        icon="ribbon-outline"
        title={hasPlan ? 'Borrowline Pro' : 'Free plan'}
        hint={summary ?? 'See what Borrowline Pro adds'}
        onPress={() => router.navigate('/paywall')}
      />
      <RestoreButton ordering={ordering} />
    </>
  );
}
