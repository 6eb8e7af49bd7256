import { DISTANCE_BANDS, distanceBandOf, formatDistanceBand, slopeBandOf } from './bands';

test.each([
  [0.99, '0–1 m'],
  [1, '1–2 m'],
  [2, '2–4 m'],
  [4, '4–8 m'],
  [7.99, '4–8 m'],
  [8, '8 m+'],
])('%s m is in the %s band', (distanceM, name) => {
  expect(formatDistanceBand(distanceBandOf(distanceM), 'm')).toBe(name);
});

test('in feet the bands keep their metric edges', () => {
  expect(DISTANCE_BANDS.map((band) => formatDistanceBand(band, 'ft'))).toEqual([
    '0–3.3 ft',
    '3.3–6.6 ft',
    '6.6–13.1 ft',
    '13.1–26.2 ft',
    '26.2 ft+',
  ]);
});

test.each([
  [0.99, 'flat'],
  [0.9999999999999999, 'moderate'],
  [1, 'moderate'],
  [3, 'moderate'],
  [3.01, 'severe'],
])('a mean grade of %s is %s', (gradePct, band) => {
  expect(slopeBandOf(gradePct)).toBe(band);
});
