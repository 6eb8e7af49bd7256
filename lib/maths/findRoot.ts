/**
 * Finds where a rising function crosses zero, by the secant method. Once two tries lie either side
 * of zero, a step that would leave them, or that follows a poor one, halves the gap instead.
 */
import { clamp } from './scalar';

const MOST_TRIES = 24;

export interface RootSearch {
  guess: number;
  /** Roughly how fast the function rises, for the first step. */
  slope: number;
  largestStep: number;
  least: number;
  most: number;
  tolerance: number;
}

/** Returns the try that came nearest. Its error is over the tolerance where there is no root. */
export function findRoot<Try extends { error: number }>(
  attempt: (input: number) => Try,
  { guess, slope, largestStep, least, most, tolerance }: RootSearch,
): Try {
  let input = guess;
  let latest = attempt(input);
  let best = latest;
  let under: number | null = null;
  let over: number | null = null;
  let wasGoodStep = true;

  for (let tries = 1; tries < MOST_TRIES && Math.abs(best.error) > tolerance; tries++) {
    if (latest.error < 0) under = input;
    else over = input;

    let next = clamp(input - clamp(latest.error / slope, -largestStep, largestStep), least, most);
    if (under !== null && over !== null) {
      const isBetween = (next - under) * (next - over) < 0;
      if (!isBetween || !wasGoodStep) next = (under + over) / 2;
    }
    if (next === input) break;

    const result = attempt(next);
    const secantSlope = (result.error - latest.error) / (next - input);
    if (secantSlope > 0) slope = secantSlope;
    wasGoodStep = Math.abs(result.error) < Math.abs(latest.error) / 2;
    if (Math.abs(result.error) <= Math.abs(best.error)) best = result;
    input = next;
    latest = result;
  }
  return best;
}
