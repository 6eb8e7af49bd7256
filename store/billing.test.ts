import { FakeBilling } from '@/dev/billing.fake';
import { billing as releaseBilling } from '@/phone/billing';
import { freeReadSpent, selectReadsLeft } from './access';
import { entitlementRefreshed, orderPlaced } from './billing';
import { createStore } from './createStore';

jest.useFakeTimers();

const now = () => new Date();

function open(billing = new FakeBilling(now)) {
  return { billing, ...createStore({ now, billing }) };
}

/** Asks a question that the store will answer three seconds late, and lets one second pass. */
async function refreshSlowly({ billing, dispatch }) {
  billing.isSlow = true;
  dispatch(entitlementRefreshed());
  await jest.advanceTimersByTimeAsync(1000);
  billing.isSlow = false;
}

test('a slow answer doesn’t undo a purchase made since', async () => {
  const app = open();
  await refreshSlowly(app);
  await app.dispatch(orderPlaced('yearly'));
  await jest.runAllTimersAsync();
  expect(app.getState().entitlement.active).toBe(true);
});

test('a slow answer doesn’t undo a newer answer', async () => {
  const app = open();
  app.billing.account = 'active';
  await refreshSlowly(app);
  app.billing.account = 'expired';
  await app.dispatch(entitlementRefreshed());
  await jest.runAllTimersAsync();
  expect(app.getState().entitlement.active).toBe(false);
});

test('of two slow answers that arrive in order, the second stands', async () => {
  const app = open();
  await refreshSlowly(app);
  app.billing.account = 'active';
  await refreshSlowly(app);
  await jest.runAllTimersAsync();
  expect(app.getState().entitlement.active).toBe(true);
});

test('a store that can’t be reached leaves the cache, and its date, alone', async () => {
  const { billing, dispatch, getState } = open();
  await dispatch(orderPlaced('monthly'));
  const cached = getState().entitlement;
  billing.isOffline = true;
  await dispatch(entitlementRefreshed());
  expect(getState().entitlement).toBe(cached);
});

test('two orders at once buy once', async () => {
  const { billing, dispatch } = open();
  const purchase = jest.spyOn(billing, 'purchase');
  await Promise.all([dispatch(orderPlaced('yearly')), dispatch(orderPlaced('yearly'))]);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('an order can follow one that was refused', async () => {
  const { billing, dispatch } = open();
  billing.isRefusing = true;
  await dispatch(orderPlaced('yearly'));
  billing.isRefusing = false;
  expect(await dispatch(orderPlaced('yearly'))).toBe('unlocked');
});

test('the release build’s store is unavailable until one is bound', async () => {
  expect(await open(releaseBilling).dispatch(orderPlaced('trial'))).toBe('unavailable');
});

test('a read without a plan spends a free one', () => {
  const { dispatch, getState } = open();
  dispatch(freeReadSpent());
  expect(selectReadsLeft(getState(), now())).toBe(2);
});

test('reads made in the trial leave the free ones for after it', async () => {
  const { dispatch, getState } = open();
  await dispatch(orderPlaced('trial'));
  dispatch(freeReadSpent());
  expect(selectReadsLeft(getState(), new Date(getState().entitlement.trialEndsAt))).toBe(3);
});
