import {
  aimHeadline,
  aimRangeWords,
  breakWords,
  overrunWarning,
  paceWords,
  playsAsWords,
  readSentence,
  riseWords,
} from './readWords';

const pathThrough = (...asidesM) => asidesM.map((x, y) => ({ x, y }));

const solution = {
  aimOffsetCm: -28.6,
  aimRangeCm: 4,
  breakCm: 28.5,
  breakDir: 'right',
  lengthM: 3,
  playsAsM: 3.86,
  riseM: 0.06,
  overrunM: 0.375,
  stimpFt: 10,
  path: pathThrough(0, -0.08, -0.09, 0),
};
const doubtful = { aimOffsetCm: 2, aimRangeCm: 5, breakDir: 'left' };

test('the headline names the side to aim at', () => {
  expect(aimHeadline(solution, 'ft')).toBe('11 in left');
});

test('both ends of a range are in the unit of its aim', () => {
  expect(aimRangeWords({ aimOffsetCm: 90, aimRangeCm: 20 }, 'm')).toContain('70 cm and 110 cm');
});

test('a range that covers both sides names neither', () => {
  expect(aimHeadline(doubtful, 'm')).toBe('Too close to call');
});

test('a range that covers both sides gives each end its side', () => {
  expect(aimRangeWords(doubtful, 'm')).toContain('Between 3 cm left and 7 cm right');
});

test('a range that covers both sides still gives a point to putt at', () => {
  expect(aimRangeWords(doubtful, 'm')).toContain('most likely 2 cm right');
});

test('a range that covers both sides but never leaves the cup is aimed inside it', () => {
  expect(aimRangeWords({ ...doubtful, aimRangeCm: 3 }, 'm')).toMatch(/^Inside the cup/);
});

describe('an aim under 1 cm with a wider range', () => {
  const flat = { aimOffsetCm: 0.3, aimRangeCm: 4, breakDir: 'straight', path: pathThrough(0, 0) };

  test('is too close to call', () => {
    expect(aimHeadline(flat, 'm')).toBe('Too close to call');
  });

  test('is most likely straight', () => {
    expect(aimRangeWords(flat, 'm')).toMatch(/most likely straight$/);
  });

  test('may break either way', () => {
    expect(breakWords(flat)).toBe('may break either way');
  });
});

test('a double breaker names both turns in order', () => {
  const path = pathThrough(0, 0.05, -0.1, 0);
  expect(breakWords({ ...solution, path })).toBe('breaks left, then right');
});

test('a level putt is given no rise or fall', () => {
  expect(riseWords({ ...solution, riseM: -0.002 }, 'm')).toBe('ball to cup');
});

test('a stroke of under 10 cm is given in words', () => {
  expect(playsAsWords(0.09, 'm')).toBe('Just start it');
});

test('a stroke given in words is not said to play as them', () => {
  expect(paceWords({ lengthM: 1.2, playsAsM: 0 }, 'm')).toBe('1.2 m: just start it');
});

test('a putt that cannot stop within 45 cm says how far it runs', () => {
  expect(overrunWarning({ overrunM: 1.2 }, 'm')).toContain('runs 1.2 m past');
});

test('a screen reader hears the whole read in one sentence, with its units spelt out', () => {
  expect(readSentence(solution, 'm')).toBe(
    'Aim 29 centimetres left, between 25 centimetres and 33 centimetres from the cup’s centre; ' +
      'the putt is 3 metres and uphill; it breaks right, with 29 centimetres of break; ' +
      'it plays as 3.9 metres at green speed 10.',
  );
});
