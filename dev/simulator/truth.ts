import { solvePutt } from '@/lib/putt/solvePutt';
import { surveySurface } from '@/lib/putt/surveySurface';
import type { PuttSolution } from '@/types/read';
import type { Putt } from './green';

/** The read that a flawless survey gives, or null where no putt holes it. */
export function trueAnswer({ heightM, lengthM }: Putt, stimpFt: number): PuttSolution | null {
  return solvePutt(surveySurface(heightM, lengthM), stimpFt);
}
