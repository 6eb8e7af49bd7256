import fc from 'fast-check';
import Papa from 'papaparse';
import { playedCard } from '@/dev/testing/scorecards';
import { puttsCsv } from './puttsCsv';

const rowsOf = (...cards) => Papa.parse(puttsCsv(cards), { header: true }).data;
const cardAt = (courseName) => playedCard([[3, 0]], { courseName });

test('a putt is one row, in local time and both units', () => {
  const { round, putts } = playedCard([[3.048, 0.6096]], {
    startedAt: new Date(2026, 5, 6, 9, 30).toISOString(),
  });
  const putt = { ...putts[0], slopeBand: 'severe', sg: -0.4 };
  expect(puttsCsv([{ round, putts: [putt] }]).split('\r\n')[1]).toBe(
    '2026-06-06 09:30,Heath Links,10,1,1,3.05,10.0,severe,,short,0.61,2.0,-0.400',
  );
});

test('putts are in the order played, across the turn from 18 to 1', () => {
  const { round, putts } = playedCard(
    [
      [8, 1, 0],
      [2, 0],
    ],
    { startHole: 18, currentHole: 18 },
  );
  const rows = rowsOf({ round, putts: putts.toReversed() });
  expect(rows.map(({ Hole, Putt }) => `${Hole}.${Putt}`)).toEqual(['18.1', '18.2', '1.1']);
});

test('the file opens with the mark that tells Excel it is UTF-8', () => {
  expect([...Buffer.from(puttsCsv([])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('commas and quotes in a course’s name stay inside its cell', () => {
  expect(puttsCsv([cardAt('O\'Neil, "Old"')])).toContain(',"O\'Neil, ""Old""",');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1+1', '=1\n+1', '007', '1-9'])(
  'a course named %j stays text',
  (name) => expect(rowsOf(cardAt(name))[0].Course).toBe(`'${name}`),
);

test('any name comes back whole', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (name) => {
      expect([name, `'${name}`]).toContain(rowsOf(cardAt(name))[0].Course);
    }),
  );
});
