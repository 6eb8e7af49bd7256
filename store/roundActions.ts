/** The rules are in lib/rounds. These thunks apply them to a card, and store what differs. */
import { shallowEqual } from 'react-redux';
import { goToHole, logRead, stepBack } from '@/lib/rounds/play';
import type { Lie, Putt, Round, Scorecard } from '@/types/round';
import { putts, reads, rounds } from './collections';
import type { AppState, AppThunk } from './createStore';
import { cardRemembered, latestCardForgotten, roundForgotten } from './roundHistory';
import { selectActiveRound, selectScorecard } from './rounds';

/** One of the rules in lib/rounds. `newId` is for a putt that it adds. */
export type CardChange = (card: Scorecard, newId: string) => Scorecard;

/** Points each read at its putt, or at nothing if that putt has gone. */
function readsRelinked(before: Putt[], after: Putt[]): AppThunk {
  return (dispatch, getState) => {
    const puttIdByRead = new Map<string | null, string | null>();
    before.forEach(({ readId }) => puttIdByRead.set(readId, null));
    after.forEach(({ readId, id }) => puttIdByRead.set(readId, id));

    const relinked = getState().reads.flatMap((read) => {
      const roundPuttId = puttIdByRead.get(read.id);
      return roundPuttId === undefined || roundPuttId === read.roundPuttId
        ? []
        : { ...read, roundPuttId };
    });
    if (relinked.length > 0) dispatch(reads.saved(relinked));
  };
}

function puttsReplaced(before: Putt[], after: Putt[]): AppThunk {
  return (dispatch) => {
    const gone = before.filter((old) => !after.some(({ id }) => id === old.id));
    const changed = after.filter(
      (putt) =>
        !shallowEqual(
          putt,
          before.find(({ id }) => id === putt.id),
        ),
    );
    if (gone.length > 0) dispatch(putts.removed(gone.map(({ id }) => id)));
    if (changed.length > 0) dispatch(putts.saved(changed));
    dispatch(readsRelinked(before, after));
  };
}

function cardReplaced(before: Scorecard, after: Scorecard): AppThunk {
  return (dispatch) => {
    dispatch(rounds.saved([after.round]));
    dispatch(puttsReplaced(before.putts, after.putts));
  };
}

/** Does nothing while another round is active. */
export function roundStarted(choices: Pick<Round, 'courseName' | 'mode' | 'startHole'>): AppThunk {
  return (dispatch, getState, { now, newId }) => {
    if (selectActiveRound(getState())) return;
    const round: Round = {
      ...choices,
      id: newId(),
      startedAt: now().toISOString(),
      endedAt: null,
      status: 'active',
      stimpFt: getState().settings.currentStimpFt,
      currentHole: choices.startHole,
      holeEndings: [],
      draft: null,
    };
    dispatch(rounds.saved([round]));
  };
}

/** Makes a change that Undo can take back. */
export function roundChanged(roundId: string, change: CardChange): AppThunk {
  return (dispatch, getState, { newId }) => {
    const before = selectScorecard(getState(), roundId);
    if (!before) return;
    const after = change(before, newId());
    if (after === before) return;
    dispatch(cardRemembered(before));
    dispatch(cardReplaced(before, after));
  };
}

/** Makes a read the putt in hand, if a round is in play. */
export function readPutInPlay(lie: Lie): AppThunk {
  return (dispatch, getState) => {
    const round = selectActiveRound(getState());
    if (!round || shallowEqual(round.draft?.lie, lie)) return;
    dispatch(roundChanged(round.id, (card, id) => logRead(card, lie, id)));
  };
}

/** Looking at a hole is nothing to undo. */
export function holeChosen(card: Scorecard, hole: number): AppThunk {
  return cardReplaced(card, goToHole(card, hole));
}

/** The history doesn't outlive the app. Past its start, a round in play steps back tap by tap. */
function selectCardBefore(state: AppState, card: Scorecard): Scorecard | null {
  const remembered = state.roundHistory[card.round.id]?.at(-1);
  return remembered ?? (card.round.status === 'active' ? stepBack(card) : null);
}

export function selectCanUndo(state: AppState, roundId: string): boolean {
  const card = selectScorecard(state, roundId);
  return card !== undefined && selectCardBefore(state, card) !== null;
}

export function changeUndone(roundId: string): AppThunk {
  return (dispatch, getState) => {
    const card = selectScorecard(getState(), roundId);
    const earlier = card && selectCardBefore(getState(), card);
    if (!earlier) return;
    dispatch(latestCardForgotten(roundId));
    // The green's speed is set elsewhere, and is not Undo's to take back.
    const round = { ...earlier.round, stimpFt: card.round.stimpFt };
    dispatch(cardReplaced(card, { ...earlier, round }));
  };
}

export function roundFinished(round: Round): AppThunk {
  return (dispatch, _, { now }) => {
    const endedAt = now().toISOString();
    dispatch(rounds.saved([{ ...round, status: 'finished', endedAt, draft: null }]));
    dispatch(roundForgotten(round.id));
  };
}

/** Does nothing while another round is active. */
export function roundReopened(round: Round): AppThunk {
  return (dispatch, getState) => {
    if (selectActiveRound(getState())) return;
    dispatch(rounds.saved([{ ...round, status: 'active', endedAt: null }]));
    dispatch(roundForgotten(round.id));
  };
}

/** Its putts go with it. Its reads stay, unlinked. */
export function roundDeleted(card: Scorecard): AppThunk {
  return (dispatch) => {
    dispatch(rounds.removed([card.round.id]));
    dispatch(puttsReplaced(card.putts, []));
    dispatch(roundForgotten(card.round.id));
  };
}
