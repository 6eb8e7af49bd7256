import fc from 'fast-check';
import { plotTrend } from './trendPlot';

function plot(figures) {
  const trend = figures.map((sg) => ({ sg, sgPerRound: sg, holeCount: 18 }));
  return plotTrend(trend, { left: 0, right: 300, top: 0, bottom: 100 });
}

const seasons = fc.array(fc.double({ min: -60, max: 30, noNaN: true }), { minLength: 1 });

test('a gain plots above a loss, and later rounds to the right', () => {
  expect(plot([-1, 1]).dots).toEqual([
    { x: 0, y: 100 },
    { x: 300, y: 0 },
  ]);
});

test('a single round sits in the middle', () => {
  expect(plot([0]).dots).toEqual([{ x: 150, y: 50 }]);
});

test('a finger picks the nearest round, also past either end', () => {
  expect([-80, 74, 76, 400].map(plot([1, 2, 3]).indexAt)).toEqual([0, 0, 1, 2]);
});

test('every round is inside the chart', () => {
  fc.assert(
    fc.property(seasons, (figures) => plot(figures).dots.every(({ y }) => y >= 0 && y <= 100)),
  );
});

test('the baseline is always drawn', () => {
  fc.assert(fc.property(seasons, (figures) => plot(figures).gridLines.some(({ sg }) => sg === 0)));
});
