import { LeastSquares } from './leastSquares';

test('recovers the line through exact points', () => {
  const fit = new LeastSquares(2);
  [0, 1, 2, 5].forEach((x) => fit.addEquation([1, x], 3 - 2 * x));
  expect(fit.solve()).toEqual([expect.closeTo(3, 9), expect.closeTo(-2, 9)]);
});

test('a held value and an equation share the answer by their weights', () => {
  const fit = new LeastSquares(1);
  fit.addEquation([1], 10, 3);
  fit.holdNear(0, 2, 1);
  expect(fit.solve()).toEqual([8]);
});

test('has no answer while an unknown is free', () => {
  const fit = new LeastSquares(2);
  fit.addEquation([1, 0], 4);
  expect(fit.solve()).toBeNull();
});

test('lines with their own heights share one slope', () => {
  const shared = new LeastSquares(1);
  for (const { height, slope } of [
    { height: 10, slope: 1 },
    { height: -4, slope: 3 },
  ]) {
    const line = new LeastSquares(2);
    [1, 2, 3].forEach((x) => line.addEquation([1, x], height + slope * x));
    shared.absorb(line);
  }
  expect(shared.solve()).toEqual([expect.closeTo(2, 9)]);
});

test('the mean of four readings has half the spread of one', () => {
  const fit = new LeastSquares(1);
  for (const reading of [1, 2, 3, 4]) fit.addEquation([1], reading, 1 / 0.3 ** 2);
  expect(fit.spreadOf(0)).toBeCloseTo(0.15, 9);
});
