import fc from 'fast-check';
import { sampleSeason } from '@/dev/season/sampleSeason';
import { finishedCard, SMALL_SEASON } from '@/dev/testing/smallSeason';
import { DISTANCE_BANDS, SLOPE_BANDS } from '@/lib/rounds/bands';
import { scorecardsOf } from '@/lib/rounds/scorecards';
import { seasonStats } from './seasonStats';

const EVERYTHING = { roundCount: Infinity, baseline: 'tour' };

// The tour takes 1.5 putts from 8 ft, and 1 from 1 ft.
const HALF_GAINED = [[2.4384, 'made']];
const HALF_LOST = [
  [2.4384, 'short'],
  [0.3, 'given'],
];
const TAP_IN = [[0.3, 'made']];

const times = (count, hole) => Array(count).fill(hole);

function simulatedStats(plan) {
  const { rounds, putts } = sampleSeason({ keptReadCount: 0, practisedPuttCount: 0, ...plan });
  return seasonStats(scorecardsOf(rounds, putts).reverse(), EVERYTHING);
}

test('−1 over nine holes and −2 over eighteen plot level', () => {
  const nine = finishedCard(1, [...times(2, HALF_LOST), ...times(7, TAP_IN)]);
  const eighteen = finishedCard(2, [...times(4, HALF_LOST), ...times(14, TAP_IN)]);
  expect(seasonStats([eighteen, nine], EVERYTHING).trend).toMatchObject([
    { sg: expect.closeTo(-1), sgPerRound: expect.closeTo(-2) },
    { sg: expect.closeTo(-2), sgPerRound: expect.closeTo(-2) },
  ]);
});

test('the filter keeps the latest rounds, oldest first', () => {
  const cards = [4, 3, 2, 1].map((day) => finishedCard(day, [TAP_IN]));
  const { trend } = seasonStats(cards, { ...EVERYTHING, roundCount: 2 });
  expect(trend.map(({ round }) => round.id)).toEqual(['june-3', 'june-4']);
});

test('a round without a putt is no round', () => {
  expect(seasonStats([finishedCard(1, [])], EVERYTHING)).toBeNull();
});

test('another baseline leaves the stored strokes gained against the tour', () => {
  const card = finishedCard(1, [HALF_GAINED]);
  seasonStats([card], { ...EVERYTHING, baseline: 'nineties' });
  expect(card.putts[0].sg).toBeCloseTo(0.5);
});

test('playing the same rounds again changes no figure per round', () => {
  const once = seasonStats(SMALL_SEASON, EVERYTHING);
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 20 }), (count) => {
      expect(seasonStats(times(count, SMALL_SEASON).flat(), EVERYTHING)).toMatchObject({
        sgPerRound: expect.closeTo(once.sgPerRound),
        puttsPerRound: expect.closeTo(once.puttsPerRound),
        threePuttsPerRound: expect.closeTo(once.threePuttsPerRound),
      });
    }),
    { numRuns: 10 },
  );
});

test('a struck putt of any length is in exactly one distance band', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 120 }), (lengthDm) => {
      const { byDistance } = seasonStats(
        [finishedCard(1, [[[lengthDm / 10, 'made']]])],
        EVERYTHING,
      );
      expect(byDistance.map(({ struckCount }) => struckCount).sort()).toEqual([0, 0, 0, 0, 1]);
    }),
  );
});

describe('Work on', () => {
  test.each([...DISTANCE_BANDS, ...SLOPE_BANDS])('names a planted weakness first: %o', (band) => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const { workOn } = simulatedStats({ roundCount: 40, seed, weakness: band });
        expect(workOn.weaknesses[0].band).toBe(band);
      }),
      { numRuns: 3 },
    );
  });

  test('leads with the weakest band even where every band gains', () => {
    const card = finishedCard(1, [...times(5, HALF_GAINED), ...times(5, [[6, 'made']])]);
    expect(seasonStats([card], EVERYTHING).workOn.weaknesses).toMatchObject([
      { band: { fromM: 2, toM: 4 }, sgPerPutt: expect.closeTo(0.5) },
    ]);
  });

  test('does not count given putts toward a band’s five', () => {
    const card = finishedCard(1, times(5, [[0.3, 'given']]));
    expect(seasonStats([card], EVERYTHING).workOn).toEqual({ weaknesses: [], neededPuttCount: 5 });
  });
});
