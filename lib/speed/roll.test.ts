import { cancelSlope, judgeRoll } from './roll';

const rollOf = (stimpFt) => ({ stimpFt, rollDistM: 3, v0Mps: 1.7 });

test('readings of 8.6 and 15.3, up and down a 2% slope, are a true 11', () => {
  expect(cancelSlope(rollOf(8.6), rollOf(15.3)).value.stimpFt).toBeCloseTo(11, 1);
});

test('two rolls whose mean no green could have are refused', () => {
  expect(cancelSlope(rollOf(18), rollOf(20)).problem).toEqual({ cause: 'impossibleSpeed' });
});

test('a ball that gathers speed is refused', () => {
  expect(judgeRoll(3, -0.1).problem).toEqual({ cause: 'impossibleSpeed' });
});

test.each([
  [7.94, false],
  [7.96, true],
  [15.04, true],
  [15.06, false],
])('a roll of %s ft is judged by the tenth of a foot that is shown', (rollFt, isAccepted) => {
  expect(judgeRoll(rollFt * 0.3048, 0.5).ok).toBe(isAccepted);
});
