import { useState } from 'react';
import { showToast } from '@/components/ui/toast';
import { orderPlaced, type Order } from '@/store/billing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

function describeFailure(order: Order, outcome: 'noPlan' | 'refused' | 'unavailable'): string {
  if (outcome === 'unavailable') {
    return 'The store isn’t available. Check your connection, or try again later.';
  }
  if (order === 'restore') return 'The store has no active plan on this account.';
  if (order === 'trial') return 'The store refused the trial. Each account can have only one.';
  return 'The store refused the purchase. Check your payment method and try again.';
}

export interface Ordering {
  place: (order: Order) => Promise<void>;
  pendingOrder: Order | null;
  /** Why the last order unlocked nothing. */
  failure: { order: Order; message: string } | null;
}

export function useOrder(onUnlocked?: () => void): Ordering {
  const dispatch = useAppDispatch();
  const pendingOrder = useAppSelector((state) => state.pendingOrder);
  const [failure, setFailure] = useState<Ordering['failure']>(null);

  async function place(order: Order): Promise<void> {
    setFailure(null);
    const outcome = await dispatch(orderPlaced(order));
    if (outcome === 'alreadyPending') return;
    if (outcome !== 'unlocked') {
      return setFailure({ order, message: describeFailure(order, outcome) });
    }
    showToast('success', order === 'trial' ? 'Your free trial has started' : 'Your plan is active');
    onUnlocked?.();
  }

  return { place, pendingOrder, failure };
}
