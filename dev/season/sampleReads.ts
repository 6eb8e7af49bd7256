/** Putts across flat, tilted greens, and the level reads that would be made of them. */
import { LONGEST_READ_M, SHORTEST_READ_M } from '@/lib/constants';
import { clamp } from '@/lib/maths/scalar';
import { solvePutt } from '@/lib/putt/solvePutt';
import { slopeBandOf } from '@/lib/rounds/bands';
import { PRESET_STIMP_FT } from '@/lib/speed/stimp';
import type { Read, SlopeSample } from '@/types/read';
import type { Lie } from '@/types/round';
import type { Random } from '../simulator/random';
import { toCentimetre } from './golfer';

export const SAMPLE_STIMP_FT = PRESET_STIMP_FT.medium;

const MEDIAN_LENGTH_M = 4.5;
const LOG_LENGTH_DEVIATION = 0.75;
const GRADE_DEVIATION_PCT = 1.6;
const STEEPEST_GRADE_PCT = 3.5;
const LEVEL_READ_DOUBT = { sideGradePct: 0.2, lengthM: 0.1 };

/** A putt that the golfer read. Solving is slow, so it waits until the read itself is wanted. */
export interface ReadPutt extends Pick<Read, 'id' | 'createdAt' | 'roundPuttId' | 'lengthM'> {
  grades: Pick<SlopeSample, 'gradeXPct' | 'gradeYPct'>;
}

export interface SampleRead {
  read: Read;
  samples: SlopeSample[];
}

export function chooseLengthM(random: Random): number {
  const lengthM = MEDIAN_LENGTH_M * Math.exp(random.normal(LOG_LENGTH_DEVIATION));
  return toCentimetre(clamp(lengthM, SHORTEST_READ_M, LONGEST_READ_M));
}

export function chooseGrades(random: Random): ReadPutt['grades'] {
  const chooseGradePct = (): number =>
    clamp(random.normal(GRADE_DEVIATION_PCT), -STEEPEST_GRADE_PCT, STEEPEST_GRADE_PCT);
  return { gradeXPct: chooseGradePct(), gradeYPct: chooseGradePct() };
}

export function lieOf({ id, lengthM, grades }: ReadPutt): Lie {
  return {
    startDistM: lengthM,
    slopeBand: slopeBandOf(Math.hypot(grades.gradeXPct, grades.gradeYPct)),
    breakDir: grades.gradeXPct > 0 ? 'left' : 'right',
    readId: id,
  };
}

export function solveRead({ grades, ...putt }: ReadPutt): SampleRead {
  const { lengthM } = putt;
  const samples = [0, lengthM].map((y) => ({
    s: y,
    x: 0,
    y,
    z: (y * grades.gradeYPct) / 100,
    ...grades,
  }));
  const solution = solvePutt({ lengthM, samples, doubt: LEVEL_READ_DOUBT }, SAMPLE_STIMP_FT);
  if (!solution) throw new Error(`No line holes the sample putt ${putt.id}.`);
  const read: Read = {
    ...putt,
    isDemo: false,
    method: 'level',
    doubt: LEVEL_READ_DOUBT,
    stimpFt: solution.stimpFt,
    breakCm: solution.breakCm,
    aimOffsetCm: solution.aimOffsetCm,
    aimRangeCm: solution.aimRangeCm,
    playsAsM: solution.playsAsM,
    breakDir: solution.breakDir,
    plumbDeg: null,
    status: 'computed',
  };
  return { read, samples };
}
