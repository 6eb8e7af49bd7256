import { test as base, expect } from '@playwright/test';

/** The bundle, its assets and the dev server's own sockets. */
const PREVIEW_PATHS = /^\/(.*\.bundle$|assets\/|hot$|message$)/;

/** Gives a list that grows with each request for anything but the preview itself. */
function watchNetwork(page, baseURL) {
  const requested = [];
  function note(url, isPageLoad) {
    const { host, pathname } = new URL(url);
    const isPreview =
      host === new URL(baseURL).host && (isPageLoad || PREVIEW_PATHS.test(pathname));
    if (!isPreview) requested.push(url);
  }
  page.on('request', (request) => note(request.url(), request.isNavigationRequest()));
  page.on('websocket', (socket) => note(socket.url(), false));
  return requested;
}

/**
 * `app` is the phone's screen and `panel` the dev panel. Any uncaught error fails the journey, and
 * so does any network request beyond loading the preview.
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
  app: async ({ page, baseURL }, provide) => {
    const requested = watchNetwork(page, baseURL);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto('/');
    await provide(page.getByTestId('phone'));
    expect(errors, 'uncaught errors').toEqual([]);
    expect(requested, 'network requests').toEqual([]);
  },
  panel: async ({ page }, provide) => provide(page.getByTestId('dev-panel')),
});

export { expect };
