import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { openResult } from '@/dev/testing/openResult';
import { pass, press, renderApp } from '@/dev/testing/renderApp';

async function typeLength(text) {
  await press(/Edit length/);
  fireEvent.changeText(screen.getByLabelText('Ball to cup (m)'), text);
  await press('Use this length');
}

test('check 3: the demo green gives a result and leaves the reads left unchanged', async () => {
  await renderApp();
  await press(/Demo green/);
  expect(screen.getByLabelText(/^Aim \d+ centimetres/)).toBeOnTheScreen();
  act(() => router.back());
  expect(screen.getByText('3 reads left')).toBeOnTheScreen();
});

test('check 8: a plane sloping right to left at 2% breaks left and is aimed right', async () => {
  const { store } = await openResult();
  expect(store.getState().reads[0].breakDir).toBe('left');
  expect(screen.getByText('29 cm right')).toBeOnTheScreen();
});

test('re-simulating stores the read at its new speed', async () => {
  const { store } = await openResult();
  await press('Re-simulate faster');
  expect(store.getState().reads).toMatchObject([{ stimpFt: 10.5 }]);
});

test('re-simulating spends no second free read', async () => {
  const { store } = await openResult();
  await press('Re-simulate faster');
  expect(store.getState().settings.freeReadsUsed).toBe(1);
});

test('a corrected length is solved again', async () => {
  await openResult();
  await typeLength('10,0');
  expect(screen.getByText('1.15 m right')).toBeOnTheScreen();
});

test('a corrected length past 30 m is refused beside the field', async () => {
  await openResult();
  await typeLength('31');
  expect(screen.getByText(/The most is 30 m/)).toBeOnTheScreen();
});

test('the haptic waits for the ball to drop', async () => {
  const { standIns } = await openResult();
  // A 3 m putt at Stimp 10 rolls for about 2.3 s.
  await pass(2);
  expect(standIns.device.haptics).toEqual([]);
  await pass(2);
  expect(standIns.device.haptics).toEqual(['success']);
});

test('with haptics off, the ball drops without one', async () => {
  const { standIns } = await openResult({ stored: { settings: { haptics: false } } });
  await pass(4);
  expect(standIns.device.haptics).toEqual([]);
});

test('turning reduced motion on while the Result is open stills the ball', async () => {
  await openResult();
  const [, onChange] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([event]) => event === 'reduceMotionChanged',
  );
  act(() => onChange(true));
  expect(screen.queryByRole('button', { name: 'Roll the ball again' })).toBeNull();
});

test('Save returns Home, where the read is listed', async () => {
  await openResult();
  await press('Save');
  expect(screen.getByRole('button', { name: /29 cm right, 3 m/ })).toBeOnTheScreen();
});

test('Discard removes the read', async () => {
  await openResult();
  await press('Discard');
  expect(screen.getByText('No reads yet')).toBeOnTheScreen();
});

test('the history deletes a read once that is confirmed', async () => {
  const { store } = await openResult();
  await press('Save');
  await press('All reads');
  await press(/Delete the read of/);
  expect(store.getState().reads).toHaveLength(1);
  await press('Delete read');
  expect(store.getState().reads).toEqual([]);
});
