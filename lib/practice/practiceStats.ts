import { makeRatesByDistance, type MakeRate } from '@/lib/stats/makeRates';
import { missPatternOf, type MissPattern } from '@/lib/stats/missPattern';
import type { Guess, PracticeTry } from '@/types/practice';
import { eyeOf, judgedGuesses, type Eye } from './eye';

interface PracticeStats {
  byDistance: MakeRate[];
  misses: MissPattern;
  judgedGuessCount: number;
  eye: Eye | null;
}

export function practiceStats(tries: PracticeTry[], guesses: Guess[]): PracticeStats {
  const strokes = tries.map(({ lengthM, outcome }) => ({ startDistM: lengthM, outcome }));
  const judged = judgedGuesses(guesses);
  return {
    byDistance: makeRatesByDistance(strokes),
    misses: missPatternOf(tries),
    judgedGuessCount: judged.length,
    eye: eyeOf(judged),
  };
}
