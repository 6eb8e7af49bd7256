import { act, screen } from 'expo-router/testing-library';
import { planePutt } from '@/dev/simulator/green';
import { LaidPhone } from '@/dev/testing/LaidPhone';
import { calibrate, markBall, takeLevelRead } from '@/dev/testing/levelRead';
import { pass, press, renderApp } from '@/dev/testing/renderApp';
import * as solver from '@/lib/putt/solvePutt';
import { UNCALIBRATED } from '@/store/calibration';

const NO_OFFSET = { offsetXMps2: 0, offsetYMps2: 0, sensorOffsetMps2: [0, 0, 0] };

async function open({ url = '/read', level = NO_OFFSET, freeReadsUsed = 0, ...setup } = {}) {
  const { standIns, store } = await renderApp({
    url,
    stored: {
      settings: { readMethod: 'level', freeReadsUsed },
      calibration: { ...UNCALIBRATED, level },
    },
    prepare: ({ simulator }) => simulator.change({ camera: 'denied', ...setup }),
  });
  return { ...standIns, store };
}

/** Opens the screen on a phone that the test lays itself. */
async function openWithLaidPhone(url) {
  const phone = new LaidPhone();
  const { store } = await renderApp({
    url,
    stored: {
      settings: { readMethod: 'level' },
      calibration: { ...UNCALIBRATED, level: NO_OFFSET },
    },
    prepare: ({ motion }) => {
      motion.subscribe = (onEvent) => {
        phone.onEvent = onEvent;
        return () => {};
      };
    },
  });
  return { store, lay: (place) => act(() => phone.lay(place)) };
}

function expectRefusal(store, title) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(store.getState()).toMatchObject({ reads: [], settings: { freeReadsUsed: 0 } });
}

describe('a level read', () => {
  test('of 3 m across a 2% slope calibrates first, and aims about 28.6 cm out', async () => {
    const { simulator, store } = await open({ level: null });
    await takeLevelRead(simulator);
    expect(Math.abs(store.getState().reads[0].aimOffsetCm - 28.6)).toBeLessThan(3);
  });

  test('starts at the ball once the phone is calibrated', async () => {
    await open();
    expect(screen.getByTestId('step-level-ball')).toBeOnTheScreen();
  });

  test('can calibrate again, for a new case', async () => {
    await open();
    await press('New case? Calibrate again');
    expect(screen.getByTestId('step-level-calibrate-1')).toBeOnTheScreen();
  });

  test('is one tap from the walk, which then becomes the preference', async () => {
    const { store } = await open({ camera: 'working' });
    await press('Walk read');
    expect(screen.getByTestId('step-walk-mark')).toBeOnTheScreen();
    expect(store.getState().settings.readMethod).toBe('walk');
  });

  test('that spends the last free one ends on its result, not the paywall', async () => {
    const { simulator, store } = await open({ freeReadsUsed: 2 });
    await takeLevelRead(simulator);
    expect(screen).toHavePathname(`/result/${store.getState().reads[0].id}`);
  });

  test('shows a rest on the screen and with a haptic', async () => {
    const { simulator, device } = await open();
    await markBall(simulator);
    expect(screen.getByText('Rest taken')).toBeOnTheScreen();
    expect(device.haptics).toEqual(['success']);
  });

  test('lets go of the sensors and the screen when it is closed', async () => {
    const { simulator, device } = await open();
    expect([simulator.areSensorsOn, device.wakeLockCount]).toEqual([true, 1]);
    await press('Close');
    expect([simulator.areSensorsOn, device.wakeLockCount]).toEqual([false, 0]);
  });

  test('carries on if the app was left before anything was measured', async () => {
    const { simulator, device, store } = await open();
    act(() => device.setForeground(false));
    await pass(30);
    act(() => device.setForeground(true));
    await takeLevelRead(simulator);
    expect(store.getState().reads).toHaveLength(1);
  });
});

describe('bad input names its cause, offers a retry and stores no read', () => {
  test.each([
    [0.35, 'Too short to read'],
    [32, 'Too long to read'],
  ])('a putt of %d m', async (lengthM, title) => {
    const { simulator, store } = await open({ putt: planePutt(lengthM, 1) });
    await takeLevelRead(simulator);
    expectRefusal(store, title);
  });

  test('a phone that never settles', async () => {
    const { simulator, store } = await open({ handling: 'restless' });
    await markBall(simulator);
    await pass(16);
    expectRefusal(store, 'The phone never settled');
  });

  test('a phone that lies face down', async () => {
    const { simulator, store } = await open({ handling: 'faceDown' });
    await pass(simulator.follow('level-ball'));
    expectRefusal(store, 'The phone was face down');
  });

  test('a phone that points away from the cup', async () => {
    const { lay, store } = await openWithLaidPhone('/read');
    lay({ turnedDeg: 180 });
    await press('Mark');
    lay({ y: 3, turnedDeg: 180 });
    await press('Hole');
    expectRefusal(store, 'The phone faced the wrong way');
  });

  test.each([
    ['denied', 'Motion access is off'],
    ['absent', 'No motion sensors'],
  ])('sensors that are %s', async (motion, title) => {
    const { store } = await open({ motion });
    expectRefusal(store, title);
  });

  test('sensors that go silent', async () => {
    const { simulator, store } = await open();
    await markBall(simulator);
    simulator.change({ motion: 'silent' });
    await pass(3);
    expectRefusal(store, 'The sensors went silent');
  });

  test('the app leaving the foreground after Mark', async () => {
    const { simulator, device, store } = await open();
    await markBall(simulator);
    act(() => device.setForeground(false));
    act(() => device.setForeground(true));
    expectRefusal(store, 'Measuring was interrupted');
  });

  test('a slope that no ball would stay on', async () => {
    const { simulator, store } = await open({ putt: planePutt(3, 20) });
    await takeLevelRead(simulator);
    expectRefusal(store, 'Steeper than any green');
  });

  test('a survey with no solution', async () => {
    const { simulator, store } = await open();
    jest.spyOn(solver, 'solvePutt').mockReturnValueOnce(null);
    await takeLevelRead(simulator);
    expectRefusal(store, 'Couldn’t read – try again');
  });

  test('a result that comes over 20 s after the last tap', async () => {
    const { simulator, store } = await open();
    await markBall(simulator);
    await pass(simulator.follow('level-cup') - 2);
    await press('Hole');
    jest.setSystemTime(Date.now() + 21_000);
    await pass(2);
    expectRefusal(store, 'Couldn’t read – try again');
  });
});

describe('after a problem', () => {
  test('the sensors are off', async () => {
    const { simulator } = await open({ handling: 'faceDown' });
    await pass(simulator.follow('level-ball'));
    expect(simulator.areSensorsOn).toBe(false);
  });

  test('Try again leads to a read', async () => {
    const { simulator, store } = await open({ motion: 'silent' });
    await pass(3);
    simulator.change({ motion: 'working' });
    await press('Try again');
    await takeLevelRead(simulator);
    expect(store.getState().reads).toHaveLength(1);
  });

  test('denied access links to Settings', async () => {
    const { device } = await open({ motion: 'denied' });
    await press('Open Settings');
    expect(device.settingsOpenedCount).toBe(1);
  });
});

describe('calibrating on its own', () => {
  test('replaces the stored calibration', async () => {
    const { simulator, store } = await open({ url: '/calibrate' });
    await calibrate(simulator);
    expect(screen.getByRole('heading', { name: 'Calibrated' })).toBeOnTheScreen();
    expect(store.getState().calibration.level).not.toEqual(NO_OFFSET);
  });

  test('asks again for a half turn that was not made', async () => {
    const { lay } = await openWithLaidPhone('/calibrate');
    lay({ turnedDeg: 0 });
    lay({ turnedDeg: 90 });
    expect(screen.getByTestId('step-level-calibrate-2')).toHaveTextContent(/wasn’t a half turn/);
  });

  test('keeps the stored calibration when the phone leaves its spot', async () => {
    const { lay, store } = await openWithLaidPhone('/calibrate');
    [{ turnedDeg: 0 }, { turnedDeg: 180 }, { y: 2 }].forEach(lay);
    expectRefusal(store, 'The phone left its spot');
    expect(store.getState().calibration.level).toEqual(NO_OFFSET);
  });

  test('says so when the phone has not settled in a minute', async () => {
    const { simulator, store } = await open({ url: '/calibrate', handling: 'restless' });
    await pass(simulator.follow('level-calibrate-1') + 60);
    expectRefusal(store, 'The phone never settled');
  });
});
