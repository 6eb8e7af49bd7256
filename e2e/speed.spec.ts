import { hurryGolfer } from './support/golfer';
import { expect, test } from './support/test';

/** Every frame of a roll is drawn and measured, which a slow machine does far slower than life. */
const ROLL_TIMEOUT = { timeout: 150_000 };

test('a roll up a slope and back saves the green’s true speed for Home', async ({ app, panel }) => {
  await hurryGolfer(panel);
  await app.getByRole('button', { name: 'Green speed, 10 feet' }).click();
  await app.getByRole('button', { name: 'Roll a ball' }).click();
  await app.getByRole('button', { name: 'Roll back' }).click(ROLL_TIMEOUT);
  await expect(app.getByText('Slope is cancelled')).toBeVisible(ROLL_TIMEOUT);
  await app.getByRole('button', { name: 'Save' }).click();

  // The simulated practice green runs at 11 ft, and rises 1% on the way out.
  await expect(app.getByRole('button', { name: 'Green speed, 11 feet' })).toBeVisible();
});
