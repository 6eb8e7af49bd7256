import { RUNAWAY_M } from '@/lib/putt/findLine';
import type { PuttSolution, Read } from '@/types/read';
import type { Units } from '@/types/settings';
import { formatDistance, formatOffset, spoken } from './distance';

type Aim = Pick<Read, 'aimOffsetCm' | 'aimRangeCm' | 'breakDir'>;

const SHORTEST_STROKE_M = 0.1;
const LONGEST_GOOD_OVERRUN_M = 0.45;
const LEVEL_WITHIN_GRADE = 0.003;

/** True where the range covers both sides of the cup's centre, so that no side can be named. */
export function isTooCloseToCall({ aimOffsetCm, aimRangeCm }: Omit<Aim, 'breakDir'>): boolean {
  return aimRangeCm > Math.abs(aimOffsetCm);
}

/** "29 cm right", or "centre" where the figure would be zero. */
export function formatAimPoint(offsetCm: number, units: Units): string {
  const size = formatOffset(offsetCm, units);
  return size.startsWith('0 ') ? 'centre' : `${size} ${offsetCm > 0 ? 'right' : 'left'}`;
}

export function aimHeadline(aim: Aim, units: Units): string {
  if (isTooCloseToCall(aim)) return 'Too close to call';
  return aim.breakDir === 'straight' ? 'Straight' : formatAimPoint(aim.aimOffsetCm, units);
}

export function aimRangeWords(aim: Aim, units: Units): string {
  const [leftCm, rightCm] = [aim.aimOffsetCm - aim.aimRangeCm, aim.aimOffsetCm + aim.aimRangeCm];
  if (isTooCloseToCall(aim)) {
    return `Between ${formatAimPoint(leftCm, units)} and ${formatAimPoint(rightCm, units)}`;
  }
  const [nearCm, farCm] = aim.aimOffsetCm > 0 ? [leftCm, rightCm] : [rightCm, leftCm];
  return `Between ${formatOffset(nearCm, units)} and ${formatOffset(farCm, units)} from the cup’s centre`;
}

export function playsAsWords(playsAsM: number, units: Units): string {
  return playsAsM < SHORTEST_STROKE_M ? 'Just start it' : formatDistance(playsAsM, units);
}

export function hillWords({ riseM, lengthM }: PuttSolution): 'Uphill' | 'Downhill' | 'Level' {
  if (Math.abs(riseM) < LEVEL_WITHIN_GRADE * lengthM) return 'Level';
  return riseM > 0 ? 'Uphill' : 'Downhill';
}

/** Null for a putt that can stop close behind the cup. */
export function overrunWarning({ overrunM }: PuttSolution, units: Units): string | null {
  if (overrunM <= LONGEST_GOOD_OVERRUN_M) return null;
  const run = `${overrunM >= RUNAWAY_M ? 'over ' : ''}${formatDistance(overrunM, units)}`;
  return `No putt stops close. This is the gentlest that gets there, and a miss runs ${run} past`;
}

/** The whole read as one sentence, for a screen reader. */
export function readSentence(solution: PuttSolution, units: Units): string {
  const { breakCm, breakDir, lengthM, playsAsM, stimpFt } = solution;
  const isSided = !isTooCloseToCall(solution) && breakDir !== 'straight';
  const clauses = [
    `${aimHeadline(solution, units)}, ${aimRangeWords(solution, units)}`,
    `the putt is ${formatDistance(lengthM, units)} and ${hillWords(solution)}`,
    `it breaks ${formatOffset(breakCm, units)}${isSided ? ` to the ${breakDir}` : ''}`,
    `${playsAsM < SHORTEST_STROKE_M ? '' : 'it plays as '}${playsAsWords(playsAsM, units)} at green speed ${stimpFt}`,
    overrunWarning(solution, units)?.replace('. ', ': '),
  ];
  const sentence = `Aim ${clauses.filter(Boolean).join('; ').toLowerCase()}.`;
  return sentence.replace(/[\d.]+ (cm|m|ft|in)\b/g, spoken);
}
