/** y = constant + linear x + square x², in the caller's units. */
import { median } from 'simple-statistics';
import { LeastSquares } from '@/lib/maths/leastSquares';

export type Parabola = [constant: number, linear: number, square: number];

export interface Reading {
  x: number;
  y: number;
  /** How far out its y may be. */
  doubt: number;
}

const REFITS = 3;
/** A reading this many times as far out as the usual one has half a say. */
const STRAY_MISFITS = 4;

export function valueAt([constant, linear, square]: Parabola, x: number): number {
  return constant + (linear + square * x) * x;
}

function fitOnce(readings: Reading[], says: number[], squareDoubt: number): Parabola | null {
  const fit = new LeastSquares(3);
  fit.holdNear(2, 0, 1 / squareDoubt ** 2);
  readings.forEach(({ x, y, doubt }, index) =>
    fit.addEquation([1, x, x * x], y, says[index] / doubt ** 2),
  );
  return fit.solve() as Parabola | null;
}

/**
 * The parabola through most of the readings, discounting strays. Null if they don't fix one.
 * `squareDoubt` is how far from zero its square term is expected to be.
 */
export function fitParabola(readings: Reading[], squareDoubt = Infinity): Parabola | null {
  let says = readings.map(() => 1);
  for (let refit = 0; refit < REFITS; refit++) {
    const parabola = fitOnce(readings, says, squareDoubt);
    if (!parabola) return null;
    const misfits = readings.map(({ x, y, doubt }) => Math.abs(y - valueAt(parabola, x)) / doubt);
    const tolerance = STRAY_MISFITS * median(misfits) + Number.EPSILON;
    says = misfits.map((misfit) => 1 / (1 + (misfit / tolerance) ** 2));
  }
  return fitOnce(readings, says, squareDoubt);
}
