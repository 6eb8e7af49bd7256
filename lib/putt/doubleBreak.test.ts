import { doubleBreakOf } from './doubleBreak';
import { solvePutt } from './solvePutt';
import { surveySurface } from './surveySurface';

const turnsOn = (surface) => doubleBreakOf(solvePutt(surveySurface(surface, 8), 10).path);

/** Rises to the right by `grade` at the ball, and falls by as much at the cup. */
const twist = (grade) => (x, y) => grade * x * (1 - y / 4);

test.each([
  [0.03, ['left', 'right']],
  [-0.03, ['right', 'left']],
])('a side slope of %d that reverses by the cup breaks %j', (grade, turns) => {
  expect(turnsOn(twist(grade))).toEqual(turns);
});

test('one steady slope is no double break', () => {
  expect(turnsOn((x) => 0.03 * x)).toBeNull();
});

test('a reversal as slight as the doubt of a survey is no double break', () => {
  expect(turnsOn(twist(0.003))).toBeNull();
});

test('a tier on one steady side slope is no double break', () => {
  expect(turnsOn((x, y) => 0.01 * x - 0.25 * Math.tanh((y - 6) / 0.6))).toBeNull();
});
