import { FakeBilling } from './billing.fake';

test('a trial outlasts a relaunch, and ends a week after it began', async () => {
  let kept = null;
  function launchOn(day) {
    const billing = new FakeBilling(() => new Date(day));
    billing.remember(kept, (switches) => (kept = switches));
    return billing;
  }

  await launchOn('2026-06-01').startTrial();
  expect(await launchOn('2026-06-03').getEntitlement()).toEqual({
    active: true,
    trialEndsAt: '2026-06-08T00:00:00.000Z',
  });
});
