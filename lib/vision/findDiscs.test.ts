import fc from 'fast-check';
import { ball, box, CENTRE, ellipse, SIZE, turfWith } from '@/dev/testing/turfPicture';
import { findDiscs, windowAround } from './findDiscs';

const search = (changes = {}) => ({
  window: windowAround(CENTRE, SIZE),
  shade: 'lighter',
  leastRadiusPx: 4,
  mostRadiusPx: 16,
  aspect: 1,
  ...changes,
});

test('a ball of any size in range is measured to a fifth of a pixel', () => {
  const between = (min, max) => fc.integer({ min: 100 * min, max: 100 * max }).map((n) => n / 100);
  fc.assert(
    fc.property(between(45, 75), between(45, 75), between(5, 15), (x, y, radius) => {
      const [disc] = findDiscs(turfWith(ball(x, y, radius)), search());
      expect(Math.hypot(disc.x - x, disc.y - y)).toBeLessThan(0.2);
      expect(Math.abs(disc.radiusYPx - radius)).toBeLessThan(0.2);
    }),
    { numRuns: 12 },
  );
});

test('bare turf holds no disc', () => {
  expect(findDiscs(turfWith(), search())).toEqual([]);
});

test('a cup seen from behind is found as a flat dark ellipse', () => {
  const image = turfWith(ellipse(58.3, 61.6, 3, 12, 30));
  const [cup] = findDiscs(image, search({ shade: 'darker', aspect: 0.3 }));
  expect(Math.hypot(cup.x - 58.3, cup.y - 61.6)).toBeLessThan(0.3);
});

test('a cup is not taken for a ball', () => {
  expect(findDiscs(turfWith(ball(60, 60, 10, 30)), search())).toEqual([]);
});

test('a white shoe is not taken for a ball', () => {
  expect(findDiscs(turfWith(ellipse(60, 60, 36, 11, 230)), search())).toEqual([]);
});

test('a putter behind the ball does not move its centre', () => {
  const [disc] = findDiscs(turfWith(ball(60, 60, 10), box(69, 35, 80, 85, 200)), search());
  expect(Math.hypot(disc.x - 60, disc.y - 60)).toBeLessThan(0.3);
});

test('a ball outside the window is left out', () => {
  const window = windowAround({ x: 40, y: 40 }, 10);
  const discs = findDiscs(turfWith(ball(40, 40, 6), ball(80, 80, 6)), search({ window }));
  expect(discs.map(({ x }) => Math.round(x))).toEqual([40]);
});

test('the clearest disc comes first', () => {
  const discs = findDiscs(turfWith(ball(40, 40, 6, 150), ball(80, 80, 6, 230)), search());
  expect(discs.map(({ x }) => Math.round(x))).toEqual([80, 40]);
});
