import { LONGEST_READ_M, SHORTEST_READ_M } from '@/lib/constants';
import { formatDistance } from '@/lib/format/distance';
import type { LengthProblem } from '@/lib/survey/lengthProblem';
import type { Units } from '@/types/settings';
import type { ProblemText } from './CaptureProblem';

export function lengthProblems(units: Units): Record<LengthProblem, ProblemText> {
  return {
    tooShort: {
      icon: 'contract-outline',
      title: 'Too short to read',
      message: `The ball and the cup came out under ${formatDistance(SHORTEST_READ_M, units)} apart. If the putt is longer, carry the phone all the way to the cup before you tap.`,
    },
    tooLong: {
      icon: 'expand-outline',
      title: 'Too long to read',
      message: `The ball and the cup came out over ${formatDistance(LONGEST_READ_M, units)} apart. Start nearer the cup, and read the part where the ball slows.`,
    },
  };
}
