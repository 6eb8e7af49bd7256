/**
 * Finds the putt that goes in, by running time backward from the cup. Axes and units are `ball.ts`'s.
 *
 * For any heading at the cup there is one speed that would finish 37.5 cm past it. A ball rolled
 * back in time from there is sure to be holed at the right pace, so the only search left is for
 * the heading whose ball comes from where the golfer's lies.
 *
 * Below a steep tier, that pace is too gentle to have come from the top. The speed at the cup is
 * then raised to the least that could have, since "try again" would never succeed there.
 */
import { findRoot } from '@/lib/maths/findRoot';
import {
  launchBall,
  MOST_STEPS,
  RESTING_SPEED_MPS,
  rollToRest,
  speedOf,
  stepBall,
  type Ball,
  type Green,
} from './ball';

export const IDEAL_OVERRUN_M = 0.375;

/** A ball that runs this far past the cup is taken never to stop. */
export const RUNAWAY_M = 6;

/** A putt is aimed beside the cup, so it must set off more or less toward it. */
const WIDEST_LAUNCH_RAD = 1.3;

const BEARING_TOLERANCE_RAD = 1e-4;
const REACH_TOLERANCE_M = 1e-4;
const GENTLEST_ARRIVAL_MPS = 2 * RESTING_SPEED_MPS;
const FASTEST_ARRIVAL_MPS = 16;

/** The gentlest pace is found to within this ratio, which is finer than a golfer can strike. */
const PACE_TOLERANCE = 1.02;

/** How much firmer to try first when a pace is too gentle: from scratch, and beside a known line. */
const BOLD_RAISE_MPS = 1;
const SLIGHT_RAISE_MPS = 0.08;

/** How a ball reaches the cup: at the ideal pace, or at `leastSpeedMps` if that is firmer. */
interface Arrival {
  headingRad: number;
  leastSpeedMps: number;
}

export interface Line {
  /** From the golfer's ball to the cup, where the time is zero. */
  path: Ball[];
  arrival: Arrival;
}

/** How far a ball rolls on from the cup when it misses. */
export function overrunOf(atCup: Ball, green: Green): number {
  const path = rollToRest(atCup, green, RUNAWAY_M);
  return Math.min(path[path.length - 1].rolledM, RUNAWAY_M);
}

function ballAtCup(green: Green, lengthM: number, { headingRad, leastSpeedMps }: Arrival): Ball {
  const levelSpeedMps = Math.sqrt(2 * green.decelerationMps2 * IDEAL_OVERRUN_M);
  // The run grows with the square of the speed, so its root is nearly a straight line to search.
  const attempt = (speedMps: number): { ball: Ball; error: number } => {
    const ball = launchBall({ x: 0, y: lengthM }, headingRad, speedMps);
    return { ball, error: Math.sqrt(overrunOf(ball, green) / IDEAL_OVERRUN_M) - 1 };
  };
  return findRoot(attempt, {
    guess: Math.max(levelSpeedMps, leastSpeedMps),
    slope: 1 / levelSpeedMps,
    largestStep: levelSpeedMps,
    least: leastSpeedMps,
    most: FASTEST_ARRIVAL_MPS,
    tolerance: 2e-4,
  }).ball;
}

/**
 * The steps that brought a ball to the cup from `lengthM` away, latest first. They end short where
 * the ball must have been at rest, or rolling away from the cup, since no putt comes that way.
 */
function traceBack(
  atCup: Ball,
  green: Green,
  lengthM: number,
): { steps: Ball[]; isWhole: boolean } {
  const steps = [atCup];
  let ball = atCup;
  let leftM = lengthM;
  while (
    Math.abs(leftM) > REACH_TOLERANCE_M &&
    speedOf(ball) > RESTING_SPEED_MPS &&
    steps.length < MOST_STEPS
  ) {
    ball = stepBall(ball, green, leftM > 0 ? -1 : 1, Math.abs(leftM));
    // A step forward in time corrects one that went too far back, and takes its place.
    if (leftM < 0) steps.pop();
    steps.push(ball);
    leftM = lengthM - Math.sqrt(ball.x ** 2 + (lengthM - ball.y) ** 2);
    const isNearingCup = ball.velocityYMps * (lengthM - ball.y) > ball.velocityXMps * ball.x;
    if (!isNearingCup) break;
  }
  return { steps, isWhole: Math.abs(leftM) <= REACH_TOLERANCE_M };
}

/** Searches from the heading of `guess`, and keeps to its pace. */
function lineAtPace(green: Green, lengthM: number, guess: Arrival): Line | null {
  const attempt = (headingRad: number): Line & { isWhole: boolean; error: number } => {
    const arrival = { ...guess, headingRad };
    const { steps, isWhole } = traceBack(ballAtCup(green, lengthM, arrival), green, lengthM);
    const path = steps.reverse();
    // Seen from the cup, the angle between where this ball came from and where the golfer's lies.
    const error = Math.atan2(-path[0].x, lengthM - path[0].y);
    return { path, arrival, isWhole, error };
  };
  const best = findRoot(attempt, {
    guess: guess.headingRad,
    slope: 1,
    largestStep: 0.6,
    least: -Math.PI,
    most: Math.PI,
    tolerance: BEARING_TOLERANCE_RAD,
  });
  const [start] = best.path;
  const setsOffForward = start.velocityYMps > speedOf(start) * Math.cos(WIDEST_LAUNCH_RAD);
  return best.isWhole && Math.abs(best.error) <= BEARING_TOLERANCE_RAD && setsOffForward
    ? best
    : null;
}

/** Raises the pace in doubling steps until a line exists, then halves back to the gentlest. */
function gentlestLine(green: Green, lengthM: number, from: Arrival, raiseMps: number): Line | null {
  let tooGentleMps = from.leastSpeedMps;
  let line = lineAtPace(green, lengthM, from);

  while (!line && tooGentleMps + raiseMps < FASTEST_ARRIVAL_MPS) {
    const leastSpeedMps = tooGentleMps + raiseMps;
    line = lineAtPace(green, lengthM, { ...from, leastSpeedMps });
    if (!line) tooGentleMps = leastSpeedMps;
    raiseMps *= 2;
  }
  while (line && line.arrival.leastSpeedMps > PACE_TOLERANCE * tooGentleMps) {
    const leastSpeedMps = (tooGentleMps + line.arrival.leastSpeedMps) / 2;
    const gentler = lineAtPace(green, lengthM, { ...line.arrival, leastSpeedMps });
    if (gentler) line = gentler;
    else tooGentleMps = leastSpeedMps;
  }
  return line;
}

/** Null where no putt reaches the cup. */
export function findLine(green: Green, lengthM: number): Line | null {
  const straightIn = { headingRad: 0, leastSpeedMps: GENTLEST_ARRIVAL_MPS };
  return gentlestLine(green, lengthM, straightIn, BOLD_RAISE_MPS);
}

/** What `known` becomes on a slightly different putt, struck no more gently. */
export function findLineNear(known: Line, green: Green, lengthM: number): Line | null {
  return gentlestLine(green, lengthM, known.arrival, SLIGHT_RAISE_MPS);
}
