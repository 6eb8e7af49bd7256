/**
 * Measures one leg: how the phone moved and turned while it was carried between two rests.
 * Axes are level, with y where the top edge pointed at the first rest and x to its right.
 *
 * The gyroscope carries the attitude on from the first rest, and the level part of the force is
 * integrated to velocity. A wrong "up" makes that velocity drift in proportion to time, and a
 * gyroscope's bias with its square. So the quadratic that best stills both rests is taken off before
 * integrating again.
 */
import { LeastSquares } from '@/lib/maths/leastSquares';
import { noRotation, rotate } from '@/lib/maths/rotation';
import { add, meanVector, scale, subtract } from '@/lib/maths/vector';
import { advanceAttitude, attitudeAtRest } from '@/lib/motion/attitude';
import type { Point, Rotation, Vector3 } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';
import { headingOf } from './heading';
import { meanForce } from './stillness';

/** A hand-carried leg is good to about this much, plus a share that grows with its time squared. */
const LEAST_DOUBT_M = 0.05;
const DOUBT_M_PER_S2 = 0.008;

const TOP_EDGE: Vector3 = [0, 1, 0];

export interface LegSamples {
  restBefore: MotionSample[];
  carried: MotionSample[];
  restAfter: MotionSample[];
}

export interface Leg {
  moveM: Point;
  /** Anticlockwise, within half a turn either way. */
  turnRad: number;
  /** The whole turn, tilt included: from the phone's axes after the leg to its axes before. */
  rotation: Rotation;
  /** The move's standard deviation. */
  doubtM: number;
}

interface Moment {
  sinceS: number;
  attitude: Rotation;
  forceMps2: Vector3;
  /** Only x and y mean anything, since gravity is left in z. */
  velocityMps: Vector3;
}

function integrate(samples: MotionSample[], firstAttitude: Rotation): Moment[] {
  const moments: Moment[] = [
    {
      sinceS: 0,
      attitude: firstAttitude,
      forceMps2: rotate(firstAttitude, samples[0].forceMps2),
      velocityMps: [0, 0, 0],
    },
  ];
  for (let index = 1; index < samples.length; index++) {
    const last = moments[index - 1];
    const sinceS = samples[index].timeS - samples[0].timeS;
    const attitude = advanceAttitude(last.attitude, samples[index - 1], samples[index]);
    const forceMps2 = rotate(attitude, samples[index].forceMps2);
    const gainMps = scale(add(last.forceMps2, forceMps2), (sinceS - last.sinceS) / 2);
    moments.push({ sinceS, attitude, forceMps2, velocityMps: add(last.velocityMps, gainMps) });
  }
  return moments;
}

function distanceAlong(axis: number, moments: Moment[], resting: Moment[]): number | null {
  const fit = new LeastSquares(3);
  for (const { sinceS, velocityMps } of resting) {
    fit.addEquation([1, sinceS, sinceS ** 2], velocityMps[axis]);
  }
  const drift = fit.solve();
  if (!drift) return null;

  const speedsMps = moments.map(
    ({ sinceS, velocityMps }) =>
      velocityMps[axis] - drift[0] - drift[1] * sinceS - drift[2] * sinceS ** 2,
  );
  let distanceM = 0;
  for (let index = 1; index < moments.length; index++) {
    const stepS = moments[index].sinceS - moments[index - 1].sinceS;
    distanceM += ((speedsMps[index - 1] + speedsMps[index]) / 2) * stepS;
  }
  return distanceM;
}

/** What the gyroscope reads at rest is its bias, which is taken off first. */
function rotationThrough(samples: MotionSample[], resting: MotionSample[]): Rotation {
  const biasRadPerS = meanVector(resting.map((sample) => sample.rateRadPerS));
  const unbiased = samples.map((sample) => ({
    ...sample,
    rateRadPerS: subtract(sample.rateRadPerS, biasRadPerS),
  }));
  let rotation = noRotation();
  for (let index = 1; index < unbiased.length; index++) {
    rotation = advanceAttitude(rotation, unbiased[index - 1], unbiased[index]);
  }
  return rotation;
}

/** Null where the rests hold too few samples to show the drift. */
export function measureLeg({ restBefore, carried, restAfter }: LegSamples): Leg | null {
  if (restBefore.length === 0 || restAfter.length === 0) return null;
  const samples = [...restBefore, ...carried, ...restAfter];
  const moments = integrate(samples, attitudeAtRest(meanForce(restBefore)));
  const resting = [...moments.slice(0, restBefore.length), ...moments.slice(-restAfter.length)];
  const x = distanceAlong(0, moments, resting);
  const y = distanceAlong(1, moments, resting);
  if (x === null || y === null) return null;

  const [topX, topY] = rotate(moments[moments.length - 1].attitude, TOP_EDGE);
  const carriedS = restAfter[0].timeS - restBefore[restBefore.length - 1].timeS;
  return {
    moveM: { x, y },
    turnRad: headingOf({ x: topX, y: topY }),
    rotation: rotationThrough(samples, [...restBefore, ...restAfter]),
    doubtM: LEAST_DOUBT_M + DOUBT_M_PER_S2 * carriedS ** 2,
  };
}
