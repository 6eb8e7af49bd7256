import { CUP_RADIUS_M } from '@/lib/constants';
import { doubleBreakOf } from '@/lib/putt/doubleBreak';
import { RUNAWAY_M } from '@/lib/putt/findLine';
import { isTooCloseToCall } from '@/lib/putt/sureBreak';
import type { PuttSolution, Read } from '@/types/read';
import type { Units } from '@/types/settings';
import { formatAside, formatDistance, formatOffset, spoken } from './distance';

type Aim = Pick<Read, 'aimOffsetCm' | 'aimRangeCm' | 'breakDir'>;

const SHORTEST_STROKE_M = 0.1;
const LONGEST_GOOD_OVERRUN_M = 0.45;
const LEVEL_WITHIN_GRADE = 0.003;

/** "29 cm right", or "centre" where the figure would be zero. */
export function formatAimPoint(offsetCm: number, units: Units): string {
  const size = formatAside(offsetCm, units);
  return size.startsWith('0 ') ? 'centre' : `${size} ${offsetCm > 0 ? 'right' : 'left'}`;
}

export function aimHeadline(aim: Aim, units: Units): string {
  if (isTooCloseToCall(aim)) return 'Too close to call';
  return aim.breakDir === 'straight' ? 'Straight' : formatAimPoint(aim.aimOffsetCm, units);
}

/** Where the headline names no side, this still gives the golfer a point to putt at. */
export function aimRangeWords(aim: Aim, units: Units): string {
  const { aimOffsetCm, aimRangeCm } = aim;
  if (isTooCloseToCall(aim)) {
    const [left, middle, right] = [-aimRangeCm, 0, aimRangeCm].map((fromAimCm) =>
      formatAimPoint(aimOffsetCm + fromAimCm, units),
    );
    const isInsideCup = Math.abs(aimOffsetCm) + aimRangeCm < 100 * CUP_RADIUS_M;
    const opening = isInsideCup ? 'Inside the cup, between' : 'Between';
    const likeliest = aim.breakDir === 'straight' ? 'straight' : middle;
    return `${opening} ${left} and ${right}, most likely ${likeliest}`;
  }
  const [near, far] = [-aimRangeCm, aimRangeCm].map((fromAimCm) =>
    formatAside(Math.abs(aimOffsetCm) + fromAimCm, units, aimOffsetCm),
  );
  return `Between ${near} and ${far} from the cup’s centre`;
}

/** What the putt does: "breaks left", for one. */
export function breakWords(solution: PuttSolution): string {
  const turns = doubleBreakOf(solution.path);
  if (turns) return `breaks ${turns.join(', then ')}`;
  if (isTooCloseToCall(solution)) return 'may break either way';
  return solution.breakDir === 'straight' ? 'holds its line' : `breaks ${solution.breakDir}`;
}

export function playsAsWords(playsAsM: number, units: Units): string {
  return playsAsM < SHORTEST_STROKE_M ? 'Just start it' : formatDistance(playsAsM, units);
}

/** "3 m plays as 3.9 m", or "1.2 m: just start it". */
export function paceWords({ lengthM, playsAsM }: PuttSolution, units: Units): string {
  const link = playsAsM < SHORTEST_STROKE_M ? ':' : ' plays as';
  return `${formatDistance(lengthM, units)}${link} ${playsAsWords(playsAsM, units).toLowerCase()}`;
}

export function hillWords({ riseM, lengthM }: PuttSolution): 'Uphill' | 'Downhill' | 'Level' {
  if (Math.abs(riseM) < LEVEL_WITHIN_GRADE * lengthM) return 'Level';
  return riseM > 0 ? 'Uphill' : 'Downhill';
}

/** Goes under `hillWords`. */
export function riseWords(solution: PuttSolution, units: Units): string {
  if (hillWords(solution) === 'Level') return 'ball to cup';
  return `${formatOffset(100 * solution.riseM, units)} ${solution.riseM < 0 ? 'fall' : 'rise'}`;
}

/** Null for a putt that can stop close behind the cup. */
export function overrunWarning({ overrunM }: PuttSolution, units: Units): string | null {
  if (overrunM <= LONGEST_GOOD_OVERRUN_M) return null;
  const run = `${overrunM >= RUNAWAY_M ? 'over ' : ''}${formatDistance(overrunM, units)}`;
  return `No putt stops close. This is the gentlest that gets there, and a miss runs ${run} past`;
}

/** The whole read as one sentence, for a screen reader. */
export function readSentence(solution: PuttSolution, units: Units): string {
  const { breakCm, lengthM, playsAsM, stimpFt } = solution;
  const clauses = [
    `${aimHeadline(solution, units)}, ${aimRangeWords(solution, units)}`,
    `the putt is ${formatDistance(lengthM, units)} and ${hillWords(solution)}`,
    `it ${breakWords(solution)}, with ${formatOffset(breakCm, units)} of break`,
    `${playsAsM < SHORTEST_STROKE_M ? '' : 'it plays as '}${playsAsWords(playsAsM, units)} at green speed ${stimpFt}`,
    overrunWarning(solution, units)?.replace('. ', ': '),
  ];
  const sentence = `Aim ${clauses.filter(Boolean).join('; ').toLowerCase()}.`;
  return sentence.replace(/[\d.]+ (cm|m|ft|in)\b/g, spoken);
}
