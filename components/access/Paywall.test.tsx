import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { pass, press, renderApp } from '@/dev/testing/renderApp';
import { asStored, newCard } from '@/dev/testing/scorecards';
import { READ, SAMPLES } from '@/dev/testing/storedRecords';
import { freeReadSpent } from '@/store/access';

const SPENT = { settings: { freeReadsUsed: 3 } };

const heading = (name) => screen.queryByRole('heading', { name });
const paywall = () => heading('Borrowline Pro');

function paidAsOf(daysAgo) {
  const checkedAt = subDays(new Date(), daysAgo).toISOString();
  return { entitlement: { active: true, trialEndsAt: null, checkedAt } };
}

function openStats(switches = {}, stored = {}) {
  return renderApp({ url: '/stats', stored, prepare: ({ billing }) => billing.set(switches) });
}

test('check 2: after three reads, New read opens the paywall and starts no capture', async () => {
  const { standIns } = await renderApp({ stored: SPENT });
  await press('New read');
  expect(paywall()).toBeOnTheScreen();
  expect(standIns.simulator).toMatchObject({ areSensorsOn: false, isCameraOn: false });
});

test('check 9: offline, a plan cached 5 days ago opens Stats', async () => {
  await renderApp({
    stored: paidAsOf(5),
    prepare: ({ billing }) => billing.set({ isOffline: true }),
  });
  await press('Stats', 'tab');
  expect(heading('Stats')).toBeOnTheScreen();
});

test('offline, a plan cached 31 days ago asks the golfer to go online', async () => {
  await openStats({ isOffline: true }, paidAsOf(31));
  expect(screen.getByText(/hasn’t confirmed your plan for 30 days/)).toBeOnTheScreen();
});

test('a slow store keeps no screen waiting', async () => {
  await openStats({ account: 'active', isSlow: true }, paidAsOf(5));
  expect(heading('Stats')).toBeOnTheScreen();
});

test('the store is asked at launch', async () => {
  await openStats({ account: 'expired' }, paidAsOf(5));
  expect(paywall()).toBeOnTheScreen();
});

test('the store is asked on return to the foreground', async () => {
  const { standIns } = await openStats();
  act(() => standIns.device.setForeground(false));
  standIns.billing.account = 'active';
  act(() => standIns.device.setForeground(true));
  await pass(0);
  expect(heading('Stats')).toBeOnTheScreen();
});

test.each(['/read', '/round', '/stats'])('a link to %s meets the paywall', async (url) => {
  await renderApp({ url, stored: SPENT });
  expect(paywall()).toBeOnTheScreen();
});

test.each(['/demo', '/speed', '/history', '/result/read'])('%s stays free', async (url) => {
  await renderApp({ url, stored: { ...SPENT, reads: [READ], samples: { read: SAMPLES } } });
  expect(screen).toHavePathname(url);
  expect(paywall()).toBeNull();
});

test('spending the last free read doesn’t put the paywall over it', async () => {
  const { store } = await renderApp({ url: '/read', stored: { settings: { freeReadsUsed: 2 } } });
  act(() => store.dispatch(freeReadSpent()));
  expect(paywall()).toBeNull();
});

test('a link to a read during a Log only round says why there is none', async () => {
  await renderApp({ url: '/read', isPaid: true, stored: asStored(newCard({ mode: 'logOnly' })) });
  expect(heading('This round is Log only')).toBeOnTheScreen();
});

test('the Log only notice leads to the round', async () => {
  await renderApp({ url: '/read', isPaid: true, stored: asStored(newCard({ mode: 'logOnly' })) });
  await press('Go to the round');
  expect(heading('Hole 1')).toBeOnTheScreen();
});

test('starting the trial goes on to where the golfer was heading', async () => {
  await openStats();
  await press('Start trial');
  expect(heading('Stats')).toBeOnTheScreen();
});

test('a refused purchase keeps the paywall open, with a message', async () => {
  await openStats({ isRefusing: true });
  await press(/Subscribe/);
  expect(paywall()).toBeOnTheScreen();
  expect(screen.getByText(/refused the purchase/)).toBeOnTheScreen();
});

test('a double tap buys the chosen plan once', async () => {
  const { standIns } = await openStats({ isSlow: true });
  const purchase = jest.spyOn(standIns.billing, 'purchase');
  await press(/Monthly/, 'radio');
  await press(/Subscribe/);
  await press(/Subscribe/);
  expect(purchase.mock.calls).toEqual([['monthly']]);
});

test('Restore unlocks a plan bought on another phone', async () => {
  const { standIns } = await openStats();
  standIns.billing.account = 'active';
  await press('Restore purchases');
  expect(heading('Stats')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await openStats();
  await press('Restore purchases');
  expect(screen.getByText(/no active plan/)).toBeOnTheScreen();
});

test('the paywall gives the day that the trial ends', async () => {
  const trialEndsAt = new Date(2099, 5, 8, 12).toISOString();
  await renderApp({
    url: '/paywall',
    prepare: ({ billing }) => billing.set({ account: 'trial', trialEndsAt }),
  });
  expect(screen.getByText('Your free trial ends on 8 June 2099.')).toBeOnTheScreen();
});

test('a trial that has ended isn’t offered again', async () => {
  await openStats({ account: 'expired' });
  expect(screen.getByText(/Your free trial ended on/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start trial' })).toBeNull();
});

test('a paywall opened from Settings returns there after a purchase', async () => {
  await renderApp({ url: '/settings' });
  await press(/Free plan/);
  await press(/Subscribe/);
  expect(screen).toHavePathname('/settings');
});

test('a purchase that completes after the paywall was closed moves no screen', async () => {
  await renderApp({ url: '/paywall', prepare: ({ billing }) => billing.set({ isSlow: true }) });
  await press(/Subscribe/);
  await press('Close');
  await press(/Measure speed/);
  await pass(3);
  expect(screen).toHavePathname('/speed');
});
