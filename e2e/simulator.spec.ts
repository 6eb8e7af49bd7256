import { hurryGolfer } from './support/golfer';
import { expect, test } from './support/test';

test('the dev panel shows the true answer to the chosen putt', async ({ app, panel }) => {
  await expect(app).toBeVisible();
  const golfer = await hurryGolfer(panel);
  await golfer.choose('Putt', 'Short, downhill');
  await expect(panel.getByTestId('true-answer')).toContainText(/1\.2 m, aim [\d.]+ cm left/);
});
