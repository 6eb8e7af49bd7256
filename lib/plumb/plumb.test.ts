import { Simulation } from '@/dev/simulator/Simulation';
import { calibratePhone } from '@/dev/testing/calibratePhone';
import { invert, rotate } from '@/lib/maths/rotation';
import { UNCALIBRATED } from '@/store/calibration';
import { Plumb } from './plumb';

const FLAWLESS = { ...UNCALIBRATED, level: { sensorOffsetMps2: [0, 0, 0] } };

function heldStill(calibration, ...forcesMps2) {
  const plumb = new Plumb(calibration);
  forcesMps2
    .flatMap((forceMps2) => Array(500).fill(forceMps2))
    .forEach((forceMps2, index) =>
      plumb.take({ timeS: index / 100, forceMps2, rateRadPerS: [0, 0, 0] }),
    );
  return plumb;
}

/** Upright, with the right side lower by this slope. */
const leaning = (slopePct) => [-0.0981 * slopePct, 9.81, 0];

test.each([1, 2, 3, 4, 5, 6])(
  'once calibrated, phone %i hangs within 0.3° in a trembling hand',
  (seed) => {
    const setup = { seed, platform: seed % 2 ? 'ios' : 'android' };
    const plumb = new Plumb(calibratePhone(setup));
    const simulation = new Simulation(setup, { onSample: (sample) => plumb.take(sample) });
    simulation.run(simulation.follow('plumb') + 1);

    for (let moment = 0; moment < 50; moment++) {
      simulation.run(0.1);
      const { attitude } = simulation.poseAt(simulation.timeS - 0.05);
      const [x, y] = rotate(invert(attitude), [0, 0, 1]);
      expect(Math.abs(plumb.leanDeg - (Math.atan2(-x, y) * 180) / Math.PI)).toBeLessThan(0.3);
    }
  },
);

test("a walk's calibration takes the accelerometer's offset out", () => {
  const calibration = { ...UNCALIBRATED, walk: { forceOffsetMps2: [0.2, 0, 0] } };
  expect(heldStill(calibration, [0.2, 9.81, 0]).leanDeg).toBeCloseTo(0, 6);
});

test.each([2, -4])('an edge that falls %i%% to the right reads as that', (slopePct) => {
  expect(heldStill(FLAWLESS, leaning(slopePct)).slopePct).toBe(slopePct);
});

test('an uncalibrated phone names no side for a slope that its offset could cause', () => {
  expect(heldStill(UNCALIBRATED, leaning(2)).slopePct).toBe(0);
});

test('the slope on show does not flicker at the half percent', () => {
  expect(heldStill(FLAWLESS, leaning(2.4), leaning(2.6)).slopePct).toBe(2);
});

test('a phone lying flat has no lean', () => {
  expect(heldStill(FLAWLESS, [0.1, 0.1, 9.81]).leanDeg).toBeNull();
});
