/**
 * What a walk there and back teaches about the phone. Most of it comes straight from the fit. The
 * camera's tilt shows as a false grade that turns with the phone, so it is half the difference
 * between the two ways.
 */
import { LeastSquares } from '@/lib/maths/leastSquares';
import type { WalkCalibration } from '@/types/calibration';
import type { Point } from '@/types/geometry';
import type { WalkModel } from './model';
import { gradeAt, type Station } from './stations';

/** Between the two ways' directions of the phone's right edge. A full half turn gives 2. */
const LEAST_REVERSAL = 1.5;
/** A metre of turf, seen both ways. */
const LEAST_ROWS = 10;

/** In the phone's axes. Each row holds the ways' stations at one place. Null unless it was turned round. */
export function findFalseGrade(rows: Station[][]): Point | null {
  const fit = new LeastSquares(2);
  let rowCount = 0;
  for (const [out, back] of rows) {
    if (!back) continue;
    const cos = out.phoneRight.x - back.phoneRight.x;
    const sin = out.phoneRight.y - back.phoneRight.y;
    if (Math.hypot(cos, sin) < LEAST_REVERSAL) continue;
    // The ways may lie side by side, so each one's grade is carried to the middle first.
    const middleX = (out.x + back.x) / 2;
    const [outGrade, backGrade] = [gradeAt(out, middleX), gradeAt(back, middleX)];
    fit.addEquation([cos, -sin], outGrade.x - backGrade.x);
    fit.addEquation([sin, cos], outGrade.y - backGrade.y);
    rowCount++;
  }
  const solved = rowCount >= LEAST_ROWS ? fit.solve() : null;
  return solved && { x: solved[0], y: solved[1] };
}

/** Takes out what is left where the two ways were not exactly opposite, or only one saw the turf. */
export function withoutFalseGrade(station: Station, falseGrade: Point): Station {
  const { grade, phoneRight } = station;
  const x = grade.x - (phoneRight.x * falseGrade.x - phoneRight.y * falseGrade.y);
  const y = grade.y - (phoneRight.y * falseGrade.x + phoneRight.x * falseGrade.y);
  return { ...station, grade: { x, y } };
}

export function calibrationOf({ camera, sensors }: WalkModel, falseGrade: Point): WalkCalibration {
  const tiltXRad = camera.tiltXRad - falseGrade.y;
  const tiltYRad = camera.tiltYRad + falseGrade.x;
  const { focalLengthInWidths, distortion, readoutS, stabiliserShare } = camera;
  return {
    camera: { focalLengthInWidths, distortion, readoutS, stabiliserShare, tiltXRad, tiltYRad },
    forceOffsetMps2: sensors.forceOffsetMps2,
  };
}
