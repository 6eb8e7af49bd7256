import fc from 'fast-check';
import { createTurfAnchor, matchTurf } from './turfAnchor';

const [WIDTH, HEIGHT, LAWN_WIDTH] = [240, 160, 600];
const NOISE = fc.sample(fc.noBias(fc.integer({ min: 0, max: 50 })), 10_007);
const noiseAt = (index) => NOISE[index % NOISE.length];
const LAWN = Uint8Array.from({ length: LAWN_WIDTH * HEIGHT }, (_, at) =>
  [0, 1, LAWN_WIDTH, LAWN_WIDTH + 1].reduce((sum, step) => sum + noiseAt(at + step), 20),
);

/** The matches for frames that look at a wide lawn from these columns. Null is a blank frame. */
function pan(columns) {
  const anchor = createTurfAnchor();
  return columns.map((column, index) =>
    matchTurf(anchor, {
      pixels: column === null ? new Uint8Array(LAWN.length) : LAWN.subarray(column),
      width: WIDTH,
      height: HEIGHT,
      bytesPerRow: LAWN_WIDTH,
      timeS: index / 30,
      intrinsics: null,
    }),
  );
}

const shiftsOf = ({ pairs }) => [
  ...new Set(pairs.map(({ from, to }) => Math.round(to.x - from.x))),
];

test('pairs run from the first frame, however the phone wandered since', () => {
  expect(shiftsOf(pan([20, 23, 30, 34, 31, 27]).at(-1))).toEqual([-7]);
});

test('the same turf is found again after a blank frame', () => {
  expect(shiftsOf(pan([20, 21, null, 25]).at(-1))).toEqual([-5]);
});

test('a long pan takes new anchors and never loses the turf', () => {
  const later = pan(Array.from({ length: 40 }, (_, index) => 8 * index)).slice(1);
  expect(later.some(({ isNewAnchor }) => isNewAnchor)).toBe(true);
  expect(later.every(({ pairs }) => pairs.length >= 7)).toBe(true);
});

test('after a jump to other turf, it starts again from there', () => {
  expect(shiftsOf(pan([0, ...Array(12).fill(300), 302]).at(-1))).toEqual([-2]);
});
