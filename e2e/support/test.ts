import { test as base, expect } from '@playwright/test';

/** `app` is the phone's screen and `panel` the dev panel. Any uncaught error fails the journey. */
export const test = base.extend({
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
