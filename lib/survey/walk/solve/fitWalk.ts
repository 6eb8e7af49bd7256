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

/** Rounds that fit the camera. One that an earlier walk measured needs little but its clock set. */
const NEW_CAMERA_ROUNDS = 3;
const KNOWN_CAMERA_ROUNDS = 1;

function* guessModel(walk: Walk, known: WalkCalibration | null): Work<WalkModel> {
  const sensors = guessSensors(walk.samples, known);
  const reckoning = yield* asPart(reckon(walk.samples, sensors), 0, 0.5);
  const clockOffsetS = yield* asPart(findClockOffsetS(walk.keyFrames, reckoning), 0.5, 1);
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
  const isKnown = known !== null;
  const roundCount = 2 + (isKnown ? KNOWN_CAMERA_ROUNDS : NEW_CAMERA_ROUNDS);
  const shareAfter = (rounds: number): number => (rounds + 1) / (roundCount + 1);

  const guess = yield* asPart(guessModel(walk, known), 0, shareAfter(0) / 2);
  const model = { ...guess };
  yield* asPart(retracePath(model), shareAfter(0) / 2, shareAfter(0));

  function* improve(fitsCamera: boolean): Work<boolean> {
    const fit = fitSensors(model, guess.sensors, isKnown);
    if (!fit) return false;
    if (fitsCamera) model.camera = yield* asPart(fitCamera(model, guess.camera), 0, 0.5);
    model.sensors = fit.sensors;
    model.misfit = fit.misfit;
    model.reckoning = yield* asPart(reckon(walk.samples, fit.sensors), 0.5, 0.6);
    model.path = chainPath(model, fit.startHeightM);
    yield* asPart(retracePath(model), 0.6, 1);
    return true;
  }

  for (let round = 0; round < roundCount; round++) {
    // The first round's strides had no velocities to go on, which would mislead the camera's fit.
    // The last round lets the sensors settle to the finished camera.
    const fitsCamera = round > 0 && round < roundCount - 1;
    const hasFitted = yield* asPart(improve(fitsCamera), shareAfter(round), shareAfter(round + 1));
    if (!hasFitted) return null;
  }
  return model;
}
