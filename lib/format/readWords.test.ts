import {
  aimHeadline,
  aimRangeWords,
  overrunWarning,
  playsAsWords,
  readSentence,
} from './readWords';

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
};
const doubtful = { aimOffsetCm: 2, aimRangeCm: 5, breakDir: 'left' };

test('the headline names the side to aim at', () => {
  expect(aimHeadline(solution, 'ft')).toBe('11 in left');
});

test('a range that covers both sides names neither', () => {
  expect(aimHeadline(doubtful, 'm')).toBe('Too close to call');
});

test('a range that covers both sides gives each end its side', () => {
  expect(aimRangeWords(doubtful, 'm')).toBe('Between 3 cm left and 7 cm right');
});

test('a stroke of under 10 cm is given in words', () => {
  expect(playsAsWords(0.09, 'm')).toBe('Just start it');
});

test('a putt that cannot stop within 45 cm says how far it runs', () => {
  expect(overrunWarning({ overrunM: 1.2 }, 'm')).toContain('runs 1.2 m past');
});

test('a screen reader hears the whole read in one sentence, with its units spelt out', () => {
  expect(readSentence(solution, 'm')).toBe(
    'Aim 29 centimetres left, between 25 centimetres and 33 centimetres from the cup’s centre; ' +
      'the putt is 3 metres and uphill; it breaks 29 centimetres to the right; ' +
      'it plays as 3.9 metres at green speed 10.',
  );
});
