import fc from 'fast-check';
import { scriptRoll, slowingOn } from '@/dev/testing/scriptedRoll';
import { cancelSlope } from './roll';
import { RollCapture } from './RollCapture';

const NO_TURF = { turf: { pairs: [], isNewAnchor: true } };

/** `spoil` replaces parts of the findings, by the time since the release. */
function watch(options, spoil = (_sinceS) => ({}), capture = new RollCapture()) {
  for (const { sample, report } of scriptRoll(options)) {
    capture.addSample(sample);
    capture.addReport({ ...report, findings: { ...report.findings, ...spoil(sample.timeS) } });
  }
  return capture;
}

const measure = (options, spoil) => watch(options, spoil).outcome.value;
const causeOf = (options, spoil) => watch(options, spoil).outcome.problem.cause;
const outAndBack = (grade, options) =>
  cancelSlope(measure({ ...options, grade }), measure({ ...options, grade: -grade })).value;

describe('a good roll', () => {
  test('gives the speed of any level green, from any length of roll', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(between(6, 16), between(2.5, 4.5), (stimpFt, distanceM) => {
        const roll = measure({ distanceM, slowingMps2: slowingOn(stimpFt) });
        expect(roll.stimpFt).toBeCloseTo(stimpFt, 1);
        expect(roll.rollDistM).toBeCloseTo(distanceM, 1);
      }),
      { numRuns: 8 },
    );
  });

  test('has a 2% slope cancelled by the roll back', () => {
    expect(outAndBack(0.02).stimpFt).toBeCloseTo(11, 1);
  });

  test('needs no word from the phone on its lens, even one 15% longer than usual', () => {
    const { stimpFt } = outAndBack(0.01, { hasIntrinsics: false, focalLengthPx: 1100 });
    expect(Math.abs(stimpFt - 11)).toBeLessThan(0.2);
  });

  test('is not bent by a swaying hand', () => {
    const pitchRadAt = (sinceS) => 0.5 + 0.04 * Math.sin(2 * sinceS);
    expect(measure({ pitchRadAt }).stimpFt).toBeCloseTo(11, 1);
  });

  test('can be filmed from a phone propped on the grass', () => {
    expect(outAndBack(0.01, { heightM: 0.12, pitchRadAt: () => -0.1 }).stimpFt).toBeCloseTo(11, 1);
  });

  test('reads the same at 60 frames a second', () => {
    expect(measure({ framesPerS: 60 }).stimpFt).toBeCloseTo(11, 1);
  });

  test('reads the same with a third of its frames dropped', () => {
    const capture = new RollCapture();
    for (const { sample, report } of scriptRoll().filter(
      (_, index) => Math.sin(index ** 2) < 0.5,
    )) {
      capture.addSample(sample);
      capture.addReport(report);
    }
    expect(capture.outcome.value.stimpFt).toBeCloseTo(11, 1);
  });

  test('is measured from its true start when its first 0.3 s is hidden', () => {
    const ballsAt = (sinceS, aheadM) =>
      sinceS > 0 && sinceS < 0.3 ? [] : [{ id: sinceS > 0 ? 1 : 0, aheadM }];
    expect(measure({ ballsAt })).toMatchObject({
      stimpFt: expect.closeTo(11, 1),
      rollDistM: expect.closeTo(3.4, 1),
    });
  });

  test('leaves out the swing of the hand that rolls it', () => {
    const inHand = (sinceS) => ({ aheadM: 0.5 * Math.sin(3.6 * sinceS), upM: sinceS ** 2 });
    const ballsAt = (sinceS, aheadM) =>
      sinceS < -0.4 ? [] : [{ id: 0, ...(sinceS < 0 ? inHand(sinceS) : { aheadM }) }];
    const roll = measure({ ballsAt });
    expect(Math.abs(roll.stimpFt - 11)).toBeLessThan(0.1);
    expect(Math.abs(roll.rollDistM - 3.4)).toBeLessThan(0.15);
  });

  test('is the ball that moves, though another lies nearer', () => {
    const ballsAt = (_, aheadM) => [
      { id: 0, aheadM: -0.1, rightM: 0.2 },
      { id: 1, aheadM },
    ];
    expect(measure({ ballsAt }).stimpFt).toBeCloseTo(11, 1);
  });

  test('may pass a finger’s width from another ball', () => {
    const ballsAt = (_, aheadM) => [
      { id: 0, aheadM },
      { id: 1, aheadM: 2, rightM: 0.06 },
    ];
    expect(watch({ ballsAt }).outcome.ok).toBe(true);
  });

  test('is measured within a second of stopping', () => {
    // Slowing at 0.5 m/s², 4 m takes 4 s.
    expect(watch({ distanceM: 4, slowingMps2: 0.5, durationS: 5 }).outcome.ok).toBe(true);
  });
});

describe('before the roll', () => {
  test('a resting ball is locked on', () => {
    expect(watch({ durationS: 0 })).toMatchObject({ stage: 'ready', track: [expect.anything()] });
  });

  test('nudging the ball into place starts nothing', () => {
    expect(watch({ distanceM: 0.3 })).toMatchObject({ stage: 'ready', outcome: null });
  });

  test('dropping the ball into place is no short roll', () => {
    const ballsAt = (_, aheadM) => [{ id: 0, aheadM, upM: Math.max(0, 0.5 - 2 * aheadM) }];
    expect(watch({ ballsAt, distanceM: 0.7 })).toMatchObject({ stage: 'ready', outcome: null });
  });

  test('a glint that hops to a farther tuft starts nothing', () => {
    const ballsAt = (sinceS) => (sinceS < 0.3 ? [{ id: 0, aheadM: sinceS < 0 ? 0 : 0.8 }] : []);
    expect(watch({ ballsAt })).toMatchObject({ stage: 'looking', outcome: null });
  });

  test('someone else’s putt across the green starts nothing', () => {
    const ballsAt = (_, aheadM) => [{ id: 0, aheadM: aheadM + 3 }];
    expect(watch({ ballsAt })).toMatchObject({ stage: 'looking', outcome: null });
  });
});

describe('a refusal names its cause when', () => {
  const EMPTY_WAIT = { ballsAt: () => [], durationS: 21, framesPerS: 3 };

  test('the ball goes 18 ft', () => {
    expect(watch({ distanceM: 5.5 }).outcome.problem).toEqual({
      cause: 'tooLong',
      rollDistM: expect.closeTo(5.5, 1),
    });
  });

  test('the ball leaves the view', () => {
    const ballsAt = (_, aheadM) => (aheadM < 2.3 ? [{ id: 0, aheadM, rightM: aheadM / 2 }] : []);
    expect(causeOf({ ballsAt })).toBe('leftView');
  });

  test('the ball is hidden for good', () => {
    expect(causeOf({}, (sinceS) => (sinceS > 1.5 ? { balls: [] } : {}))).toBe('lostSight');
  });

  test('the ball hits another', () => {
    const ballsAt = (_, aheadM) => [
      { id: 0, aheadM: Math.min(aheadM, 2.8) },
      { id: 1, aheadM: Math.max(aheadM, 2.8) + 0.043 },
    ];
    expect(causeOf({ ballsAt })).toBe('hitBall');
  });

  test('the ball hits another and the two are mistaken for each other', () => {
    const ballsAt = (_, aheadM) => [
      { id: aheadM < 2.8 ? 0 : 1, aheadM: Math.min(aheadM, 2.8) },
      { id: aheadM < 2.8 ? 1 : 0, aheadM: Math.max(aheadM, 2.8) + 0.043 },
    ];
    expect(causeOf({ ballsAt })).toBe('hitBall');
  });

  test('the phone loses the turf during the roll', () => {
    expect(causeOf({}, (sinceS) => (sinceS > 1.5 ? NO_TURF : {}))).toBe('phoneMoved');
  });

  test('the phone never settles', () => {
    expect(causeOf({ ...EMPTY_WAIT, pitchRadAt: (sinceS) => sinceS }, () => NO_TURF)).toBe(
      'phoneMoved',
    );
  });

  test('a still phone sees no turf', () => {
    expect(causeOf(EMPTY_WAIT, () => NO_TURF)).toBe('noTurf');
  });

  test('no ball turns up', () => {
    expect(causeOf(EMPTY_WAIT)).toBe('noBall');
  });

  test('the ball stops as if in the rough', () => {
    expect(causeOf({ distanceM: 4.4, slowingMps2: slowingOn(3) })).toBe('impossibleSpeed');
  });
});
