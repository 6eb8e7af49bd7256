/**
 * Where the phone is, in the putt's frame. A hold is what the golfer means to do with it, and the
 * pose is what it really does once the hand has trembled and the stride has shaken it.
 */
import { interpolate } from '@/lib/maths/scalar';
import { compose, rotationBy } from '@/lib/maths/rotation';
import { add, mix, scale } from '@/lib/maths/vector';
import type { Rotation, Vector3 } from '@/types/geometry';

export interface Pose {
  /** Of the camera's lens. */
  positionM: Vector3;
  /** From the phone's axes to the putt's. */
  attitude: Rotation;
}

/** With every angle at zero the phone is face up, and its top edge points to the cup. */
export interface Hold {
  positionM: Vector3;
  /** Positive to the left. */
  headingRad: number;
  /** Positive with the top edge raised. A quarter turn is upright. */
  pitchRad: number;
  /** Positive with the right edge lowered. */
  rollRad: number;
  /** 0 on the grass, and 1 in a steady hand. */
  tremble: number;
  /** 0 when standing, and 1 at a walk. */
  stride: number;
}

interface Shake {
  hertz: number;
  shiftM: Vector3;
  turnRad: Vector3;
}

export const STEPS_PER_S = 1.7;

/** The body's sway, the arm's drift and the hand's tremor. */
const TREMBLE: Shake[] = [
  { hertz: 0.27, shiftM: [0.004, 0.004, 0.002], turnRad: [0.007, 0.006, 0.008] },
  { hertz: 1.1, shiftM: [0.001, 0.001, 0.001], turnRad: [0.002, 0.003, 0.002] },
  { hertz: 8.3, shiftM: [3e-5, 3e-5, 4e-5], turnRad: [0.0006, 0.0007, 0.0004] },
];

/** A sway with each pair of steps, and a bob with each step. */
const STRIDE: Shake[] = [
  { hertz: STEPS_PER_S / 2, shiftM: [0.016, 0, 0], turnRad: [0, 0.02, 0.025] },
  { hertz: STEPS_PER_S, shiftM: [0, 0.006, 0.011], turnRad: [0.016, 0.005, 0] },
];

function shaken(shakes: Shake[], part: 'shiftM' | 'turnRad', timeS: number): Vector3 {
  const sum: Vector3 = [0, 0, 0];
  shakes.forEach((shake, index) => {
    const phaseRad = 2 * Math.PI * shake.hertz * timeS + (part === 'turnRad' ? 1 : 0);
    // Each axis lags the one before, so that the phone circles rather than slides along a line.
    for (let axis = 0; axis < 3; axis++) {
      sum[axis] += shake[part][axis] * Math.sin(phaseRad - axis * (index + 2));
    }
  });
  return sum;
}

export function poseOf(hold: Hold, timeS: number): Pose {
  const wobble = (part: 'shiftM' | 'turnRad'): Vector3 =>
    add(
      scale(shaken(TREMBLE, part, timeS), hold.tremble),
      scale(shaken(STRIDE, part, timeS), hold.stride),
    );
  const turnsRad: Vector3[] = [
    [0, 0, hold.headingRad],
    [hold.pitchRad, 0, 0],
    [0, hold.rollRad, 0],
    wobble('turnRad'),
  ];
  return {
    positionM: add(hold.positionM, wobble('shiftM')),
    attitude: turnsRad.map(rotationBy).reduce(compose),
  };
}

/** The hold `share` of the way from `from` to `to`. */
export function mixHolds(from: Hold, to: Hold, share: number): Hold {
  return {
    positionM: mix(from.positionM, to.positionM, share),
    headingRad: interpolate(from.headingRad, to.headingRad, share),
    pitchRad: interpolate(from.pitchRad, to.pitchRad, share),
    rollRad: interpolate(from.rollRad, to.rollRad, share),
    tremble: interpolate(from.tremble, to.tremble, share),
    stride: interpolate(from.stride, to.stride, share),
  };
}
