import fc from 'fast-check';
import { noRotation, rotate } from '@/lib/maths/rotation';
import { advanceAttitude, attitudeAtRest } from './attitude';

test('the attitude at rest turns the felt force straight up, however slight the tilt', () => {
  const sideways = fc.double({ min: -9, max: 9, noNaN: true });
  fc.assert(
    fc.property(sideways, sideways, (x, y) => {
      const [east, north] = rotate(attitudeAtRest([x, y, 9]), [x, y, 9]);
      expect(Math.hypot(east, north)).toBeLessThan(1e-9);
    }),
  );
});

test("a quarter turn about z swings the phone's top edge to the left", () => {
  const turning = (timeS) => ({ timeS, rateRadPerS: [0, 0, Math.PI / 2] });
  const attitude = advanceAttitude(noRotation(), turning(0), turning(1));
  expect(rotate(attitude, [0, 1, 0])[0]).toBeCloseTo(-1, 9);
});
