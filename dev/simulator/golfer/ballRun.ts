/**
 * A ball's run over a green. It slows at the constant rate that the Stimp implies, and a slope
 * pulls on it with 5/7 of gravity. A struck ball first skids, until it has 5/7 of its speed left.
 */
import { GRAVITY_MPS2, M_PER_FT } from '@/lib/constants';
import { clamp, interpolate } from '@/lib/maths/scalar';
import type { Point } from '@/types/geometry';
import { gradeAt, type Green } from '../green';

interface Launch {
  from: Point;
  /** From the y axis, positive to the left. */
  headingRad: number;
  /** How far it would go if the slope at its start held and did not bend it. */
  distanceM: number;
  skids: boolean;
}

export interface BallRun {
  durationS: number;
  /** At its start before 0 s, and at its end after `durationS`. */
  spotAt(elapsedS: number): Point;
}

const STIMPMETER_MPS = 1.83;
const ROLLING_SHARE = 5 / 7;
const SKID_MPS2 = 0.35 * GRAVITY_MPS2;
const STEP_S = 0.002;
/** On a slope too steep for its speed, a ball never stops. */
const LONGEST_RUN_S = 15;

export function runBall(green: Green, stimpFt: number, launch: Launch): BallRun {
  const rollingMps2 = STIMPMETER_MPS ** 2 / (2 * stimpFt * M_PER_FT);
  const pullMps2 = ROLLING_SHARE * GRAVITY_MPS2;
  const ahead = { x: -Math.sin(launch.headingRad), y: Math.cos(launch.headingRad) };
  const startGrade = gradeAt(green, launch.from.x, launch.from.y);
  const climbMps2 = pullMps2 * (startGrade.x * ahead.x + startGrade.y * ahead.y);

  // The skid and the roll each use up their share of the launch speed's square.
  const keptShare = launch.skids ? ROLLING_SHARE : 1;
  const skidReach = (1 - keptShare ** 2) / (2 * (SKID_MPS2 + climbMps2));
  const rollReach = keptShare ** 2 / (2 * Math.max(rollingMps2 + climbMps2, 0.01));
  const launchMps = Math.sqrt(launch.distanceM / (skidReach + rollReach));
  const skidS = (launchMps * (1 - keptShare)) / (SKID_MPS2 + climbMps2);

  const spots = [launch.from];
  const velocity = { x: ahead.x * launchMps, y: ahead.y * launchMps };
  for (let timeS = 0; timeS < LONGEST_RUN_S; timeS += STEP_S) {
    const speedMps = Math.hypot(velocity.x, velocity.y);
    if (speedMps < 2 * rollingMps2 * STEP_S) break;
    const { x, y } = spots[spots.length - 1];
    const grade = gradeAt(green, x, y);
    const dragPerS = (timeS < skidS ? SKID_MPS2 : rollingMps2) / speedMps;
    velocity.x -= (dragPerS * velocity.x + pullMps2 * grade.x) * STEP_S;
    velocity.y -= (dragPerS * velocity.y + pullMps2 * grade.y) * STEP_S;
    spots.push({ x: x + velocity.x * STEP_S, y: y + velocity.y * STEP_S });
  }

  return {
    durationS: (spots.length - 1) * STEP_S,
    spotAt(elapsedS) {
      const step = clamp(elapsedS / STEP_S, 0, spots.length - 1);
      const [before, after] = [spots[Math.floor(step)], spots[Math.ceil(step)]];
      return {
        x: interpolate(before.x, after.x, step % 1),
        y: interpolate(before.y, after.y, step % 1),
      };
    },
  };
}
