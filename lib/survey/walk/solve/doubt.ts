/** How far a walk's survey may be out. Every figure is a standard deviation, and they add in quadrature. */
import { mean, median, sum } from 'simple-statistics';
import { RAD_PER_DEG } from '@/lib/constants';
import { magnitude, meanVector, normalise } from '@/lib/maths/vector';
import type { SurveyDoubt } from '@/types/read';
import type { Walk } from '../walk';
import type { Way } from './ends';
import { followedStrides, rayPairsOf, strideDurationS, type WalkModel } from './model';
import type { Station } from './stations';
import { spotOf } from './stride';

/** A clean walk does better than these in simulation, but no real green has yet shown that. */
const LEAST_GRADE_PCT = 0.12;
const LEAST_LENGTH_SHARE = 0.008;
/** A fit hides about half of a rough sensor's error in its own unknowns. */
const HIDDEN_MISFIT = 2;
/** Blur, or a lens that the model doesn't fit, leaves tracks this far out for each 1% of false grade. */
const MISFIT_PX_PER_PCT = 0.8;
/** The longest strides, which shape the map most, stand for the rest. */
const SAMPLED_STRIDES = 16;

/** What is left of the phone's own error where no way back cancels it. It drifts with warmth. */
export const KNOWN_PHONE_PCT = 0.25;
const NEW_PHONE_PCT = 1.5;

/** A green's grade changes by about this in a metre that the camera did not see. */
const UNSEEN_PCT_PER_M = 0.6;
/** The line is well inside the picture when the middle of the seen turf is within this of it. */
const SEEN_ASIDE_M = 0.25;

/** Turning a phone that is further than this from flat drives its stabiliser in ways that no fit follows. */
const NEARLY_FLAT_DEG = 10;
const TILTED_PCT_PER_DEG = 0.03;

const LOST_PCT_PER_S = 0.12;
const LOST_M_PER_S = 0.04;
/** How well a golfer centres the ring on something that it does not lock on. */
const UNSEEN_END_M = 0.1;

function trackMisfitPx(model: WalkModel): number {
  const pairsAt = rayPairsOf(model);
  const spots = followedStrides(model)
    .sort((a, b) => magnitude(b.stride.move) - magnitude(a.stride.move))
    .slice(0, SAMPLED_STRIDES)
    .flatMap(({ stride, index }) => pairsAt(index).map((pair) => spotOf(pair, stride)));
  return median(spots.map(({ misfitX, misfitY }) => Math.hypot(misfitX, misfitY)));
}

function meanTiltDeg({ samples }: Walk): number {
  const up = normalise(meanVector(samples.map(({ forceMps2 }) => forceMps2)));
  return Math.acos(up[2]) / RAD_PER_DEG;
}

/** 0 where the phone saw all the turf from two opposite headings, and 1 where from one only. */
export function uncancelledShare(stations: Station[]): number {
  return mean(stations.map(({ phoneRight }) => Math.hypot(phoneRight.x, phoneRight.y)));
}

/** `stations` are the means of the ways. `isKnown` says that this walk or an earlier one measured the phone. */
export function doubtOf(
  model: WalkModel,
  { ball, cup }: Way,
  stations: Station[],
  lengthM: number,
  isKnown: boolean,
): SurveyDoubt {
  const { grade, sizeShare, looseSizeShare } = model.misfit;
  const fitPct = Math.max(
    LEAST_GRADE_PCT,
    100 * HIDDEN_MISFIT * grade,
    trackMisfitPx(model) / MISFIT_PX_PER_PCT,
  );
  const unseenM = mean(stations.map(({ x }) => Math.max(0, Math.abs(x) - SEEN_ASIDE_M)));
  const lostS = sum(
    model.strides.map((stride, index) => (stride ? 0 : strideDurationS(model.walk, index))),
  );
  return {
    sideGradePct: Math.hypot(
      fitPct,
      uncancelledShare(stations) * (isKnown ? KNOWN_PHONE_PCT : NEW_PHONE_PCT),
      unseenM * UNSEEN_PCT_PER_M,
      Math.max(0, meanTiltDeg(model.walk) - NEARLY_FLAT_DEG) * TILTED_PCT_PER_DEG,
      lostS * LOST_PCT_PER_S,
    ),
    lengthM: Math.hypot(
      lengthM * Math.max(LEAST_LENGTH_SHARE, HIDDEN_MISFIT * sizeShare, looseSizeShare),
      lostS * LOST_M_PER_S,
      ball.isSeen ? 0 : UNSEEN_END_M,
      cup.isSeen ? 0 : UNSEEN_END_M,
    ),
  };
}
