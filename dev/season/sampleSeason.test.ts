import { z } from 'zod';
import { holesOf } from '@/lib/rounds/holes';
import { scorecardsOf } from '@/lib/rounds/scorecards';
import { guessSchema, practiceTrySchema } from '@/types/practice';
import { readSchema } from '@/types/read';
import { puttSchema, roundSchema } from '@/types/round';
import { sampleSeason } from './sampleSeason';

const season = sampleSeason({ roundCount: 7, keptReadCount: 3 });

test.each([
  ['rounds', roundSchema],
  ['putts', puttSchema],
  ['reads', readSchema],
  ['tries', practiceTrySchema],
  ['guesses', guessSchema],
])('its %s are records that the app could have stored', (name, schema) => {
  expect(z.array(schema).nonempty().parse(season[name])).toEqual(season[name]);
});

test('the same plan gives the same season', () => {
  expect(sampleSeason({ roundCount: 7, keptReadCount: 3 })).toEqual(season);
});

test('no hole is left unfinished', () => {
  const holes = scorecardsOf(season.rounds, season.putts).flatMap((card) => holesOf(card));
  expect(holes.map(({ status }) => status)).not.toContain('unfinished');
});
