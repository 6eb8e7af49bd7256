import { formatAside, formatDistance, formatOffset, spoken, unitsForRegion } from './distance';

test.each([
  [3, 'm', '3 m'],
  [3, 'ft', '9.8 ft'],
  [2.4384, 'ft', '8 ft'],
  [0.25, 'm', '0.25 m'],
])('%d m in %s is %s', (lengthM, units, text) => {
  expect(formatDistance(lengthM, units)).toBe(text);
});

test.each([
  [-28.6, 'm', '29 cm'],
  [28.6, 'ft', '11 in'],
  [6.2, 'ft', '2.5 in'],
])('an offset of %d cm in %s is %s', (offsetCm, units, text) => {
  expect(formatOffset(offsetCm, units)).toBe(text);
});

test.each([
  [-99, 'm', '99 cm'],
  [99.7, 'm', '1 m'],
  [115.1, 'm', '1.15 m'],
  [-396.24, 'ft', '13 ft'],
])('an aim of %d cm in %s is %s', (offsetCm, units, text) => {
  expect(formatAside(offsetCm, units)).toBe(text);
});

test.each([
  ['1 ft', '1 foot'],
  ['11 in', '11 inches'],
])('%s is spoken as %s', (text, words) => {
  expect(spoken(text)).toBe(words);
});

test.each([
  ['US', 'ft'],
  ['GB', 'ft'],
  ['SE', 'm'],
  [null, 'm'],
])('golfers in region %s start in %s', (region, units) => {
  expect(unitsForRegion(region)).toBe(units);
});
