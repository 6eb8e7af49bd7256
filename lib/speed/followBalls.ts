/**
 * Follows every ball in view from frame to frame, since any of them may be the one that is rolled.
 * Places and sizes are in frame pixels. Balls of any colour are taken to be lighter than turf.
 */
import { distanceBetween } from '@/lib/maths/point';
import { findDiscs, isCovered, suits, windowAround, type DiscSearch } from '@/lib/vision/findDiscs';
import { measureDisc, type Disc } from '@/lib/vision/measureDisc';
import type { LumaFrame } from '@/types/camera';
import type { Point } from '@/types/geometry';

/** Each costs about a twentieth of a frame's time. Those that have been nearest the phone are kept. */
const MOST_BALLS = 6;
/** A putter, a hand or a shadow's edge may hide a ball for this long. */
export const LONGEST_HIDDEN_S = 0.4;
/** How far a ball may be from where it was expected: a firm strike and a dropped frame. */
const REACH_IN_RADII = 9;
const MOST_SIZE_CHANGE = 1.4;

/**
 * New balls are looked for in one strip of each frame. Near ones are cheap to find and may already
 * be rolling, so they get few strips, and none among the trees at the top of the view. Sizes are shares
 * of the frame's width, and the radii are those of balls about 0.3, 2.4 and 5 m off.
 */
const SWEEPS = [
  { leastRadius: 1 / 160, mostRadius: 1 / 20, start: 0.3, strips: 3 },
  { leastRadius: 1 / 300, mostRadius: 1 / 150, start: 0, strips: 16 },
];

export interface FollowedBall {
  id: number;
  disc: Disc;
  seenAtS: number;
  velocityPxPerS: Point;
  largestRadiusPx: number;
}

export interface BallFollower {
  balls: FollowedBall[];
  nextId: number;
  frameCount: number;
}

export function createBallFollower(): BallFollower {
  'worklet';
  return { balls: [], nextId: 0, frameCount: 0 };
}

function expectedAt({ disc, seenAtS, velocityPxPerS }: FollowedBall, timeS: number): Disc {
  'worklet';
  const x = disc.x + velocityPxPerS.x * (timeS - seenAtS);
  const y = disc.y + velocityPxPerS.y * (timeS - seenAtS);
  return { ...disc, x, y };
}

function searchAround(expected: Disc): DiscSearch {
  'worklet';
  return {
    window: windowAround(expected, REACH_IN_RADII * expected.radiusYPx),
    shade: 'lighter',
    leastRadiusPx: expected.radiusYPx / MOST_SIZE_CHANGE,
    mostRadiusPx: expected.radiusYPx * MOST_SIZE_CHANGE,
    aspect: 1,
  };
}

/** Balls that are where they were expected come first, so that a missing one can't take their place. */
function findAgain(balls: FollowedBall[], frame: LumaFrame): Disc[] {
  'worklet';
  const taken: Disc[] = [];
  const take = (ball: FollowedBall, disc: Disc): void => {
    const elapsedS = frame.timeS - ball.seenAtS;
    const { x, y } = ball.disc;
    ball.velocityPxPerS = { x: (disc.x - x) / elapsedS, y: (disc.y - y) / elapsedS };
    ball.disc = disc;
    ball.seenAtS = frame.timeS;
    ball.largestRadiusPx = Math.max(ball.largestRadiusPx, disc.radiusYPx);
    taken.push(disc);
  };

  for (const ball of balls) {
    const expected = expectedAt(ball, frame.timeS);
    const disc = measureDisc(frame, expected, 'lighter');
    if (disc && suits(disc, searchAround(expected)) && !isCovered(disc, taken)) take(ball, disc);
  }
  for (const ball of balls.filter(({ seenAtS }) => seenAtS < frame.timeS)) {
    const expected = expectedAt(ball, frame.timeS);
    const nearby = findDiscs(frame, searchAround(expected), taken);
    nearby.sort((a, b) => distanceBetween(a, expected) - distanceBetween(b, expected));
    if (nearby.length > 0) take(ball, nearby[0]);
  }
  return taken;
}

function findNew(frame: LumaFrame, frameCount: number, known: Disc[]): Disc[] {
  'worklet';
  let discs: Disc[] = [];
  for (const { leastRadius, mostRadius, start, strips } of SWEEPS) {
    const stripPx = ((1 - start) * frame.width) / strips;
    const left = start * frame.width + (frameCount % strips) * stripPx;
    const search: DiscSearch = {
      window: { left, right: left + stripPx, top: 0, bottom: frame.height },
      shade: 'lighter',
      leastRadiusPx: leastRadius * frame.width,
      mostRadiusPx: mostRadius * frame.width,
      aspect: 1,
    };
    discs = discs.concat(findDiscs(frame, search, known.concat(discs)));
  }
  return discs;
}

/** The balls that are `seen` in the next frame, and those now given up as `lost`. */
export function followBalls(
  follower: BallFollower,
  frame: LumaFrame,
): { seen: FollowedBall[]; lost: FollowedBall[] } {
  'worklet';
  const { timeS } = frame;
  const known = findAgain(follower.balls, frame);
  const arrivals = findNew(frame, follower.frameCount++, known).map((disc) => ({
    id: follower.nextId++,
    disc,
    seenAtS: timeS,
    velocityPxPerS: { x: 0, y: 0 },
    largestRadiusPx: disc.radiusYPx,
  }));
  const lost = follower.balls.filter(({ seenAtS }) => timeS - seenAtS > LONGEST_HIDDEN_S);
  follower.balls = follower.balls
    .filter((ball) => !lost.includes(ball))
    .concat(arrivals)
    .sort((a, b) => b.largestRadiusPx - a.largestRadiusPx)
    .slice(0, MOST_BALLS);
  return { seen: follower.balls.filter(({ seenAtS }) => seenAtS === timeS), lost };
}
