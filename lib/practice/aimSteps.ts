/** How a guess is set. It depends on the putt's length alone, so that it hints at nothing. */
import { CM_PER_INCH } from '@/lib/constants';
import { clamp } from '@/lib/maths/scalar';
import type { Units } from '@/types/settings';

const LONG_PUTT_M = 5;
const FINE_STEP_CM: Record<Units, number> = { m: 2, ft: CM_PER_INCH };
const COARSE_STEP_CM: Record<Units, number> = { m: 5, ft: 2 * CM_PER_INCH };

interface AimSteps {
  stepCm: number;
  /** About as far aside as the putt is long. */
  widestCm: number;
}

export function aimStepsFor(lengthM: number, units: Units): AimSteps {
  const stepCm = (lengthM < LONG_PUTT_M ? FINE_STEP_CM : COARSE_STEP_CM)[units];
  return { stepCm, widestCm: stepCm * Math.round((100 * lengthM) / stepCm) };
}

export function nearestAimCm(offsetCm: number, { stepCm, widestCm }: AimSteps): number {
  return clamp(stepCm * Math.round(offsetCm / stepCm), -widestCm, widestCm);
}
