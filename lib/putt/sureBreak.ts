import { isTooCloseToCall } from '@/lib/format/readWords';
import type { BreakDirection, Read } from '@/types/read';

/** Null where the read can't name a side, so that no miss is called low or high on a hunch. */
export function sureBreakOf(read: Read): BreakDirection | null {
  return isTooCloseToCall(read) ? null : read.breakDir;
}
