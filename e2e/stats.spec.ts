import { expect, test } from './support/test';

test.use({ isPaid: true });

test.beforeEach(async ({ app, panel }) => {
  await panel.getByRole('button', { name: '20 rounds' }).click();
  await app.getByRole('tab', { name: 'Stats' }).click();
});

test('a golfer narrows Stats to five rounds and compares with scratch', async ({ app }) => {
  await expect(app.getByText('against a tour player, over 20 rounds')).toBeVisible();
  await app.getByRole('radio', { name: 'Last 5' }).click();
  await app.getByRole('radio', { name: 'Scratch' }).click();
  await expect(
    app.getByText('against a scratch golfer (approximate), over 5 rounds'),
  ).toBeVisible();
});

test('the filter outlasts a resized window', async ({ app, page }) => {
  await app.getByRole('radio', { name: 'Last 5' }).click();
  await page.setViewportSize({ width: 320, height: 700 });
  await expect(app).toHaveCSS('width', '320px');
  await expect(app.getByText('over 5 rounds')).toBeVisible();
});

test('dragging along the trend finds the first round, and opens its recap', async ({
  app,
  page,
}) => {
  const chart = app.getByTestId('trend-chart');
  await chart.hover();
  const { x, y, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(app.getByRole('button', { name: 'Earlier round' })).toBeDisabled();

  await app.getByRole('button', { name: 'Open recap' }).click();
  await expect(page).toHaveURL('/recap/r1');
});
