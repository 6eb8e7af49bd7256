/**
 * Finds what the phone reads on true level, from rests on one spot that lie a half turn apart.
 * The ground's share of the x and y force turns with the phone, and the phone's own offset does not:
 *
 *   force = offset + (the ground's lean, turned into the phone's axes)
 *
 * The gyroscope says how far each turn really went, so a rough half turn costs nothing.
 */
import { sum } from 'simple-statistics';
import { GRAVITY_MPS2, RAD_PER_DEG } from '@/lib/constants';
import { LeastSquares } from '@/lib/maths/leastSquares';
import { distanceBetween, turnPoint } from '@/lib/maths/point';
import type { LevelCalibration } from '@/types/calibration';
import type { Rest } from './rest';
import { fitSensorOffset } from './sensorOffset';

export const CALIBRATION_REST_COUNT = 4;

const HALF_TURN_TOLERANCE_RAD = 30 * RAD_PER_DEG;

/** About two phone lengths. */
const SAME_SPOT_M = 0.3;

/** The scatter in grade past which the rests were not on one slope. Grass alone gives under half. */
const MOST_SCATTER_PCT = 0.6;

/** The offset's x and y, then the lean's. */
const UNKNOWN_COUNT = 4;

export function isHalfTurn(from: Rest, to: Rest): boolean {
  return Math.cos(to.headingRad - from.headingRad) < -Math.cos(HALF_TURN_TOLERANCE_RAD);
}

/** A golfer who holds the phone up to read it makes a slow leg, which gets the benefit of its doubt. */
export function isSameSpot(from: Rest, to: Rest): boolean {
  const doubtM = Math.sqrt(to.varianceM2 - from.varianceM2);
  return distanceBetween(from.placeM, to.placeM) < SAME_SPOT_M + 2 * doubtM;
}

/** Null where the rests don't agree on one slope. */
export function fitCalibration(rests: Rest[]): LevelCalibration | null {
  const fit = new LeastSquares(UNKNOWN_COUNT);
  for (const { forceMps2, headingRad } of rests) {
    const [cos, sin] = [Math.cos(headingRad), Math.sin(headingRad)];
    fit.addEquation([1, 0, cos, sin], forceMps2[0]);
    fit.addEquation([0, 1, -sin, cos], forceMps2[1]);
  }
  const unknowns = fit.solve();
  const sensorOffsetMps2 = fitSensorOffset(rests);
  if (!unknowns || !sensorOffsetMps2) return null;

  const [offsetXMps2, offsetYMps2, leanXMps2, leanYMps2] = unknowns;
  const squaredMisfits = rests.map(({ forceMps2: [x, y], headingRad }) => {
    const lean = turnPoint({ x: leanXMps2, y: leanYMps2 }, -headingRad);
    return (x - offsetXMps2 - lean.x) ** 2 + (y - offsetYMps2 - lean.y) ** 2;
  });
  const scatterMps2 = Math.sqrt(sum(squaredMisfits) / (2 * rests.length - UNKNOWN_COUNT));
  const scatterPct = (100 * scatterMps2) / GRAVITY_MPS2;
  return scatterPct <= MOST_SCATTER_PCT ? { offsetXMps2, offsetYMps2, sensorOffsetMps2 } : null;
}
