import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { BillingRefused, type Billing, type BillingAnswer, type Plan } from '@/types/billing';
import type { AppThunk } from './createStore';
import { entitlementChecked } from './entitlement';

/** Asks the store in the background. If it can't be reached, the cached answer stands. */
export function entitlementRefreshed(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, now }) => {
    const askedAt = now();
    const cachedWhenAsked = getState().entitlement;
    const answer = await billing.getEntitlement().catch(() => null);
    if (!answer) return;

    // A slow answer must not undo a newer one, such as a purchase made while it was on its way.
    const cached = getState().entitlement;
    if (cached && cached !== cachedWhenAsked && new Date(cached.checkedAt) >= askedAt) return;
    dispatch(entitlementChecked({ ...answer, checkedAt: askedAt.toISOString() }));
  };
}

/** What a golfer can ask of the store. */
export type Order = 'trial' | 'restore' | Plan;

type OrderOutcome = 'unlocked' | 'noPlan' | 'refused' | 'unavailable' | 'alreadyPending';

/** The order that the store has yet to answer. There is one at a time, so a double tap buys once. */
export const pendingOrderSlice = createSlice({
  name: 'pendingOrder',
  initialState: (): Order | null => null,
  reducers: {
    pendingOrderChanged: (_, { payload }: PayloadAction<Order | null>) => payload,
  },
});

const { pendingOrderChanged } = pendingOrderSlice.actions;

function send(order: Order, billing: Billing): Promise<BillingAnswer> {
  if (order === 'trial') return billing.startTrial();
  if (order === 'restore') return billing.restore();
  return billing.purchase(order);
}

export function orderPlaced(order: Order): AppThunk<Promise<OrderOutcome>> {
  return async (dispatch, getState, { billing, now }) => {
    if (getState().pendingOrder) return 'alreadyPending';
    dispatch(pendingOrderChanged(order));
    try {
      const answer = await send(order, billing);
      dispatch(entitlementChecked({ ...answer, checkedAt: now().toISOString() }));
      return answer.active ? 'unlocked' : 'noPlan';
    } catch (error) {
      return error instanceof BillingRefused ? 'refused' : 'unavailable';
    } finally {
      dispatch(pendingOrderChanged(null));
    }
  };
}
