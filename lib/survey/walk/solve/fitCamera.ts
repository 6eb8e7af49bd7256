/**
 * One Gauss-Newton step on the camera's values, from what no shape of ground could cause: each
 * spot's misfit across its own sweep, and each stride's yaw. The effect of each value is
 * found by nudging it and looking again. Misfits are in the tracker's pixels, because in ray units
 * the fit would prefer whichever lens shrinks the rays.
 */
import { RAD_PER_DEG } from '@/lib/constants';
import { LeastSquares } from '@/lib/maths/leastSquares';
import { magnitude } from '@/lib/maths/vector';
import type { FrameInfo } from '@/types/camera';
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

/** As a share of each spread. */
const NUDGE = 0.01;

/** Directions from a spot's sweep. */
const ALONG_RAD = 0;
const ACROSS_RAD = Math.PI / 2;

/** In camera heights. The ground's shape does not show in so short a move, so all of a misfit counts. */
const STANDSTILL_MOVE = 0.03;
/** A larger yaw is trusted less, since in a quick turn it is the gyroscope's own error. */
const YAW_NOISE_RAD = 0.0005;
/** How many strides of each kind are used. Those nearest the cup come first: they hold the turn. */
const ROUGH_STRIDE_COUNTS = { walking: 20, standstill: 10 };
const FINE_STRIDE_COUNTS = { walking: 60, standstill: 25 };

/** What is fitted, and how far each thing may be from its first guess, as a standard deviation. */
function spreadsOf(frame: FrameInfo, isKnown: boolean): { name: keyof Camera; spread: number }[] {
  // Only a turn shows the tilt, and a read at the cup has none, so a stored tilt is left alone.
  const tilts = isKnown ? [] : (['tiltXRad', 'tiltYRad'] as const);
  return [
    { name: 'clockOffsetS', spread: 0.02 },
    { name: 'readoutS', spread: 0.01 },
    { name: 'distortion', spread: 0.05 },
    // A phone that reports its focal length is right to about 1%.
    { name: 'focalLengthInWidths', spread: frame.intrinsics ? 0.008 : 0.06 },
    { name: 'stabiliserShare', spread: 0.5 },
    ...tilts.map((name) => ({ name, spread: 0.5 * RAD_PER_DEG })),
  ];
}

function isStandstill({ move }: Stride): boolean {
  return magnitude(move) < STANDSTILL_MOVE;
}

function chooseStrides(model: WalkModel, isRough: boolean): FollowedStride[] {
  const { walking, standstill } = isRough ? ROUGH_STRIDE_COUNTS : FINE_STRIDE_COUNTS;
  const fromCup = ({ index }: FollowedStride): number => Math.abs(index - model.walk.holeIndex);
  const nearestFirst = followedStrides(model).sort((a, b) => fromCup(a) - fromCup(b));
  return [
    ...nearestFirst.filter(({ stride }) => !isStandstill(stride)).slice(0, walking),
    ...nearestFirst.filter(({ stride }) => isStandstill(stride)).slice(0, standstill),
  ].sort((a, b) => a.index - b.index);
}

/** What one stride says of the camera, in nudges. `nudged` holds its pairs under each nudge. */
function evidenceOf(stride: Stride, pairs: RayPair[], nudged: RayPair[][]): LeastSquares {
  const fit = startStrideFit(stride, nudged.length);
  const yawSpreadRad = Math.hypot(YAW_NOISE_RAD, stride.yawRad / 2);
  fit.holdNear(YAW_UNKNOWN, -stride.yawRad, (TRACK_NOISE_PX / yawSpreadRad) ** 2);
  const directionsRad = isStandstill(stride) ? [ACROSS_RAD, ALONG_RAD] : [ACROSS_RAD];

  pairs.forEach((pair, index) => {
    const spot = spotOf(pair, stride);
    const others = nudged.map((otherPairs) => spotOf(otherPairs[index], stride));

    const sweepRad = Math.atan2(spot.sweepY, spot.sweepX);
    for (const fromSweepRad of directionsRad) {
      const x = Math.cos(sweepRad + fromSweepRad);
      const y = Math.sin(sweepRad + fromSweepRad);
      const terms = strideTerms(pair, spot, x, y);
      const misfit = spot.misfitX * x + spot.misfitY * y;
      for (const other of others) terms.push(misfit - other.misfitX * x - other.misfitY * y);
      fit.addEquation(terms, misfit, trustOf(spot, TOLERANCE_PX));
    }
  });
  return fit;
}

export function* fitCamera(model: WalkModel, guess: Camera, isRough: boolean): Work<Camera> {
  const { camera, walk, isKnownPhone } = model;
  const spreads = spreadsOf(walk.frame, isKnownPhone);
  const pairsAt = rayPairsOf(model);
  const nudgedPairsAt = spreads.map(({ name, spread }) =>
    rayPairsOf({ ...model, camera: { ...camera, [name]: camera[name] + NUDGE * spread } }),
  );

  const fit = new LeastSquares(spreads.length);
  spreads.forEach(({ name, spread }, unknown) => {
    const nudgesToGuess = (guess[name] - camera[name]) / (NUDGE * spread);
    fit.holdNear(unknown, nudgesToGuess, (TRACK_NOISE_PX * NUDGE) ** 2);
  });
  yield* mapInSteps(chooseStrides(model, isRough), ({ stride, index }) => {
    const nudged = nudgedPairsAt.map((otherPairsAt) => otherPairsAt(index));
    fit.absorb(evidenceOf(stride, pairsAt(index), nudged));
  });

  const fitted = { ...camera };
  fit.solve()?.forEach((nudges, unknown) => {
    const { name, spread } = spreads[unknown];
    fitted[name] += nudges * NUDGE * spread;
  });
  return fitted;
}
