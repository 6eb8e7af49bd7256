import { parseDistance } from './parseDistance';

const LIMITS = { shortestM: 0.5, longestM: 60 };

test.each([
  ['2,5', 'm', 2.5],
  ['2.5 m', 'ft', 2.5],
  ['  8   FT ', 'm', 2.4384],
  ['8', 'ft', 2.4384],
  [`8'6"`, 'm', 2.5908],
  ['8’ 6”', 'm', 2.5908],
  ['8 ft 6', 'm', 2.5908],
  ['30in', 'm', 0.762],
  ['80 cm', 'ft', 0.8],
  ['2 yards', 'm', 1.8288],
  [',75', 'm', 0.75],
  ['２．５', 'm', 2.5],
  ['2, 5', 'm', 2.5],
  ['2m50', 'ft', 2.5],
  ['1 m 05 cm', 'm', 1.05],
  ['2½', 'ft', 0.762],
  ['2 1/2 ft', 'm', 0.762],
  ['8 ft, 6 in', 'm', 2.5908],
  ['80 cm.', 'm', 0.8],
])('%s, with units set to %s, is %d m', (text, units, lengthM) => {
  expect(parseDistance(text, units, LIMITS)).toEqual({
    ok: true,
    value: expect.closeTo(lengthM, 6),
  });
});

test.each([
  [' ', /Enter a distance/],
  ['0', /more than zero/],
  ['-2', /negative/],
  ['six feet', /in figures/],
  ['8 6', /one distance/],
  ['2m5', /one distance/],
  ['1.2.3', /in figures/],
  ['1e1', /in figures/],
  [`8'13"`, /inches stop at 11/],
  ['0.4', /least is 0.5 m/],
  ['61', /most is 60 m/],
])('"%s" is refused with its cause', (text, cause) => {
  expect(parseDistance(text, 'm', LIMITS)).toEqual({
    ok: false,
    problem: expect.stringMatching(cause),
  });
});

test('a limit in feet is rounded to a figure that is accepted', () => {
  expect(parseDistance('200', 'ft', LIMITS).problem).toContain('196.8 ft');
});
