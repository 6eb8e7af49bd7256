import fc from 'fast-check';
import { DEMO_PUTTS, solveDemoPutt } from '@/lib/demo/demoGreen';
import { solvePutt } from '@/lib/putt/solvePutt';
import { surveySurface } from '@/lib/putt/surveySurface';
import { rollGuess } from './rollGuess';
import { describeFinish } from './words';

function planePutt(sideGradePct, lengthM = 3, stimpFt = 10) {
  const survey = surveySurface((x) => (sideGradePct / 100) * x, lengthM);
  return { survey, solution: solvePutt(survey, stimpFt) };
}

test('on the flat, a miss runs straight on to the read’s pace', () => {
  // It rolls 3.375 m along a line that is 40 cm aside at 3 m.
  expect(describeFinish(rollGuess(planePutt(0), -40), 3, 'm')).toContain(
    '45 cm left and 35 cm past',
  );
});

test.each([
  [3, true],
  [5, false],
])('on the flat, whether an aim of %d cm drops is %s', (aimCm, isHoled) => {
  expect(rollGuess(planePutt(0), aimCm).isHoled).toBe(isHoled);
});

test('too little break finishes on the low side', () => {
  expect(rollGuess(planePutt(2), 10).path.at(-1).x).toBeLessThan(-0.18);
});

test('a holed ball’s path ends in the cup', () => {
  expect(rollGuess(planePutt(2), 28).path.at(-1)).toEqual({ x: 0, y: 3 });
});

test('the read’s own aim drops on any plane', () => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(between(-4, 4), between(1, 30), between(6, 14), (gradePct, lengthM, stimpFt) => {
      const putt = planePutt(gradePct, lengthM, stimpFt);
      return rollGuess(putt, putt.solution.aimOffsetCm).isHoled;
    }),
    { numRuns: 20 },
  );
});

test.each(DEMO_PUTTS)('the read’s own aim drops on the fastest demo green: $name', (demoPutt) => {
  const putt = solveDemoPutt(demoPutt, 16);
  expect(rollGuess(putt, putt.solution.aimOffsetCm).isHoled).toBe(true);
});
