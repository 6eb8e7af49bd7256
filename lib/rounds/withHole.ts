import type { HoleEnding, Putt, Scorecard } from '@/types/round';
import { strokesGained } from './strokesGained';

/** A putt as the golfer tells it, without what follows from its place on the hole. */
export type Stroke = Omit<Putt, 'roundId' | 'hole' | 'seq' | 'sg'>;

/**
 * Rewrites one hole. Every change to a putt comes through here, where each leave is set to the next
 * putt's start. The expected putts in between then cancel, and a hole that was holed out adds up to
 * E(first) minus its number of putts.
 */
export function withHole(
  { round, putts }: Scorecard,
  hole: number,
  strokes: Stroke[],
  ending: HoleEnding | null = null,
): Scorecard {
  const holePutts = strokes.map((stroke, index): Putt => {
    const joined = { ...stroke, leaveDistM: strokes[index + 1]?.startDistM ?? stroke.leaveDistM };
    return { ...joined, roundId: round.id, hole, seq: index + 1, sg: strokesGained(joined) };
  });
  const otherEndings = round.holeEndings.filter((other) => other.hole !== hole);
  return {
    round: {
      ...round,
      holeEndings: ending ? [...otherEndings, { hole, ending }] : otherEndings,
      draft: round.draft?.hole === hole ? null : round.draft,
    },
    putts: [...putts.filter((other) => other.hole !== hole), ...holePutts],
  };
}
