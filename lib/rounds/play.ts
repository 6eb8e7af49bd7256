/** Logging a round, tap by tap: a lie, then the outcome, then the leave if it missed. */
import { sureBreakOf } from '@/lib/putt/sureBreak';
import type { Read } from '@/types/read';
import type {
  Draft,
  HoleEnding,
  Lie,
  Miss,
  PuttOutcome,
  Scorecard,
  SlopeBand,
} from '@/types/round';
import { slopeBandOf } from './bands';
import { holeOf, holesOf, isMiss, isOpen, wasPlayed, type Hole } from './holes';
import { withHole, type Stroke } from './withHole';

export function lieAt(startDistM: number): Lie {
  return { startDistM, slopeBand: null, breakDir: null, readId: null };
}

export function lieOfRead(read: Read, meanGradePct: number): Lie {
  return {
    startDistM: read.lengthM,
    slopeBand: slopeBandOf(meanGradePct),
    breakDir: sureBreakOf(read),
    readId: read.id,
  };
}

export function currentHoleOf(card: Scorecard): Hole {
  return holeOf(card, card.round.currentHole);
}

/** The putt being logged on the current hole. After a miss, it starts from that putt's leave. */
export function currentDraftOf(card: Scorecard): Draft | null {
  const { number, status, putts } = currentHoleOf(card);
  if (card.round.draft?.hole === number) return card.round.draft;
  if (status !== 'unfinished') return null;
  return { hole: number, lie: lieAt(putts[putts.length - 1].leaveDistM), miss: null };
}

/** The first hole that can take a putt, from the current one on. */
export function nextOpenHoleOf(card: Scorecard): Hole | undefined {
  return holesOf(card, card.round.currentHole).find(isOpen);
}

/** The nearest hole with anything logged, from the current one back. */
export function latestPlayedHoleOf(card: Scorecard): Hole | undefined {
  return holesOf(card, card.round.currentHole + 1).findLast(wasPlayed);
}

export function goToHole(card: Scorecard, currentHole: number): Scorecard {
  return { ...card, round: { ...card.round, currentHole } };
}

function moveOn(card: Scorecard): Scorecard {
  const next = nextOpenHoleOf(card);
  return next ? goToHole(card, next.number) : card;
}

function withDraft(card: Scorecard, lie: Lie | null, miss: Miss | null = null): Scorecard {
  const draft = lie && { hole: card.round.currentHole, lie, miss };
  return { ...card, round: { ...card.round, draft } };
}

function addStroke(card: Scorecard, stroke: Stroke): Scorecard {
  const { number, putts } = currentHoleOf(card);
  return moveOn(withHole(card, number, [...putts, stroke]));
}

export function logLie(card: Scorecard, lie: Lie): Scorecard {
  return isOpen(currentHoleOf(card)) ? withDraft(card, lie) : card;
}

export function logSlope(card: Scorecard, slopeBand: SlopeBand | null): Scorecard {
  const draft = currentDraftOf(card);
  return draft ? withDraft(card, { ...draft.lie, slopeBand }, draft.miss) : card;
}

export function logOutcome(card: Scorecard, outcome: PuttOutcome, id: string): Scorecard {
  const draft = currentDraftOf(card);
  if (!draft) return card;
  if (isMiss(outcome)) return withDraft(card, draft.lie, outcome);
  return addStroke(card, { ...draft.lie, id, outcome, leaveDistM: 0 });
}

export function logLeave(card: Scorecard, leaveDistM: number, id: string): Scorecard {
  const draft = currentDraftOf(card);
  if (!draft?.miss) return card;
  return addStroke(card, { ...draft.lie, id, outcome: draft.miss, leaveDistM });
}

/** A new read that follows a miss also measures that miss's leave. */
export function logRead(card: Scorecard, lie: Lie, id: string): Scorecard {
  const { draft } = card.round;
  const isCorrection = draft?.lie.readId === lie.readId;
  if (isCorrection) return withDraft(goToHole(card, draft.hole), lie, draft.miss);
  return logLie(moveOn(logLeave(card, lie.startDistM, id)), lie);
}

/** A pick-up keeps the putts before it. A chip-in has none. */
export function endHole(card: Scorecard, ending: HoleEnding): Scorecard {
  const hole = currentHoleOf(card);
  const canEnd = ending === 'chipIn' ? hole.status === 'notPlayed' : isOpen(hole);
  return canEnd ? moveOn(withHole(card, hole.number, hole.putts, ending)) : card;
}

/** The card one logging tap earlier, judged from the card alone. Null when nothing is logged. */
export function stepBack(card: Scorecard): Scorecard | null {
  const { draft } = card.round;
  if (draft) return withDraft(goToHole(card, draft.hole), draft.miss ? draft.lie : null);

  const hole = latestPlayedHoleOf(card);
  if (!hole) return null;
  const onHole = goToHole(card, hole.number);
  const last = hole.putts.at(-1);
  if (!last || hole.status === 'pickUp') return withHole(onHole, hole.number, hole.putts);

  const { startDistM, slopeBand, breakDir, readId, outcome } = last;
  return withDraft(
    withHole(onHole, hole.number, hole.putts.slice(0, -1)),
    { startDistM, slopeBand, breakDir, readId },
    isMiss(outcome) ? outcome : null,
  );
}
