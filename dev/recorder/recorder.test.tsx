import { fireEvent, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createStore } from '@/store/createStore';
import { PhoneTools } from '../panel/PhoneTools';
import { replay as replayLevel } from '../replay/kinds/level';
import { replay as replayWalk } from '../replay/kinds/walk';
import { playRecording } from '../replay/play';
import { createStandIns } from '../standIns';
import { FakeStorage } from '../storage.fake';
import { pass, press } from '../testing/renderApp';
import { TempShelf } from '../testing/TempShelf';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

/** On the usual putt, 3 m across a 2% slope at Stimp 10. */
const TRUE_AIM_CM = 28.6;

let shelf;
let simulator;
beforeEach(() => void (shelf = new TempShelf()));
afterEach(() => shelf.dispose());

async function startRecording(title, setup = {}) {
  const standIns = createStandIns(new FakeStorage());
  simulator = standIns.simulator;
  simulator.change(setup);
  render(<PhoneTools services={standIns} store={createStore(standIns)} shelf={shelf} />);
  await press('Dev tools');
  await press(title);
  return standIns;
}

async function doThenPress(step, button) {
  await pass(simulator.follow(step));
  await press(button);
}

async function recordBriefRoll(setup, onFrame = (_frame) => {}) {
  await startRecording('Roll', { frameScale: 0.05, ...setup });
  await pass(0.1);
  await press('Start');
  const stop = simulator.onFrame(onFrame);
  await pass(0.5);
  stop();
  await press('Save');
}

function saved() {
  const folder = join(shelf.root, shelf.list()[0].name);
  return [JSON.parse(readFileSync(join(folder, 'recording.json'), 'utf8')), folder];
}

test('a recorded level read replays to the true aim', async () => {
  await startRecording('Level read');
  for (const rest of [1, 2, 3, 4]) await doThenPress(`level-calibrate-${rest}`, 'Next');
  await doThenPress('level-ball', 'Mark');
  await doThenPress('level-cup', 'Hole');
  await pass(2);
  await press('Save');

  expect(Math.abs(replayLevel(...saved()).aimOffsetCm - TRUE_AIM_CM)).toBeLessThan(3);
});

test('a recorded walk replays to the true aim', async () => {
  await startRecording('Walk', { platform: 'android', frameScale: 0.5, rowPaddingBytes: 16 });
  await press('Start');
  await doThenPress('walk-mark', 'Mark');
  await doThenPress('walk-out', 'Hole');
  await doThenPress('walk-back', 'Done');
  await press('Save');

  const { aimOffsetCm } = await replayWalk(...saved());
  expect(Math.abs(aimOffsetCm - TRUE_AIM_CM)).toBeLessThan(3);
});

test.each(['ios', 'android'])('on %s, frames play back as they were filmed', async (platform) => {
  const filmed = [];
  await recordBriefRoll({ platform }, (frame) =>
    filmed.push({ ...frame, timeS: expect.closeTo(frame.timeS, 6) }),
  );

  const played = [];
  playRecording(...saved(), {
    onSample: () => {},
    onTap: () => {},
    onFrame: (frame) => played.push({ ...frame, pixels: frame.pixels.slice() }),
  });
  expect(played).toHaveLength(15);
  expect(played).toEqual(filmed);
});

test('a roll is filmed with the focus free, as the app films it', async () => {
  const { camera } = await startRecording('Roll', { frameScale: 0.05 });
  await pass(0.1);
  await press('Start');
  expect(screen.UNSAFE_getByType(camera.View).props.isFocusLocked).toBeFalsy();
});

test('a double tap doesn’t skip a cue', async () => {
  await startRecording('Level read');
  await pass(1);
  await press('Next');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  expect(screen.getByText('Level read, 2 of 7')).toBeOnTheScreen();
});

test('a saved recording’s files can be shared', async () => {
  await recordBriefRoll();
  await press(/^frames.gray/);
  expect(shelf.shared).toEqual([join(saved()[1], 'frames.gray')]);
});

test('a saved recording can be deleted', async () => {
  await recordBriefRoll();
  await press(/^Delete .*roll$/);
  await press('Delete');
  expect(shelf.list()).toEqual([]);
});

test('discarding a recording leaves none of its frames', async () => {
  await startRecording('Walk', { frameScale: 0.1 });
  await press('Start');
  await pass(0.2);
  await press('Discard');
  expect(shelf.list()).toEqual([]);
});

test('a full disk ends the recording and says so', async () => {
  await startRecording('Walk', { frameScale: 0.1 });
  shelf.append = () => {
    throw new Error('No space left');
  };
  await press('Start');
  await pass(0.2);
  expect(screen.getByRole('alert')).toHaveTextContent(/No space left/);
});

test('with the camera denied, a walk is not started', async () => {
  await startRecording('Walk', { camera: 'denied' });
  expect(screen.getByRole('alert')).toHaveTextContent(/The camera is denied/);
});
