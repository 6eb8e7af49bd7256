import { parseStimpFt } from './parseStimp';

test.each([
  ['11', 11],
  ['10,5', 10.5],
  ['  9.5 FT ', 9.5],
  [`10'6"`, 10.5],
  ['10½', 10.5],
  ['10 1/2', 10.5],
  ['Stimp 12', 12],
  ['3.05 m', 10],
  ['10.3', 10.5],
  ['6', 6],
  ['16', 16],
])('"%s" is %s ft', (text, value) => {
  expect(parseStimpFt(text)).toEqual({ ok: true, value });
});

test.each([
  ['5.9', /least is 6 ft/],
  ['105', /most is 16 ft/],
  ['', /speed in feet/],
  ['quick', /speed in feet/],
  ['-10', /speed in feet/],
  ['10-11', /speed in feet/],
])('"%s" is refused with its cause', (text, cause) => {
  expect(parseStimpFt(text)).toEqual({ ok: false, problem: expect.stringMatching(cause) });
});
