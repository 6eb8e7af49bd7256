import { asStored, playedCard } from '@/dev/testing/scorecards';
import { tap } from './support/tap';
import { expect, test } from './support/test';

test.describe('on a first launch', () => {
  test.use({ stored: { settings: { hasSeenIntro: false } } });

  test('a trial started in the intro still opens Stats after a reload', async ({ app, page }) => {
    await tap(page, 'Next', 'Next', 'Next', 'Continue', 'Start trial');
    await expect(app.getByText('No reads yet')).toBeVisible();

    await page.reload();
    await app.getByRole('tab', { name: 'Stats' }).click();
    await expect(app.getByRole('heading', { name: 'Stats', exact: true })).toBeVisible();
  });
});

test('a refused purchase keeps the paywall open until one succeeds', async ({
  app,
  page,
  panel,
}) => {
  const refusal = panel.getByRole('switch', { name: 'Store refuses' });
  await refusal.click();
  await app.getByRole('tab', { name: 'Round' }).click();
  await tap(page, /^Subscribe/);
  await expect(app.getByText('The store refused the purchase')).toBeVisible();

  await refusal.click();
  await tap(page, /^Subscribe/);
  await expect(app.getByRole('heading', { name: 'New round' })).toBeVisible();
});

test.describe('on the 12th hole', () => {
  const elevenTwoPutts = Array(11).fill([6, 0.5, 0]);
  test.use({
    isPaid: true,
    stored: { ...asStored(playedCard(elevenTwoPutts)), settings: { units: 'ft' } },
  });

  test('a lapse still lets the round be logged, finished and shared', async ({
    app,
    page,
    panel,
  }) => {
    await app.getByRole('tab', { name: 'Round' }).click();
    await expect(app.getByRole('heading', { name: 'Hole 12' })).toBeVisible();
    await panel.getByRole('radio', { name: 'Expired' }).click();

    await tap(page, '10 feet', 'Made', 'Finish', 'Finish round', 'Share');
    await expect(app.getByLabel('Putts, 23', { exact: true })).toBeVisible();
    await expect(panel.getByAltText('Shared image')).toBeVisible();

    await page.goBack();
    await expect(app.getByRole('heading', { name: 'Borrowline Pro' })).toBeVisible();
  });
});
