import { planePutt, PUTTS } from '@/dev/simulator/green';
import { solvePutt } from '@/lib/putt/solvePutt';
import { surveySurface } from '@/lib/putt/surveySurface';
import { planGround } from './groundPlan';

function planOf({ heightM, lengthM }) {
  const survey = surveySurface(heightM, lengthM);
  return planGround({ survey, solution: solvePutt(survey, 10) });
}

test('the line lies on the turf all the way up a tier', () => {
  const gapsM = planOf(PUTTS.tier).path.map(([x, y, z]) => Math.abs(z - PUTTS.tier.heightM(x, y)));
  expect(Math.max(...gapsM)).toBeLessThan(0.002);
});

test('an arrow points left on a green that falls to the left', () => {
  const [[tail, tip]] = planOf(planePutt(3, 2)).arrows;
  expect(tip[0]).toBeLessThan(tail[0]);
});

test('a level green has no arrows', () => {
  expect(planOf(PUTTS.nearlyFlat).arrows).toEqual([]);
});
