import { createFrameJobRun } from './frameJobRun';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (call, value) => call(value) }));
jest.mock('./device', () => ({ device: { platform: 'ios' } }));

const countFrames = { start: () => ({ count: 0 }), step: (state) => ++state.count };
const failAtOnce = {
  start() {
    throw new Error('No room');
  },
};

function runTwoFrames(job) {
  const frame = {
    orientation: 'left',
    getPlanes: () => [{ bytesPerRow: 1, getPixelBuffer: () => new ArrayBuffer(1) }],
    dispose: jest.fn(),
  };
  const findings = [];
  const onError = jest.fn();
  const run = createFrameJobRun(job);
  const stop = run.listen({ onReport: (report) => findings.push(report.findings), onError });
  run.onFrame(frame);
  run.onFrame(frame);
  return { run, frame, findings, onError, stop };
}

test('a job keeps its state from frame to frame', () => {
  expect(runTwoFrames(countFrames).findings).toEqual([1, 2]);
});

test('another run starts from fresh state', () => {
  runTwoFrames(countFrames);
  expect(runTwoFrames(countFrames).findings).toEqual([1, 2]);
});

test('a frame of another size starts the job afresh', () => {
  const { run, frame, findings } = runTwoFrames(countFrames);
  run.onFrame({ ...frame, width: 640, height: 480 });
  expect(findings).toEqual([1, 2, 1]);
});

test('findings that arrive after the listener has gone are dropped', () => {
  const { run, frame, findings, stop } = runTwoFrames(countFrames);
  stop();
  run.onFrame(frame);
  expect(findings).toEqual([1, 2]);
});

test("a job's error reaches the app", () => {
  expect(runTwoFrames(failAtOnce).onError.mock.calls[0][0].message).toContain('No room');
});

test('a frame is given back even when its job throws', () => {
  expect(runTwoFrames(failAtOnce).frame.dispose).toHaveBeenCalledTimes(2);
});
