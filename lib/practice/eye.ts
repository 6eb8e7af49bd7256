/**
 * How much of the break a golfer sees. A guess sees its aim divided by the read's: 1 is all of the
 * break, 0.5 is half of it, and below 0 is the wrong side of the cup. Medians keep one wild guess
 * from speaking for the rest.
 */
import { median, wilcoxonRankSum } from 'simple-statistics';
import { CUP_RADIUS_M } from '@/lib/constants';
import { halvesOf } from '@/lib/stats/lists';
import type { Guess } from '@/types/practice';

export const LEAST_GUESSES = 5;

/** Older guesses show the eye that the golfer used to have. */
const MOST_GUESSES = 40;

/** Past this share of its aim, a read's own range could hide a golfer who sees only half the break. */
const WIDEST_RANGE_SHARE = 0.5;

/** A smaller change of error, as a share of the break, is called steady. */
const LEAST_CHANGE = 0.05;

/** An unchanged eye's rank sum strays this many deviations each way about one time in twenty. */
const CHANGE_DEVIATIONS = 1.645;

export interface BreakSeen {
  guessCount: number;
  /** Null without a guess. */
  share: number | null;
}

interface Accuracy {
  guessCount: number;
  /** How far a typical guess was from the read, as a share of the read's aim. */
  errorShare: number;
}

export interface Eye {
  leftToRight: BreakSeen;
  rightToLeft: BreakSeen;
  earlier: Accuracy;
  later: Accuracy;
  progress: 'improving' | 'steady' | 'slipping';
}

/** A read can judge a guess where it is aimed outside the cup, and is sure enough of that aim. */
export function canJudge(read: Pick<Guess, 'aimOffsetCm' | 'aimRangeCm'>): boolean {
  const aimCm = Math.abs(read.aimOffsetCm);
  return aimCm >= 100 * CUP_RADIUS_M && read.aimRangeCm <= WIDEST_RANGE_SHARE * aimCm;
}

/** The latest guesses whose reads can judge them. Both lists run oldest first. */
export function judgedGuesses(guesses: Guess[]): Guess[] {
  return guesses.filter(canJudge).slice(-MOST_GUESSES);
}

export function seenShare(guess: Pick<Guess, 'guessOffsetCm' | 'aimOffsetCm'>): number {
  return guess.guessOffsetCm / guess.aimOffsetCm;
}

function breakSeenIn(guesses: Guess[]): BreakSeen {
  const share = guesses.length > 0 ? median(guesses.map(seenShare)) : null;
  return { guessCount: guesses.length, share };
}

function accuracyOf(errorShares: number[]): Accuracy {
  return { guessCount: errorShares.length, errorShare: median(errorShares) };
}

/** Wilcoxon's rank-sum test: by how many standard deviations `later` outranks `earlier`. */
function rankDeviations(earlier: number[], later: number[]): number {
  const count = earlier.length + later.length;
  const expectedSum = (later.length * (count + 1)) / 2;
  const deviation = Math.sqrt((earlier.length * later.length * (count + 1)) / 12);
  return (wilcoxonRankSum(later, earlier) - expectedSum) / deviation;
}

/** A change is named only where it is large enough to matter, and chance is unlikely to explain it. */
function progressOf(earlierErrors: number[], laterErrors: number[]): Eye['progress'] {
  const change = median(laterErrors) - median(earlierErrors);
  const deviations = rankDeviations(earlierErrors, laterErrors);
  if (change <= -LEAST_CHANGE && deviations < -CHANGE_DEVIATIONS) return 'improving';
  if (change >= LEAST_CHANGE && deviations > CHANGE_DEVIATIONS) return 'slipping';
  return 'steady';
}

/** Takes what `judgedGuesses` gives. Null until there are enough. */
export function eyeOf(judged: Guess[]): Eye | null {
  if (judged.length < LEAST_GUESSES) return null;
  const errorShares = halvesOf(judged.map((guess) => Math.abs(1 - seenShare(guess))));
  return {
    // A putt that breaks from left to right is aimed left of the cup.
    leftToRight: breakSeenIn(judged.filter(({ aimOffsetCm }) => aimOffsetCm < 0)),
    rightToLeft: breakSeenIn(judged.filter(({ aimOffsetCm }) => aimOffsetCm > 0)),
    earlier: accuracyOf(errorShares.earlier),
    later: accuracyOf(errorShares.later),
    progress: progressOf(errorShares.earlier, errorShares.later),
  };
}
