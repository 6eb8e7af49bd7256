import { solvePutt } from '@/lib/putt/solvePutt';
import type { PuttSolution, Survey } from '@/types/read';

export type ReadAnswer =
  Pick<PuttSolution, 'lengthM' | 'aimOffsetCm' | 'aimRangeCm' | 'playsAsM'> | { error: string };

/** The line that replay prints for a survey. */
export function answerRead(survey: Survey, stimpFt: number): ReadAnswer {
  const solution = solvePutt(survey, stimpFt);
  if (!solution) return { error: 'unsolvable' };
  const { lengthM, aimOffsetCm, aimRangeCm, playsAsM } = solution;
  return { lengthM, aimOffsetCm, aimRangeCm, playsAsM };
}
