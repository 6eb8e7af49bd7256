import { LONGEST_READ_M, SHORTEST_READ_M } from '@/lib/constants';

export type LengthProblem = 'tooShort' | 'tooLong';

/** Null for a length that can be read. */
export function lengthProblem(lengthM: number): LengthProblem | null {
  if (lengthM < SHORTEST_READ_M) return 'tooShort';
  return lengthM > LONGEST_READ_M ? 'tooLong' : null;
}
