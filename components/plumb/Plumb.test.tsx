import { act, fireEvent, screen } from '@testing-library/react-native';
import { openResult } from '@/dev/testing/openResult';
import { pass, press, renderApp } from '@/dev/testing/renderApp';
import { rounds } from '@/store/collections';

const BLIND = { frameScale: 0.1, framesPerS: 2 };

async function openPlumb() {
  const app = await openResult({ phone: { ...BLIND, sensorErrors: 'off' } });
  await press('Plumb');
  return app;
}

async function startRead(phone) {
  const { standIns } = await renderApp({ prepare: ({ simulator }) => simulator.change(phone) });
  await press(/New read/);
  return standIns;
}

async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  await pass(0.5);
  fireEvent.press(button);
  fireEvent.press(button);
  await pass(0);
}

test('check 11: with the camera denied, a read opens in plumb-only mode with a link to Settings', async () => {
  const { device } = await startRead({ camera: 'denied' });
  expect(screen.getByRole('heading', { name: 'Plumb only' })).toBeOnTheScreen();
  await press('Open Settings');
  expect(device.settingsOpenedCount).toBe(1);
});

test('plumb-only mode calls no side once a level phone is upright', async () => {
  const { simulator } = await startRead({ camera: 'denied', sensorErrors: 'off' });
  expect(screen.getByText('Hold upright')).toBeOnTheScreen();
  await pass(simulator.follow('plumb'));
  expect(screen.getByText('Too close to call')).toBeOnTheScreen();
});

test('a double tap on Calibrate opens one calibration', async () => {
  await startRead({ camera: 'denied' });
  await pressTwice('Calibrate');
  await press('Close');
  expect(screen).toHavePathname('/read');
});

test('plumb-only mode offers a level read', async () => {
  await startRead({ camera: 'denied' });
  await press('Use a level read');
  expect(screen.getByTestId(/^step-level/)).toBeOnTheScreen();
});

test('coming back from Settings with the camera allowed starts the walk', async () => {
  const { device, simulator } = await startRead({ camera: 'denied' });
  await act(async () => device.setForeground(false));
  simulator.change({ camera: 'working' });
  await act(async () => device.setForeground(true));
  expect(screen.getByTestId('step-walk-mark')).toBeOnTheScreen();
});

test('with motion denied too, the plumb is blocked with an explanation', async () => {
  await startRead({ camera: 'denied', motion: 'denied' });
  expect(screen.getByRole('heading', { name: 'Motion access is off' })).toBeOnTheScreen();
});

test("after a read, the arrow shows the measured slope's side", async () => {
  await openPlumb();
  expect(screen.getByText('Breaks left')).toBeOnTheScreen();
});

test('a double tap on Plumb opens one plumb', async () => {
  const { store } = await openResult({ phone: BLIND });
  await pressTwice('Plumb');
  await press('Close');
  expect(screen).toHavePathname(`/result/${store.getState().reads[0].id}`);
});

test('Done waits until the phone is upright', async () => {
  await openPlumb();
  await pass(0.5);
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test("Done saves the phone's lean on the read", async () => {
  const { standIns, store } = await openPlumb();
  await pass(standIns.simulator.follow('plumb'));
  await press('Done');
  // The simulated hand holds the phone straight, but for a sway of under a degree.
  expect(Math.abs(store.getState().reads[0].plumbDeg ?? NaN)).toBeLessThan(1);
});

test('a Log only round offers no plumb', async () => {
  const { store } = await openResult();
  const round = {
    id: 'round',
    status: 'active',
    mode: 'logOnly',
    startHole: 1,
    currentHole: 1,
    holeEndings: [],
    startedAt: new Date().toISOString(),
  };
  await act(async () => store.dispatch(rounds.saved([round])));
  expect(screen.queryByRole('button', { name: 'Plumb' })).toBeNull();
});
