import { strokesGained } from '@/lib/rounds/strokesGained';
import { newCard } from './scorecards';

/** A finished round on this day of June. A putt is [metres, outcome, slope band, break]. */
export function finishedCard(day, holes, round = {}) {
  const startedAt = new Date(2026, 5, day, 12).toISOString();
  const roundId = `june-${day}`;
  const card = newCard({
    id: roundId,
    startedAt,
    endedAt: startedAt,
    status: 'finished',
    ...round,
  });
  const putts = holes.flatMap((strokes, holeIndex) =>
    strokes.map(([startDistM, outcome, slopeBand = null, breakDir = null], index) => {
      const place = { roundId, hole: holeIndex + 1, seq: index + 1 };
      const leaveDistM = strokes[index + 1]?.[0] ?? 0;
      const putt = { startDistM, outcome, slopeBand, breakDir, leaveDistM, readId: null };
      return { id: Object.values(place).join('-'), ...place, ...putt, sg: strokesGained(putt) };
    }),
  );
  return { ...card, putts };
}

/**
 * Ten holes and 18 putts, two of them given, with a putt from exactly 1, 2, 4 and 8 m.
 * 1–2 m loses the most a putt, but has exactly 4 putts. Severe slopes and 2–4 m have exactly 5.
 */
// prettier-ignore
export const SMALL_SEASON = [
  finishedCard(1, [
    [[8, 'short', 'severe', 'left'], [2, 'left', 'severe', 'left'], [1, 'made', 'flat', 'straight']],
    [[4, 'right', 'severe', 'right'], [0.5, 'given']],
    [[2, 'made', 'moderate', 'left']],
    [[1, 'left'], [0.4, 'made']],
  ]),
  finishedCard(8, [
    [[12, 'short', 'severe', 'right'], [1.5, 'right', 'moderate', 'left'], [0.6, 'made']],
    [[3, 'left', 'severe', 'left'], [0.3, 'given']],
  ], { courseName: 'Old Mill', holeEndings: [{ hole: 3, ending: 'chipIn' }] }),
  finishedCard(15, [
    [[3.9, 'made', 'moderate', 'right']],
    [[7.9, 'long', 'moderate', 'right'], [1.9, 'left', 'flat', 'straight'], [0.9, 'made']],
    [[2.5, 'made', 'flat']],
  ]),
];

/** Guesses from [the golfer's aim, the read's aim, its range], in centimetres and oldest first. */
export function guessesOf(...rows) {
  return rows.map(([guessOffsetCm, aimOffsetCm, aimRangeCm = 2], index) => ({
    id: `guess-${index}`,
    createdAt: '2026-06-20T12:00:00.000Z',
    readId: `read-${index}`,
    guessOffsetCm,
    aimOffsetCm,
    aimRangeCm,
  }));
}
