import { hurryGolfer } from './support/golfer';
import { expect, test } from './support/test';

const NO_OFFSET = { offsetXMps2: 0, offsetYMps2: 0, sensorOffsetMps2: [0, 0, 0] };

test.use({
  stored: { settings: { readMethod: 'level' }, calibration: { level: NO_OFFSET, walk: null } },
});

test('with no ball to find, the line is drawn where the golfer taps', async ({ app, panel }) => {
  const golfer = await hurryGolfer(panel);
  await golfer.choose('Sensor errors', 'Off');
  await golfer.choose('Ball', 'Marker');
  await golfer.choose('Frames', 'Half size');
  await app.getByRole('button', { name: 'New read' }).click();
  await golfer.reaches('At the ball');
  await app.getByRole('button', { name: 'Mark' }).click();
  await golfer.reaches('At the cup');
  await app.getByRole('button', { name: 'Hole' }).click();
  await golfer.reaches('Sighting the putt');

  const preview = app.getByTestId('preview-surface');
  const { x, width, height } = await preview.boundingBox();
  await preview.click({ position: { x: 0.7 * width, y: 0.57 * height } });
  await preview.click({ position: { x: 0.7 * width, y: 0.33 * height } });
  await expect(app.getByText('Line locked')).toBeVisible();
  const aimTag = preview.getByText(/cm right/);
  await expect.poll(async () => (await aimTag.boundingBox()).x).toBeGreaterThan(x + width / 2);
});
