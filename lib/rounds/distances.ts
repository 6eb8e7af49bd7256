import { M_PER_FT } from '@/lib/constants';
import { parseDistance } from '@/lib/format/parseDistance';
import type { Outcome } from '@/types/outcome';
import type { Units } from '@/types/settings';

const PUTT_LIMITS = { shortestM: 0.02, longestM: 60 };

function fromFeet(lengthsFt: number[]): number[] {
  return lengthsFt.map((lengthFt) => lengthFt * M_PER_FT);
}

/** The distances that take one tap. They lie closest together where expected putts change fastest. */
export const COMMON_DISTANCES_M: Record<'start' | 'leave', Record<Units, number[]>> = {
  start: {
    m: [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20],
    ft: fromFeet([1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 15, 18, 20, 25, 30, 35, 40, 50, 60]),
  },
  leave: {
    m: [0.3, 0.5, 0.8, 1, 1.2, 1.5, 2, 2.5, 3],
    ft: fromFeet([1, 2, 3, 4, 5, 6, 7, 8, 10]),
  },
};

/** A typed start or leave in metres, or the message to show beside its field. */
export function parsePuttDistance(typed: string, units: Units): Outcome<number, string> {
  return parseDistance(typed, units, PUTT_LIMITS);
}
