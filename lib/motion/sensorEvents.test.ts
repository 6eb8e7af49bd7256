import { convertSensorEvents } from './sensorEvents';

function convert(events) {
  const samples = [];
  events.forEach(convertSensorEvents((sample) => samples.push(sample)));
  return samples;
}

const closeTo = (values) => values.map((value) => expect.closeTo(value, 4));

const iosEvent = (timestamp, rotationRate = { alpha: 0, beta: 0, gamma: 0 }) => ({
  stream: 'deviceMotion',
  reading: { accelerationIncludingGravity: { x: 0, y: 0, z: -9.81, timestamp }, rotationRate },
});

const androidEvent = (stream, timestamp, z) => ({ stream, reading: { x: 0, y: 0, z, timestamp } });

test('a face-up iPhone feels gravity as a force out of its screen', () => {
  expect(convert([iosEvent(1)])[0].forceMps2).toEqual(closeTo([0, 0, 9.81]));
});

test("an iPhone's gamma, beta and alpha are degrees a second about x, y and z", () => {
  const [sample] = convert([iosEvent(1, { gamma: 180, beta: 90, alpha: 45 })]);
  expect(sample.rateRadPerS).toEqual(closeTo([Math.PI, Math.PI / 2, Math.PI / 4]));
});

test("Android's accelerometer is in g", () => {
  const [sample] = convert([androidEvent('accelerometer', 1, 1), androidEvent('gyroscope', 1, 0)]);
  expect(sample.forceMps2).toEqual(closeTo([0, 0, 9.80665]));
});

test("Android's turn rate is interpolated to the accelerometer's time", () => {
  const [sample] = convert([
    androidEvent('gyroscope', 1, 0),
    androidEvent('accelerometer', 1.001, 1),
    androidEvent('gyroscope', 1.004, 2),
  ]);
  expect(sample.rateRadPerS).toEqual(closeTo([0, 0, 0.5]));
});

test('repeated and stale events are dropped', () => {
  const samples = convert([iosEvent(2), iosEvent(2), iosEvent(1), iosEvent(3)]);
  expect(samples.map(({ timeS }) => timeS)).toEqual([2, 3]);
});
