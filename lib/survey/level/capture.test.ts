import fc from 'fast-check';
import { planePutt } from '@/dev/simulator/green';
import { LaidPhone } from '@/dev/testing/LaidPhone';
import { convertSensorEvents } from '@/lib/motion/sensorEvents';
import { LevelCapture } from './capture';

/** Rises 2% to the right, and falls 3% toward the cup. */
const PLANE = planePutt(3, 2, -3);

function start(setup = {}) {
  const capture = new LevelCapture(null);
  const phone = new LaidPhone({ putt: PLANE, ...setup });
  phone.onEvent = convertSensorEvents((sample) => capture.takeSample(sample));
  return { capture, phone };
}

function startCalibrated(setup = {}, turnsDeg = [0, 180, 360, 540]) {
  const { capture, phone } = start(setup);
  turnsDeg.forEach((turnedDeg) => phone.lay({ y: -1, turnedDeg }));
  return { capture, phone };
}

/** Lays the phone at each place in turn, with a tap at the first and the last. */
function read([ball, ...later], { capture, phone } = startCalibrated()) {
  phone.lay(ball);
  capture.tap();
  later.forEach((place) => phone.lay(place));
  capture.tap();
  return capture.state.outcome;
}

function expectPlane({ value: { samples } }) {
  for (const { gradeXPct, gradeYPct } of samples) {
    expect(Math.hypot(gradeXPct - 2, gradeYPct + 3)).toBeLessThan(0.2);
  }
}

describe('calibration', () => {
  test('cancels the offset and camera bump of any phone', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000 }), (seed) =>
        expectPlane(read([{ y: 0 }, { y: 3 }], startCalibrated({ seed }))),
      ),
      { numRuns: 5 },
    );
  });

  test('is as good after half turns that are 25° out', () => {
    expectPlane(read([{ y: 0 }, { y: 3 }], startCalibrated({}, [0, 155, 0, 155])));
  });

  test.each([20, 90])('does not count a turn of %d°', (turnedDeg) => {
    const { capture, phone } = start();
    phone.lay();
    phone.lay({ turnedDeg });
    expect(capture.state).toMatchObject({ restCount: 1, phone: 'notTurned' });
  });

  test('counts a half turn that is made in two goes', () => {
    const { capture, phone } = start();
    [0, 90, 180].forEach((turnedDeg) => phone.lay({ turnedDeg }));
    expect(capture.state).toMatchObject({ restCount: 2, phone: 'taken' });
  });

  test('begins again where the golfer picks another spot before the first turn', () => {
    const { capture, phone } = start();
    phone.lay();
    phone.lay({ y: 2, turnedDeg: 180 });
    expect(capture.state).toMatchObject({ restCount: 1, outcome: null });
  });

  test('is refused once the phone leaves its spot', () => {
    const { capture, phone } = start();
    [{}, { turnedDeg: 180 }, { y: 1 }].forEach((place) => phone.lay(place));
    expect(capture.state).toMatchObject({
      calibration: null,
      outcome: { problem: 'calibrationMoved' },
    });
  });

  test('is refused where one rest lies on another slope close by', () => {
    const edgeOfTier = { lengthM: 3, heightM: (x) => Math.max(0, 0.03 * (x - 0.15)) };
    const { capture, phone } = start({ putt: edgeOfTier });
    [0, 180, 0].forEach((turnedDeg) => phone.lay({ turnedDeg }));
    phone.lay({ x: 0.3, turnedDeg: 180 });
    expect(capture.state).toMatchObject({
      calibration: null,
      outcome: { problem: 'calibrationUneven' },
    });
  });
});

describe('the survey', () => {
  /** Its side slope is 2% at the ball, -1% at 3 m and 2% again at 6 m. */
  const doubleBreaker = { lengthM: 6, heightM: (x, y) => (x * ((y - 3) ** 2 / 3 - 1)) / 100 };
  const middleOf = ({ value: { samples } }) => samples[Math.floor(samples.length / 2)];

  test('is as long as the straight line, whatever way the golfer went', () => {
    const { value } = read([{ y: 0 }, { x: 1, y: 2 }, { y: 4 }]);
    expect(Math.abs(value.lengthM - 4)).toBeLessThan(0.1);
  });

  test('has a sample about every 10 cm', () => {
    const { samples } = read([{ y: 0 }, { y: 3 }]).value;
    expect(samples[1].y - samples[0].y).toBeCloseTo(0.1, 2);
  });

  test('ends at the height of the cup', () => {
    expect(read([{ y: 0 }, { y: 3 }]).value.samples.at(-1).z).toBeCloseTo(-0.09, 2);
  });

  test('takes the slope at a spot on the way', () => {
    const outcome = read([{ y: 0 }, { y: 3 }, { y: 6 }], startCalibrated({ putt: doubleBreaker }));
    expect(middleOf(outcome).gradeXPct).toBeCloseTo(-1, 0);
  });

  test.each([
    ['far to one side', { x: 3, y: 3 }],
    ['past the cup', { y: 8 }],
  ])('leaves out a spot %s', (_, spot) => {
    const outcome = read([{ y: 0 }, spot, { y: 6 }], startCalibrated({ putt: doubleBreaker }));
    expect(middleOf(outcome).gradeXPct).toBeCloseTo(2, 0);
  });

  test('is less sure of a long putt with no spots', () => {
    const bare = read([{ y: 0 }, { y: 9 }]).value.doubt;
    const spotted = read([{ y: 0 }, { y: 3 }, { y: 6 }, { y: 9 }]).value.doubt;
    expect(bare.sideGradePct).toBeGreaterThan(1.5 * spotted.sideGradePct);
  });
});

describe('a phone that points the wrong way', () => {
  test.each([90, 180, -70])('is refused when every rest is turned %d°', (turnedDeg) => {
    const outcome = read([{ turnedDeg }, { y: 3, turnedDeg }]);
    expect(outcome).toEqual({ ok: false, problem: 'wrongWay' });
  });

  test('still reads true when only the ball’s rest is backwards', () => {
    expectPlane(read([{ turnedDeg: 180 }, { y: 3 }]));
  });

  test('still reads true when only the cup’s rest is sideways', () => {
    expectPlane(read([{ y: 0 }, { y: 3, turnedDeg: 90 }]));
  });

  test('is never out by more than twice its doubt', () => {
    const degrees = fc.integer({ min: -180, max: 180 });
    fc.assert(
      fc.property(degrees, degrees, (ballDeg, cupDeg) => {
        const { ok, value } = read([{ turnedDeg: ballDeg }, { y: 3, turnedDeg: cupDeg }]);
        return !ok || Math.abs(value.samples[0].gradeXPct - 2) < 2 * value.doubt.sideGradePct;
      }),
      { numRuns: 10, examples: [[35, 35]] },
    );
  });
});

describe('taps and rests', () => {
  test('a rest before Mark is not the ball', () => {
    const { capture, phone } = startCalibrated();
    phone.lay();
    expect(capture.state).toMatchObject({ step: 'ball', phone: 'free' });
  });

  test('a tap while the phone moves names the next rest', () => {
    const { capture, phone } = startCalibrated();
    phone.rock(3);
    capture.tap();
    expect(capture.state.step).toBe('ball');
    phone.lay();
    expect(capture.state.step).toBe('cup');
  });

  test('a double tap on Mark is not taken for Hole', () => {
    const { capture, phone } = startCalibrated();
    phone.lay();
    capture.tap();
    phone.leave(0.2);
    capture.tap();
    expect(capture.state).toMatchObject({ step: 'cup', outcome: null });
  });

  test('the haptic that confirms a rest does not make another', () => {
    const { capture, phone } = start();
    phone.lay();
    const before = capture.state;
    phone.rock(0.4);
    phone.leave(2);
    expect(capture.state).toBe(before);
  });

  test('a gap in the samples of a leg is refused', () => {
    const { capture, phone } = startCalibrated();
    phone.lay();
    capture.tap();
    phone.rock(0.2);
    phone.fallSilent(1);
    phone.lay({ y: 3 });
    expect(capture.state.outcome).toEqual({ ok: false, problem: 'silent' });
  });
});
