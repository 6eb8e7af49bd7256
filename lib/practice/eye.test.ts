import fc from 'fast-check';
import { Random } from '@/dev/simulator/random';
import { guessesOf } from '@/dev/testing/smallSeason';
import { canJudge, eyeOf, judgedGuesses } from './eye';

/** Guesses at a putt that is aimed a metre right, so that each is also the percentage seen. */
const seeing = (...guessesCm) => guessesOf(...guessesCm.map((guessCm) => [guessCm, 100]));

test('four guesses are too few', () => {
  expect(eyeOf(seeing(50, 50, 50, 50))).toBeNull();
});

test('one wild guess does not move the break seen', () => {
  expect(eyeOf(seeing(70, 70, -300, 70, 70)).rightToLeft.share).toBe(0.7);
});

test('a way of breaking that was never guessed at has no figure', () => {
  expect(eyeOf(seeing(70, 70, 70, 70, 70)).leftToRight).toEqual({ guessCount: 0, share: null });
});

test.each([
  ['improving', [50, 50, 90, 90, 90]],
  ['steady', [80, 80, 82, 82, 82]],
  ['steady', [95, 55, 60, 85, 50]],
  ['slipping', [90, 90, 60, 60, 60]],
  ['slipping', [90, 90, 150, 150, 150]],
])('the eye is %s when it sees %j', (progress, guessesCm) => {
  expect(eyeOf(seeing(...guessesCm)).progress).toBe(progress);
});

test('an eye that never changes is seldom said to', () => {
  const random = new Random(1);
  const twentyGuesses = () => seeing(...Array.from({ length: 20 }, () => 70 + random.normal(25)));
  const eyes = Array.from({ length: 500 }, () => eyeOf(twentyGuesses()));
  // One in twenty each way would be 50.
  expect(eyes.filter(({ progress }) => progress !== 'steady').length).toBeLessThan(75);
});

test.each([
  [-20, 10, true],
  [-20, 10.1, false],
  [5, 1, false],
])('whether an aim of %d ± %d cm can judge a guess is %s', (aimOffsetCm, aimRangeCm, expected) => {
  expect(canJudge({ aimOffsetCm, aimRangeCm })).toBe(expected);
});

test('only the latest 40 guesses are judged', () => {
  const guesses = seeing(...Array(60).fill(30), ...Array(40).fill(90));
  expect(eyeOf(judgedGuesses(guesses)).rightToLeft).toEqual({ guessCount: 40, share: 0.9 });
});

test('mirrored guesses swap the two ways of breaking', () => {
  const row = fc.tuple(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 10, max: 200 }));
  fc.assert(
    fc.property(fc.array(row, { minLength: 5 }), (rows) => {
      const mirrored = rows.map(([guessCm, aimCm]) => [-guessCm, -aimCm]);
      expect(eyeOf(guessesOf(...mirrored)).leftToRight).toEqual(
        eyeOf(guessesOf(...rows)).rightToLeft,
      );
    }),
  );
});
