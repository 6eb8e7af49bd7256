/** Where the ball and the cup lie, in metres and the world's axes, as each way of the walk saw them. */
import { BALL_RADIUS_M } from '@/lib/constants';
import { add, magnitude, subtract } from '@/lib/maths/vector';
import type { Point, Vector3 } from '@/types/geometry';
import { ringCentre, type Target } from '../track/sightTarget';
import { raysAt, type WalkModel } from './model';

/**
 * A shadow's edge can hide the ball or cup at the tap itself. A sighting this shortly before or after
 * will do, if it lies this near to where the ring was.
 */
const TAP_SLACK_S = 3;
const RING_SLACK_M = 0.35;
/** Sightings further apart than this are of two different things. */
const SAME_CUP_M = 0.1;
/** The path drifts far less than this, so a walk that ends further off did not end at the ball. */
const SAME_BALL_M = 0.25;
const SAME_BALL_SHARE = 0.04;

interface End {
  placeM: Vector3;
  /** False where the ring's centre stood in. */
  isSeen: boolean;
}

/** The walk to the cup, or the walk back. */
export interface Way {
  ball: End;
  cup: End;
  /** Its strides run from the first of these key frames to the second. */
  fromIndex: number;
  toIndex: number;
}

/** The turf under what a key frame shows at a pixel, given how high that thing's middle stands. */
function placeOf(model: WalkModel, index: number, pixel: Point, standsM: number): Vector3 {
  const [ray] = raysAt(model, index, [pixel]);
  const { positionM, heightM } = model.path[index];
  const grade = (model.strides[index] ?? model.strides[index - 1])?.grade ?? { x: 0, y: 0 };
  const dropM = (heightM - standsM) / (1 + grade.x * ray.x + grade.y * ray.y);
  return add(positionM, [ray.x * dropM, ray.y * dropM, -dropM - standsM]);
}

function sightedEnd(model: WalkModel, index: number, target: Target): End | null {
  const sighting = model.walk.keyFrames[index][target];
  const standsM = target === 'ball' ? BALL_RADIUS_M : 0;
  return sighting && { placeM: placeOf(model, index, sighting, standsM), isSeen: true };
}

function gapM(first: End, second: End): number {
  return magnitude(subtract(first.placeM, second.placeM));
}

function endAtTap(model: WalkModel, tapIndex: number, target: Target): End {
  const { keyFrames, frame } = model.walk;
  const ring = { placeM: placeOf(model, tapIndex, ringCentre(frame), 0), isSeen: false };
  const sighted = keyFrames
    .map(({ timeS }, index) => ({ index, awayS: Math.abs(timeS - keyFrames[tapIndex].timeS) }))
    .filter(({ awayS }) => awayS < TAP_SLACK_S)
    .sort((a, b) => a.awayS - b.awayS)
    .flatMap(({ index }) => sightedEnd(model, index, target) ?? []);
  return sighted.find((end) => gapM(end, ring) < RING_SLACK_M) ?? ring;
}

/** The last sight of the cup, by when the golfer has turned round. */
function cupOnLeaving(model: WalkModel, cup: End): End {
  for (let index = model.path.length - 1; index > model.walk.holeIndex; index--) {
    const later = sightedEnd(model, index, 'cup');
    if (later && gapM(later, cup) < SAME_CUP_M) return later;
  }
  return cup;
}

export function lengthOf({ ball, cup }: Way): number {
  return Math.hypot(cup.placeM[0] - ball.placeM[0], cup.placeM[1] - ball.placeM[1]);
}

export function waysOf(model: WalkModel): Way[] {
  const { holeIndex, hasWalkedBack } = model.walk;
  const ball = endAtTap(model, 0, 'ball');
  const cup = endAtTap(model, holeIndex, 'cup');
  const out = { ball, cup, fromIndex: 0, toIndex: holeIndex };
  if (!hasWalkedBack) return [out];

  const lastIndex = model.path.length - 1;
  const ballAgain = endAtTap(model, lastIndex, 'ball');
  const isSameBall = gapM(ballAgain, ball) < SAME_BALL_M + SAME_BALL_SHARE * lengthOf(out);
  const back = {
    ball: isSameBall && (ballAgain.isSeen || !ball.isSeen) ? ballAgain : ball,
    cup: cupOnLeaving(model, cup),
    fromIndex: holeIndex,
    toIndex: lastIndex,
  };
  return [out, back];
}
