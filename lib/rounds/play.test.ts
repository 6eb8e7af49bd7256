import { newCard, playedCard, playHole } from '@/dev/testing/scorecards';
import { holeOf, holesOf } from './holes';
import {
  currentDraftOf,
  endHole,
  goToHole,
  lieAt,
  logLeave,
  logLie,
  logOutcome,
  logRead,
  stepBack,
} from './play';

test('the leave becomes the next putt’s start', () => {
  expect(currentDraftOf(playedCard([[8, 1.2]])).lie.startDistM).toBe(1.2);
});

test('a measured second putt corrects the leave that was guessed', () => {
  const card = playHole(playedCard([[8, 1.5]]), [1.8, 0]);
  expect(holeOf(card, 1).putts[0].leaveDistM).toBe(1.8);
});

test('a read made after a miss measures its leave', () => {
  const missed = logOutcome(logLie(newCard(), lieAt(8)), 'long', 'unused');
  const card = logRead(missed, { ...lieAt(1.8), readId: 'read' }, 'id');
  expect(card.putts).toMatchObject([{ startDistM: 8, outcome: 'long', leaveDistM: 1.8 }]);
});

test('correcting a read’s length after its miss logs no second putt', () => {
  const missed = logOutcome(logLie(newCard(), { ...lieAt(8), readId: 'read' }), 'long', 'unused');
  const card = logRead(missed, { ...lieAt(7), readId: 'read' }, 'id');
  expect(card).toMatchObject({
    putts: [],
    round: { draft: { lie: { startDistM: 7 }, miss: 'long' } },
  });
});

test('holing out on 18 moves on to 1', () => {
  expect(playedCard([[3, 0]], { currentHole: 18 }).round.currentHole).toBe(1);
});

test('moving on passes over holes that are already logged', () => {
  const card = playHole(goToHole(playedCard([[3, 0]], { currentHole: 2 }), 1), [3, 0]);
  expect(card.round.currentHole).toBe(3);
});

test('the round stays on its last hole once all eighteen are logged', () => {
  expect(playedCard(Array(18).fill([3, 0]), { currentHole: 7 }).round.currentHole).toBe(6);
});

test('a hole that is over takes no more putts', () => {
  const card = goToHole(playedCard([[3, 0]]), 1);
  expect(playHole(card, [2, 0])).toEqual(card);
});

test('a chip-in, a pick-up and a hole not played are told apart', () => {
  const card = endHole(endHole(newCard(), 'chipIn'), 'pickUp');
  const statuses = holesOf(card).map(({ status }) => status);
  expect(statuses.slice(0, 3)).toEqual(['chipIn', 'pickUp', 'notPlayed']);
});

test('a half-logged putt waits while another hole is looked at', () => {
  const away = goToHole(logLie(newCard(), lieAt(4)), 9);
  expect(currentDraftOf(away)).toBeNull();
  expect(currentDraftOf(goToHole(away, 1)).lie.startDistM).toBe(4);
});

describe('stepping back', () => {
  const atLie = logLie(playedCard([[5, 0]], { currentHole: 17 }), lieAt(4));
  const missed = logOutcome(atLie, 'left', 'unused');

  test.each([
    ['a distance', newCard(), (card) => logLie(card, lieAt(4))],
    ['a miss', atLie, (card) => logOutcome(card, 'left', 'id')],
    ['a leave', missed, (card) => logLeave(card, 1, 'id')],
    ['a made putt', atLie, (card) => logOutcome(card, 'made', 'id')],
    ['a chip-in', newCard(), (card) => endHole(card, 'chipIn')],
    ['a pick-up', playedCard([[8, 2]]), (card) => endHole(card, 'pickUp')],
  ])('takes back %s', (_, before, tap) => {
    expect(stepBack(tap(before))).toEqual(before);
  });

  test('finds nothing in a new round', () => {
    expect(stepBack(newCard())).toBeNull();
  });
});
