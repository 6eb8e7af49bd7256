import fc from 'fast-check';
import { ball, box, CENTRE, ellipse, SIZE, turfWith } from '@/dev/testing/turfPicture';
import { windowAround } from '@/lib/vision/findDiscs';
import { findCups } from './findCups';

const SEARCH = {
  window: windowAround(CENTRE, SIZE),
  leastRadiusPx: 9,
  mostRadiusPx: 20,
  aspect: 0.35,
};

/** A cup 3.5 m off, seen from 24° above. Its liner starts 25 mm down the far wall, or 6 pixels. */
const hole = (x, y, grey = 35) => ellipse(x, y, 6, 15, grey);
const liner = (x, y) => ({
  grey: 225,
  covers: (...pixel) => hole(x, y).covers(...pixel) && hole(x + 6, y).covers(...pixel),
});
const flagstick = (x, y, grey) => box(0, y - 2, x + 6, y + 2, grey);
const stickShadow = (x, y) => box(x - 1, y, x + 1, SIZE, 65);

test.each([
  ['bare soil', (x, y) => [hole(x, y)]],
  ['white paint', (x, y) => [hole(x, y, 225)]],
  ['a liner', (x, y) => [liner(x, y), hole(x, y)]],
  ['a black flagstick', (x, y) => [flagstick(x, y, 20), hole(x, y)]],
  [
    'a liner, and a white flagstick with its shadow',
    (x, y) => [flagstick(x, y, 240), liner(x, y), hole(x, y), stickShadow(x, y)],
  ],
])('a cup with %s is placed and sized to about a pixel', (_, shapesAt) => {
  const nearCentre = fc.integer({ min: 500, max: 700 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(nearCentre, nearCentre, (x, y) => {
      const cups = findCups(turfWith(...shapesAt(x, y)), SEARCH);
      expect(cups).toHaveLength(1);
      expect(Math.hypot(cups[0].x - x, cups[0].y - y, cups[0].radiusYPx - 15)).toBeLessThan(1.5);
    }),
    { numRuns: 5 },
  );
});

test.each([
  ['bare turf', []],
  ['a ball', [ball(60, 60, 10)]],
  ['a flagstick with no cup', [flagstick(60, 60, 240)]],
  ["a flagstick's shadow", [stickShadow(60, 30)]],
  ["a golfer's long shadow", [box(0, 45, SIZE, 75, 65)]],
])('%s is not taken for a cup', (_, shapes) => {
  expect(findCups(turfWith(...shapes), SEARCH)).toEqual([]);
});
