import { newCard, playedCard } from '@/dev/testing/scorecards';
import { makeRatesByDistance } from '@/lib/stats/makeRates';
import { endHole, logOutcome } from './play';
import { bestPutt, roundTotals } from './totals';

const feet = (...lengthsFt) => lengthsFt.map((lengthFt) => lengthFt * 0.3048);

test('a round adds up its holes, putts, three-putts and strokes gained', () => {
  const card = playedCard([feet(10, 0), feet(20, 2, 0), feet(60, 8, 4, 1, 0)]);
  expect(roundTotals(card)).toEqual({
    holeCount: 3,
    puttCount: 7,
    threePuttCount: 1,
    sg: expect.closeTo(1.61 + 1.87 + 2.21 - 7, 9),
  });
});

test('a chip-in is a hole played without a putt', () => {
  expect(roundTotals(endHole(newCard(), 'chipIn'))).toMatchObject({
    holeCount: 1,
    puttCount: 0,
    sg: 0,
  });
});

test('picking up does not hide a poor lag', () => {
  const card = endHole(playedCard([feet(30, 10)]), 'pickUp');
  expect(roundTotals(card).sg).toBeCloseTo(1.98 - 1 - 1.61, 9);
});

describe('a given putt', () => {
  const card = logOutcome(playedCard([feet(10, 3)]), 'given', 'gimme');

  test('counts a stroke', () => {
    expect(roundTotals(card)).toMatchObject({ puttCount: 2, sg: expect.closeTo(1.61 - 2, 9) });
  });

  test('stays out of the makes', () => {
    expect(makeRatesByDistance(card.putts).map(({ struckCount }) => struckCount)).toEqual([
      0, 0, 1, 0, 0,
    ]);
  });

  test('is never the best putt', () => {
    expect(bestPutt(card.putts).outcome).toBe('short');
  });
});

test('the best putt is the one that gained most, not the longest', () => {
  expect(
    bestPutt(
      playedCard([
        [20, 1, 0],
        [3, 0],
      ]).putts,
    ).startDistM,
  ).toBe(3);
});
