import { totalStrokesGained } from '@/lib/rounds/totals';
import type { Putt } from '@/types/round';
import type { Band, BandGroup } from './bandGroups';
import { missPatternOf, type MissPattern } from './missPattern';
import { perRound } from './trend';

/** A band with fewer putts than this is not judged. */
export const LEAST_BAND_PUTTS = 5;

/** More drills than this would not get done. */
const MOST_WEAKNESSES = 3;

export interface Weakness {
  band: Band;
  puttCount: number;
  sgPerPutt: number;
  sgPerRound: number;
  misses: MissPattern;
}

export interface WorkOn {
  /** The band with the lowest strokes gained a putt, then the next lowest that lose strokes. */
  weaknesses: Weakness[];
  /** What the fullest band lacks before it can be judged. 0 once there is a weakness to name. */
  neededPuttCount: number;
}

/** `groups` hold the struck putts of `holeCount` holes. */
export function workOnOf(groups: BandGroup<Putt>[], holeCount: number): WorkOn {
  const weaknesses = groups
    .filter(({ putts }) => putts.length >= LEAST_BAND_PUTTS)
    .map(({ band, putts }) => {
      const sg = totalStrokesGained(putts);
      return {
        band,
        puttCount: putts.length,
        sgPerPutt: sg / putts.length,
        sgPerRound: perRound(sg, holeCount),
        misses: missPatternOf(putts),
      };
    })
    .sort((first, second) => first.sgPerPutt - second.sgPerPutt)
    .filter(({ sgPerPutt }, rank) => rank === 0 || sgPerPutt < 0)
    .slice(0, MOST_WEAKNESSES);
  const fullestCount = Math.max(...groups.map(({ putts }) => putts.length));
  return { weaknesses, neededPuttCount: Math.max(0, LEAST_BAND_PUTTS - fullestCount) };
}
