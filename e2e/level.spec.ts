import { hurryGolfer } from './support/golfer';
import { expect, test } from './support/test';

test.use({ stored: { settings: { readMethod: 'level' } } });

test('a first level read goes from Home to a saved result that survives a reload', async ({
  app,
  page,
  panel,
}) => {
  const golfer = await hurryGolfer(panel);
  await app.getByRole('button', { name: 'New read' }).click();
  await golfer.reaches('At the ball');
  await app.getByRole('button', { name: 'Mark' }).click();
  await golfer.reaches('At the cup');
  await app.getByRole('button', { name: 'Hole' }).click();
  await app.getByRole('button', { name: 'Save' }).click();

  await page.reload();
  // The true aim of this putt, 3 m across a 2% slope at Stimp 10, is 28.6 cm.
  await expect(app.getByRole('button', { name: /(2[6-9]|3[01]) cm right/ })).toBeVisible();
});
