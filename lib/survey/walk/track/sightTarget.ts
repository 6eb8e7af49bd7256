/** Looks for the ball or the cup near the ring, which is in the middle of the frame. */
import { BALL_RADIUS_M, CUP_RADIUS_M } from '@/lib/constants';
import { findDiscs, windowAround } from '@/lib/vision/findDiscs';
import { lensOf } from '@/lib/vision/lens';
import type { LumaFrame } from '@/types/camera';
import type { Point, Size } from '@/types/geometry';

export type Target = 'ball' | 'cup';

/** In pixels of the frame. */
export interface Sighting extends Point {
  radiusPx: number;
}

const LOOKS = {
  ball: { shade: 'lighter', radiusM: BALL_RADIUS_M },
  cup: { shade: 'darker', radiusM: CUP_RADIUS_M },
} as const;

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

export function sightTarget(frame: LumaFrame, target: Target): Sighting | null {
  'worklet';
  const { shade, radiusM } = LOOKS[target];
  const focalLengthPx = lensOf(frame).fx;
  const disc = findDiscs(frame, {
    window: windowAround(ringCentre(frame), RING_REACH * focalLengthPx),
    shade,
    leastRadiusPx: (focalLengthPx * radiusM) / HIGHEST_PHONE_M,
    mostRadiusPx: (focalLengthPx * radiusM) / LOWEST_PHONE_M,
    aspect: 1,
  }).find(
    ({ roundness, radiusXPx, radiusYPx }) =>
      roundness >= LEAST_ROUNDNESS && Math.abs(radiusXPx / radiusYPx - 1) <= MOST_STRETCH,
  );
  return disc ? { x: disc.x, y: disc.y, radiusPx: disc.radiusYPx } : null;
}
