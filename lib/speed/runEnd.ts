/** Tells how a ball's run has ended. All paths are in the pixels of one view. */
import type { Size } from '@/types/geometry';
import { latestOf, radiiBetween, type Sighting } from './sighting';

/** A ball that moves less than this, for this long, has under a centimetre left to go. */
const STILL_RADII = 0.25;
const STILL_S = 0.5;
/** The finder needs turf all round a ball, so it loses one this near the frame's edge. */
const EDGE_RADII = 6;
/** Two balls touch at two radii, and the frame in which they did may have been missed. */
const NEAR_MISS_RADII = 3;
const KNOCKED_RADII = 0.6;
/** Fewer sightings than this may be a glint or a tuft, rather than a ball. */
const LEAST_SIGHTINGS = 5;

/** The run up to where the ball came to rest, or null while it is still moving. */
export function untilRest(run: Sighting[]): Sighting[] | null {
  const latest = latestOf(run);
  const restIndex = run.findLastIndex((earlier) => radiiBetween(latest, earlier) > STILL_RADII) + 1;
  if (latest.timeS - run[restIndex].timeS < STILL_S) return null;
  return [...run.slice(0, restIndex + 1), latest];
}

export function isAtEdge({ x, y, radiusPx }: Sighting, frame: Size): boolean {
  return Math.min(x, y, frame.width - x, frame.height - y) < EDGE_RADII * radiusPx;
}

/**
 * Whether another ball lay still beside the run, and left that place once the rolled one came. After
 * a full blow the two can be taken for each other, and the run then seems to pass right through.
 */
export function hasKnocked(run: Sighting[], other: Sighting[]): boolean {
  const lie = other[0];
  const isOnLie = (ball: Sighting): boolean => radiiBetween(lie, ball) < KNOCKED_RADII;
  const meeting = run.find((ball) => radiiBetween(lie, ball) < NEAR_MISS_RADII);
  // Whatever lies by the start of the run is the putter or the hand.
  if (!meeting || meeting === run[0]) return false;
  const before = other.filter(({ timeS }) => timeS < meeting.timeS);
  if (before.length < LEAST_SIGHTINGS || !isOnLie(latestOf(before))) return false;
  return !other.slice(-LEAST_SIGHTINGS).some(isOnLie) || run.some(isOnLie);
}
