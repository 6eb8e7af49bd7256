import { DISTANCE_BANDS, distanceBandOf, SLOPE_BANDS, type DistanceBand } from '@/lib/rounds/bands';
import type { Putt, SlopeBand } from '@/types/round';

/** One of `DISTANCE_BANDS` or `SLOPE_BANDS`. */
export type Band = DistanceBand | SlopeBand;

export interface BandGroup<Stroke> {
  band: Band;
  putts: Stroke[];
}

export function isSlopeBand(band: Band): band is SlopeBand {
  return typeof band === 'string';
}

export function groupByDistance<Stroke extends Pick<Putt, 'startDistM'>>(
  putts: Stroke[],
): BandGroup<Stroke>[] {
  const groups = new Map<Band, BandGroup<Stroke>>(
    DISTANCE_BANDS.map((band) => [band, { band, putts: [] }]),
  );
  for (const putt of putts) groups.get(distanceBandOf(putt.startDistM))?.putts.push(putt);
  return [...groups.values()];
}

/** A putt of unknown slope is in no group. */
export function groupBySlope(putts: Putt[]): BandGroup<Putt>[] {
  return SLOPE_BANDS.map((band) => ({
    band,
    putts: putts.filter(({ slopeBand }) => slopeBand === band),
  }));
}
