/**
 * Finds the camera, the sensors' errors and the path together. Each needs the others, so the steps
 * take turns for a few rounds, starting from guesses.
 */
import type { WalkCalibration } from '@/types/calibration';
import { USUAL_PHONE_HEIGHT_M, type Walk } from '../walk';
import { guessCamera } from './camera';
import { findClockOffsetS } from './clock';
import { fitCamera } from './fitCamera';
import { fitSensors } from './fitSensors';
import { rayPairsOf, type WalkModel } from './model';
import { chainPath } from './path';
import { guessSensors, reckon } from './reckon';
import { fitStride } from './stride';
import { asPart, mapInSteps, type Work } from './work';

/**
 * The first round has no velocities yet, which would mislead the camera's fit. The last lets the
 * sensors settle to the finished camera.
 */
const ROUNDS = [
  { fitsCamera: false },
  { fitsCamera: true },
  { fitsCamera: true },
  { fitsCamera: true },
  { fitsCamera: false },
];

function guessModel(walk: Walk, known: WalkCalibration | null): WalkModel {
  const sensors = guessSensors(walk.samples, known);
  const reckoning = reckon(walk.samples, sensors);
  const clockOffsetS = findClockOffsetS(walk.keyFrames, reckoning);
  return {
    walk,
    camera: { ...guessCamera(walk.frame, known), clockOffsetS },
    sensors,
    reckoning,
    strides: walk.keyFrames.slice(1).map(() => null),
    path: walk.keyFrames.map(() => ({
      positionM: [0, 0, 0],
      velocityMps: [0, 0, 0],
      heightM: USUAL_PHONE_HEIGHT_M,
    })),
    misfit: { grade: 0, sizeShare: 0 },
  };
}

function* retracePath(model: WalkModel): Work<void> {
  const pairsAt = rayPairsOf(model);
  model.strides = yield* mapInSteps(model.strides, (earlier, index) => {
    const pairs = pairsAt(index);
    return pairs.length > 0 ? fitStride(pairs, earlier) : null;
  });
  model.path = chainPath(model, model.path[0].heightM);
}

/** Null where the camera and the sensors tell no one story. */
export function* fitWalk(walk: Walk, known: WalkCalibration | null): Work<WalkModel | null> {
  const model = guessModel(walk, known);
  const { camera: guessedCamera, sensors: guessedSensors } = model;
  const shareAt = (rounds: number): number => rounds / (ROUNDS.length + 0.5);

  for (const [round, { fitsCamera }] of ROUNDS.entries()) {
    yield* asPart(retracePath(model), shareAt(round), shareAt(round + 0.5));

    const fit = fitSensors(model, guessedSensors, known !== null);
    if (!fit) return null;
    yield shareAt(round + 0.5);
    if (fitsCamera) {
      const work = fitCamera(model, guessedCamera);
      model.camera = yield* asPart(work, shareAt(round + 0.5), shareAt(round + 1));
    }

    model.sensors = fit.sensors;
    model.misfit = fit.misfit;
    model.reckoning = reckon(walk.samples, fit.sensors);
    yield shareAt(round + 1);
    model.path = chainPath(model, fit.startHeightM);
  }
  yield* asPart(retracePath(model), shareAt(ROUNDS.length), 1);
  return model;
}
