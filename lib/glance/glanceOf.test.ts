import { playedCard } from '@/dev/testing/scorecards';
import { glanceOf } from './glanceOf';

/** A tour putter expects 1.602 putts from 3 m, so holing it gains 0.60. */
const afterOnePutt = (round = {}) => glanceOf(11.5, playedCard([[3, 0]], round));

test('before the first round there is a speed and a read, and no activity', () => {
  expect(glanceOf(10, undefined)).toStrictEqual({
    widget: { speed: '10 ft', action: { label: 'New read', url: 'borrowline://read' } },
    activity: null,
  });
});

test('the activity shows the hole, putts and strokes gained', () => {
  expect(afterOnePutt().activity).toMatchObject({
    hole: '2',
    puttCount: '1',
    strokesGained: '+0.60',
  });
});

test('the holes are marked in the order of play', () => {
  const { holes } = afterOnePutt({ startHole: 10, currentHole: 10 }).activity;
  expect(holes).toEqual(['played', 'current', ...Array(16).fill('ahead')]);
});

test('the widget shows the round in play', () => {
  expect(afterOnePutt().widget.round).toEqual({
    label: 'Hole 2',
    title: 'Heath Links',
    totals: '1 hole, 1 putt',
    score: '+0.60 vs tour',
  });
});

describe('a Log only round', () => {
  test('shows no strokes gained anywhere', () => {
    expect(JSON.stringify(afterOnePutt({ mode: 'logOnly' }))).not.toContain('0.60');
  });

  test('turns the widget’s tap from a read to the round', () => {
    expect(afterOnePutt({ mode: 'logOnly' }).widget.action.url).toBe('borrowline://round');
  });

  test('is scored once it is finished', () => {
    const { round } = afterOnePutt({ mode: 'logOnly', status: 'finished' }).widget;
    expect(round).toMatchObject({ label: 'Last round', score: '+0.60 vs tour' });
  });
});
