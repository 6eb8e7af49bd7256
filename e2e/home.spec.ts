import { expect, test } from './support/test';

test('the app opens on Home at Medium speed', async ({ app }) => {
  await expect(app.getByLabel('Green speed, 10 feet')).toBeVisible();
});
