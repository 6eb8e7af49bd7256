import type { BreakDirection, Read } from '@/types/read';

/** True where the range covers both sides of the cup's centre, so that no side can be named. */
export function isTooCloseToCall({
  aimOffsetCm,
  aimRangeCm,
}: Pick<Read, 'aimOffsetCm' | 'aimRangeCm'>): boolean {
  return aimRangeCm > Math.abs(aimOffsetCm);
}

/** Null where the read can't name a side, so that no miss is called low or high on a hunch. */
export function sureBreakOf(read: Read): BreakDirection | null {
  return isTooCloseToCall(read) ? null : read.breakDir;
}
