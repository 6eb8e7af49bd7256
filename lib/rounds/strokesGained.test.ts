import fc from 'fast-check';
import { expectedPutts, tourOnePuttPct } from './expectedPutts';
import { formatStrokesGained, strokesGained, strokesGainedTone } from './strokesGained';

const feet = (lengthFt) => lengthFt * 0.3048;

test('a holed 3 m putt gains 0.60', () => {
  // 3 m is 9.8425 ft, between the table's 1.56 at 9 ft and 1.61 at 10 ft.
  expect(strokesGained({ startDistM: 3, leaveDistM: 0 })).toBeCloseTo(0.6021, 4);
});

test('a miss is charged with the putts expected from its leave', () => {
  expect(strokesGained({ startDistM: feet(30), leaveDistM: feet(5) })).toBeCloseTo(
    1.98 - 1 - 1.23,
    9,
  );
});

test('a holed tap-in neither gains nor loses', () => {
  expect(strokesGained({ startDistM: 0.1, leaveDistM: 0 })).toBeCloseTo(0, 9);
});

test('past the end of the table its last slope continues', () => {
  expect(expectedPutts(feet(120))).toBeCloseTo(2.4 + (2.4 - 2.21), 9);
});

test.each([
  ['tour', 1.5],
  ['scratch', 1.6],
  ['nineties', 1.75],
])('from 8 ft the %s baseline expects %s putts', (baseline, putts) => {
  expect(expectedPutts(feet(8), baseline)).toBeCloseTo(putts, 9);
});

test('a longer putt never expects fewer strokes', () => {
  const baselines = fc.constantFrom('tour', 'scratch', 'nineties');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 6000 }), baselines, (cm, baseline) => {
      const step = expectedPutts((cm + 1) / 100, baseline) - expectedPutts(cm / 100, baseline);
      expect(step).toBeGreaterThan(-1e-12);
    }),
  );
});

test('the one-putt rate bridges a row that the table lacks', () => {
  expect(tourOnePuttPct(feet(7))).toBeCloseTo((66 + 50) / 2, 9);
});

test.each([
  [0.6021, '+0.60', 'gain'],
  [-1.254, '−1.25', 'loss'],
  [-0.004, '0.00', 'text'],
  [0.004, '0.00', 'text'],
])('%s shows as %s', (sg, text, tone) => {
  expect([formatStrokesGained(sg), strokesGainedTone(sg)]).toEqual([text, tone]);
});
