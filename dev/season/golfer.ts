/** A simulated golfer who putts about as well as a scratch player, and tends to miss short and low. */
import { distanceBandOf } from '@/lib/rounds/bands';
import { tourOnePuttPct } from '@/lib/rounds/expectedPutts';
import type { Band } from '@/lib/stats/bandGroups';
import type { BreakDirection } from '@/types/read';
import type { Lie, Miss } from '@/types/round';
import type { Random } from '../simulator/random';

/** Raising the tour's chance to this power costs most where a putt is about even money. */
const MAKE_CHANCE_POWER = 1.2;

/**
 * In the weak band, this share of putts finish no nearer the cup. That costs one stroke from any
 * distance, so a weakness planted on a slope is not also a weakness at some distance.
 */
const WASTED_SHARE = 0.3;

const SHORTEST_LEAVE_M = 0.2;
const LEAVE_DEVIATION_PER_M = 0.08;

const PACE_MISS_SHARE = 0.5;
const SHORT_SHARE = 0.6;
const LOW_SIDE_SHARE = 0.7;

export function toCentimetre(lengthM: number): number {
  return Math.round(lengthM * 100) / 100;
}

function chooseMiss(breakDir: BreakDirection | null, random: Random): Miss {
  if (random.uniform() < PACE_MISS_SHARE) return random.uniform() < SHORT_SHARE ? 'short' : 'long';
  const leftShares = { left: LOW_SIDE_SHARE, straight: 0.5, right: 1 - LOW_SIDE_SHARE };
  return random.uniform() < leftShares[breakDir ?? 'straight'] ? 'left' : 'right';
}

export function strike(
  { startDistM, slopeBand, breakDir }: Lie,
  random: Random,
  weakness?: Band,
): { outcome: 'made' | Miss; leaveDistM: number } {
  const isWeak = weakness === slopeBand || weakness === distanceBandOf(startDistM);
  if (isWeak && random.uniform() < WASTED_SHARE) {
    return { outcome: 'long', leaveDistM: startDistM };
  }
  const makeChance = (tourOnePuttPct(startDistM) / 100) ** MAKE_CHANCE_POWER;
  if (random.uniform() < makeChance) return { outcome: 'made', leaveDistM: 0 };
  const leaveM = SHORTEST_LEAVE_M + Math.abs(random.normal(LEAVE_DEVIATION_PER_M * startDistM));
  return { outcome: chooseMiss(breakDir, random), leaveDistM: toCentimetre(leaveM) };
}
