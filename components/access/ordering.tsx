import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Order } from '@/store/billing';
import type { Ordering } from './useOrder';

interface ButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'kind'> {
  order: Order;
  ordering: Ordering;
}

export function OrderButton({ order, ordering, ...button }: ButtonProps): ReactNode {
  return (
    <Button
      {...button}
      isBusy={ordering.pendingOrder === order}
      disabled={ordering.pendingOrder !== null}
      onPress={() => ordering.place(order)}
    />
  );
}

export function RestoreButton({ ordering }: { ordering: Ordering }): ReactNode {
  return <OrderButton kind="quiet" label="Restore purchases" order="restore" ordering={ordering} />;
}

export function OrderFailure({ ordering: { failure } }: { ordering: Ordering }): ReactNode {
  useAnnouncement(failure);
  if (!failure) return null;
  return (
    <Text role="alert" variant="hint" tone="loss" centred>
      {failure}
    </Text>
  );
}
