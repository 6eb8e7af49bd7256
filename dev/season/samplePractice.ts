import { interpolate } from '@/lib/maths/scalar';
import type { Guess, PracticeTry } from '@/types/practice';
import type { Random } from '../simulator/random';
import { strike } from './golfer';
import { chooseGrades, chooseLengthM, lieOf, solveRead, type SampleRead } from './sampleReads';

const TRIES_A_PUTT = 6;

/** The share of the break that the golfer sees, which grows over the season. */
const FIRST_SEEN_SHARE = 0.55;
const LAST_SEEN_SHARE = 0.95;
const SEEN_SHARE_DEVIATION = 0.1;

/** One putt on the practice green: guessed at, read, then tried. `progress` runs from 0 to 1. */
export function samplePractice(
  id: string,
  createdAt: string,
  progress: number,
  random: Random,
): SampleRead & { guess: Guess; tries: PracticeTry[] } {
  const lengthM = chooseLengthM(random);
  const readPutt = { id, createdAt, roundPuttId: null, lengthM, grades: chooseGrades(random) };
  const { read, samples } = solveRead(readPutt);
  const { aimOffsetCm, aimRangeCm, breakDir } = read;

  const seenShare =
    interpolate(FIRST_SEEN_SHARE, LAST_SEEN_SHARE, progress) + random.normal(SEEN_SHARE_DEVIATION);
  const guess = {
    id: `${id}-guess`,
    createdAt,
    readId: id,
    guessOffsetCm: Math.round(aimOffsetCm * seenShare),
    aimOffsetCm,
    aimRangeCm,
  };
  const tries = Array.from({ length: TRIES_A_PUTT }, (_, index) => ({
    id: `${id}-${index + 1}`,
    createdAt,
    readId: id,
    lengthM,
    breakDir,
    outcome: strike(lieOf(readPutt), random).outcome,
  }));
  return { read, samples, guess, tries };
}
