import { finishWork } from '@/dev/replay/feedWalk';
import { gradeAt, planePutt, PUTTS } from '@/dev/simulator/green';
import { Random } from '@/dev/simulator/random';
import { simulateWalk } from '@/dev/simulator/simulateWalk';
import { isTooCloseToCall } from '@/lib/putt/sureBreak';
import { rotate, rotationBy } from '@/lib/maths/rotation';
import { solvePutt } from '@/lib/putt/solvePutt';
import { lensOf, pixelToRay, rayToPixel } from '@/lib/vision/lens';
import { surveyWalk } from './surveyWalk';

const PUTT = planePutt(2, 2, -1);

const outcomeOf = (walk, known = null) => finishWork(surveyWalk(walk, known));
const surveyOf = (walk, known = null) => outcomeOf(walk, known).value.survey;
const walkWith = (setup) => simulateWalk('walk', { putt: PUTT, ...setup });
const withKeyFrames = (walk, change) => ({
  ...walk,
  keyFrames: walk.keyFrames.map((keyFrame) => ({ ...keyFrame, ...change(keyFrame) })),
});

function blurred(walk) {
  const random = new Random(1);
  const roughen = ({ id, x, y }) => ({ id, x: x + random.normal(0.3), y: y + random.normal(0.3) });
  return withKeyFrames(walk, ({ tracks }) => ({ tracks: tracks.map(roughen) }));
}

/** The sensors' readings, had their axes been turned by `angleRad` about the phone's y. */
function withSensorsTurned({ samples, ...walk }, angleRad) {
  const turn = rotationBy([0, angleRad, 0]);
  const turned = samples.map(({ timeS, forceMps2, rateRadPerS }) => ({
    timeS,
    forceMps2: rotate(turn, forceMps2),
    rateRadPerS: rotate(turn, rateRadPerS),
  }));
  return { ...walk, samples: turned };
}

/** The same walk with the whole phone turned, camera and all. */
function withPhoneTurned(walk, angleRad) {
  const lens = lensOf(walk.frame);
  const turn = rotationBy([0, angleRad, 0]);
  const move = (seen) =>
    seen && { ...seen, ...rayToPixel(rotate(turn, pixelToRay(seen, lens)), lens) };
  return withKeyFrames(withSensorsTurned(walk, angleRad), ({ tracks, ball, cup }) => ({
    tracks: tracks.map(move),
    ball: move(ball),
    cup: move(cup),
  }));
}

function meanOf({ samples }, field) {
  return samples.reduce((sum, sample) => sum + sample[field], 0) / samples.length;
}

/** The truth lies within two of the survey's own standard deviations. */
function expectHonest(survey) {
  expect(Math.abs(meanOf(survey, 'gradeXPct') - 2)).toBeLessThan(2 * survey.doubt.sideGradePct);
  expect(Math.abs(survey.lengthM - 2)).toBeLessThan(2 * survey.doubt.lengthM);
}

let walk, clean, calibration;
beforeAll(() => {
  walk = walkWith({});
  ({ survey: clean, calibration } = outcomeOf(walk).value);
});

describe('a walk there and back', () => {
  test('measures the length to 1%', () => {
    expect(Math.abs(clean.lengthM - 2)).toBeLessThan(0.02);
  });

  test('measures both grades to 0.15%', () => {
    expect(Math.abs(meanOf(clean, 'gradeXPct') - 2)).toBeLessThan(0.15);
    expect(Math.abs(meanOf(clean, 'gradeYPct') + 1)).toBeLessThan(0.15);
  });

  test('follows a slope that changes sides', () => {
    const putt = { lengthM: 3, heightM: (x, y) => 0.02 * x * Math.cos((Math.PI * y) / 3) };
    const missesPct = surveyOf(walkWith({ putt })).samples.map(({ x, y, gradeXPct }) =>
      Math.abs(gradeXPct - 100 * gradeAt(putt, x, y).x),
    );
    expect(Math.max(...missesPct)).toBeLessThan(0.5);
  });

  test('copes with Android’s clock, no intrinsics and a stabiliser', () => {
    expectHonest(surveyOf(walkWith({ platform: 'android', hasStabiliser: true, seed: 2 })));
  });

  test('gives the same slope when frames arrive 0.2 s later', () => {
    const late = withKeyFrames(walk, ({ arrivedAtS }) => ({ arrivedAtS: arrivedAtS + 0.2 }));
    expect(meanOf(surveyOf(late), 'gradeXPct')).toBeCloseTo(meanOf(clean, 'gradeXPct'), 1);
  });

  test('calls a nearly flat putt too close to call', () => {
    const putt = { ...PUTTS.nearlyFlat, lengthM: 2 };
    expect(isTooCloseToCall(solvePutt(surveyOf(walkWith({ putt })), 10))).toBe(true);
  });

  test('reports progress that only rises, up to all of it', () => {
    const shares = [...surveyWalk(walk, null)];
    expect(shares.filter((share, index) => share < shares[index - 1] - 1e-9)).toEqual([]);
    expect(shares.at(-1)).toBe(1);
  });
});

describe('a walk round someone else’s line', () => {
  let detour;
  beforeAll(() => {
    detour = surveyOf(walkWith({ path: 'detour' }));
  });

  test('measures the putt from ball to cup', () => {
    expectHonest(detour);
  });

  test('keeps its samples out where they were taken', () => {
    const halfway = detour.samples.filter(({ y }) => Math.abs(y - 1) < 0.1);
    expect(meanOf({ samples: halfway }, 'x')).toBeGreaterThan(0.25);
  });
});

describe('the doubt grows, and still holds the truth,', () => {
  test('when the turf is lost for a second and a half', () => {
    const survey = surveyOf(walkWith({ lensCoveredS: 1.5 }));
    expect(survey.doubt.sideGradePct).toBeGreaterThan(1.5 * clean.doubt.sideGradePct);
    expectHonest(survey);
  });

  test('when the ring has to stand in for the ball and the cup', () => {
    const survey = surveyOf(withKeyFrames(walk, () => ({ ball: null, cup: null })));
    expect(survey.doubt.lengthM).toBeGreaterThan(5 * clean.doubt.lengthM);
    expectHonest(survey);
  });

  test('when the accelerometer wanders', () => {
    const samples = walk.samples.map(({ forceMps2: [x, y, z], ...sample }) => ({
      ...sample,
      forceMps2: [x + 0.06 * Math.sin(1.3 * sample.timeS), y, z],
    }));
    const survey = surveyOf({ ...walk, samples });
    expect(survey.doubt.sideGradePct).toBeGreaterThan(1.5 * clean.doubt.sideGradePct);
    expectHonest(survey);
  });

  test('when the phone is held 20° off flat', () => {
    const survey = surveyOf(withPhoneTurned(walk, 0.35));
    expect(survey.doubt.sideGradePct).toBeGreaterThan(2.5 * clean.doubt.sideGradePct);
    expectHonest(survey);
  });

  test('when blur makes the tracks rough', () => {
    const survey = surveyOf(blurred(walk));
    expect(survey.doubt.sideGradePct).toBeGreaterThan(1.5 * clean.doubt.sideGradePct);
    expectHonest(survey);
  });
});

describe('a read at the cup', () => {
  let walkOut;
  beforeAll(() => {
    walkOut = simulateWalk('walkOut', { putt: planePutt(3, -1.5) });
  });

  test('measures another putt with what the first walk learnt', () => {
    expect(Math.abs(meanOf(surveyOf(walkOut, calibration), 'gradeXPct') + 1.5)).toBeLessThan(0.25);
  });

  test('allows for a camera that sits 1° askew of the sensors', () => {
    const skewed = (anyWalk) => withSensorsTurned(anyWalk, 0.0175);
    const survey = surveyOf(skewed(walkOut), outcomeOf(skewed(walk)).value.calibration);
    expect(Math.abs(meanOf(survey, 'gradeXPct') + 1.5)).toBeLessThan(0.25);
  });

  test('measures the length to 1.5% through a stabiliser', () => {
    const stabilised = simulateWalk('walkOut', { putt: planePutt(3, 2), hasStabiliser: true });
    expect(Math.abs(surveyOf(stabilised, calibration).lengthM - 3)).toBeLessThan(0.045);
  });

  test('is refused when Mark and Hole were both tapped in full stride', () => {
    const startS = walkOut.keyFrames[0].timeS;
    const keyFrames = walkOut.keyFrames.filter(({ timeS }) => Math.abs(timeS - startS - 2.7) < 1.1);
    const inStride = { ...walkOut, keyFrames, holeIndex: keyFrames.length - 1 };
    expect(outcomeOf(inStride, calibration)).toEqual({ ok: false, problem: 'unreadable' });
  });

  test('learns nothing from a rough walk', () => {
    expect(outcomeOf(blurred(walk)).value.calibration).toBeNull();
  });

  test('has about twice the doubt', () => {
    expect(surveyOf(walkOut, calibration).doubt.sideGradePct).toBeGreaterThan(
      1.8 * clean.doubt.sideGradePct,
    );
  });

  test('is refused on a phone that has never been turned round', () => {
    expect(outcomeOf(walkOut)).toEqual({ ok: false, problem: 'notTurned' });
  });
});

test('a putt just under half a metre is refused', () => {
  expect(outcomeOf(walkWith({ putt: planePutt(0.48, 2) }))).toEqual({
    ok: false,
    problem: 'tooShort',
  });
});

test('a walk with no turf followed is refused', () => {
  expect(outcomeOf(withKeyFrames(walk, () => ({ tracks: [] })))).toEqual({
    ok: false,
    problem: 'unreadable',
  });
});

test('a walk whose gyroscope missed a large tilt is refused', () => {
  const samples = walk.samples.map((sample, index) =>
    index === 300 ? { ...sample, rateRadPerS: [30, 0, 0] } : sample,
  );
  expect(outcomeOf({ ...walk, samples })).toEqual({ ok: false, problem: 'unreadable' });
});
