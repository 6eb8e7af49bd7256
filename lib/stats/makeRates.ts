import { tourOnePuttPct } from '@/lib/rounds/expectedPutts';
import { wasStruck } from '@/lib/rounds/totals';
import type { Putt } from '@/types/round';
import { groupByDistance, type Band, type BandGroup } from './bandGroups';
import { sumOf } from './lists';

/** A putt in a round, or a try in practice. */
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

export function makeRatesByDistance(strokes: Stroke[]): MakeRate[] {
  return groupByDistance(strokes.filter(wasStruck)).map(makeRateOf);
}
