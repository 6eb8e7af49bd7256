import { runInSlices } from './runInSlices';

/** Four steps of 30 ms each. */
function start() {
  jest.useFakeTimers();
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  function* work() {
    for (const share of [0.25, 0.5, 0.75, 1]) {
      nowMs += 30;
      yield share;
    }
    return 'result';
  }
  const heard = [];
  const hear = (news) => heard.push(news);
  return { heard, abandon: runInSlices(work(), hear, hear) };
}

test('long work pauses to report progress, then gives its result', () => {
  const { heard } = start();
  jest.runAllTimers();
  expect(heard).toEqual([0.5, 1, 'result']);
});

test('abandoned work goes no further', () => {
  const { heard, abandon } = start();
  jest.runOnlyPendingTimers();
  abandon();
  jest.runAllTimers();
  expect(heard).toEqual([0.5]);
});
