/**
 * Dead reckoning: where the sensors alone say the lens was, and which way it faced.
 *
 * Axes: the world has z up and any heading. Units are SI. The attitude is good for a whole walk.
 * Position and velocity start at zero and soon drift, so only their changes over a second or so count.
 */
import { GRAVITY_MPS2 } from '@/lib/constants';
import { rotate } from '@/lib/maths/rotation';
import { clamp, lastAtOrBefore } from '@/lib/maths/scalar';
import { add, addScaled, cross, meanVector, mix, scale, subtract } from '@/lib/maths/vector';
import { advanceAttitude, attitudeAtRest } from '@/lib/motion/attitude';
import type { WalkCalibration } from '@/types/calibration';
import type { Rotation, Vector3 } from '@/types/geometry';
import type { MotionSample } from '@/types/motion';
import type { Work } from './work';

const GRAVITY: Vector3 = [0, 0, GRAVITY_MPS2];
/** An optical stabiliser holds the picture against a tilt, then eases back over about this long. */
const STABILISER_LEAK_S = 0.2;
/** The first guess of "up" is the mean force over this long. */
const FIRST_GUESS_S = 0.5;
const SAMPLES_PER_PAUSE = 1000;

/** What the reckoning must be told. `fitSensors.ts` finds it. */
export interface Sensors {
  startAttitude: Rotation;
  rateOffsetRadPerS: Vector3;
  forceOffsetMps2: Vector3;
  /** From the accelerometer, in the phone's axes. */
  lensPlaceM: Vector3;
}

export interface Pose {
  attitude: Rotation;
  positionM: Vector3;
  velocityMps: Vector3;
  /** About the phone's axes, with older turning forgotten as a stabiliser forgets it. */
  recentTurnRad: Vector3;
}

/** The lens's pose at any time on the sensors' clock. */
export type Reckoning = (timeS: number) => Pose;

export function guessSensors(samples: MotionSample[], known: WalkCalibration | null): Sensors {
  const first = samples.filter(({ timeS }) => timeS - samples[0].timeS < FIRST_GUESS_S);
  return {
    startAttitude: attitudeAtRest(meanVector(first.map(({ forceMps2 }) => forceMps2))),
    rateOffsetRadPerS: [0, 0, 0],
    forceOffsetMps2: known?.forceOffsetMps2 ?? [0, 0, 0],
    lensPlaceM: [0, 0, 0],
  };
}

function advance(pose: Pose, from: MotionSample, to: MotionSample): Pose {
  const stepS = to.timeS - from.timeS;
  const attitude = advanceAttitude(pose.attitude, from, to);
  const force = mix(rotate(pose.attitude, from.forceMps2), rotate(attitude, to.forceMps2), 0.5);
  const velocityMps = addScaled(pose.velocityMps, subtract(force, GRAVITY), stepS);
  const remembered = scale(pose.recentTurnRad, Math.exp(-stepS / STABILISER_LEAK_S));
  return {
    attitude,
    positionM: addScaled(pose.positionM, add(pose.velocityMps, velocityMps), stepS / 2),
    velocityMps,
    recentTurnRad: addScaled(remembered, add(from.rateRadPerS, to.rateRadPerS), stepS / 2),
  };
}

/** Needs two samples or more. */
export function* reckon(rawSamples: MotionSample[], sensors: Sensors): Work<Reckoning> {
  const samples = rawSamples.map(({ timeS, forceMps2, rateRadPerS }) => ({
    timeS,
    forceMps2: subtract(forceMps2, sensors.forceOffsetMps2),
    rateRadPerS: subtract(rateRadPerS, sensors.rateOffsetRadPerS),
  }));
  const zero: Vector3 = [0, 0, 0];
  const poses: Pose[] = [
    { attitude: sensors.startAttitude, positionM: zero, velocityMps: zero, recentTurnRad: zero },
  ];
  for (let index = 1; index < samples.length; index++) {
    poses.push(advance(poses[index - 1], samples[index - 1], samples[index]));
    if (index % SAMPLES_PER_PAUSE === 0) yield index / samples.length;
  }
  const stepStartsS = samples.slice(0, -1).map(({ timeS }) => timeS);

  return (timeS) => {
    const index = lastAtOrBefore(stepStartsS, timeS);
    const before = samples[index];
    const after = samples[index + 1];
    const share = clamp((timeS - before.timeS) / (after.timeS - before.timeS), 0, 1);
    const rateRadPerS = mix(before.rateRadPerS, after.rateRadPerS, share);
    const pose = advance(poses[index], before, { timeS, forceMps2: before.forceMps2, rateRadPerS });
    const swingMps = cross(rateRadPerS, sensors.lensPlaceM);
    pose.positionM = add(pose.positionM, rotate(pose.attitude, sensors.lensPlaceM));
    pose.velocityMps = add(pose.velocityMps, rotate(pose.attitude, swingMps));
    return pose;
  };
}
