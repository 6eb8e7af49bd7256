import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { priceWithPeriod, TRIAL_DAYS } from '@/lib/access/offer';
import type { Plan } from '@/types/billing';
import { BENEFITS } from './benefits';
import { OrderButton, RestoreButton } from './ordering';
import { Pitch } from './Pitch';
import { PlanPicker } from './PlanPicker';
import { usePlanStatus } from './useAccess';
import { useOrder } from './useOrder';
import { usePlanSummary } from './usePlanSummary';

interface Props {
  /** Why the golfer is seeing it. */
  pitch: string;
  /** Left out on a tab, where the tab bar is the way out. */
  onClose?: () => void;
  onUnlocked?: () => void;
}

export function Paywall({ pitch, onClose, onUnlocked }: Props): ReactNode {
  const status = usePlanStatus();
  const summary = usePlanSummary();
  const ordering = useOrder(onUnlocked);
  const [plan, setPlan] = useState<Plan>('yearly');
  const offersTrial = status === 'free';
  const offersPlans = status !== 'paid';
  return (
    <Screen frame={onClose ? 'bare' : 'tab'}>
      {onClose && (
        <IconButton icon="close" label="Close" tone="text" onPress={onClose} style={styles.close} />
      )}
      <Pitch title="Borrowline Pro" subtitle={pitch} points={BENEFITS} />
      {offersPlans && <PlanPicker chosen={plan} onChoose={setPlan} />}
      <Text variant="row" tone="accent" centred>
        {summary ?? `Try it all free for ${TRIAL_DAYS} days first.`}
      </Text>
      {offersTrial && <OrderButton label="Start trial" order="trial" ordering={ordering} />}
      {offersPlans && (
        <OrderButton
          kind={offersTrial ? 'outlined' : 'solid'}
          label={`Subscribe for ${priceWithPeriod(plan)}`}
          order={plan}
          ordering={ordering}
        />
      )}
      <RestoreButton ordering={ordering} />
      <Text variant="hint" tone="secondary" centred>
        A plan is billed to your store account, and renews until you cancel it there. Green speed,
        the demo green and your saved reads are always free.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: SPACE.small, left: SPACE.small, zIndex: 1 },
});
