import { formatDistance } from '@/lib/format/distance';
import type { SlopeBand } from '@/types/round';
import type { Units } from '@/types/settings';

/** From `fromM` up to, but not including, `toM`. */
export interface DistanceBand {
  fromM: number;
  toM: number;
}

export const DISTANCE_BANDS: readonly DistanceBand[] = [
  { fromM: 0, toM: 1 },
  { fromM: 1, toM: 2 },
  { fromM: 2, toM: 4 },
  { fromM: 4, toM: 8 },
  { fromM: 8, toM: Infinity },
];

/** One of `DISTANCE_BANDS`. A distance on an edge belongs to the longer band. */
export function distanceBandOf(distanceM: number): DistanceBand {
  return DISTANCE_BANDS[DISTANCE_BANDS.findIndex(({ toM }) => distanceM < toM)];
}

/** "2–4 m" or "8 m+". Feet keep their decimal, or a 3 ft putt would seem to be in the wrong band. */
export function formatDistanceBand({ fromM, toM }: DistanceBand, units: Units): string {
  const from = formatDistance(fromM, units);
  if (toM === Infinity) return `${from}+`;
  return `${parseFloat(from)}–${formatDistance(toM, units)}`;
}

export const SLOPE_BANDS: readonly SlopeBand[] = ['flat', 'moderate', 'severe'];

export const SLOPE_BAND_WORDS: Record<SlopeBand, { label: string; detail: string }> = {
  flat: { label: 'Flat', detail: 'under 1%' },
  moderate: { label: 'Moderate', detail: '1–3%' },
  severe: { label: 'Severe', detail: 'over 3%' },
};

/** Exactly 1% and exactly 3% are moderate. */
export function slopeBandOf(meanGradePct: number): SlopeBand {
  // A mean of many grades can miss an edge by a rounding error.
  const gradePct = Number(meanGradePct.toFixed(6));
  if (gradePct < 1) return 'flat';
  return gradePct <= 3 ? 'moderate' : 'severe';
}
