import { createSlopeMap } from './slopeMap';

const sample = (x, y, gradeXPct, gradeYPct = 0) => ({ s: y, x, y, z: 0, gradeXPct, gradeYPct });

test('between samples the grade changes evenly', () => {
  const gradeAt = createSlopeMap([sample(0, 2, 3), sample(0, 0, 1)]);
  expect(gradeAt(0, 0.5).x).toBeCloseTo(0.015, 6);
});

test('past the last sample its grade holds', () => {
  const gradeAt = createSlopeMap([sample(0, 0, 1), sample(0, 2, 3)]);
  expect(gradeAt(0, 5).x).toBeCloseTo(0.03, 6);
});

test('two paths beside the line give the grade on the line between them', () => {
  const gradeAt = createSlopeMap([sample(-0.2, 1, 1), sample(0.6, 1.02, 3)]);
  expect(gradeAt(0, 1).x).toBeCloseTo(0.015, 6);
});

test('a sideways change of grade goes on for a metre and no farther', () => {
  const gradeAt = createSlopeMap([sample(-0.5, 1, 1), sample(0.5, 1, 2)]);
  expect(gradeAt(4, 1).x).toBeCloseTo(0.025, 6);
});

test('two paths close together are averaged, not taken for a valley', () => {
  const gradeAt = createSlopeMap([sample(-0.03, 1, 1.8), sample(0.03, 1, 2.2)]);
  expect(gradeAt(0.8, 1).x).toBeCloseTo(0.02, 6);
});

test('a line that twists makes the ground beside it climb', () => {
  // On z = 0.01·x·y, dz/dx is 0.01·y and dz/dy is 0.01·x.
  const gradeAt = createSlopeMap([sample(0, 0, 0), sample(0, 2, 2)]);
  expect(gradeAt(0.5, 1).y).toBeCloseTo(0.005, 6);
});
