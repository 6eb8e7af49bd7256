/** Tells when a ball has been rolled, and from where. All paths are in the pixels of one view. */
import { median, sum } from 'simple-statistics';
import { BALL_RADIUS_M } from '@/lib/constants';
import { distanceBetween } from '@/lib/maths/point';
import { LONGEST_HIDDEN_S } from './followBalls';
import { latestOf, radiiBetween, type Sighting } from './sighting';

/** Placing a ball or nudging it with the putter takes it less far from the phone than this. */
const SET_OFF_M = 0.4;
const SET_OFF_RADII = 3;
/** A ball that starts farther off is someone else's. */
const FARTHEST_START_M = 3.2;
/** A range is the median of this many, so that one poor outline starts nothing. */
const SIGHTINGS_PER_RANGE = 3;
/** How much longer the way round by a ball's first sighting may be, for that to lie on one line. */
const MOST_DETOUR = 1.02;
/** A rolling ball's last few steps make nearly a straight line, and no one of them is most of it. */
const STEADY_STEPS = 5;
const MOST_WANDER = 1.1;

function rangeM(sightings: Sighting[], focalLengthPx: number): number {
  return (focalLengthPx * BALL_RADIUS_M) / median(sightings.map(({ radiusPx }) => radiusPx));
}

/** The nearest ball that has been in sight for a while, if it is near enough to be the golfer's. */
export function nearestBall(
  paths: Sighting[][],
  timeS: number,
  focalLengthPx: number,
): Sighting | undefined {
  return paths
    .filter((path) => path.length >= 2 * SIGHTINGS_PER_RANGE)
    .filter((path) => rangeM(path, focalLengthPx) < FARTHEST_START_M)
    .map(latestOf)
    .sort((a, b) => b.radiusPx - a.radiusPx)
    .find((ball) => timeS - ball.timeS < LONGEST_HIDDEN_S);
}

/** Bright tufts can pass for a ball, but they hop from one to the next where a ball rolls. */
function isRolling(path: Sighting[]): boolean {
  const recent = path.slice(-1 - STEADY_STEPS);
  const stepsPx = recent.slice(1).map((next, index) => distanceBetween(recent[index], next));
  const straightPx = distanceBetween(recent[0], latestOf(recent));
  return sum(stepsPx) < MOST_WANDER * straightPx && Math.max(...stepsPx) < straightPx / 2;
}

/** Whether a ball's recent path starts near the phone and leads away from it. */
export function hasSetOff(path: Sighting[], focalLengthPx: number): boolean {
  if (path.length < 2 * SIGHTINGS_PER_RANGE) return false;
  if (radiiBetween(path[0], latestOf(path)) < SET_OFF_RADII || !isRolling(path)) return false;
  const fromM = rangeM(path.slice(0, SIGHTINGS_PER_RANGE), focalLengthPx);
  const toM = rangeM(path.slice(-SIGHTINGS_PER_RANGE), focalLengthPx);
  return fromM < FARTHEST_START_M && toM - fromM > SET_OFF_M;
}

/** Whether `earlier` is the same ball before something hid it: gone in time, and straight behind. */
function leadsInto(earlier: Sighting, path: Sighting[]): boolean {
  const [first, latest] = [path[0], latestOf(path)];
  const byFirstPx = distanceBetween(earlier, first) + distanceBetween(first, latest);
  return (
    earlier.timeS < first.timeS &&
    earlier.radiusPx > first.radiusPx &&
    byFirstPx < MOST_DETOUR * distanceBetween(earlier, latest)
  );
}

/**
 * A rolling ball's path from its release. A ball is never faster than as it leaves the putter or
 * the hand, and the sighting before that step is the last in which it had not left.
 */
export function fromRelease(path: Sighting[], otherPaths: Sighting[][]): Sighting[] {
  const earlier = otherPaths.find((other) => leadsInto(latestOf(other), path)) ?? [];
  const whole = [...earlier, ...path];
  const speeds = whole
    .slice(1)
    .map((next, index) => radiiBetween(whole[index], next) / (next.timeS - whole[index].timeS));
  return whole.slice(Math.max(0, speeds.indexOf(Math.max(...speeds)) - 1));
}
