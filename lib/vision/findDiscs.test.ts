import fc from 'fast-check';
import { findDiscs, windowAround } from './findDiscs';

const SIZE = 120;
const PADDING = 8;
const CENTRE = { x: 60, y: 60 };
const SUBPIXELS = [-0.375, -0.125, 0.125, 0.375];
const GRAIN = fc.sample(fc.noBias(fc.integer({ min: -8, max: 8 })), SIZE * SIZE);

const ellipse = (x, y, radiusX, radiusY, grey) => ({
  grey,
  covers: (px, py) => Math.hypot((px - x) / radiusX, (py - y) / radiusY) < 1,
});
const ball = (x, y, radius, grey = 230) => ellipse(x, y, radius, radius, grey);
const box = (left, top, right, bottom, grey) => ({
  grey,
  covers: (x, y) => x > left && x < right && y > top && y < bottom,
});

function turfWith(...shapes) {
  const bytesPerRow = SIZE + PADDING;
  const pixels = new Uint8Array(bytesPerRow * SIZE);
  for (let y = 0; y < SIZE; y++) {
    for (let x = 0; x < SIZE; x++) {
      let sum = 0;
      for (const dx of SUBPIXELS) {
        for (const dy of SUBPIXELS) {
          const shape = shapes.find(({ covers }) => covers(x + dx, y + dy));
          sum += shape?.grey ?? 110 + GRAIN[y * SIZE + x];
        }
      }
      pixels[y * bytesPerRow + x] = sum / SUBPIXELS.length ** 2;
    }
  }
  return { pixels, width: SIZE, height: SIZE, bytesPerRow };
}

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
