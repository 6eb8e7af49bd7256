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

/** A failure is told just where its button was, so it is in view however the screen is scrolled. */
export function OrderButton({ order, ordering, ...button }: ButtonProps): ReactNode {
  const failure = ordering.failure?.order === order ? ordering.failure.message : null;
  useAnnouncement(failure);
  return (
    <>
      {failure !== null && (
        <Text role="alert" variant="row" tone="loss" centred>
          {failure}
        </Text>
      )}
      <Button
        {...button}
        isBusy={ordering.pendingOrder === order}
        disabled={ordering.pendingOrder !== null}
        onPress={() => ordering.place(order)}
      />
    </>
  );
}

export function RestoreButton({ ordering }: { ordering: Ordering }): ReactNode {
  return <OrderButton kind="quiet" label="Restore purchases" order="restore" ordering={ordering} />;
}
