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

export interface Facing {
  attitude: Rotation;
  /** About the phone's axes, with older turning forgotten as a stabiliser forgets it. */
  recentTurnRad: Vector3;
}

interface Travel {
  positionM: Vector3;
  velocityMps: Vector3;
  accelerationMps2: Vector3;
}

export type Pose = Facing & Travel;

/** The lens at any time on the sensors' clock. */
export interface Reckoning {
  facingAt(timeS: number): Facing;
  poseAt(timeS: number): Pose;
}

/** The accelerometer at one sample, whose offsets have been taken out. */
interface Moment extends Travel {
  sample: MotionSample;
  facing: Facing;
}

export function guessSensors(samples: MotionSample[], known: WalkCalibration | null): Sensors {
  const first = samples.filter(({ timeS }) => timeS - samples[0].timeS < FIRST_GUESS_S);
  return {
    startAttitude: attitudeAtRest(meanVector(first.map(({ forceMps2 }) => forceMps2))),
    rateOffsetRadPerS: [0, 0, 0],
    forceOffsetMps2: known?.forceOffsetMps2 ?? [0, 0, 0],
    lensPlaceM: [0, 0, 0],
  };
}

function withoutOffsets(sample: MotionSample, sensors: Sensors): MotionSample {
  return {
    timeS: sample.timeS,
    forceMps2: subtract(sample.forceMps2, sensors.forceOffsetMps2),
    rateRadPerS: subtract(sample.rateRadPerS, sensors.rateOffsetRadPerS),
  };
}

function accelerationOf({ forceMps2 }: MotionSample, attitude: Rotation): Vector3 {
  return subtract(rotate(attitude, forceMps2), GRAVITY);
}

function firstMoment(sample: MotionSample, attitude: Rotation): Moment {
  return {
    sample,
    facing: { attitude, recentTurnRad: [0, 0, 0] },
    accelerationMps2: accelerationOf(sample, attitude),
    positionM: [0, 0, 0],
    velocityMps: [0, 0, 0],
  };
}

function turnOn({ sample: from, facing }: Moment, to: MotionSample): Facing {
  const stepS = to.timeS - from.timeS;
  const remembered = scale(facing.recentTurnRad, Math.exp(-stepS / STABILISER_LEAK_S));
  return {
    attitude: advanceAttitude(facing.attitude, from, to),
    recentTurnRad: addScaled(remembered, add(from.rateRadPerS, to.rateRadPerS), stepS / 2),
  };
}

function moveOn(last: Moment, sample: MotionSample): Moment {
  const halfStepS = (sample.timeS - last.sample.timeS) / 2;
  const facing = turnOn(last, sample);
  const accelerationMps2 = accelerationOf(sample, facing.attitude);
  const bothAccelerations = add(last.accelerationMps2, accelerationMps2);
  const velocityMps = addScaled(last.velocityMps, bothAccelerations, halfStepS);
  const positionM = addScaled(last.positionM, add(last.velocityMps, velocityMps), halfStepS);
  return { sample, facing, accelerationMps2, positionM, velocityMps };
}

function reckoningFrom(moments: Moment[], lensPlaceM: Vector3): Reckoning {
  const stepStartsS = moments.slice(0, -1).map(({ sample }) => sample.timeS);

  /** The last moment before a time, and the sample that the sensors would have given at that time. */
  function stepTo(timeS: number): { last: Moment; sample: MotionSample } {
    const index = lastAtOrBefore(stepStartsS, timeS);
    const before = moments[index].sample;
    const after = moments[index + 1].sample;
    const share = clamp((timeS - before.timeS) / (after.timeS - before.timeS), 0, 1);
    const rateRadPerS = mix(before.rateRadPerS, after.rateRadPerS, share);
    return { last: moments[index], sample: { timeS, forceMps2: before.forceMps2, rateRadPerS } };
  }

  return {
    facingAt(timeS) {
      const { last, sample } = stepTo(timeS);
      return turnOn(last, sample);
    },
    poseAt(timeS) {
      const { last, sample } = stepTo(timeS);
      const { facing, positionM, velocityMps, accelerationMps2 } = moveOn(last, sample);
      const swingMps = cross(sample.rateRadPerS, lensPlaceM);
      return {
        ...facing,
        positionM: add(positionM, rotate(facing.attitude, lensPlaceM)),
        velocityMps: add(velocityMps, rotate(facing.attitude, swingMps)),
        accelerationMps2,
      };
    },
  };
}

/** Needs two samples or more. */
export function* reckon(samples: MotionSample[], sensors: Sensors): Work<Reckoning> {
  const moments = [firstMoment(withoutOffsets(samples[0], sensors), sensors.startAttitude)];
  for (let index = 1; index < samples.length; index++) {
    moments.push(moveOn(moments[index - 1], withoutOffsets(samples[index], sensors)));
    if (index % SAMPLES_PER_PAUSE === 0) yield index / samples.length;
  }
  return reckoningFrom(moments, sensors.lensPlaceM);
}
