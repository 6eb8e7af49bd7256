import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { openResult } from '@/dev/testing/openResult';
import { pass, press } from '@/dev/testing/renderApp';

const HIDDEN = { includeHiddenElements: true };
const SIGHTED = { frameScale: 0.5, framesPerS: 10 };
/** Frames too small to show anything, for tests that are not about the picture. */
const BLIND = { frameScale: 0.1, framesPerS: 10 };

async function sightResult() {
  const app = await openResult({ phone: SIGHTED });
  await pass(app.standIns.simulator.follow('sight'));
  return app;
}

function layOutPreview() {
  const preview = screen.getByTestId('preview-surface', HIDDEN);
  fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  return preview;
}

test('a fresh read opens on the live view, with its figures before any sighting', async () => {
  await openResult({ phone: BLIND });
  expect(screen.getByText('Sight the ball and cup')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Aim 29 centimetres right/)).toBeOnTheScreen();
});

test('the line is drawn once the ball and cup are in view, with no tap', async () => {
  await sightResult();
  expect(screen.getByTestId('line-on-green', HIDDEN)).toBeOnTheScreen();
});

test('the screen is kept awake only while the line is drawn', async () => {
  const { standIns } = await sightResult();
  expect(standIns.device.wakeLockCount).toBe(1);
  await press('Sight');
  expect(standIns.device.wakeLockCount).toBe(0);
});

test('the line is sighted afresh after a spell in the background', async () => {
  const { standIns } = await sightResult();
  await act(async () => standIns.device.setForeground(false));
  await act(async () => standIns.device.setForeground(true));
  expect(screen.queryByTestId('line-on-green', HIDDEN)).toBeNull();
});

test('the ball can be pointed out with a button in place of a tap', async () => {
  await openResult({ phone: BLIND });
  layOutPreview();
  await press('Sight');
  await pass(1);
  await press('Ball');
  expect(screen.getByText('Point out the cup')).toBeOnTheScreen();
});

test('a stray touch on the picture leaves the figures and Save in place', async () => {
  await openResult({ phone: BLIND });
  await pass(0.5);
  fireEvent(layOutPreview(), 'responderRelease', {
    nativeEvent: { locationX: 20, locationY: 300 },
  });
  expect(screen.getByText('Tap the cup')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Aim 29 centimetres right/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a double tap on Cancel does not go on to discard the read', async () => {
  const { store } = await openResult({ phone: BLIND });
  await press('Sight');
  await pass(1);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(store.getState().reads).toHaveLength(1);
});

test('locking the line does not cut the spoken read short', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await sightResult();
  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Line locked. Aim 29/));
});

test('the map is one tap away', async () => {
  await openResult({ phone: BLIND });
  await press('Show the map');
  expect(screen.getByLabelText(/Map of the putt/)).toBeOnTheScreen();
});

test('the map stops the camera and sensors', async () => {
  const { standIns } = await openResult({ phone: BLIND });
  await press('Show the map');
  expect(standIns.simulator).toMatchObject({ isCameraOn: false, areSensorsOn: false });
});

test('the camera stops in the background and starts again on return', async () => {
  const { standIns } = await openResult({ phone: BLIND });
  await act(async () => standIns.device.setForeground(false));
  expect(standIns.simulator.isCameraOn).toBe(false);
  await act(async () => standIns.device.setForeground(true));
  expect(standIns.simulator.isCameraOn).toBe(true);
});

test('a read reopened from the history opens on the map', async () => {
  const { store } = await openResult({ phone: BLIND });
  await press('Save');
  await act(async () => router.push(`/result/${store.getState().reads[0].id}?from=history`));
  expect(screen.getByLabelText(/Map of the putt/)).toBeOnTheScreen();
});

test('a read reopened from the history does not ask for the camera', async () => {
  const { store, standIns } = await openResult({ phone: BLIND });
  await press('Save');
  const request = jest.spyOn(standIns.camera, 'requestAccess');
  await act(async () => router.push(`/result/${store.getState().reads[0].id}?from=history`));
  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{ camera: 'failing' }, 'The camera stopped'],
  [{ motion: 'denied' }, 'Motion access is off'],
])('with %j the map takes over, and the cause is named', async (fault, cause) => {
  await openResult({ phone: { ...BLIND, ...fault } });
  await pass(0.3);
  expect(screen.getByLabelText(/Map of the putt/)).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

test('the read can be re-simulated without leaving the live view', async () => {
  const { store } = await openResult({ phone: BLIND });
  await press('Adjust');
  await press('Re-simulate faster');
  expect(store.getState().reads).toMatchObject([{ stimpFt: 10.5 }]);
});
