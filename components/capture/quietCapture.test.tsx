import { screen } from 'expo-router/testing-library';
import * as shell from '@/components/camera/CameraShell';
import { calibratePhone } from '@/dev/testing/calibratePhone';
import { markBall } from '@/dev/testing/levelRead';
import { openResult } from '@/dev/testing/openResult';
import { pass, press, renderApp } from '@/dev/testing/renderApp';

const SMALL_FRAMES = { frameScale: 0.5, framesPerS: 15 };
const QUIET = { renders: 0, actions: 0 };

/** React merges the updates of one `pass` into one render, so each must be shorter than a frame. */
const SLICE_S = 0.02;

const onRender = jest.fn();
const drawScreen = jest.spyOn(shell, 'CameraShell');

function openApp(url, { phone = SMALL_FRAMES, stored = {} } = {}) {
  return renderApp({ url, stored, onRender, prepare: ({ simulator }) => simulator.change(phone) });
}

/** Counts the app's renders and Redux actions, over a time when it is listening to the sensors. */
async function countFor(seconds, { standIns, store }) {
  const onAction = jest.fn();
  store.subscribe(onAction);
  onRender.mockClear();
  for (let slice = 0; slice < seconds / SLICE_S; slice++) {
    await pass(SLICE_S);
    expect(standIns.simulator.areSensorsOn).toBe(true);
  }
  return { renders: onRender.mock.calls.length, actions: onAction.mock.calls.length };
}

async function passUntilShown(text) {
  for (let tries = 0; tries < 50 && !screen.queryByText(text); tries++) await pass(0.2);
  expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('sensor events and frames cause no render and no action', () => {
  test('in a level read, as the phone is carried to the cup', async () => {
    const stored = { settings: { readMethod: 'level' }, calibration: calibratePhone({}) };
    const app = await openApp('/read', { stored });
    await markBall(app.standIns.simulator);
    app.standIns.simulator.follow('level-cup');
    await passUntilShown('Level read');
    expect(await countFor(2, app)).toEqual(QUIET);
  });

  test('in a walk, as the phone is held over the ball', async () => {
    const app = await openApp('/read');
    app.standIns.simulator.follow('walk-mark');
    await passUntilShown('Ball found');
    // The shutter's guard against a double tap renders once, as it lifts.
    await pass(0.4);
    expect(await countFor(1, app)).toEqual(QUIET);
  });

  test('as a ball rolls', async () => {
    const app = await openApp('/speed/roll');
    app.standIns.simulator.follow('roll-out');
    await passUntilShown('Rolling');
    expect(await countFor(1, app)).toEqual(QUIET);
  });

  test('as the plumb sways in the hand', async () => {
    const phone = { frameScale: 0.1 };
    const stored = { calibration: calibratePhone({}) };
    const app = await openResult({ phone, stored, onRender });
    await press('Plumb');
    await pass(app.standIns.simulator.follow('plumb'));
    expect(await countFor(3, app)).toEqual(QUIET);
  });

  test('as the line follows the live view', async () => {
    const app = await openResult({ phone: SMALL_FRAMES, onRender });
    await pass(app.standIns.simulator.follow('sight'));
    expect(screen.getByTestId('line-on-green', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(await countFor(1, app)).toEqual(QUIET);
  });
});

test('in plumb-only mode the slope’s figure changes, and the screen around it does not render', async () => {
  const stored = { calibration: calibratePhone({}) };
  const app = await openApp('/read', { phone: { camera: 'denied' }, stored });
  await pass(app.standIns.simulator.follow('plumb'));
  drawScreen.mockClear();
  expect((await countFor(3, app)).renders).toBeGreaterThan(0);
  expect(drawScreen).not.toHaveBeenCalled();
});

describe('on the walk to the cup', () => {
  async function startWalking() {
    const app = await openApp('/read', { phone: { frameScale: 0.5 } });
    await pass(app.standIns.simulator.follow('walk-mark'));
    await press('Mark');
    app.standIns.simulator.follow('walk-out');
    await pass(1.5);
    return app;
  }

  test('the trail is redrawn once in 10 cm, with no action', async () => {
    // The golfer covers 0.9 m in this second, which has 30 frames and 100 sensor events.
    const { renders, actions } = await countFor(1, await startWalking());
    expect(renders).toBeGreaterThan(0);
    expect(renders).toBeLessThanOrEqual(9);
    expect(actions).toBe(0);
  });

  test('the screen around the trail does not render', async () => {
    const app = await startWalking();
    expect(drawScreen).toHaveBeenCalled();
    drawScreen.mockClear();
    await countFor(1, app);
    expect(drawScreen).not.toHaveBeenCalled();
  });
});
