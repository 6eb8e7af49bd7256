/**
 * One Gauss-Newton step on five things about the camera, from what no shape of ground could cause:
 * each spot's misfit across its own sweep, and each stride's yaw. The effect of each of the five is
 * found by nudging it and looking again. Misfits are in the tracker's pixels, because in ray units
 * the fit would prefer whichever lens shrinks the rays.
 */
import { LeastSquares } from '@/lib/maths/leastSquares';
import { magnitude } from '@/lib/maths/vector';
import type { Camera } from './camera';
import { followedStrides, rayPairsOf, type FollowedStride, type WalkModel } from './model';
import {
  spotOf,
  startStrideFit,
  strideTerms,
  TOLERANCE_PX,
  TRACK_NOISE_PX,
  trustOf,
  YAW_UNKNOWN,
  type RayPair,
  type Stride,
} from './stride';
import { mapInSteps, type Work } from './work';

/** How far each may be from its first guess, as a standard deviation. */
const SPREADS = {
  clockOffsetS: 0.02,
  readoutS: 0.01,
  distortion: 0.05,
  focalLengthInWidths: 0.06,
  stabiliserShare: 0.5,
};
/** A phone that reports its focal length is right to about 1%. */
const REPORTED_FOCAL_SPREAD = 0.008;
const FITTED = Object.keys(SPREADS) as (keyof typeof SPREADS)[];
/** As a share of each spread. */
const NUDGE = 0.01;

/** In camera heights. The ground's shape does not show in so short a move, so all of a misfit counts. */
const STANDSTILL_MOVE = 0.03;
/** A larger yaw is trusted less, since in a quick turn it is the gyroscope's own error. */
const YAW_NOISE_RAD = 0.0005;
/** This many of each kind show the camera well. Those nearest the cup are used: they hold the turn. */
const ENOUGH_WALKING_STRIDES = 60;
const ENOUGH_STANDSTILLS = 25;

function isStandstill({ move }: Stride): boolean {
  return magnitude(move) < STANDSTILL_MOVE;
}

function chooseStrides(model: WalkModel): FollowedStride[] {
  const fromCup = ({ index }: FollowedStride): number => Math.abs(index - model.walk.holeIndex);
  const nearestFirst = followedStrides(model).sort((a, b) => fromCup(a) - fromCup(b));
  return [
    ...nearestFirst.filter(({ stride }) => !isStandstill(stride)).slice(0, ENOUGH_WALKING_STRIDES),
    ...nearestFirst.filter(({ stride }) => isStandstill(stride)).slice(0, ENOUGH_STANDSTILLS),
  ];
}

/** What one stride says of the camera, in nudges. `nudged` holds its pairs under each nudge. */
function evidenceOf(stride: Stride, pairs: RayPair[], nudged: RayPair[][]): LeastSquares {
  const fit = startStrideFit(stride, FITTED.length);
  const yawSpreadRad = Math.hypot(YAW_NOISE_RAD, stride.yawRad / 2);
  fit.holdNear(YAW_UNKNOWN, -stride.yawRad, (TRACK_NOISE_PX / yawSpreadRad) ** 2);
  const countsAlong = isStandstill(stride);

  pairs.forEach((pair, index) => {
    const spot = spotOf(pair, stride);
    const others = nudged.map((otherPairs) => spotOf(otherPairs[index], stride));

    function addMisfitToward(x: number, y: number, weight: number): void {
      const terms = strideTerms(pair, spot, x, y);
      const misfit = spot.misfitX * x + spot.misfitY * y;
      for (const other of others) terms.push(misfit - other.misfitX * x - other.misfitY * y);
      fit.addEquation(terms, misfit, weight);
    }

    const trust = trustOf(spot, TOLERANCE_PX);
    const sweepRad = Math.atan2(spot.sweepY, spot.sweepX);
    addMisfitToward(-Math.sin(sweepRad), Math.cos(sweepRad), trust);
    if (countsAlong) addMisfitToward(Math.cos(sweepRad), Math.sin(sweepRad), trust);
  });
  return fit;
}

export function* fitCamera(model: WalkModel, guess: Camera): Work<Camera> {
  const { camera, walk } = model;
  const spreads = { ...SPREADS };
  if (walk.frame.intrinsics) spreads.focalLengthInWidths = REPORTED_FOCAL_SPREAD;
  const pairsAt = rayPairsOf(model);
  const nudgedPairsAt = FITTED.map((name) =>
    rayPairsOf({ ...model, camera: { ...camera, [name]: camera[name] + NUDGE * spreads[name] } }),
  );

  const fit = new LeastSquares(FITTED.length);
  FITTED.forEach((name, unknown) => {
    const nudgesToGuess = (guess[name] - camera[name]) / (NUDGE * spreads[name]);
    fit.holdNear(unknown, nudgesToGuess, (TRACK_NOISE_PX * NUDGE) ** 2);
  });
  yield* mapInSteps(chooseStrides(model), ({ stride, index }) => {
    const nudged = nudgedPairsAt.map((otherPairsAt) => otherPairsAt(index));
    fit.absorb(evidenceOf(stride, pairsAt(index), nudged));
  });

  const fitted = { ...camera };
  fit.solve()?.forEach((nudges, unknown) => {
    fitted[FITTED[unknown]] += nudges * NUDGE * spreads[FITTED[unknown]];
  });
  return fitted;
}
