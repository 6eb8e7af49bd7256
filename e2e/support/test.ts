import { test as base, expect } from '@playwright/test';

/**
 * `app` is the phone's screen and `panel` the dev panel. Any uncaught error fails the journey.
 * A journey starts past the intro on the free plan, unless `test.use` sets one of the options.
 */
export const test = base.extend({
  isPaid: [false, { option: true }],
  /** What the phone already holds, by storage key. */
  stored: [{}, { option: true }],

  storageState: async ({ baseURL, isPaid, stored }, provide) => {
    const values = {
      'dev.billing': { account: isPaid ? 'active' : 'none' },
      entitlement: { active: isPaid, trialEndsAt: null, checkedAt: new Date().toISOString() },
      ...stored,
      settings: { hasSeenIntro: true, ...stored.settings },
    };
    const localStorage = Object.entries(values).map(([name, value]) => ({
      name,
      value: JSON.stringify(value),
    }));
    await provide({ cookies: [], origins: [{ origin: baseURL, localStorage }] });
  },
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto('/');
    await provide(page.getByTestId('phone'));
    expect(errors).toEqual([]);
  },
  panel: async ({ page }, provide) => provide(page.getByTestId('dev-panel')),
});

export { expect };
