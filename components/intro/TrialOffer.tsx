import type { ReactNode } from 'react';
import { BENEFITS } from '@/components/access/benefits';
import { OrderButton, RestoreButton } from '@/components/access/ordering';
import { usePlanStatus } from '@/components/access/useAccess';
import { useOrder } from '@/components/access/useOrder';
import { usePlanSummary } from '@/components/access/usePlanSummary';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FREE_READS } from '@/lib/access/access';
import { priceWithPeriod, TRIAL_DAYS } from '@/lib/access/offer';
import { isEntitled } from '@/lib/access/plan';
import { IntroStep } from './IntroStep';

export function TrialOffer({ onDone }: { onDone: () => void }): ReactNode {
  const hasPlan = isEntitled(usePlanStatus());
  const summary = usePlanSummary();
  const ordering = useOrder(onDone);
  const continueLabel = hasPlan ? 'Go to Home' : `Continue with ${FREE_READS} free reads`;

  // After a reinstall or Delete all data, the store may already know this golfer.
  if (summary) {
    return (
      <IntroStep
        title="Welcome back"
        subtitle={summary}
        points={BENEFITS}
        footer={<Button label={continueLabel} onPress={onDone} />}
      />
    );
  }

  return (
    <IntroStep
      title="Your first week is free"
      subtitle={`Try all of Borrowline Pro for ${TRIAL_DAYS} days.`}
      points={BENEFITS}
      footer={
        <>
          <OrderButton label="Start trial" order="trial" ordering={ordering} />
          <Button kind="quiet" label={continueLabel} onPress={onDone} />
        </>
      }
    >
      <Text variant="hint" tone="secondary" centred>
        After that, Pro is {priceWithPeriod('yearly')} or {priceWithPeriod('monthly')}. Green speed
        and the demo green are always free.
      </Text>
      <RestoreButton ordering={ordering} />
    </IntroStep>
  );
}
