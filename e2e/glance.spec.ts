import { expect, test } from './support/test';

test.use({ isPaid: true });

test('the round link leads to a round, which reaches the Lock Screen', async ({ app, panel }) => {
  await expect(app.getByRole('heading', { name: 'Borrowline' })).toBeVisible();
  await panel.getByRole('button', { name: 'borrowline://round' }).click();
  await app.getByRole('button', { name: 'Start round', exact: true }).click();
  await expect(panel.getByRole('group', { name: 'Live Activity' })).toContainText('Hole 1');
});
