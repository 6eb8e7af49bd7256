import type { Putt } from '@/types/round';

/** The low side is the one that the putt breaks toward, and the high side the one it was aimed at. */
export type MissKind = 'short' | 'long' | 'low' | 'high';

/** How many misses there were of each kind. */
export type MissPattern = Record<MissKind, number>;

export type MissPair = readonly [MissKind, MissKind];
export const PACE_MISSES: MissPair = ['short', 'long'];
export const LINE_MISSES: MissPair = ['low', 'high'];

/** A fair coin's heads and tails differ by more than this many √tosses about one time in twenty. */
const HABIT_DEVIATIONS = 2;

/** A miss to the left or right counts only where the putt was read, and broke. */
export function missPatternOf(putts: Pick<Putt, 'outcome' | 'breakDir'>[]): MissPattern {
  const pattern = { short: 0, long: 0, low: 0, high: 0 };
  for (const { outcome, breakDir } of putts) {
    const missedWide = outcome === 'left' || outcome === 'right';
    const broke = breakDir === 'left' || breakDir === 'right';
    if (outcome === 'short' || outcome === 'long') pattern[outcome]++;
    else if (missedWide && broke) pattern[outcome === breakDir ? 'low' : 'high']++;
  }
  return pattern;
}

/** The commoner miss of a pair, or null where chance could explain the difference. */
export function habitOf(pattern: MissPattern, [first, second]: MissPair): MissKind | null {
  const lead = pattern[first] - pattern[second];
  if (Math.abs(lead) <= HABIT_DEVIATIONS * Math.sqrt(pattern[first] + pattern[second])) return null;
  return lead > 0 ? first : second;
}
