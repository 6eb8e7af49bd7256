import { hurryGolfer } from './support/golfer';
import { tap } from './support/tap';
import { expect, test } from './support/test';

test.use({ stored: { settings: { hasSeenIntro: false, readMethod: 'level', units: 'ft' } } });

// The `app` fixture watches the network, here and in every other journey.
test('a journey through the whole app makes no network request', async ({ app, page, panel }) => {
  const openTab = (name) => app.getByRole('tab', { name }).click();

  await test.step('the intro and the trial', () => tap(page, 'Skip', 'Continue', 'Start trial'));

  await test.step('a read and its plumb', async () => {
    const golfer = await hurryGolfer(panel);
    await tap(page, 'New read');
    await golfer.reaches('At the ball');
    await tap(page, /^Mark/);
    await golfer.reaches('At the cup');
    await tap(page, /^Hole/, 'Plumb', 'Done', 'Save');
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
    await expect(app.getByText('Begin at the ball')).toBeVisible();
  });
});
