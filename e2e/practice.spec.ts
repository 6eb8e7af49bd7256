import { hurryGolfer } from './support/golfer';
import { expect, test } from './support/test';

test.use({ isPaid: true, stored: { settings: { readMethod: 'level', guessFirst: true } } });

test('a golfer guesses at a read, tries the putt, and finds both in Stats', async ({
  app,
  page,
  panel,
}) => {
  const press = (name) => app.getByRole('button', { name, exact: true }).click();
  const golfer = await hurryGolfer(panel);
  await press('New read');
  await golfer.reaches('At the ball');
  await press('Mark');
  await golfer.reaches('At the cup');
  await press('Hole');

  // The true aim is 28.6 cm right, so 10 cm is about a third of the break.
  for (let step = 0; step < 5; step++) await press('Move aim right');
  await press('Reveal');
  await expect(app.getByText(/You saw 3\d% of the break/)).toBeVisible();
  await expect(app.getByText(/would have finished \d+ cm left/)).toBeVisible();

  for (const name of ['Missed left', 'Made', 'Missed long', 'Undo the last try']) await press(name);
  await expect(app.getByText('Made 1 of 2')).toBeVisible();
  await press('Save');

  await page.goto('/stats');
  await expect(app.getByText(/You holed 1 of 2/)).toBeVisible();
  await expect(app.getByText(/4 guesses to go/)).toBeVisible();
});

test('a tap on the demo green’s map sets the aim', async ({ app }) => {
  await app.getByRole('button', { name: 'Demo green' }).click();
  await app.getByLabel('Map of your aim').click({ position: { x: 100, y: 100 } });
  await expect(app.getByText(/^\d+ cm left$/)).toBeVisible();
});
