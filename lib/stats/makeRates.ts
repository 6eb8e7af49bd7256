import { tourOnePuttPct } from '@/lib/rounds/expectedPutts';
import type { Putt } from '@/types/round';
import type { Band, BandGroup } from './bandGroups';
import { sumOf } from './lists';

/** A putt that was struck, in a round or in practice. */
type Stroke = Pick<Putt, 'startDistM' | 'outcome'>;

export interface MakeRate {
  band: Band;
  struckCount: number;
  madeCount: number;
  /** How many a tour player would expect to hole from the same distances. */
  tourMadeCount: number;
}

export function makeRateOf({ band, putts }: BandGroup<Stroke>): MakeRate {
  return {
    band,
    struckCount: putts.length,
    madeCount: putts.filter(({ outcome }) => outcome === 'made').length,
    tourMadeCount: sumOf(putts, ({ startDistM }) => tourOnePuttPct(startDistM) / 100),
  };
}
