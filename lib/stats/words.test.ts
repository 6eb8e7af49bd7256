import { LINE_MISSES } from './missPattern';
import { describeMisses, describeTrend, describeWeakness } from './words';

const SHORT_AND_LOW = { short: 9, long: 0, low: 18, high: 2 };

test('the trend compares its later rounds with its earlier ones', () => {
  const trend = [-4, -2, -1, 0, 4].map((sg) => ({ sg, sgPerRound: sg, holeCount: 18 }));
  expect(describeTrend(trend)).toContain('last 3 rounds average +1.00, against −3.00 for the 2');
});

test('a habit comes with its share and its cure', () => {
  expect(describeMisses(SHORT_AND_LOW, LINE_MISSES)).toBe(
    '90% of these misses were on the low side. Play more break.',
  );
});

test('a weakness says how its putts miss', () => {
  expect(describeWeakness({ sgPerRound: -1.5, misses: SHORT_AND_LOW })).toBe(
    'Costs 1.50 strokes a round. You tend to miss these short and on the low side.',
  );
});

test('a band that gains is only called the lowest of those judged', () => {
  expect(describeWeakness({ sgPerRound: 0.25, misses: SHORT_AND_LOW })).toContain(
    'Still gains 0.25 strokes a round, the lowest rate of any distance or slope with 5 putts.',
  );
});
