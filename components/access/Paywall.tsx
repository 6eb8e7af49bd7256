import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { Feature } from '@/lib/access/access';

export function Paywall({ feature }: { feature: Feature }): ReactNode {
  return (
    <Screen frame={feature === 'read' ? 'bare' : 'tab'}>
      <Notice
        icon="ribbon-outline"
        title="Borrowline Pro"
        message="Unlimited reads, rounds and stats come with a plan."
      />
    </Screen>
  );
}
