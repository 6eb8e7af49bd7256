import { useEffect, useState } from 'react';

/** Phones count a second tap as a double tap for about 300 ms. */
const DOUBLE_TAP_MS = 350;

/** True for the length of a double tap, on mounting and after each change of `step`. */
export function useHasJustChanged(step: string): boolean {
  const [settledStep, setSettledStep] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return step !== settledStep;
}
