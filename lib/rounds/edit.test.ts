import fc from 'fast-check';
import { playedCard } from '@/dev/testing/scorecards';
import { puttSchema } from '@/types/round';
import { deletePutt, editPutt } from './edit';
import { expectedPutts } from './expectedPutts';
import { holeOf } from './holes';
import { currentDraftOf, endHole, lieAt, logLie } from './play';

const threePutt = playedCard([[10, 3, 1, 0]]);
const [first, second, third] = threePutt.putts;

const edited = (card, putt, changes) => editPutt(card, putt, { ...putt, ...changes }, 'added');
const told = (card) =>
  holeOf(card, 1).putts.map((putt) => `${putt.startDistM} ${putt.outcome} ${putt.leaveDistM}`);

test('a new start moves the leave before it', () => {
  expect(told(edited(threePutt, second, { startDistM: 2 }))).toEqual([
    '10 short 2',
    '2 short 1',
    '1 made 0',
  ]);
});

test('a new leave moves the start after it', () => {
  expect(told(edited(threePutt, first, { leaveDistM: 4 }))).toEqual([
    '10 short 4',
    '4 short 1',
    '1 made 0',
  ]);
});

test('a miss changed to made ends the hole there', () => {
  expect(told(edited(threePutt, second, { outcome: 'made' }))).toEqual(['10 short 3', '3 made 0']);
});

test('a made putt changed to a miss is followed by one from its leave', () => {
  const card = edited(threePutt, third, { outcome: 'left', leaveDistM: 0.3 });
  expect(told(card).slice(2)).toEqual(['1 left 0.3', '0.3 made 0']);
});

test('a miss changed to made is no longer a pick-up', () => {
  const card = endHole(playedCard([[10, 3]]), 'pickUp');
  expect(holeOf(edited(card, card.putts[0], { outcome: 'made' }), 1).status).toBe('holed');
});

describe('with the next putt already read', () => {
  const card = logLie(playedCard([[10, 3]]), { ...lieAt(2.8), readId: 'read' });

  test('correcting the putt before keeps the read', () => {
    const corrected = edited(card, card.putts[0], { outcome: 'long' });
    expect(currentDraftOf(corrected).lie).toMatchObject({ startDistM: 2.8, readId: 'read' });
  });

  test('a new leave takes the read’s place', () => {
    const corrected = edited(card, card.putts[0], { leaveDistM: 1 });
    expect(currentDraftOf(corrected).lie).toMatchObject({ startDistM: 1, readId: null });
  });
});

test.each([
  ['first', first, ['3 short 1', '1 made 0']],
  ['middle', second, ['10 short 1', '1 made 0']],
  ['last', third, ['10 short 3', '3 made 0']],
])('deleting the %s putt leaves a whole two-putt', (_, putt, expected) => {
  expect(told(deletePutt(threePutt, putt))).toEqual(expected);
});

test('deleting the only putt leaves the hole not played', () => {
  const card = playedCard([[3, 0]]);
  expect(holeOf(deletePutt(card, card.putts[0]), 1).status).toBe('notPlayed');
});

describe('whatever is edited or deleted', () => {
  const distanceM = fc.integer({ min: 2, max: 6000 }).map((cm) => cm / 100);
  const distancesM = fc.array(distanceM, { minLength: 2, maxLength: 5 });
  const edit = fc.record({
    startDistM: distanceM,
    leaveDistM: distanceM,
    outcome: fc.constantFrom('made', 'given', 'short', 'long', 'left', 'right'),
  });
  const corrections = fc.array(fc.tuple(fc.nat(), fc.oneof(edit, fc.constant('delete'))));

  function puttsAfter(start, steps) {
    let card = start;
    for (const [step, [place, correction]] of steps.entries()) {
      const putt = card.putts[place % card.putts.length];
      card =
        correction === 'delete'
          ? deletePutt(card, putt)
          : editPutt(card, putt, correction, `added-${step}`);
      fc.pre(card.putts.length > 0);
    }
    return holeOf(card, 1).putts;
  }

  const sumOf = (putts) => putts.reduce((total, { sg }) => total + sg, 0);

  test('a hole adds up to E(first) minus its number of putts', () => {
    fc.assert(
      fc.property(distancesM, corrections, (distances, steps) => {
        const putts = puttsAfter(playedCard([[...distances, 0]]), steps);
        expect(sumOf(putts)).toBeCloseTo(expectedPutts(putts[0].startDistM) - putts.length, 9);
      }),
    );
  });

  test('a hole that was picked up is also charged with its last leave', () => {
    fc.assert(
      fc.property(distancesM, corrections, (distances, steps) => {
        const putts = puttsAfter(endHole(playedCard([distances]), 'pickUp'), steps);
        const strokes = putts.length + expectedPutts(putts.at(-1).leaveDistM);
        expect(sumOf(putts)).toBeCloseTo(expectedPutts(putts[0].startDistM) - strokes, 9);
      }),
    );
  });

  test('the putts are valid records, numbered from 1', () => {
    fc.assert(
      fc.property(distancesM, corrections, (distances, steps) => {
        const putts = puttsAfter(playedCard([[...distances, 0]]), steps);
        putts.forEach((putt, index) => expect(puttSchema.parse(putt).seq).toBe(index + 1));
      }),
    );
  });
});
