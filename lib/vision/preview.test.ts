import fc from 'fast-check';
import { frameToView, viewToFrame } from './preview';

const frame = { width: 1280, height: 720 };
const firstCorner = { x: -0.5, y: -0.5 };

test("the frame's first corner is at the view's top right", () => {
  expect(frameToView(firstCorner, frame, { width: 360, height: 640 })).toEqual({ x: 360, y: 0 });
});

test('a narrow view crops the sides equally', () => {
  expect(frameToView(firstCorner, frame, { width: 300, height: 640 })).toEqual({ x: 330, y: 0 });
});

test('a short view crops the top and bottom equally', () => {
  expect(frameToView(firstCorner, frame, { width: 360, height: 440 })).toEqual({ x: 360, y: -100 });
});

test('a point of the view leads back to its pixel', () => {
  const side = fc.integer({ min: 200, max: 1000 });
  fc.assert(
    fc.property(fc.nat(1279), fc.nat(719), side, side, (x, y, width, height) => {
      const view = { width, height };
      expect(viewToFrame(frameToView({ x, y }, frame, view), frame, view)).toEqual({
        x: expect.closeTo(x, 9),
        y: expect.closeTo(y, 9),
      });
    }),
  );
});
