/** Looks for the ball or the cup near the ring, which is in the middle of the frame. */
import { BALL_RADIUS_M, CUP_RADIUS_M } from '@/lib/constants';
import { findDiscs, windowAround } from '@/lib/vision/findDiscs';
import { lensOf } from '@/lib/vision/lens';
import type { Shade } from '@/lib/vision/findEdges';
import type { Disc } from '@/lib/vision/measureDisc';
import type { LumaFrame } from '@/types/camera';
import type { Point, Size } from '@/types/geometry';
import { movePoint, type PictureMove } from './pictureMove';

export type Target = 'ball' | 'cup';

/** In pixels of the frame. */
export interface Sighting extends Point {
  radiusPx: number;
}

export interface Sightings extends Record<Target, Sighting | null> {
  /** Which one to look for in the next frame. */
  next: Target;
}

interface Look {
  shade: Shade;
  leastRadiusM: number;
  mostRadiusM: number;
}

const LOOKS: Record<Target, Look[]> = {
  ball: [{ shade: 'lighter', leastRadiusM: BALL_RADIUS_M, mostRadiusM: BALL_RADIUS_M }],
  // A white liner leaves only the middle of a cup dark, or none of it.
  cup: [
    { shade: 'darker', leastRadiusM: 0.75 * CUP_RADIUS_M, mostRadiusM: CUP_RADIUS_M },
    { shade: 'lighter', leastRadiusM: CUP_RADIUS_M, mostRadiusM: CUP_RADIUS_M },
  ],
};

/** From a golfer who stoops to one who holds the phone at the chin. */
const LOWEST_PHONE_M = 0.4;
const HIGHEST_PHONE_M = 1.7;
/** In focal lengths: about a hand's span of turf either side of the ring's centre. */
const RING_REACH = 0.2;
/** The phone's own shadow is dark and about a cup's size, but it is not this round. */
const LEAST_ROUNDNESS = 0.75;
const MOST_STRETCH = 0.12;

export function ringCentre({ width, height }: Size): Point {
  'worklet';
  return { x: (width - 1) / 2, y: (height - 1) / 2 };
}

function isRound({ roundness, radiusXPx, radiusYPx }: Disc): boolean {
  'worklet';
  return roundness >= LEAST_ROUNDNESS && Math.abs(radiusXPx / radiusYPx - 1) <= MOST_STRETCH;
}

function sightTarget(frame: LumaFrame, target: Target): Sighting | null {
  'worklet';
  const focalLengthPx = lensOf(frame).fx;
  for (const { shade, leastRadiusM, mostRadiusM } of LOOKS[target]) {
    const disc = findDiscs(frame, {
      window: windowAround(ringCentre(frame), RING_REACH * focalLengthPx),
      shade,
      leastRadiusPx: (focalLengthPx * leastRadiusM) / HIGHEST_PHONE_M,
      mostRadiusPx: (focalLengthPx * mostRadiusM) / LOWEST_PHONE_M,
      aspect: 1,
    }).find(isRound);
    if (disc) return { x: disc.x, y: disc.y, radiusPx: disc.radiusYPx };
  }
  return null;
}

/** Looking is costly, so the two take turns. Between looks, a sighting moves with the picture. */
export function updateSightings(
  { ball, cup, next }: Sightings,
  frame: LumaFrame,
  move: PictureMove | null,
): Sightings {
  'worklet';
  const carry = (last: Sighting | null): Sighting | null =>
    last && move && { ...last, ...movePoint(last, move, frame) };
  return next === 'ball'
    ? { ball: sightTarget(frame, 'ball'), cup: carry(cup), next: 'cup' }
    : { ball: carry(ball), cup: sightTarget(frame, 'cup'), next: 'ball' };
}
