import fc from 'fast-check';
import { measureLeg } from './leg';

const CARRY_S = 4;

/** A flat phone that slides by `x` and `y` under one full sine of acceleration, between two 1 s rests. */
function slide({ x, y, forceOffset = 0, rateBias = 0 }) {
  const samples = Array.from({ length: 100 * (CARRY_S + 2) }, (_, index) => {
    const share = (index / 100 - 1) / CARRY_S;
    const isCarried = share > 0 && share < 1;
    const perMetre = isCarried ? ((2 * Math.PI) / CARRY_S ** 2) * Math.sin(2 * Math.PI * share) : 0;
    return {
      timeS: index / 100,
      forceMps2: [x * perMetre + forceOffset, y * perMetre - forceOffset, 9.81],
      rateRadPerS: [rateBias, -rateBias, 0],
    };
  });
  return {
    restBefore: samples.slice(0, 100),
    carried: samples.slice(100, -100),
    restAfter: samples.slice(-100),
  };
}

const missM = ({ moveM }, x, y) => Math.hypot(moveM.x - x, moveM.y - y);

test('a slide in any direction is measured to a centimetre', () => {
  const metres = fc.double({ min: -5, max: 5, noNaN: true });
  fc.assert(
    fc.property(metres, metres, (x, y) => missM(measureLeg(slide({ x, y })), x, y) < 0.01),
    { numRuns: 20 },
  );
});

test('an accelerometer’s offset does not add to the move', () => {
  expect(missM(measureLeg(slide({ x: 0, y: 3, forceOffset: 0.15 })), 0, 3)).toBeLessThan(0.01);
});

test('a gyroscope’s bias of half a degree a second does not add to the move', () => {
  expect(missM(measureLeg(slide({ x: 0, y: 3, rateBias: 0.009 })), 0, 3)).toBeLessThan(0.02);
});

test('a leg with no rest to start from is not measured', () => {
  expect(measureLeg({ ...slide({ x: 0, y: 3 }), restBefore: [] })).toBeNull();
});
