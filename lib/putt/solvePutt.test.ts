import fc from 'fast-check';
import { changeLength } from './changeLength';
import { rollPutt } from './rollPutt';
import { solvePutt } from './solvePutt';
import { surveySurface } from './surveySurface';

const plane = (acrossPct, alongPct) => (x, y) => (acrossPct * x + alongPct * y) / 100;
const solve = (surface, lengthM, stimpFt = 10, doubt = undefined) =>
  solvePutt(surveySurface(surface, lengthM, doubt), stimpFt);

/** Falls 30 cm between 3 m and 5 m, and leans left by 1%. */
const tier = (x, y) => 0.01 * x - 0.15 * Math.tanh((y - 4) / 0.6);

const between = (min, max) => fc.double({ min, max, noNaN: true });
const evenly = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const [lengths, speeds, grades] = [evenly(0.5, 30), evenly(6, 16), evenly(-3, 3)];

/** How near a path comes to a point, taking it as straight between its steps. */
function closestM(path, x, y) {
  const distances = path.slice(1).map((to, index) => {
    const from = path[index];
    const [runX, runY] = [to.x - from.x, to.y - from.y];
    const along = ((x - from.x) * runX + (y - from.y) * runY) / (runX ** 2 + runY ** 2);
    const share = Math.min(1, Math.max(0, along));
    return Math.hypot(from.x + share * runX - x, from.y + share * runY - y);
  });
  return Math.min(...distances);
}

test.each([
  [3, 28.6],
  [10, 115.1],
])('a %d m putt across 2%% at Stimp 10 is aimed %d cm out, within 1%%', (lengthM, aimCm) => {
  expect(Math.abs(solve(plane(2, 0), lengthM).aimOffsetCm / aimCm - 1)).toBeLessThan(0.01);
});

test('a mirrored green mirrors the aim', () => {
  fc.assert(
    fc.property(lengths, speeds, grades, grades, (lengthM, stimpFt, across, along) => {
      const surface = (x, y) => plane(across, along)(x, y) + 0.004 * x * Math.sin(y / 2);
      const mirrored = solve((x, y) => surface(-x, y), lengthM, stimpFt);
      expect(mirrored.aimOffsetCm).toBeCloseTo(-solve(surface, lengthM, stimpFt).aimOffsetCm, 1);
    }),
    { numRuns: 30 },
  );
});

test('a flat putt plays as its length', () => {
  fc.assert(
    fc.property(lengths, speeds, (lengthM, stimpFt) => {
      expect(solve(plane(0, 0), lengthM, stimpFt).playsAsM).toBeCloseTo(lengthM, 2);
    }),
    { numRuns: 30 },
  );
});

test('a faster green breaks more', () => {
  fc.assert(
    fc.property(
      lengths,
      evenly(6, 15),
      evenly(0.3, 3),
      grades,
      (lengthM, stimpFt, across, along) => {
        const aimAt = (speed) => solve(plane(across, along), lengthM, speed).aimOffsetCm;
        expect(aimAt(stimpFt + 1)).toBeGreaterThan(aimAt(stimpFt));
      },
    ),
    { numRuns: 30 },
  );
});

test('no input gives NaN or hangs', () => {
  const anything = fc.oneof({ arbitrary: between(-40, 40), weight: 20 }, fc.double());
  const sample = fc.record({
    s: anything,
    x: anything,
    y: anything,
    z: anything,
    gradeXPct: anything,
    gradeYPct: anything,
  });
  const survey = fc.record({
    lengthM: fc.oneof(lengths, anything),
    samples: fc.array(sample, { maxLength: 5 }),
    doubt: fc.record({ sideGradePct: between(0, 1), lengthM: between(0, 1) }),
  });
  fc.assert(
    fc.property(survey, fc.oneof(speeds, anything), (survey, stimpFt) => {
      expect(JSON.stringify(solvePutt(survey, stimpFt) ?? {})).not.toContain('null');
    }),
    { numRuns: 60 },
  );
});

test('a straight uphill putt plays as long as its energy says', () => {
  // Stimp 10 slows a ball by 0.5494 m/s², and 2% adds 0.1401: 3.375 × 0.6895 / 0.5494 − 0.375.
  expect(solve(plane(0, 2), 3).playsAsM).toBeCloseTo(3.861, 2);
});

test('the rise is the height of the cup above the ball', () => {
  expect(solve(plane(1, -2), 5).riseM).toBeCloseTo(-0.1, 4);
});

test('a miss finishes 37.5 cm past the cup', () => {
  expect(solve(plane(2, -2), 6).overrunM).toBeCloseTo(0.375, 2);
});

test('an aim under 1 cm is straight', () => {
  expect(solve(plane(0.05, 0), 3).breakDir).toBe('straight');
});

test('on one steady slope, the break is how far the cup lies off the start line', () => {
  // The cup is 28.6 cm from the start line along x, and that line leans by atan(28.6 / 300).
  expect(solve(plane(2, 0), 3).breakCm).toBeCloseTo(28.5, 0);
});

test('a double breaker is not flat', () => {
  const doubleBreaker = (x, y) => 0.02 * x * Math.sign(y - 3.05);
  expect(solve(doubleBreaker, 6).meanGradePct).toBeCloseTo(2, 1);
});

test.each([
  ['a double breaker', (x, y) => 0.025 * x * Math.cos((Math.PI * y) / 9), 9],
  ['a putt up a tier', (x, y) => -tier(x, y), 7],
  ['a putt down a tier', tier, 6],
])('%s, struck as it is read, runs into the cup', (_, surface, lengthM) => {
  const survey = surveySurface(surface, lengthM);
  const solution = solvePutt(survey, 11);
  expect(closestM(rollPutt(survey, solution, solution.aimOffsetCm), 0, lengthM)).toBeLessThan(0.02);
});

test('down a tier where no putt can stop, the gentlest one is given with its run', () => {
  // The slope outpulls the turf from 3.29 m on, 27.4 cm above the foot. A ball that trickles from
  // there runs 7.005 × 0.274 / 0.5494 = 3.50 m, which is 0.79 m past the cup.
  expect(solve((x, y) => tier(0, y), 6).overrunM).toBeCloseTo(0.8, 1);
});

test('doubt about the side slope gives the range that 0.2% moves the aim by', () => {
  // A tenth of the 28.6 cm that 2% needs, times 1.645 for nine times in ten.
  expect(solve(plane(0, 0), 3, 10, { sideGradePct: 0.2, lengthM: 0 }).aimRangeCm).toBeCloseTo(
    4.7,
    0,
  );
});

test('doubt about the length widens the range of a breaking putt', () => {
  expect(solve(plane(2, 0), 3, 10, { sideGradePct: 0, lengthM: 0.3 }).aimRangeCm).toBeGreaterThan(
    4.7,
  );
});

test('doubt about the length gives the range that correcting it would move the aim by', () => {
  const survey = surveySurface((x, y) => 0.01 * x * y, 3, { sideGradePct: 0, lengthM: 0.3 });
  const { aimOffsetCm, aimRangeCm } = solvePutt(survey, 10);
  const movedCm = solvePutt(changeLength(survey, 3.3), 10).aimOffsetCm - aimOffsetCm;
  expect(aimRangeCm).toBeCloseTo(1.645 * movedCm, 0);
});

describe('a putt that swings over half a metre from its line', () => {
  const valleySide = (x, y) => (0.03 + 0.002 * y) * x + 0.005 * x ** 2;
  const survey = surveySurface(valleySide, 12);

  test('has a range for the sideways change that was guessed at', () => {
    expect(solvePutt(survey, 10).aimRangeCm).toBeGreaterThan(1);
  });

  test('has no such range where only the line was surveyed', () => {
    const samples = survey.samples.filter(({ x }) => x === 0);
    expect(solvePutt({ ...survey, samples }, 10).aimRangeCm).toBe(0);
  });
});
