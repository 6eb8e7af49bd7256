import fc from 'fast-check';
import { createReducedLuma, reduceAround, toFramePx } from './reduceLuma';

/** Brightness is the column, modulo 250. Padding is white, so that reading it would show. */
function ramp(width: number, height: number, bytesPerRow = width) {
  const pixels = new Uint8Array(bytesPerRow * height).fill(255);
  const row = Uint8Array.from({ length: width }, (_, column) => column % 250);
  for (let y = 0; y < height; y++) pixels.set(row, y * bytesPerRow);
  return { pixels, width, height, bytesPerRow };
}

function reduce(frame: ReturnType<typeof ramp>, centre = { x: 0, y: 0 }, reachPx = 40) {
  const reduced = { ...createReducedLuma(frame), frame };
  reduceAround(reduced, centre, reachPx);
  return reduced;
}

test.each([
  [320, 240, 320, 240],
  [640, 480, 320, 240],
  [1280, 720, 426, 240],
  [1920, 1080, 384, 216],
])('a %i × %i frame is reduced to %i × %i', (width, height, reducedWidth, reducedHeight) => {
  expect(createReducedLuma({ width, height })).toMatchObject({
    width: reducedWidth,
    height: reducedHeight,
  });
});

test.each([
  [320, 240],
  [640, 480],
  [1280, 720],
  [1280, 960],
  [1920, 1080],
])('a pixel reduced from %i × %i shows the place that it maps back to', (width, height) => {
  const reduced = reduce(ramp(width, height));
  expect(Math.abs(reduced.pixels[30] - toFramePx(30, reduced))).toBeLessThanOrEqual(0.5);
});

test('padding at the end of each row changes nothing', () => {
  const corner = { x: 319, y: 239 };
  const padded = reduce(ramp(640, 480, 704), corner);
  expect(Buffer.compare(padded.pixels, reduce(ramp(640, 480), corner).pixels)).toBe(0);
});

test.each([640, 641])('every pixel within reach is filled, at %i bytes a row', (bytesPerRow) => {
  const { pixels } = reduce(ramp(640, 480, bytesPerRow), { x: 21, y: 10 }, 2);
  const columns19To23 = (row) => [...pixels.slice(320 * row + 19, 320 * row + 24)];
  expect([8, 12].map(columns19To23)).toEqual(Array(2).fill([39, 41, 43, 45, 47]));
});

test.each([640, 641])('halving gives the mean of each block, at %i bytes a row', (bytesPerRow) => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 8, maxLength: 8 }), ([a, b, c, d, e, f, g, h]) => {
      const frame = ramp(640, 480, bytesPerRow);
      frame.pixels.set([a, b, c, d]);
      frame.pixels.set([e, f, g, h], bytesPerRow);
      const means = [(a + b + e + f) / 4, (c + d + g + h) / 4];
      expect([...reduce(frame).pixels.slice(0, 2)]).toEqual(means.map(Math.round));
    }),
    { numRuns: 20 },
  );
});
