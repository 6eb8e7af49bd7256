import { asStored, playedCard, playHole } from '@/dev/testing/scorecards';
import { deletePutt } from '@/lib/rounds/edit';
import { lieOfRead, logLie, logOutcome } from '@/lib/rounds/play';
import { createStore } from './createStore';
import {
  changeUndone,
  roundChanged,
  roundDeleted,
  roundFinished,
  roundReopened,
  roundStarted,
} from './roundActions';
import { selectScorecard } from './rounds';
import { speedChosen } from './speed';
import { dataLoaded } from './storedData';

const READ = { id: 'read', lengthM: 4, breakDir: 'left', roundPuttId: null };
const PAST = playedCard([[2, 0]], { id: 'past', status: 'finished' });

function open() {
  const { dispatch, getState } = createStore({ now: () => new Date(), newId: () => 'new' });
  dispatch(dataLoaded({ ...asStored(PAST, playedCard([[8, 1, 0]])), reads: [READ] }));
  return {
    dispatch,
    getState,
    card: () => selectScorecard(getState(), 'round'),
    change: (rule) => dispatch(roundChanged('round', rule)),
  };
}

const holeReadPutt = (card, id) => logOutcome(logLie(card, lieOfRead(READ, 2)), 'made', id);
const statuses = (state) => state.rounds.map(({ status }) => status);

test('a second round can’t start while one is active', () => {
  const { dispatch, getState } = open();
  dispatch(roundStarted({ courseName: null, mode: 'logOnly', startHole: 1 }));
  expect(statuses(getState())).toEqual(['finished', 'active']);
});

test('a past round can’t reopen while one is active', () => {
  const { dispatch, getState } = open();
  dispatch(roundReopened(PAST.round));
  expect(statuses(getState())).toEqual(['finished', 'active']);
});

test('undo brings back a deleted putt, and its neighbour as it was', () => {
  const { dispatch, card, change } = open();
  const before = card();
  change((latest) => deletePutt(latest, latest.putts[1]));
  dispatch(changeUndone('round'));
  expect(card()).toEqual(before);
});

test('undo still takes back the last putt after a relaunch', () => {
  const { dispatch, card } = open();
  dispatch(changeUndone('round'));
  expect(card().putts.map(({ outcome }) => outcome)).toEqual(['short']);
});

test('undo keeps a green speed that was set since', () => {
  const { dispatch, card, change } = open();
  change((latest) => playHole(latest, [3, 0]));
  dispatch(speedChosen(12));
  dispatch(changeUndone('round'));
  expect(card().round.stimpFt).toBe(12);
});

test('undo never reopens a finished round', () => {
  const { dispatch, card, change } = open();
  change((latest) => playHole(latest, [3, 0]));
  dispatch(roundFinished(card().round));
  const finished = card();
  dispatch(changeUndone('round'));
  expect(card()).toEqual(finished);
});

test('logging a read putt links the read to it', () => {
  const { getState, change } = open();
  change(holeReadPutt);
  expect(getState().reads[0].roundPuttId).toBe('new');
});

test('undoing a read putt unlinks the read', () => {
  const { dispatch, getState, change } = open();
  change(holeReadPutt);
  dispatch(changeUndone('round'));
  expect(getState().reads).toEqual([READ]);
});

test('deleting a round deletes only its own putts', () => {
  const { dispatch, getState, card } = open();
  dispatch(roundDeleted(card()));
  expect(getState()).toMatchObject(asStored(PAST));
});

test('deleting a round unlinks its reads', () => {
  const { dispatch, getState, card, change } = open();
  change(holeReadPutt);
  dispatch(roundDeleted(card()));
  expect(getState().reads).toEqual([READ]);
});
