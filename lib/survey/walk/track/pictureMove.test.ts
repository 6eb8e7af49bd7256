import fc from 'fast-check';
import { fitPictureMove, movePoint } from './pictureMove';

const PICTURE = { width: 320, height: 240 };
const within = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });

test('a quarter turn takes a point right of the centre to below it', () => {
  const move = { shiftX: 0, shiftY: 0, zoom: 0, turnRad: Math.PI / 2 };
  expect(movePoint({ x: 170, y: 120 }, move, PICTURE)).toEqual({ x: 160, y: 130 });
});

test('any move is recovered from the points that it moved', () => {
  const points = [
    { x: 20, y: 30 },
    { x: 200, y: 60 },
    { x: 90, y: 210 },
  ];
  const moves = fc.record({
    shiftX: within(30),
    shiftY: within(30),
    zoom: within(0.2),
    turnRad: within(1),
  });
  fc.assert(
    fc.property(moves, (move) => {
      const hops = points.map((from) => ({ from, to: movePoint(from, move, PICTURE) }));
      expect(fitPictureMove(hops, PICTURE)).toEqual({
        shiftX: expect.closeTo(move.shiftX, 6),
        shiftY: expect.closeTo(move.shiftY, 6),
        zoom: expect.closeTo(move.zoom, 6),
        turnRad: expect.closeTo(move.turnRad, 6),
      });
    }),
  );
});
