/**
 * Chains the strides into the lens's path, in metres and the world's axes, from where it was at Mark.
 * The reckoning, less its drift against the nearby strides, gives the velocity at each key frame and
 * carries the path across any stride that was lost.
 */
import { add, addScaled, scale, subtract } from '@/lib/maths/vector';
import type { Point, Vector3 } from '@/types/geometry';
import { keyPoses, strideDurationS, type Place, type WalkModel } from './model';
import type { Stride } from './stride';

/** Long enough to smooth out a stabiliser, and short enough for the drift to be steady. */
const DRIFT_SPAN_S = 0.7;

/** The indices of followed strides that add up to `spanS`, going one way from a key frame. */
export function stridesBeside(
  { walk, strides }: WalkModel,
  keyIndex: number,
  way: 'before' | 'after',
  spanS: number,
): number[] {
  const step = way === 'after' ? 1 : -1;
  const indices: number[] = [];
  let coveredS = 0;
  let index = way === 'after' ? keyIndex : keyIndex - 1;
  for (; index >= 0 && index < strides.length && coveredS < spanS; index += step) {
    if (!strides[index]) continue;
    indices.push(index);
    coveredS += strideDurationS(walk, index);
  }
  return indices;
}

/** The mean rate of something over some strides, given its change in every stride. */
export function meanRate({ walk }: WalkModel, changes: Vector3[], indices: number[]): Vector3 {
  let total: Vector3 = [0, 0, 0];
  let durationS = 0;
  for (const index of indices) {
    total = add(total, changes[index]);
    durationS += strideDurationS(walk, index);
  }
  return durationS > 0 ? scale(total, 1 / durationS) : total;
}

export function changesOf(values: Vector3[]): Vector3[] {
  return values.slice(1).map((value, index) => subtract(value, values[index]));
}

/** Each stride's move in metres, as the camera saw it. */
export function seenMovesM({ strides, path }: WalkModel): Vector3[] {
  return strides.map((stride, index) => scale(stride?.move ?? [0, 0, 0], path[index].heightM));
}

/** How much faster than the reckoning the lens really went, round each key frame. */
function driftsMps(model: WalkModel, reckonedMovesM: Vector3[]): Vector3[] {
  const gainsM = seenMovesM(model).map((seenM, index) => subtract(seenM, reckonedMovesM[index]));
  return model.path.map((_, index) =>
    meanRate(model, gainsM, [
      ...stridesBeside(model, index, 'before', DRIFT_SPAN_S),
      ...stridesBeside(model, index, 'after', DRIFT_SPAN_S),
    ]),
  );
}

/** Two strides' planes differ a little. They are joined where the turf is, not under the lens. */
function heightRatio(gradeBefore: Point, { grade, middle }: Stride): number {
  const nearnessOn = ({ x, y }: Point): number => 1 + x * middle.x + y * middle.y;
  return nearnessOn(grade) / nearnessOn(gradeBefore);
}

export function chainPath(model: WalkModel, startHeightM: number): Place[] {
  const { walk, strides } = model;
  const poses = keyPoses(model);
  const reckonedMovesM = changesOf(poses.map(({ positionM }) => positionM));
  const earlierDrifts = driftsMps(model, reckonedMovesM);

  const path: Place[] = [{ ...model.path[0], heightM: startHeightM }];
  strides.forEach((stride, index) => {
    const place = path[index];
    const moveM = stride
      ? scale(stride.move, place.heightM)
      : addScaled(reckonedMovesM[index], earlierDrifts[index], strideDurationS(walk, index));
    const { grade } = stride ?? place;
    const next = strides[index + 1];
    const heightM = place.heightM + moveM[2] - grade.x * moveM[0] - grade.y * moveM[1];
    path.push({
      ...place,
      positionM: add(place.positionM, moveM),
      heightM: next ? heightM * heightRatio(grade, next) : heightM,
      grade,
    });
  });

  const drifts = driftsMps({ ...model, path }, reckonedMovesM);
  return path.map((place, index) => ({
    ...place,
    velocityMps: add(poses[index].velocityMps, drifts[index]),
    accelerationMps2: poses[index].accelerationMps2,
  }));
}
