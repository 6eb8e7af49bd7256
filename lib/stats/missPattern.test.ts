import { habitOf, missPatternOf, PACE_MISSES } from './missPattern';

test.each([
  ['left', 'left', { low: 1, high: 0 }],
  ['right', 'right', { low: 1, high: 0 }],
  ['left', 'right', { low: 0, high: 1 }],
  ['right', 'left', { low: 0, high: 1 }],
  ['left', 'straight', { low: 0, high: 0 }],
  ['left', null, { low: 0, high: 0 }],
])('a miss to the %s of a putt whose break is %s counts %o', (outcome, breakDir, sides) => {
  expect(missPatternOf([{ outcome, breakDir }])).toMatchObject(sides);
});

test('60 short to 40 long could be chance', () => {
  expect(habitOf({ short: 60, long: 40 }, PACE_MISSES)).toBeNull();
});

test('39 short to 61 long is a habit', () => {
  expect(habitOf({ short: 39, long: 61 }, PACE_MISSES)).toBe('long');
});
