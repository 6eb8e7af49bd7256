import { distanceBandOf, type DistanceBand } from '@/lib/rounds/bands';
import { tourOnePuttPct } from '@/lib/rounds/expectedPutts';
import type { Putt, SlopeBand } from '@/types/round';
import { sumOf } from './lists';

/** One of `DISTANCE_BANDS` or `SLOPE_BANDS`. */
export type Band = DistanceBand | SlopeBand;

/** A putt that was struck, in a round or in practice. */
type Stroke = Pick<Putt, 'startDistM' | 'slopeBand' | 'outcome'>;

export interface MakeRate {
  band: Band;
  struckCount: number;
  madeCount: number;
  /** How many a tour player would expect to hole from the same distances. */
  tourMadeCount: number;
}

export function isSlopeBand(band: Band): band is SlopeBand {
  return typeof band === 'string';
}

/** A putt is in one distance band, and in one slope band if its slope is known. */
export function isInBand(putt: Omit<Stroke, 'outcome'>, band: Band): boolean {
  return band === (isSlopeBand(band) ? putt.slopeBand : distanceBandOf(putt.startDistM));
}

export function makeRates(strokes: Stroke[], bands: readonly Band[]): MakeRate[] {
  return bands.map((band) => {
    const inBand = strokes.filter((stroke) => isInBand(stroke, band));
    return {
      band,
      struckCount: inBand.length,
      madeCount: inBand.filter(({ outcome }) => outcome === 'made').length,
      tourMadeCount: sumOf(inBand, ({ startDistM }) => tourOnePuttPct(startDistM) / 100),
    };
  });
}
