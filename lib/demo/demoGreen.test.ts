import { DEMO_PUTTS, solveDemoPutt } from './demoGreen';

const EVERY_SPEED = Array.from({ length: 21 }, (_, step) => 6 + step / 2);

test.each(DEMO_PUTTS)('the demo putt $name has a line at every speed', (putt) => {
  expect(() => EVERY_SPEED.forEach((stimpFt) => solveDemoPutt(putt, stimpFt))).not.toThrow();
});

test('the double putt leans one way at the ball and the other at the cup', () => {
  const { samples } = solveDemoPutt(
    DEMO_PUTTS.find(({ name }) => name === 'Double'),
    10,
  ).survey;
  expect(samples[0].gradeXPct * samples.at(-1).gradeXPct).toBeLessThan(-1);
});
