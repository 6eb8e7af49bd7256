import type { Vector3 } from '@/types/geometry';
import { Random } from './random';
import type { Setup } from './setup';

/** What is wrong with one phone. Vectors are in its own axes, and noise is a standard deviation. */
export interface Flaws {
  forceOffsetMps2: Vector3;
  forceGainError: Vector3;
  forceNoiseMps2: number;
  rateOffsetRadPerS: Vector3;
  rateGainError: Vector3;
  rateNoiseRadPerS: number;
  /** How the camera bump tips the phone when it lies on its back. */
  bumpPitchRad: number;
  bumpRollRad: number;
  /** How far out the focal length that iOS reports is, as a share. */
  focalError: number;
}

const ROUGHNESS = { off: 0, on: 1, rough: 3 };

/**
 * The flaws come from the seed alone, so a stored calibration still holds after a reload. It also
 * holds on the other platform and with rough sensors, which keep the same offset and bump.
 */
export function flawsOf({ seed, sensorErrors }: Setup): Flaws {
  const random = new Random(seed);
  const roughness = ROUGHNESS[sensorErrors];
  const presence = Math.min(roughness, 1);
  return {
    forceOffsetMps2: random.normalVector(0.12 * presence),
    forceGainError: random.normalVector(0.003 * roughness),
    forceNoiseMps2: 0.015 * roughness,
    rateOffsetRadPerS: random.normalVector(0.0006 * roughness),
    rateGainError: random.normalVector(0.003 * roughness),
    rateNoiseRadPerS: 0.0015 * roughness,
    bumpPitchRad: (0.014 + random.normal(0.003)) * presence,
    bumpRollRad: random.normal(0.006) * presence,
    focalError: random.normal(0.004 * roughness),
  };
}
