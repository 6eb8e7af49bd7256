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
import { linkTracks, rayPairsOf, type WalkModel } from './model';
import { chainPath } from './path';
import { guessSensors, reckon } from './reckon';
import { fitStride } from './stride';
import { asPart, mapInSteps, type Work } from './work';

interface Round {
  /** A rough round uses half of the tracks. It brings things near enough for the others to finish. */
  isRough: boolean;
  fitsCamera: boolean;
}

/** The first strides had no velocities to go on, which would mislead the camera's fit. */
const FIRST: Round = { isRough: true, fitsCamera: false };
const ROUGH: Round = { isRough: true, fitsCamera: true };
const FINE: Round = { isRough: false, fitsCamera: true };
/** Lets the sensors settle to the finished camera. */
const LAST: Round = { isRough: false, fitsCamera: false };

const NEW_PHONE_ROUNDS = [FIRST, ROUGH, ROUGH, FINE, LAST];
/** A camera that an earlier walk measured needs little but its clock set. */
const KNOWN_PHONE_ROUNDS = [FIRST, FINE, LAST];

/** A stride with fewer tracks than this has none to spare. */
const PLENTY_OF_TRACKS = 24;

function withHalfTheTracks(walk: Walk, links: WalkModel['links']): Walk {
  const keyFrames = walk.keyFrames.map((keyFrame, index) => {
    const eitherSide = links.slice(Math.max(0, index - 1), index + 1);
    if (eitherSide.some(({ length }) => length < PLENTY_OF_TRACKS)) return keyFrame;
    return { ...keyFrame, tracks: keyFrame.tracks.filter(({ id }) => id % 2 === 0) };
  });
  return { ...walk, keyFrames };
}

function* guessModel(walk: Walk, known: WalkCalibration | null): Work<WalkModel> {
  const sensors = guessSensors(walk.samples, known);
  const reckoning = yield* asPart(reckon(walk.samples, sensors), 0, 0.5);
  const clockOffsetS = yield* asPart(findClockOffsetS(walk.keyFrames, reckoning), 0.5, 1);
  return {
    walk,
    isKnownPhone: known !== null,
    links: linkTracks(walk),
    camera: { ...guessCamera(walk.frame, known), clockOffsetS },
    sensors,
    reckoning,
    strides: walk.keyFrames.slice(1).map(() => null),
    path: walk.keyFrames.map(() => ({
      positionM: [0, 0, 0],
      velocityMps: [0, 0, 0],
      accelerationMps2: [0, 0, 0],
      heightM: USUAL_PHONE_HEIGHT_M,
      grade: { x: 0, y: 0 },
    })),
    misfit: { grade: 0, sizeShare: 0, looseSizeShare: 0 },
  };
}

/** Fits the strides again, and chains them. */
function* retracePath(model: WalkModel): Work<void> {
  const pairsAt = rayPairsOf(model);
  model.strides = yield* mapInSteps(model.strides, (earlier, index) =>
    model.links[index].length > 0 ? fitStride(pairsAt(index), earlier) : null,
  );
  model.path = chainPath(model, model.path[0].heightM);
  yield 1;
}

/** Null where the camera and the sensors tell no one story. */
export function* fitWalk(walk: Walk, known: WalkCalibration | null): Work<WalkModel | null> {
  const rounds = known ? KNOWN_PHONE_ROUNDS : NEW_PHONE_ROUNDS;
  const shareBefore = (round: number): number => (round + 1) / (rounds.length + 1);

  const links = linkTracks(walk);
  const roughWalk = withHalfTheTracks(walk, links);
  const guess = yield* asPart(guessModel(roughWalk, known), 0, shareBefore(0) / 2);
  const model = { ...guess };
  yield* asPart(retracePath(model), shareBefore(0) / 2, shareBefore(0));

  function* improve({ isRough, fitsCamera }: Round): Work<boolean> {
    if (!isRough) Object.assign(model, { walk, links });
    const fit = yield* asPart(fitSensors(model, guess.sensors), 0, 0.1);
    if (!fit) return false;
    if (fitsCamera) {
      model.camera = yield* asPart(fitCamera(model, guess.camera, isRough), 0.1, 0.4);
    }
    model.sensors = fit.sensors;
    model.misfit = fit.misfit;
    model.reckoning = yield* asPart(reckon(walk.samples, fit.sensors), 0.4, 0.5);
    model.path = chainPath(model, fit.startHeightM);
    yield* asPart(retracePath(model), 0.5, 1);
    return true;
  }

  for (const [index, round] of rounds.entries()) {
    const hasFitted = yield* asPart(improve(round), shareBefore(index), shareBefore(index + 1));
    if (!hasFitted) return null;
  }
  return model;
}
