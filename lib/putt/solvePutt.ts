/**
 * Turns a survey into a read. Lengths are metres in the putt's frame, and aims are centimetres from
 * the cup's centre, positive to the right.
 *
 * - The aim is where the start line crosses the cup's own line, at right angles to the putt.
 * - The break is the farthest the ball moves off that start line before the cup.
 * - Plays-as is the flat putt that takes the same stroke, its run past the cup left out.
 * - The range holds the true aim nine times in ten. Each doubt's share of it is found by solving
 *   again with the survey out by that much.
 */
import { stimpToDecelerationMps2 } from '@/lib/speed/stimp';
import type { BreakDirection, PuttSolution, Survey } from '@/types/read';
import { headingOf, speedOf, type Ball, type Green } from './ball';
import { findLine, findLineNear, IDEAL_OVERRUN_M, overrunOf, type Line } from './findLine';
import { createSlopeMap, type SlopeMap } from './slopeMap';

const STRAIGHT_UNDER_CM = 1;

/** Nine in ten of a normal spread lie within this many standard deviations. */
const NINE_IN_TEN = 1.645;

/** About how far either side of its path a walk sees. The slope map's reach is a guess beyond it. */
const SEEN_ASIDE_M = 0.45;

const PROFILE_STEP_M = 0.1;

function aimOf({ path }: Line, lengthM: number): number {
  return 100 * lengthM * Math.tan(headingOf(path[0]));
}

function breakOf(path: Ball[]): number {
  const headingRad = headingOf(path[0]);
  const [cos, sin] = [Math.cos(headingRad), Math.sin(headingRad)];
  return 100 * Math.max(...path.map(({ x, y }) => Math.abs(x * cos - y * sin)));
}

function directionOf(aimOffsetCm: number): BreakDirection {
  if (Math.abs(aimOffsetCm) < STRAIGHT_UNDER_CM) return 'straight';
  return aimOffsetCm > 0 ? 'left' : 'right';
}

function rangeOf(line: Line, survey: Survey, slopeMap: SlopeMap, green: Green): number {
  const { lengthM, samples, doubt } = survey;
  const aimCm = aimOf(line, lengthM);

  function shiftCm(gradeAt: Green['gradeAt'], otherLengthM: number): number {
    const other = findLineNear(line, { ...green, gradeAt }, otherLengthM);
    return Math.abs(other ? aimOf(other, otherLengthM) - aimCm : aimCm);
  }

  const tilted: SlopeMap = (x, y) => {
    const grade = slopeMap(x, y);
    return { x: grade.x + ((aimCm < 0 ? -1 : 1) * doubt.sideGradePct) / 100, y: grade.y };
  };
  const slopeCm = shiftCm(tilted, lengthM);

  // A wrong length misplaces every sample in proportion. It hides no extra ground at the cup.
  const stretch = 1 + doubt.lengthM / lengthM;
  const lengthCm = shiftCm((x, y) => slopeMap(x, y / stretch), lengthM * stretch);

  // A survey of the line alone guesses at no sideways change. Its side grade's doubt allows for that.
  const sawAside = samples.some(({ x }) => x !== 0);
  const unseenCm = sawAside ? shiftCm((x, y) => slopeMap(x, y, SEEN_ASIDE_M), lengthM) : 0;
  return NINE_IN_TEN * Math.hypot(slopeCm, lengthCm) + unseenCm;
}

function profileOf(
  slopeMap: SlopeMap,
  lengthM: number,
): Pick<PuttSolution, 'riseM' | 'meanGradePct'> {
  const stepCount = Math.ceil(lengthM / PROFILE_STEP_M);
  const profile = { riseM: 0, meanGradePct: 0 };
  for (let step = 0; step < stepCount; step++) {
    const grade = slopeMap(0, (lengthM * (step + 0.5)) / stepCount);
    profile.riseM += (grade.y * lengthM) / stepCount;
    profile.meanGradePct += (100 * Math.hypot(grade.x, grade.y)) / stepCount;
  }
  return profile;
}

function isSound({ lengthM, samples, doubt }: Survey, stimpFt: number): boolean {
  return (
    lengthM > 0 &&
    stimpFt > 0 &&
    Number.isFinite(lengthM + stimpFt + doubt.lengthM + doubt.sideGradePct) &&
    samples.length > 0 &&
    samples.every(({ x, y, gradeXPct, gradeYPct }) =>
      Number.isFinite(x + y + gradeXPct + gradeYPct),
    )
  );
}

/** Null where the survey makes no sense, or no putt could reach its cup. */
export function solvePutt(survey: Survey, stimpFt: number): PuttSolution | null {
  if (!isSound(survey, stimpFt)) return null;
  const { lengthM } = survey;
  const slopeMap = createSlopeMap(survey.samples);
  const green = { gradeAt: slopeMap, decelerationMps2: stimpToDecelerationMps2(stimpFt) };
  const line = findLine(green, lengthM);
  if (!line) return null;

  const [start] = line.path;
  const launchSpeedMps = speedOf(start);
  const aimOffsetCm = aimOf(line, lengthM);
  return {
    lengthM,
    stimpFt,
    aimOffsetCm,
    aimRangeCm: rangeOf(line, survey, slopeMap, green),
    breakCm: breakOf(line.path),
    breakDir: directionOf(aimOffsetCm),
    playsAsM: Math.max(0, launchSpeedMps ** 2 / (2 * green.decelerationMps2) - IDEAL_OVERRUN_M),
    launchSpeedMps,
    overrunM: overrunOf(line.path[line.path.length - 1], green),
    path: line.path.map(({ timeS, x, y }) => ({ timeS: timeS - start.timeS, x, y })),
    ...profileOf(slopeMap, lengthM),
  };
}
