import { lieAt, logLeave, logLie, logOutcome } from '@/lib/rounds/play';

export function newCard(round = {}) {
  return {
    round: {
      id: 'round',
      startedAt: '2026-06-06T12:00:00.000Z',
      endedAt: null,
      courseName: 'Heath Links',
      status: 'active',
      stimpFt: 10,
      mode: 'withReads',
      startHole: 1,
      currentHole: 1,
      holeEndings: [],
      draft: null,
      ...round,
    },
    putts: [],
  };
}

/** Logs the current hole's putts from these distances. A last distance of 0 holes out. */
export function playHole(card, [startM, ...leavesM]) {
  let played = logLie(card, lieAt(startM));
  for (const leaveM of leavesM) {
    const id = `${card.round.id}-putt-${played.putts.length + 1}`;
    played = logOutcome(played, leaveM === 0 ? 'made' : 'short', id);
    if (leaveM > 0) played = logLeave(played, leaveM, id);
  }
  return played;
}

export function playedCard(holes, round = {}) {
  return holes.reduce(playHole, newCard(round));
}

/** Cards as the store's collections. */
export function asStored(...cards) {
  return { rounds: cards.map(({ round }) => round), putts: cards.flatMap(({ putts }) => putts) };
}
