import { formatShare } from '@/lib/stats/words';
import type { Eye } from './eye';

export const PROGRESS_LABELS: Record<Eye['progress'], string> = {
  improving: 'Your eye is improving',
  steady: 'Your eye is steady',
  slipping: 'Your eye is slipping',
};

export function describeEye({ earlier, later }: Eye): string {
  return `Your last ${later.guessCount} guesses were typically ${formatShare(later.errorShare)} off the read, against ${formatShare(earlier.errorShare)} for the ${earlier.guessCount} before.`;
}

export function countedGuesses(count: number): string {
  return count === 1 ? '1 guess' : `${count} guesses`;
}
