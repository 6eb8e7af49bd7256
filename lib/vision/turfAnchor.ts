/**
 * Ties each frame to an earlier one, the anchor, by a grid of turf patches. Every frame is matched
 * against the anchor itself, so errors don't add up while the phone points the same way. When much
 * of that turf has left the view, the latest frame becomes the anchor. Places are in frame pixels.
 */
import type { LumaFrame } from '@/types/camera';
import type { Point } from '@/types/geometry';
import { LEAST_PAIRS, type PointPair } from './homography';
import { refinePatch, searchPatch } from './matchPatch';
import { createPatch, takePatch, type Patch } from './patch';

const GRID_COLUMNS = 6;
const GRID_ROWS = 4;
const PATCH_SIZE_PX = 16;
/** Faint turf in a noisy picture scores little more than this, and the wrong turf seldom as much. */
const LEAST_CORRELATION = 0.55;
/** A homography averages all the patches, so no one of them need be placed more finely than this. */
const SETTLED_STEP_PX = 0.2;
/** The searches that one frame can afford, for patches that are not where they were expected. */
const MOST_SEARCHES = 14;
/** Wide ones learn how the hand jerked, and narrow ones allow for it turning as well. */
const MOST_WIDE_SEARCHES = 3;
const WIDE_REACH_PX = 10;
const NARROW_REACH_PX = 3;
/** Of this many neighbours, the middle one is right even if another is a false match. */
const NEIGHBOURS = 3;
/** The anchor is renewed when this share of its patches, or less, can still be found. */
const WORN_SHARE = 0.6;
/** A jolt blurs a few frames, after which the same turf is usually found again. */
const LONGEST_LOSS_S = 0.3;

interface Spot {
  patch: Patch;
  inAnchor: Point;
  /** Where it was last found, or would have been. */
  latest: Point;
  velocityPxPerS: Point;
}

export interface TurfAnchor {
  spots: Spot[];
  /** The most patches found in any frame. Those on sky or a blur never are. */
  mostFound: number;
  heldAtS: number;
}

export interface TurfMatches {
  /** From the anchor to this frame. `fitHomography` makes sense of them. */
  pairs: PointPair[];
  /** This frame is the anchor of those that follow. Its own pairs are still from the old one. */
  isNewAnchor: boolean;
}

/** An anchor that will take the first frame it is given. */
export function createTurfAnchor(): TurfAnchor {
  'worklet';
  return { spots: [], mostFound: 0, heldAtS: -Infinity };
}

function renew(anchor: TurfAnchor, frame: LumaFrame, velocityPxPerS: Point): void {
  'worklet';
  anchor.spots = [];
  anchor.mostFound = 0;
  anchor.heldAtS = frame.timeS;
  // The last column comes first: on an upright phone it is the nearest turf, with the clearest grain.
  for (let column = GRID_COLUMNS - 1; column >= 0; column--) {
    for (let row = 0; row < GRID_ROWS; row++) {
      const x = ((column + 0.5) * frame.width) / GRID_COLUMNS;
      const y = ((row + 0.5) * frame.height) / GRID_ROWS;
      const patch = createPatch(PATCH_SIZE_PX);
      if (!takePatch(patch, frame, x, y)) continue;
      anchor.spots.push({ patch, inAnchor: { x, y }, latest: { x, y }, velocityPxPerS });
    }
  }
}

function matchNear(patch: Patch, frame: LumaFrame, guess: Point): Point | null {
  'worklet';
  const match = refinePatch(patch, frame, guess.x, guess.y, SETTLED_STEP_PX);
  return match && match.correlation >= LEAST_CORRELATION ? { x: match.x, y: match.y } : null;
}

function coast({ latest, velocityPxPerS }: Spot, elapsedS: number): Point {
  'worklet';
  return { x: latest.x + velocityPxPerS.x * elapsedS, y: latest.y + velocityPxPerS.y * elapsedS };
}

/** Corrects a guess by as much as the nearest earlier guesses (`from`) proved to be out. */
function correct(guess: Point, outcomes: PointPair[]): Point {
  'worklet';
  if (outcomes.length === 0) return guess;
  const errors = outcomes
    .map(({ from, to }) => ({
      x: to.x - from.x,
      y: to.y - from.y,
      distancePx: Math.hypot(from.x - guess.x, from.y - guess.y),
    }))
    .sort((a, b) => a.distancePx - b.distancePx)
    .slice(0, NEIGHBOURS);
  const middle = errors.length >> 1;
  return {
    x: guess.x + errors.sort((a, b) => a.x - b.x)[middle].x,
    y: guess.y + errors.sort((a, b) => a.y - b.y)[middle].y,
  };
}

function movedTo(spot: Spot, place: Point, elapsedS: number): Spot {
  'worklet';
  const { x, y } = spot.latest;
  const velocityPxPerS = { x: (place.x - x) / elapsedS, y: (place.y - y) / elapsedS };
  return { patch: spot.patch, inAnchor: spot.inAnchor, latest: place, velocityPxPerS };
}

/** Moves the spots on to this frame, and returns those that were found in it. */
function followSpots(anchor: TurfAnchor, frame: LumaFrame): Spot[] {
  'worklet';
  const elapsedS = frame.timeS - anchor.heldAtS;
  const found: Spot[] = [];
  const missed: Spot[] = [];
  const outcomes: PointPair[] = [];
  let searchCount = 0;
  for (const spot of anchor.spots) {
    const { patch } = spot;
    const coasted = coast(spot, elapsedS);
    const guess = correct(coasted, outcomes);
    let place = matchNear(patch, frame, guess);
    if (!place && searchCount < MOST_SEARCHES) {
      const isWide = found.length < NEIGHBOURS && searchCount < MOST_WIDE_SEARCHES;
      const reachPx = isWide ? WIDE_REACH_PX : NARROW_REACH_PX;
      const likeliest = searchPatch(patch, frame, guess.x, guess.y, reachPx);
      place = matchNear(patch, frame, likeliest);
      searchCount++;
    }
    if (place) {
      outcomes.push({ from: coasted, to: place });
      found.push(movedTo(spot, place, elapsedS));
    } else {
      missed.push(spot);
    }
  }
  if (found.length < LEAST_PAIRS) return [];

  // Missed spots go to the back of the queue, so that the searches are spent on good ones.
  const carried = missed.map((spot) =>
    movedTo(spot, correct(coast(spot, elapsedS), outcomes), elapsedS),
  );
  anchor.spots = found.concat(carried);
  anchor.heldAtS = frame.timeS;
  return found;
}

/** Finds the anchor's turf in the next frame. There are no pairs while it is lost. */
export function matchTurf(anchor: TurfAnchor, frame: LumaFrame): TurfMatches {
  'worklet';
  const found = followSpots(anchor, frame);
  const pairs = found.map(({ inAnchor, latest }) => ({ from: { ...inAnchor }, to: { ...latest } }));
  anchor.mostFound = Math.max(anchor.mostFound, found.length);

  const isWorn = found.length > 0 && found.length <= WORN_SHARE * anchor.mostFound;
  const isLost = frame.timeS - anchor.heldAtS > LONGEST_LOSS_S;
  if (isWorn) renew(anchor, frame, found[0].velocityPxPerS);
  if (isLost) renew(anchor, frame, { x: 0, y: 0 });
  return { pairs, isNewAnchor: isWorn || isLost };
}
