import fc from 'fast-check';
import { applyHomography, fitHomography, invertHomography } from './homography';

const FOCAL_PX = 1000;
const GRID = [-500, -300, -100, 100, 300, 500].flatMap((x) =>
  [-270, -90, 90, 270].map((y) => ({ x, y })),
);

/** Where a pinhole camera sees a point after tilting. */
function afterTilt({ x, y }, tiltRad) {
  const depth = FOCAL_PX * Math.cos(tiltRad) - x * Math.sin(tiltRad);
  const along = FOCAL_PX * Math.sin(tiltRad) + x * Math.cos(tiltRad);
  return { x: (FOCAL_PX * along) / depth, y: (FOCAL_PX * y) / depth };
}

const pairsAfterTilt = (tiltRad) => GRID.map((from) => ({ from, to: afterTilt(from, tiltRad) }));
const gapPx = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const PROBE = { x: 420, y: -35 };

test('a fit carries other points as a tilt of up to 10° does', () => {
  fc.assert(
    fc.property(fc.double({ min: -0.17, max: 0.17, noNaN: true }), (tiltRad) => {
      const carried = applyHomography(fitHomography(pairsAfterTilt(tiltRad)), PROBE);
      expect(gapPx(carried, afterTilt(PROBE, tiltRad))).toBeLessThan(0.05);
    }),
    { numRuns: 25 },
  );
});

test('a quarter of the pairs may be wrong', () => {
  const pairs = pairsAfterTilt(0.05).map(({ from, to }, index) => ({
    from,
    to: index % 4 === 1 ? { x: to.x + 9 + index, y: to.y - 14 } : to,
  }));
  const carried = applyHomography(fitHomography(pairs), PROBE);
  expect(gapPx(carried, afterTilt(PROBE, 0.05))).toBeLessThan(0.1);
});

test('the inverse carries a point back', () => {
  const inverse = invertHomography(fitHomography(pairsAfterTilt(0.1)));
  expect(gapPx(applyHomography(inverse, afterTilt(PROBE, 0.1)), PROBE)).toBeLessThan(0.05);
});

test('pairs that disagree give no homography', () => {
  const scrambled = GRID.map((from, index) => ({
    from,
    to: { x: from.x + 30 * Math.sin(index ** 2), y: from.y + 30 * Math.cos(index ** 3) },
  }));
  expect(fitHomography(scrambled)).toBeNull();
});
