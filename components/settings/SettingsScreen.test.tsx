import { fireEvent, screen } from '@testing-library/react-native';
import { press, relaunchApp, renderApp } from '@/dev/testing/renderApp';
import { asStored, playedCard } from '@/dev/testing/scorecards';
import version1 from '@/store/persistence/version1.fixture.json';

const ONE_ROUND = asStored(playedCard([[8, 1, 0]], { status: 'finished' }));

const openSettings = (options = {}) => renderApp({ url: '/settings', ...options });

test.each([
  ['US', 'Feet'],
  ['DE', 'Metres'],
])('a phone set to %s starts in %s', async (regionCode, name) => {
  await openSettings({ prepare: ({ device }) => (device.regionCode = regionCode) });
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('chosen units outlast a restart', async () => {
  const { standIns } = await openSettings();
  await press('Feet', 'radio');
  await relaunchApp(standIns, '/settings');
  expect(screen.getByRole('radio', { name: 'Feet' })).toBeChecked();
});

test('haptics can be turned off', async () => {
  const { store } = await openSettings();
  await press('Haptics', 'switch');
  expect(store.getState().settings.haptics).toBe(false);
});

test('Recalibrate opens the calibration', async () => {
  await openSettings();
  await press(/Recalibrate/);
  expect(screen).toHavePathname('/calibrate');
});

test('Recalibrate forgets what walks learnt, and keeps the level until it is replaced', async () => {
  const { calibration } = version1;
  const { store } = await openSettings({ stored: { calibration } });
  await press(/Recalibrate/);
  expect(store.getState().calibration).toEqual({ level: calibration.level, walk: null });
});

test('a golfer on the free plan can export every putt', async () => {
  const { standIns } = await openSettings({ stored: ONE_ROUND });
  await press(/Export putts/);
  const [file] = standIns.sharing.shared;
  expect(file).toMatchObject({ name: 'borrowline-putts.csv', mimeType: 'text/csv' });
  expect(file.text.match(/Heath Links/g)).toHaveLength(2);
});

test('an export with no putts says what to do first', async () => {
  await openSettings();
  await press(/Export putts/);
  expect(screen.getByText(/Log a round first/)).toBeOnTheScreen();
});

test('an export that can’t be shared says so', async () => {
  await openSettings({ stored: ONE_ROUND, prepare: ({ sharing }) => sharing.setFailing(true) });
  await press(/Export putts/);
  expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
});

test('cancelling Delete all data deletes nothing', async () => {
  const { store } = await openSettings({ stored: ONE_ROUND });
  await press('Delete all data');
  await press('Cancel');
  expect(store.getState()).toMatchObject(ONE_ROUND);
});

test('a double tap on Delete all data deletes nothing', async () => {
  const { store } = await openSettings({ stored: ONE_ROUND });
  await press('Delete all data');
  fireEvent.press(screen.getByRole('button', { name: 'Delete everything' }));
  expect(store.getState()).toMatchObject(ONE_ROUND);
});

test('Delete all data leaves only the entitlement', async () => {
  const { standIns } = await openSettings({ stored: ONE_ROUND, isPaid: true });
  await press('Delete all data');
  await press('Delete everything');
  expect(await standIns.storage.getAllKeys()).toEqual(['entitlement']);
});

test('Delete all data removes the exported file', async () => {
  const { standIns } = await openSettings({ stored: ONE_ROUND });
  await press(/Export putts/);
  await press('Delete all data');
  await press('Delete everything');
  expect(standIns.sharing.shared).toEqual([]);
});

test('after Delete all data, the intro leads to Home', async () => {
  await openSettings({ isPaid: true });
  for (const button of ['Delete all data', 'Delete everything', 'Skip', 'Continue', 'Go to Home']) {
    await press(button);
  }
  expect(screen.getByText('No reads yet')).toBeOnTheScreen();
});
