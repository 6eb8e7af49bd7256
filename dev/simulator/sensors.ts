/**
 * What the phone's sensors report, from central differences of its pose. Force is acceleration less
 * gravity, so +9.81 m/s² on z when face up. Rate is right-handed. Both are in the phone's axes.
 */
import { GRAVITY_MPS2, RAD_PER_DEG } from '@/lib/constants';
import { compose, invert, rotate } from '@/lib/maths/rotation';
import { add, scale, subtract } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import type { SensorEvent, SensorReading } from '@/types/motion';
import type { Flaws } from './flaws';
import type { Pose } from './pose';
import type { Random } from './random';

export interface MovingPhone {
  poseAt(timeS: number): Pose;
  flaws: Flaws;
  noise: Random;
}

const DIFFERENCE_S = 0.001;

/** The sensors sit mid-phone, and the lens in a top corner of its back. */
const SENSORS_FROM_LENS_M: Vector3 = [-0.02, -0.05, 0.005];

function sensorPlaceM({ positionM, attitude }: Pose): Vector3 {
  return add(positionM, rotate(attitude, SENSORS_FROM_LENS_M));
}

function withGainError([x, y, z]: Vector3, error: Vector3): Vector3 {
  return [x * (1 + error[0]), y * (1 + error[1]), z * (1 + error[2])];
}

function feltForceMps2({ poseAt, flaws, noise }: MovingPhone, timeS: number): Vector3 {
  const pose = poseAt(timeS);
  const stepInM = subtract(sensorPlaceM(pose), sensorPlaceM(poseAt(timeS - DIFFERENCE_S)));
  const stepOutM = subtract(sensorPlaceM(poseAt(timeS + DIFFERENCE_S)), sensorPlaceM(pose));
  const acceleration = scale(subtract(stepOutM, stepInM), 1 / (DIFFERENCE_S * DIFFERENCE_S));
  const force = rotate(invert(pose.attitude), add(acceleration, [0, 0, GRAVITY_MPS2]));
  const error = add(flaws.forceOffsetMps2, noise.normalVector(flaws.forceNoiseMps2));
  return add(withGainError(force, flaws.forceGainError), error);
}

function feltRateRadPerS({ poseAt, flaws, noise }: MovingPhone, timeS: number): Vector3 {
  const before = poseAt(timeS - DIFFERENCE_S).attitude;
  const after = poseAt(timeS + DIFFERENCE_S).attitude;
  // A small turn's quaternion holds half its angle, and this turn took two steps.
  const [x, y, z] = compose(invert(before), after);
  const rate = scale([x, y, z], 1 / DIFFERENCE_S);
  const error = add(flaws.rateOffsetRadPerS, noise.normalVector(flaws.rateNoiseRadPerS));
  return add(withGainError(rate, flaws.rateGainError), error);
}

function toReading([x, y, z]: Vector3, timestamp: number): SensorReading {
  return { x, y, z, timestamp };
}

/** One event, in the units and signs of expo-sensors: `deviceMotion` as on iOS, the rest as on Android. */
export function senseEvent(
  phone: MovingPhone,
  stream: SensorEvent['stream'],
  timeS: number,
): SensorEvent {
  if (stream === 'gyroscope') {
    return { stream, reading: toReading(feltRateRadPerS(phone, timeS), timeS) };
  }
  const forceMps2 = feltForceMps2(phone, timeS);
  if (stream === 'accelerometer') {
    return { stream, reading: toReading(scale(forceMps2, 1 / GRAVITY_MPS2), timeS) };
  }
  const [aboutX, aboutY, aboutZ] = scale(feltRateRadPerS(phone, timeS), 1 / RAD_PER_DEG);
  return {
    stream,
    reading: {
      accelerationIncludingGravity: toReading(scale(forceMps2, -1), timeS),
      rotationRate: { alpha: aboutZ, beta: aboutY, gamma: aboutX, timestamp: timeS },
    },
  };
}
