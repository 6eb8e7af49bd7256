/** What another aim would do with the read's own pace. Metres in the putt's frame, and seconds. */
import { stimpToDecelerationMps2 } from '@/lib/speed/stimp';
import type { PathPoint, PuttSolution, Survey } from '@/types/read';
import { launchBall, rollToRest } from './ball';
import { RUNAWAY_M } from './findLine';
import { createSlopeMap } from './slopeMap';

/** The path to rest of a ball aimed `aimOffsetCm` right of the cup, as if the cup were covered. */
export function rollPutt(survey: Survey, solution: PuttSolution, aimOffsetCm: number): PathPoint[] {
  const green = {
    gradeAt: createSlopeMap(survey.samples),
    decelerationMps2: stimpToDecelerationMps2(solution.stimpFt),
  };
  const headingRad = Math.atan2(aimOffsetCm / 100, survey.lengthM);
  const ball = launchBall({ x: 0, y: 0 }, headingRad, solution.launchSpeedMps);
  return rollToRest(ball, green, 2 * survey.lengthM + RUNAWAY_M);
}
