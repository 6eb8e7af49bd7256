import { describeBreakSeen } from './words';

test.each([
  [-15, 4, 'You saw 75% of the break.'],
  [-30, 4, 'You played 50% too much break.'],
  [6, 4, 'It breaks the other way.'],
  [-10, 15, 'Your aim is inside the read’s range.'],
  [6, 15, 'Your aim is outside the read’s range.'],
])('a guess of %d cm at an aim of −20 ± %d cm: %s', (guessOffsetCm, aimRangeCm, words) => {
  expect(describeBreakSeen(guessOffsetCm, { aimOffsetCm: -20, aimRangeCm })).toBe(words);
});
