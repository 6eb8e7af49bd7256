import { tap } from './support/tap';
import { expect, test } from './support/test';

test.use({ isPaid: true, stored: { settings: { units: 'ft' } } });

const QUICK_TAP_GAP_MS = 150;

/** Stops the page's clock, so that taps are as quick on a slow machine as on a fast one. */
async function stopClock(page) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
}

async function centreOf(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function quickTap(page, { x, y }) {
  await page.mouse.click(x, y);
  await page.clock.runFor(QUICK_TAP_GAP_MS);
}

/** Gives the place of Made, which has just been tapped. */
async function holeFirstPutt(page) {
  await tap(page, 'Start round', '10 feet');
  const made = await centreOf(page, 'Made');
  await stopClock(page);
  await quickTap(page, made);
  await expect(page.getByRole('heading', { name: 'Hole 2' })).toBeVisible();
  return made;
}

test.beforeEach(({ app }) => app.getByRole('tab', { name: 'Round' }).click());

test('a double tap logs one putt, and says that the second tap didn’t count', async ({ page }) => {
  const made = await holeFirstPutt(page);
  await quickTap(page, { x: made.x + 10, y: made.y - 10 });
  await expect(page.getByRole('alert')).toContainText('Only the first one counted');
  await expect(page.getByText('How long is the first putt?')).toBeVisible();
});

test('a quick tap on another key counts', async ({ page }) => {
  await holeFirstPutt(page);
  await quickTap(page, await centreOf(page, '40 feet'));
  await expect(page.getByText('Putt 1 from 40 ft')).toBeVisible();
});

test('a double tap on Start round doesn’t open the camera', async ({ page }) => {
  const start = await centreOf(page, 'Start round');
  const whereReadAppears = { x: start.x + 80, y: start.y };
  await stopClock(page);
  await quickTap(page, whereReadAppears);
  await quickTap(page, whereReadAppears);
  await page.clock.resume();
  await tap(page, '10 feet');
  await expect(page).toHaveURL('/round');
});
