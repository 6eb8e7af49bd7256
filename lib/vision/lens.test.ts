import fc from 'fast-check';
import { lensOf, pixelToRay, rayToPixel } from './lens';

const lens = { fx: 1000, fy: 1000, cx: 640, cy: 360 };

test("the first columns look toward the phone's top edge", () => {
  expect(pixelToRay({ x: 140, y: 360 }, lens)).toEqual([0, 0.5, -1]);
});

test("the first rows look toward the phone's right edge", () => {
  expect(pixelToRay({ x: 640, y: 110 }, lens)).toEqual([0.25, 0, -1]);
});

test('a ray leads back to its pixel', () => {
  fc.assert(
    fc.property(fc.nat(1279), fc.nat(719), (x, y) => {
      expect(rayToPixel(pixelToRay({ x, y }, lens), lens)).toEqual({
        x: expect.closeTo(x, 9),
        y: expect.closeTo(y, 9),
      });
    }),
  );
});

test('a ray out of the screen has no pixel', () => {
  expect(rayToPixel([0.1, 0.2, 1], lens)).toBeNull();
});

test("the phone's own lens is used where it reports one", () => {
  expect(lensOf({ width: 1280, height: 720, intrinsics: lens })).toBe(lens);
});

test("the assumed lens sees about 67° along the frame's length", () => {
  const assumed = lensOf({ width: 1280, height: 720, intrinsics: null });
  const [, halfLength] = pixelToRay({ x: 0, y: 360 }, assumed);
  expect((2 * Math.atan(halfLength) * 180) / Math.PI).toBeCloseTo(67, 0);
});
