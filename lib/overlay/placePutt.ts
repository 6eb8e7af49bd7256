/**
 * Places a putt before the camera, from the directions of its ball and cup and from which way is up.
 *
 * Only the two ranges are unknown, and the putt gives two equations for them: the cup lies its rise
 * above the ball, and its length away on the level. Vectors are in the phone's axes, in metres.
 */
import { BALL_RADIUS_M, CUP_RADIUS_M, RAD_PER_DEG } from '@/lib/constants';
import { add, cross, dot, normalise, scale, subtract } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';

/** From crouching low to holding the phone overhead. */
const PHONE_HEIGHT_M = { least: 0.3, most: 2.2 };

/** How far "up" and the surveyed rise together may be out, as seen from the phone. */
const PITCH_DOUBT_RAD = 1.5 * RAD_PER_DEG;

/** A share of a disc's size. It allows for a blurred edge and an assumed lens. */
const SIZE_DOUBT = 0.15;

/** A pair whose misfit is this much over another's is no rival to it. */
const CLEARLY_WORSE = 0.6;

export interface KnownPutt {
  lengthM: number;
  /** A standard deviation. */
  lengthDoubtM: number;
  riseM: number;
}

/** A ball or a cup as the camera sees it. */
export interface Sight {
  /** A unit vector to its centre. */
  ray: Vector3;
  /** Half its width. Null where it was pointed out, or is hidden, and so has not been measured. */
  radiusRad: number | null;
}

/** The putt's origin and its three axes. */
export interface Placement {
  originM: Vector3;
  right: Vector3;
  forward: Vector3;
  up: Vector3;
  /** How far the measured sizes are from a real ball's and cup's there. Over 1 is beyond doubt. */
  sizeMisfit: number;
}

export function unmeasured(ray: Vector3): Sight {
  return { ray, radiusRad: null };
}

function rangesM(putt: KnownPutt, ball: Vector3, cup: Vector3, up: Vector3): [number, number] {
  const climbM = putt.riseM - BALL_RADIUS_M;
  const [ballUp, cupUp] = [dot(ball, up), dot(cup, up)];
  // With the climb met, the level step from ball to cup is `perM` times the cup's range, plus `fixedM`.
  const perM = subtract(cup, scale(ball, cupUp / ballUp));
  const fixedM = scale(subtract(scale(ball, 1 / ballUp), up), climbM);
  const [square, half] = [dot(perM, perM), dot(perM, fixedM)];
  const constant = dot(fixedM, fixedM) - putt.lengthM ** 2;
  const cupRangeM = (Math.sqrt(half ** 2 - square * constant) - half) / square;
  return [(cupRangeM * cupUp - climbM) / ballUp, cupRangeM];
}

function sizeError({ radiusRad }: Sight, rangeM: number, trueRadiusM: number): number {
  return radiusRad === null ? 0 : Math.abs(Math.log((radiusRad * rangeM) / trueRadiusM));
}

/** Null unless a golfer at the ball's end of this putt could be holding the phone. */
export function placePutt(putt: KnownPutt, ball: Sight, cup: Sight, up: Vector3): Placement | null {
  const [ballRangeM, cupRangeM] = rangesM(putt, ball.ray, cup.ray, up);
  const originM = add(scale(ball.ray, ballRangeM), scale(up, -BALL_RADIUS_M));
  const heightM = -dot(originM, up);
  const heightDoubtM = PITCH_DOUBT_RAD * cupRangeM;
  const isAtBallEnd = ballRangeM > 0 && ballRangeM < cupRangeM;
  const isInHand = heightM > PHONE_HEIGHT_M.least && heightM < PHONE_HEIGHT_M.most + heightDoubtM;
  if (!isAtBallEnd || !isInHand) return null;

  const right = normalise(cross(subtract(scale(cup.ray, cupRangeM), originM), up));
  const sizeDoubt = SIZE_DOUBT + heightDoubtM / heightM + (2 * putt.lengthDoubtM) / putt.lengthM;
  const worstSizeError = Math.max(
    sizeError(ball, ballRangeM, BALL_RADIUS_M),
    sizeError(cup, cupRangeM, CUP_RADIUS_M),
  );
  return { originM, right, forward: cross(up, right), up, sizeMisfit: worstSizeError / sizeDoubt };
}

export function misfitOf(putt: KnownPutt, ball: Sight, cup: Sight, up: Vector3): number {
  return placePutt(putt, ball, cup, up)?.sizeMisfit ?? Infinity;
}

/** Of the balls and cups in view, every two that could be this putt's, unless clearly beaten. */
export function fittingPairs(
  putt: KnownPutt,
  balls: Sight[],
  cups: Sight[],
  up: Vector3,
): { ball: Sight; cup: Sight }[] {
  const pairs = balls.flatMap((ball) => cups.map((cup) => ({ ball, cup })));
  const misfits = pairs.map(({ ball, cup }) => misfitOf(putt, ball, cup, up));
  const mostMisfit = Math.min(1, Math.min(...misfits) + CLEARLY_WORSE);
  return pairs.filter((_, index) => misfits[index] <= mostMisfit);
}
