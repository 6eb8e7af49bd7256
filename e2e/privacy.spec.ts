import { hurryGolfer } from './support/golfer';
import { tap } from './support/tap';
import { expect, test } from './support/test';

/** The page, its bundle and assets, and the dev server's own sockets. */
const PREVIEW_PATHS = /^\/($|.*\.bundle$|assets\/|hot$|message$)/;

test.use({ stored: { settings: { hasSeenIntro: false, readMethod: 'level', units: 'ft' } } });

test('a journey through the whole app makes no network request', async ({
  app,
  page,
  panel,
  baseURL,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(new URL(request.url())));
  page.on('websocket', (socket) => requested.push(new URL(socket.url())));
  await page.reload();
  const openTab = (name) => app.getByRole('tab', { name }).click();

  await test.step('the intro and the trial', () => tap(page, 'Skip', 'Continue', 'Start trial'));

  await test.step('a read', async () => {
    const golfer = await hurryGolfer(panel);
    await tap(page, 'New read');
    await golfer.reaches('At the ball');
    await tap(page, /^Mark/);
    await golfer.reaches('At the cup');
    await tap(page, /^Hole/, 'Save');
  });

  await test.step('the demo green and green speed', async () => {
    await tap(page, /^Demo green/);
    await page.waitForURL('/demo');
    await page.goBack();
    await tap(page, /^Measure speed/);
    await page.waitForURL('/speed');
    await page.goBack();
  });

  await test.step('a round, its recap and Stats', async () => {
    await openTab('Round');
    await tap(page, 'Start round', '10 feet', 'Made', 'Finish', 'Finish round', 'Share');
    await expect(panel.getByAltText('Shared image')).toBeVisible();
    await page.goBack();
    await openTab('Stats');
  });

  await test.step('Settings', async () => {
    await openTab('Settings');
    await app.getByRole('switch', { name: 'Crash reports' }).click();
    await tap(page, /^Export putts/, 'Delete all data', 'Delete everything');
    await expect(app.getByText('Start over the ball')).toBeVisible();
  });

  const isPreview = ({ host, pathname }) =>
    host === new URL(baseURL).host && PREVIEW_PATHS.test(pathname);
  expect(requested.some(isPreview)).toBe(true);
  expect(requested.filter((url) => !isPreview(url)).map(String)).toEqual([]);
});
