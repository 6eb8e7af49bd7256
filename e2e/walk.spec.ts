import { hurryGolfer } from './support/golfer';
import { expect, test } from './support/test';

test('a walk goes through Mark, Hole and Plumb to a result near the true one', async ({
  app,
  panel,
}) => {
  const press = (name) => app.getByRole('button', { name, exact: true }).click();
  const golfer = await hurryGolfer(panel);
  await golfer.choose('Frames', 'Half size');

  await app.getByRole('button', { name: 'New read' }).click();
  await golfer.reaches('At the ball');
  await expect(app.getByText('Ball found')).toBeVisible();
  await press('Mark');
  await golfer.reaches('At the cup');
  await expect(app.getByText('Cup found')).toBeVisible();
  await press('Hole');
  await golfer.reaches('Back at the ball');
  await press('Done');

  await press('Plumb');
  await golfer.reaches('Holding the phone upright');
  await press('Done');

  // The true aim of this putt, 3 m across a 2% slope at Stimp 10, is 28.6 cm.
  await expect(app.getByLabel(/^Aim (2[6-9]|3[01]) centimetres right/)).toBeVisible();
});
