import { PUTTS } from '../green';
import { LiveSimulator } from './LiveSimulator';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function listen() {
  const device = { platform: 'ios' };
  const simulator = new LiveSimulator(device);
  const events = [];
  const stop = simulator.onEvent((event) => events.push(event));
  return { device, simulator, events, stop };
}

test('the sensors report 100 times a second', () => {
  const { events } = listen();
  jest.advanceTimersByTime(1000);
  expect(events).toHaveLength(100);
});

test('a faster pace delivers every sample, sooner', () => {
  const { simulator, events } = listen();
  simulator.setPace(5);
  jest.advanceTimersByTime(200);
  expect(events).toHaveLength(100);
});

test('no timer is left once nothing listens', () => {
  listen().stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('the golfer is done after the time that follow gives', () => {
  const { simulator } = listen();
  jest.advanceTimersByTime(simulator.follow('walk-out') * 1000);
  expect(simulator.getStatus().words).toBe('At the cup');
});

test('another putt starts the step again', () => {
  const { simulator } = listen();
  jest.advanceTimersByTime(simulator.follow('walk-out') * 1000);
  simulator.change({ putt: PUTTS.tier });
  expect(simulator.getStatus().words).toBe('Walking to the cup');
});

test('silent sensors report nothing', () => {
  const { simulator, events } = listen();
  simulator.change({ motion: 'silent' });
  jest.advanceTimersByTime(1000);
  expect(events).toEqual([]);
});

test('the device takes the simulated phone’s platform', () => {
  const { simulator, device } = listen();
  simulator.change({ platform: 'android' });
  expect(device.platform).toBe('android');
});
