import { clamp } from '@/lib/maths/scalar';
import { asSerialised } from './asSerialised';

const LIMIT = 2;

function start() {
  'worklet';
  return { counts: [0] };
}

function runThreeFrames(step) {
  const job = asSerialised({ start, step });
  const state = job.start();
  return [job.step(state), job.step(state), job.step(state)];
}

test('a job keeps its state, its constants and the worklets that it calls', () => {
  const findings = runThreeFrames((state) => {
    'worklet';
    return clamp(++state.counts[0], 0, LIMIT);
  });
  expect(findings).toEqual([1, 2, 2]);
});

test('findings are copies', () => {
  const findings = runThreeFrames((state) => {
    'worklet';
    state.counts[0]++;
    return state.counts;
  });
  expect(findings).toEqual([[1], [2], [3]]);
});

test('a helper that is not a worklet fails', () => {
  const plainHelper = () => 1;
  const step = () => {
    'worklet';
    return plainHelper();
  };
  expect(() => runThreeFrames(step)).toThrow('plainHelper was called');
});

test('a default parameter that names a constant fails', () => {
  const step = (_state, limit = LIMIT) => {
    'worklet';
    return limit;
  };
  expect(() => runThreeFrames(step)).toThrow('LIMIT is not defined');
});
