/**
 * A ball rolling on a green, in the putt's frame, in metres and seconds.
 *
 * The turf slows it at a constant rate, against its travel. The slope pulls it downhill with 5/7 of
 * gravity times the grade: the other 2/7 spins it up, since it rolls rather than slides. That aims
 * a 3 m putt across 2% at Stimp 10 about 29 cm out, as coaches do. Full gravity would aim it 41 cm.
 *
 * It is stepped by the midpoint method, which runs back in time as well as forward.
 */
import { GRAVITY_MPS2 } from '@/lib/constants';
import type { Point } from '@/types/geometry';

const SLOPE_PULL_MPS2 = (5 / 7) * GRAVITY_MPS2;

/** Slower than this, a ball settles into the grass. */
export const RESTING_SPEED_MPS = 0.03;

/** A step is short enough to feel the green's shape, and to change the ball's speed only a little. */
const LONGEST_STEP_M = 0.2;
const LARGEST_SPEED_CHANGE = 0.2;

/** No roll on a real green comes near this. It bounds the work on absurd slopes. */
export const MOST_STEPS = 1000;

export interface Green {
  gradeAt: (x: number, y: number) => Point;
  decelerationMps2: number;
}

export interface Ball {
  timeS: number;
  x: number;
  y: number;
  velocityXMps: number;
  velocityYMps: number;
  /** Along its path, since it was launched. */
  rolledM: number;
}

/** A heading is the angle from the y axis, positive to the right. */
export function launchBall(from: Point, headingRad: number, speedMps: number): Ball {
  return {
    timeS: 0,
    x: from.x,
    y: from.y,
    velocityXMps: speedMps * Math.sin(headingRad),
    velocityYMps: speedMps * Math.cos(headingRad),
    rolledM: 0,
  };
}

export function speedOf({ velocityXMps, velocityYMps }: Ball): number {
  return Math.sqrt(velocityXMps * velocityXMps + velocityYMps * velocityYMps);
}

export function headingOf({ velocityXMps, velocityYMps }: Ball): number {
  return Math.atan2(velocityXMps, velocityYMps);
}

function accelerationOf(ball: Ball, green: Green): Point {
  const grade = green.gradeAt(ball.x, ball.y);
  const dragPerS = green.decelerationMps2 / speedOf(ball);
  return {
    x: -dragPerS * ball.velocityXMps - SLOPE_PULL_MPS2 * grade.x,
    y: -dragPerS * ball.velocityYMps - SLOPE_PULL_MPS2 * grade.y,
  };
}

/** Moves `ball` on for `stepS` at the velocity of `guide` and this acceleration. */
function advance(ball: Ball, guide: Ball, acceleration: Point, stepS: number): Ball {
  return {
    timeS: ball.timeS + stepS,
    x: ball.x + guide.velocityXMps * stepS,
    y: ball.y + guide.velocityYMps * stepS,
    velocityXMps: ball.velocityXMps + acceleration.x * stepS,
    velocityYMps: ball.velocityYMps + acceleration.y * stepS,
    rolledM: ball.rolledM + speedOf(guide) * stepS,
  };
}

/** One step of a moving ball, forward (1) or back (-1) in time, of no more than about `atMostM`. */
export function stepBall(ball: Ball, green: Green, direction: 1 | -1, atMostM: number): Ball {
  const speedMps = speedOf(ball);
  const acceleration = accelerationOf(ball, green);
  const sizeMps2 = Math.sqrt(acceleration.x ** 2 + acceleration.y ** 2);
  const stepS = Math.min(
    Math.min(atMostM, LONGEST_STEP_M) / speedMps,
    (LARGEST_SPEED_CHANGE * speedMps) / Math.max(sizeMps2, green.decelerationMps2),
  );
  const midway = advance(ball, ball, acceleration, (direction * stepS) / 2);
  return advance(ball, midway, accelerationOf(midway, green), direction * stepS);
}

/** Each step of a ball until it rests, or has rolled `limitM`. There is no cup in its way. */
export function rollToRest(start: Ball, green: Green, limitM: number): Ball[] {
  const path = [start];
  let ball = start;
  while (speedOf(ball) > RESTING_SPEED_MPS && ball.rolledM < limitM && path.length < MOST_STEPS) {
    ball = stepBall(ball, green, 1, limitM);
    path.push(ball);
  }
  return path;
}
