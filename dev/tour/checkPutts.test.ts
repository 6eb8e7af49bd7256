import { checkPutts } from './checkPutts';

const FIRST = { id: 'a', roundId: 'round', hole: 1, seq: 1, startDistM: 3, outcome: 'made' };
const SECOND = { ...FIRST, id: 'b', hole: 2 };

function moment(putts, text = '') {
  return {
    view: { path: '/round', text, sheets: [] },
    state: { putts, reads: [], rounds: [{ id: 'round', status: 'active' }] },
  };
}

test('a putt that vanishes on an unrelated tap is caught', () => {
  expect(() => checkPutts('Stats', moment([FIRST]), moment([]))).toThrow();
});

test('a made putt that is not logged is caught', () => {
  const asking = moment([FIRST], 'Putt 1 from 3 m');
  expect(() => checkPutts('Made', asking, moment([FIRST]))).toThrow();
});

test('clearing a hole may remove its own putt', () => {
  expect(() => checkPutts('Clear hole 2', moment([FIRST, SECOND]), moment([FIRST]))).not.toThrow();
});

test('clearing a hole may not remove another’s putt', () => {
  expect(() => checkPutts('Clear hole 2', moment([FIRST, SECOND]), moment([]))).toThrow();
});
