import { mean, standardDeviation, sum } from 'simple-statistics';
import { rotate } from '@/lib/maths/rotation';
import { add, magnitude, scale, subtract } from '@/lib/maths/vector';
import { advanceAttitude } from '@/lib/motion/attitude';
import { planePutt } from './green';
import { playCapture } from './playCapture';
import { Simulation } from './Simulation';

const PERFECT_ON_LEVEL = { sensorErrors: 'off', putt: planePutt(3, 0) };
const SAMPLE_S = 0.01;

function readings(setup, steps, stream) {
  const events = [];
  const simulation = new Simulation(setup, { onEvent: (event) => events.push(event) });
  steps.forEach((step) => simulation.run(simulation.follow(step)));
  return events.filter((event) => event.stream === stream).map((event) => event.reading);
}

function restingX(setup) {
  const onLevel = { platform: 'android', putt: planePutt(3, 0), ...setup };
  return readings(onLevel, ['level-ball'], 'accelerometer').map(({ x }) => x);
}

test('face up, iOS reads -9.81 m/s² on z', () => {
  const [reading] = readings(PERFECT_ON_LEVEL, ['level-ball'], 'deviceMotion');
  expect(reading.accelerationIncludingGravity.z).toBeCloseTo(-9.80665, 5);
});

test('face up, Android reads +1 g on z', () => {
  const setup = { ...PERFECT_ON_LEVEL, platform: 'android' };
  expect(readings(setup, ['level-ball'], 'accelerometer')[0].z).toBeCloseTo(1, 6);
});

test('on the grass, the force leans toward the high side by the grade', () => {
  const setup = { sensorErrors: 'off', platform: 'android', putt: planePutt(3, 2, -3) };
  const [{ x, y, z }] = readings(setup, ['level-ball'], 'accelerometer');
  expect([x / z, y / z]).toEqual([expect.closeTo(0.02, 4), expect.closeTo(-0.03, 4)]);
});

test('the half turn of a calibration reverses the lean', () => {
  const setup = { sensorErrors: 'off', platform: 'android', putt: planePutt(3, 2, -3) };
  const [{ x, y, z }] = readings(setup, ['level-calibrate-2'], 'accelerometer');
  expect([x / z, y / z]).toEqual([expect.closeTo(-0.02, 4), expect.closeTo(0.03, 4)]);
});

test('on iOS, a half turn to the left adds up to 180° of alpha', () => {
  const turn = readings(PERFECT_ON_LEVEL, ['walk-back'], 'deviceMotion');
  const turnedDeg = sum(turn.map(({ rotationRate }) => rotationRate.alpha * SAMPLE_S));
  expect(Math.abs(turnedDeg - 180)).toBeLessThan(2);
});

test('on Android, raising the top edge by 1.2 rad adds up to that about x', () => {
  const setup = { ...PERFECT_ON_LEVEL, platform: 'android' };
  const raise = readings(setup, ['walk-mark', 'plumb'], 'gyroscope');
  expect(sum(raise.map(({ x }) => x * SAMPLE_S))).toBeCloseTo(1.2, 1);
});

test('integrating perfect sensors carries the phone from the ball to the cup', () => {
  const samples = [];
  playCapture('level', PERFECT_ON_LEVEL, { onSample: (sample) => samples.push(sample) });

  let [attitude, velocity, position] = [
    [0, 0, 0, 1],
    [0, 0, 0],
    [0, 0, 0],
  ];
  for (let index = 1; index < samples.length; index++) {
    attitude = advanceAttitude(attitude, samples[index - 1], samples[index]);
    const acceleration = subtract(rotate(attitude, samples[index].forceMps2), [0, 0, 9.80665]);
    velocity = add(velocity, scale(acceleration, SAMPLE_S));
    position = add(position, scale(velocity, SAMPLE_S));
  }
  expect(magnitude(subtract(position, [0, 3, 0]))).toBeLessThan(0.005);
});

test('a phone keeps its offset when its sensors turn rough', () => {
  const offsetG = mean(restingX({}));
  expect(Math.abs(offsetG)).toBeGreaterThan(0.002);
  expect(Math.abs(mean(restingX({ sensorErrors: 'rough' })) - offsetG)).toBeLessThan(0.001);
});

test('rough sensors are noisier', () => {
  expect(standardDeviation(restingX({ sensorErrors: 'rough' }))).toBeGreaterThan(
    2 * standardDeviation(restingX({})),
  );
});

test('the seed alone decides what a phone reads', () => {
  expect(restingX({ seed: 7 })).toEqual(restingX({ seed: 7 }));
  expect(restingX({ seed: 8 })).not.toEqual(restingX({ seed: 7 }));
});
