import { act, fireEvent, screen } from 'expo-router/testing-library';
import { PUTTS } from '@/dev/simulator/green';
import { trueAnswer } from '@/dev/simulator/truth';
import { pass, press, renderApp } from '@/dev/testing/renderApp';
import { UNCALIBRATED } from '@/store/calibration';

const TRUE_AIM_CM = trueAnswer(PUTTS.short, 10).aimOffsetCm;
/** The simulated phone, with its sensor errors off. */
const FLAWLESS = {
  camera: {
    focalLengthInWidths: 0.78,
    distortion: 0,
    readoutS: 0.018,
    stabiliserShare: 0,
    tiltXRad: 0,
    tiltYRad: 0,
  },
  forceOffsetMps2: [0, 0, 0],
};

async function open({ walk = null, ...setup } = {}) {
  const { standIns, store } = await renderApp({
    url: '/read',
    stored: { calibration: { ...UNCALIBRATED, walk } },
    prepare: ({ simulator }) => simulator.change({ putt: PUTTS.short, frameScale: 0.5, ...setup }),
  });
  async function doStep(step, shutter) {
    await pass(standIns.simulator.follow(`walk-${step}`));
    await press(shutter);
  }
  return { ...standIns, store, doStep };
}

function expectRefusal(store, title) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(store.getState()).toMatchObject({ reads: [], settings: { freeReadsUsed: 0 } });
}

describe('a phone’s first walk', () => {
  async function walkToCup() {
    const walk = await open();
    await walk.doStep('mark', 'Mark');
    await walk.doStep('out', 'Hole');
    return walk;
  }

  async function walkThereAndBack() {
    const { store, doStep } = await walkToCup();
    await doStep('back', 'Done');
    await pass(0.1);
    return store.getState();
  }

  test('gives the read in three taps', async () => {
    const { reads } = await walkThereAndBack();
    expect(screen).toHavePathname(`/result/${reads[0].id}`);
    expect(Math.abs(reads[0].aimOffsetCm - TRUE_AIM_CM)).toBeLessThan(1.5);
  });

  test('measures the phone', async () => {
    const { calibration } = await walkThereAndBack();
    expect(calibration.walk.camera.readoutS).toBeCloseTo(FLAWLESS.camera.readoutS, 2);
  });

  test('counts a sample every 10 cm to the cup', async () => {
    await walkToCup();
    expect(screen.getByLabelText(/Slope samples so far: 1[0-3]/)).toBeOnTheScreen();
  });

  test('has no Read now at the cup', async () => {
    await walkToCup();
    expect(screen.queryByRole('button', { name: 'Read now' })).toBeNull();
  });
});

test('a measured phone can read at the cup', async () => {
  const { store, doStep } = await open({ walk: FLAWLESS, sensorErrors: 'off' });
  await doStep('mark', 'Mark');
  await doStep('out', 'Hole');
  await press('Read now');
  await pass(0.1);
  expect(Math.abs(store.getState().reads[0].aimOffsetCm - TRUE_AIM_CM)).toBeLessThan(2);
});

test('a call just after the last tap does not cost the walk', async () => {
  const { store, device, doStep } = await open({ walk: FLAWLESS, sensorErrors: 'off' });
  await doStep('mark', 'Mark');
  await doStep('out', 'Hole');
  await pass(0.4);
  fireEvent.press(screen.getByRole('button', { name: 'Read now' }));
  await act(async () => device.setForeground(false));
  jest.setSystemTime(Date.now() + 60_000);
  await act(async () => device.setForeground(true));
  await pass(0.1);
  expect(store.getState().reads).toHaveLength(1);
});

test('the ring locks on the ball, with a haptic', async () => {
  const { simulator, device } = await open();
  simulator.follow('walk-mark');
  await pass(0.3);
  expect(screen.getByText('Ball found')).toBeOnTheScreen();
  expect(device.haptics).toEqual(['tick']);
});

test('a warning on the way is felt as well as shown', async () => {
  const { simulator, device, doStep } = await open();
  await doStep('mark', 'Mark');
  simulator.change({ camera: 'covered' });
  await pass(0.6);
  expect(screen.getByText('Too dark')).toBeOnTheScreen();
  expect(device.haptics.at(-1)).toBe('failure');
});

test('a double tap on Mark does not press Hole', async () => {
  const { doStep } = await open();
  await doStep('mark', 'Mark');
  fireEvent.press(screen.getByRole('button', { name: 'Hole' }));
  expect(screen.getByTestId('step-walk-out')).toBeOnTheScreen();
});

test('a double tap on Restart does not switch to the level read', async () => {
  const { store, doStep } = await open();
  await doStep('mark', 'Mark');
  await press('Restart');
  fireEvent.press(screen.getByRole('button', { name: 'Level read' }));
  expect(store.getState().settings.readMethod).toBe('walk');
});

test('the level read is one tap away', async () => {
  await open();
  await press('Level read');
  expect(screen.getByTestId('step-level-calibrate-1')).toBeOnTheScreen();
});

test('choosing the level read is remembered', async () => {
  const { store } = await open();
  await press('Level read');
  expect(store.getState().settings.readMethod).toBe('level');
});

test('the camera and sensors stop in the background, and start again on return', async () => {
  const { simulator, device } = await open();
  await act(async () => device.setForeground(false));
  expect([simulator.isCameraOn, simulator.areSensorsOn]).toEqual([false, false]);
  await act(async () => device.setForeground(true));
  expect([simulator.isCameraOn, simulator.areSensorsOn]).toEqual([true, true]);
});

describe('a walk that goes wrong names the cause and spends no read:', () => {
  test('motion denied', async () => {
    const { store } = await open({ motion: 'denied' });
    expectRefusal(store, 'Motion access is off');
  });

  test('a covered lens', async () => {
    const { store, doStep } = await open({ camera: 'covered' });
    await doStep('mark', 'Mark');
    await pass(2.1);
    expectRefusal(store, 'Too dark, or the lens is covered');
  });

  test('a camera that fails', async () => {
    const { store } = await open({ camera: 'failing' });
    await pass(0.2);
    expectRefusal(store, /camera/);
  });

  test('Hole without a walk', async () => {
    const { store, doStep } = await open();
    await doStep('mark', 'Mark');
    await press('Hole');
    expectRefusal(store, 'Too short to read');
  });

  test('a call or lock after Mark', async () => {
    const { store, device, doStep } = await open();
    await doStep('mark', 'Mark');
    await act(async () => device.setForeground(false));
    expectRefusal(store, 'Measuring was interrupted');
  });
});

test('Try again goes back to Mark', async () => {
  const { doStep } = await open();
  await doStep('mark', 'Mark');
  await press('Hole');
  await press('Try again');
  expect(screen.getByTestId('step-walk-mark')).toBeOnTheScreen();
});
