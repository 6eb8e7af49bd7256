import fc from 'fast-check';
import { fitStride } from './stride';

const SPOTS = [-0.4, -0.2, 0, 0.2, 0.4].flatMap((x) =>
  [-0.5, -0.2, 0.1, 0.4].map((y) => ({ x, y })),
);
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

/** A camera 1 m above a plane looks at the same spots before and after it moves. */
function pairsOver(grade, move) {
  return SPOTS.map(({ x, y }) => {
    const z = grade.x * x + grade.y * y - 1;
    const seenFrom = ([atX, atY, atZ]) => ({
      x: (x - atX) / (atZ - z),
      y: (y - atY) / (atZ - z),
      scalePx: 250,
    });
    return { a: seenFrom([0, 0, 0]), b: seenFrom(move) };
  });
}

test('any walking move over a plane of up to 4% is recovered', () => {
  const grades = fc.record({ x: between(-0.04, 0.04), y: between(-0.04, 0.04) });
  const moves = fc.tuple(between(-0.1, 0.1), between(0.15, 0.35), between(-0.03, 0.03));
  fc.assert(
    fc.property(grades, moves, (grade, move) => {
      expect(fitStride(pairsOver(grade, move), null)).toMatchObject({
        grade: { x: expect.closeTo(grade.x, 3), y: expect.closeTo(grade.y, 3) },
        move: move.map((part) => expect.closeTo(part, 3)),
      });
    }),
  );
});

test('a track that rides along on a shoe does not tilt the plane', () => {
  const onShoe = { x: 0.3, y: -0.5, scalePx: 250 };
  const pairs = [...pairsOver({ x: 0.02, y: 0 }, [0, 0.2, 0]), { a: onShoe, b: onShoe }];
  expect(fitStride(pairs, fitStride(pairs, null)).grade.x).toBeCloseTo(0.02, 3);
});

test('a camera that stands still claims no grade', () => {
  expect(fitStride(pairsOver({ x: 0.05, y: 0 }, [0, 0, 0]), null).grade.x).toBeCloseTo(0, 6);
});
