/**
 * At each key frame, the mean velocity after it less the mean velocity before it must be the same
 * for the camera's path and the accelerometer's. Each gap between them is one linear equation in the
 * changes that `fitSensors.ts` finds. Axes are the world's, and units are SI.
 */
import { GRAVITY_MPS2 } from '@/lib/constants';
import { rotate } from '@/lib/maths/rotation';
import { add, addScaled, cross, scale, subtract } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import type { Walk } from '../walk';
import { fullSlide } from './camera';
import { keyPoses, strideDurationS, type WalkModel } from './model';
import { changesOf, meanRate, seenMovesM, stridesBeside } from './path';
import type { Pose } from './reckon';
import { mapInSteps, type Work } from './work';

/** Either side of a key frame. Over shorter spans, what is left of a stabiliser biases the size. */
export const SPAN_S = 1.5;
/** Near the ends of the walk, a span of fewer strides than this is too noisy to use. */
const LEAST_SPAN_STRIDES = 3;

/** Where each thing's unknowns start. */
export const SIZE = 0;
export const UP = 1;
export const RATE_OFFSET = 3;
export const FORCE_OFFSET = 6;
export const LENS_PLACE = 9;
export const SLIDE = 12;
export const UNKNOWNS = 13;

const AXES: Vector3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** One key frame's equation, on each of the world's axes: terms · unknowns = gap. */
export interface Equation {
  terms: Vector3[];
  gapMps: Vector3;
}

/** From a rate at each key frame to its running total at each. */
function integrate(walk: Walk, rates: Vector3[]): Vector3[] {
  const totals: Vector3[] = [[0, 0, 0]];
  for (let index = 0; index + 1 < rates.length; index++) {
    const bothEnds = add(rates[index], rates[index + 1]);
    totals.push(addScaled(totals[index], bothEnds, strideDurationS(walk, index) / 2));
  }
  return totals;
}

/** For each unknown in turn, how far one unit of it would close the gap in each stride. */
function effectsOf(model: WalkModel, poses: Pose[]): Vector3[][] {
  const { walk } = model;
  const movesFrom = (accelerations: Vector3[]): Vector3[] =>
    changesOf(integrate(walk, integrate(walk, accelerations)));
  const movesFromTilts = (tiltsRad: Vector3[]): Vector3[] =>
    movesFrom(tiltsRad.map((tiltRad) => cross(tiltRad, [0, 0, GRAVITY_MPS2])));
  const negated = (vectors: Vector3[]): Vector3[] => vectors.map((vector) => scale(vector, -1));
  const phoneAxes = AXES.map((axis) => poses.map(({ attitude }) => rotate(attitude, axis)));
  const slidesM = poses.map((pose, index) =>
    scale(rotate(pose.attitude, fullSlide(pose)), model.path[index].heightM),
  );

  return [
    negated(seenMovesM(model)),
    ...AXES.slice(0, 2).map((axis) => movesFromTilts(poses.map(() => axis))),
    ...phoneAxes.map((axis) => movesFromTilts(integrate(walk, negated(axis)))),
    ...phoneAxes.map((axis) => movesFrom(negated(axis))),
    ...phoneAxes.map(changesOf),
    changesOf(slidesM),
  ];
}

export function* equationsOf(model: WalkModel): Work<Equation[]> {
  const poses = keyPoses(model);
  const effects = effectsOf(model, poses);
  const reckonedMovesM = changesOf(poses.map(({ positionM }) => positionM));
  const gapsM = seenMovesM(model).map((seenM, index) => subtract(seenM, reckonedMovesM[index]));

  const equations = yield* mapInSteps(poses, (_, index) => {
    const before = stridesBeside(model, index, 'before', SPAN_S);
    const after = stridesBeside(model, index, 'after', SPAN_S);
    if (Math.min(before.length, after.length) < LEAST_SPAN_STRIDES) return [];
    const [last, next] = [before[0], after[0]];
    const [lastS, nextS] = [strideDurationS(model.walk, last), strideDurationS(model.walk, next)];
    function velocityChange(movesM: Vector3[]): Vector3 {
      const change = subtract(meanRate(model, movesM, after), meanRate(model, movesM, before));
      // No stabiliser or tilt hides the bob of each step, so z takes one stride either side.
      return [change[0], change[1], movesM[next][2] / nextS - movesM[last][2] / lastS];
    }
    return [{ terms: effects.map(velocityChange), gapMps: velocityChange(gapsM) }];
  });
  return equations.flat();
}
