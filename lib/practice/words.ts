import { formatAside } from '@/lib/format/distance';
import { formatShare } from '@/lib/stats/words';
import type { PracticeTry } from '@/types/practice';
import type { PuttSolution } from '@/types/read';
import type { Miss } from '@/types/round';
import type { Units } from '@/types/settings';
import { canJudge, seenShare, type Eye } from './eye';
import type { RolledGuess } from './rollGuess';

const MISSES: Miss[] = ['short', 'long', 'left', 'right'];

export const PROGRESS_LABELS: Record<Eye['progress'], string> = {
  improving: 'Your eye is improving',
  steady: 'No clear change in your eye',
  slipping: 'Your eye is slipping',
};

export function countedGuesses(count: number): string {
  return count === 1 ? '1 guess' : `${count} guesses`;
}

export function describeEye({ earlier, later }: Eye): string {
  const [before, now] = [earlier.errorShare, later.errorShare].map(formatShare);
  return `Your last ${later.guessCount} guesses were typically ${now} off the read, against ${before} for the ${earlier.guessCount} before.`;
}

export function describeBreakSeen(guessOffsetCm: number, solution: PuttSolution): string {
  const { aimOffsetCm, aimRangeCm } = solution;
  const isInRange = Math.abs(guessOffsetCm - aimOffsetCm) <= aimRangeCm;
  if (!canJudge(solution))
    return `Your aim is ${isInRange ? 'inside' : 'outside'} the read’s range.`;
  const share = seenShare({ guessOffsetCm, aimOffsetCm });
  if (share < 0) return 'It breaks the other way.';
  if (share > 1 && !isInRange) return `You played ${formatShare(share - 1)} too much break.`;
  return `You saw ${formatShare(share)} of the break.`;
}

export function describeFinish(guess: RolledGuess, lengthM: number, units: Units): string {
  if (guess.isHoled) return 'At the read’s pace, yours would have dropped.';
  const gap = (gapM: number): string => formatAside(100 * gapM, units);
  const { x, y } = guess.path[guess.path.length - 1];
  const aside = `${gap(x)} ${x < 0 ? 'left' : 'right'}`;
  const along = `${gap(y - lengthM)} ${y < lengthM ? 'short' : 'past'}`;
  return `At the read’s pace, yours would have finished ${aside} and ${along}.`;
}

/** "Made 2 of 5". */
export function describeTally(tries: PracticeTry[]): string {
  return `Made ${tries.filter(({ outcome }) => outcome === 'made').length} of ${tries.length}`;
}

/** "Missed 2 short, 1 left". */
export function describeTallyMisses(tries: PracticeTry[]): string {
  const counts = MISSES.flatMap((miss) => {
    const count = tries.filter(({ outcome }) => outcome === miss).length;
    return count > 0 ? [`${count} ${miss}`] : [];
  });
  return counts.length > 0 ? `Missed ${counts.join(', ')}` : 'No misses';
}
