/** Correcting a round. A hole that was holed out stays so for as long as it has a putt. */
import type { Putt, Scorecard } from '@/types/round';
import { holeOf, isMiss, type Hole } from './holes';
import { lieAt } from './play';
import { withHole, type Stroke } from './withHole';

type PuttEdit = Pick<Putt, 'startDistM' | 'slopeBand' | 'outcome' | 'leaveDistM'>;

/** Keeps a pick-up. Keeps the putt in hand too, with its read, unless the ball now lies elsewhere. */
function withCorrectedHole(card: Scorecard, hole: Hole, strokes: Stroke[]): Scorecard {
  const corrected = withHole(
    card,
    hole.number,
    strokes,
    hole.status === 'pickUp' ? 'pickUp' : null,
  );
  const hasBallMoved = strokes.at(-1)?.leaveDistM !== hole.putts.at(-1)?.leaveDistM;
  if (hasBallMoved) return corrected;
  return { ...corrected, round: { ...corrected.round, draft: card.round.draft } };
}

/**
 * A putt that now drops ends the hole there. If the one that dropped now misses, a made putt with
 * the id `newId` follows it from its leave.
 */
export function editPutt(card: Scorecard, putt: Putt, edit: PuttEdit, newId: string): Scorecard {
  const hole = holeOf(card, putt.hole);
  const earlier = hole.putts.slice(0, putt.seq - 1);
  if (!isMiss(edit.outcome)) {
    return withHole(card, hole.number, [...earlier, { ...putt, ...edit, leaveDistM: 0 }]);
  }

  const later: Stroke[] = hole.putts.slice(putt.seq);
  if (later.length > 0) {
    later[0] = { ...later[0], startDistM: edit.leaveDistM };
  } else if (hole.status === 'holed') {
    later.push({ ...lieAt(edit.leaveDistM), id: newId, outcome: 'made', leaveDistM: 0 });
  }
  return withCorrectedHole(card, hole, [...earlier, { ...putt, ...edit }, ...later]);
}

/** Without the putt that dropped, the one before it is made. */
export function deletePutt(card: Scorecard, putt: Putt): Scorecard {
  const hole = holeOf(card, putt.hole);
  const kept = hole.putts.filter(({ id }) => id !== putt.id);
  const last = kept.at(-1);
  if (last && !isMiss(putt.outcome)) {
    kept[kept.length - 1] = { ...last, outcome: 'made', leaveDistM: 0 };
  }
  return withCorrectedHole(card, hole, kept);
}

export function clearHole(card: Scorecard, hole: number): Scorecard {
  return withHole(card, hole, []);
}

export function renameCourse(card: Scorecard, courseName: string | null): Scorecard {
  return { ...card, round: { ...card.round, courseName } };
}
