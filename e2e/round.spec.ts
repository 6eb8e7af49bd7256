import { hurryGolfer } from './support/golfer';
import { tap } from './support/tap';
import { expect, test } from './support/test';

test.use({ isPaid: true, stored: { settings: { units: 'ft' } } });

async function startRound(page, startHole = 1) {
  await page.getByRole('tab', { name: 'Round' }).click();
  await tap(page, ...Array(startHole - 1).fill('Increase starting hole'), 'Start round');
}

/** Returns a function that tells how many taps the phone has had since. */
async function countTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    const onTap = ({ target }) => target.closest('[data-testid=dev-panel]') || counted.taps++;
    document.addEventListener('pointerdown', onTap, true);
    return counted;
  });
  return () => counter.evaluate(({ taps }) => taps);
}

test('eighteen holes from the 7th add up on the recap, which is shared as an image', async ({
  app,
  page,
  panel,
}) => {
  await startRound(page, 7);
  await tap(page, '20 feet', 'Missed short', '2 feet', 'Made');
  await tap(page, '10 feet', 'Made');
  await tap(page, '30 feet', 'Missed long', '3 feet', 'Given');
  await tap(page, 'Chip-in');
  await tap(page, '60 feet', 'Missed short', '8 feet', 'Missed left', '2 feet', 'Made');
  await tap(page, '5 feet', 'Made', 'Undo', 'Missed right', '1 foot', 'Made');
  await tap(page, '40 feet', 'Missed short');
  await page.reload();
  await expect(app.getByRole('heading', { name: 'Hole 13' })).toBeVisible();
  await tap(page, '4 feet', 'Made');
  for (const lengthFt of [4, 3, 6, 15, 8]) await tap(page, `${lengthFt} feet`, 'Made');
  await expect(app.getByRole('button', { name: 'Hole 1, not played' })).toBeInViewport();
  await tap(page, '50 feet', 'Missed long', '5 feet', 'Made');
  for (const lengthFt of [2, 10, 3, 30, 4]) await tap(page, `${lengthFt} feet`, 'Made');
  await tap(page, 'Finish round');

  // The tour table's rows for the first putts, less the 24 putts taken:
  // 1.87 + 1.61 + 1.98 + 2.21 + 1.23 + 2.06 + 1.13 + 1.04 + 1.34 + 1.78 + 1.50
  // + 2.14 + 1.01 + 1.61 + 1.04 + 1.98 + 1.13 − 24 = 2.66
  const card = app.getByTestId('recap-card');
  for (const label of [
    'Strokes gained against tour, +2.66',
    'Holes, 18',
    'Putts, 24',
    '3-putts, 1',
    '0–3.3 ft, made 6 of 6',
    '26.2 ft+, made 1 of 5',
  ]) {
    await expect(card.getByLabel(label, { exact: true })).toBeVisible();
  }
  await expect(card).toContainText('Best putt · hole 5Holed from 30 ft+0.98');

  await tap(page, 'Share');
  await expect(panel.getByAltText('Shared image')).toHaveAttribute('src', /^data:image\/png/);
});

test('a two-putt without a read takes four taps', async ({ app, page }) => {
  await startRound(page);
  const tapCount = await countTaps(page);
  await tap(page, '20 feet', 'Missed short', '2 feet', 'Made');
  await expect(app.getByText('Hole 1: 2 putts')).toBeVisible();
  expect(await tapCount()).toBe(4);
});

test('a two-putt with a walked read takes seven taps', async ({ app, page, panel }) => {
  await startRound(page);
  const golfer = await hurryGolfer(panel);
  const tapCount = await countTaps(page);
  await tap(page, 'Read this putt');
  await golfer.reaches('At the ball');
  await tap(page, 'Mark');
  await golfer.reaches('At the cup');
  await tap(page, 'Hole');
  await golfer.reaches('Back at the ball');
  await tap(page, 'Done', 'Missed short', '2 feet', 'Made');
  await expect(app.getByText('Hole 1: 2 putts')).toBeVisible();
  expect(await tapCount()).toBe(7);
});

test('the hole list shows the current hole again after another screen', async ({ app, page }) => {
  await startRound(page, 10);
  await tap(page, 'Past rounds');
  await expect(app.getByRole('heading', { name: 'No rounds yet' })).toBeVisible();
  await page.goBack();
  await expect(app.getByRole('button', { name: 'Hole 10, not played' })).toBeInViewport();
});
