import type { Putt } from '@/types/round';
import { expectedPutts, type Baseline } from './expectedPutts';

/** E(start) − 1 − E(leave): how much more than its one stroke a putt achieved. */
export function strokesGained(
  { startDistM, leaveDistM }: Pick<Putt, 'startDistM' | 'leaveDistM'>,
  baseline: Baseline = 'tour',
): number {
  return expectedPutts(startDistM, baseline) - 1 - expectedPutts(leaveDistM, baseline);
}

function isShownAsZero(sg: number): boolean {
  return Math.abs(sg) < 0.005;
}

/** "+0.60" or "−1.25", with a true minus sign. What rounds to nothing is a bare "0.00". */
export function formatStrokesGained(sg: number): string {
  if (isShownAsZero(sg)) return '0.00';
  return `${sg > 0 ? '+' : '−'}${Math.abs(sg).toFixed(2)}`;
}

/** The text tone that agrees with the sign shown. */
export function strokesGainedTone(sg: number): 'gain' | 'loss' | 'text' {
  if (isShownAsZero(sg)) return 'text';
  return sg > 0 ? 'gain' : 'loss';
}
