import { startMotion } from './startMotion';

function start(requestAccess = async () => 'granted') {
  const motion = { requestAccess, subscribe: jest.fn(() => () => {}) };
  const onProblem = jest.fn();
  return { motion, onProblem, stop: startMotion(motion, () => {}, onProblem) };
}

beforeEach(() => jest.useFakeTimers());

test('sensors that are stopped while access is being asked never start', async () => {
  const { motion, stop } = start();
  stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(motion.subscribe).not.toHaveBeenCalled();
});

test('three seconds without a sample are silence', async () => {
  const { onProblem } = start();
  await jest.advanceTimersByTimeAsync(3000);
  expect(onProblem).toHaveBeenCalledWith('silent');
});

test('a minute for which the thread was too busy to run anything is not silence', async () => {
  const { onProblem } = start();
  await jest.advanceTimersByTimeAsync(0);
  jest.setSystemTime(Date.now() + 60_000);
  jest.runOnlyPendingTimers();
  expect(onProblem).not.toHaveBeenCalled();
});

test('a failed request for access is reported', async () => {
  const { onProblem } = start(() => Promise.reject(new Error('No answer')));
  await jest.advanceTimersByTimeAsync(0);
  expect(onProblem).toHaveBeenCalledWith('silent');
});
