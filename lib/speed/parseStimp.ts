import { M_PER_FT } from '@/lib/constants';
import { parseDistance } from '@/lib/format/parseDistance';
import type { Outcome } from '@/types/outcome';
import { FASTEST_STIMP_FT, SLOWEST_STIMP_FT, roundStimpFt } from './stimp';

const ANY_LENGTH = { shortestM: 0, longestM: Infinity };

/** Reads a speed as a club's board shows it, to the nearest half foot. A problem is a message to show. */
export function parseStimpFt(text: string): Outcome<number, string> {
  const figure = text.replace(/stimp:?/i, '').replace(/\s*½|\s+1\/2/, '.5');
  const lengthM = parseDistance(figure, 'ft', ANY_LENGTH);
  if (!lengthM.ok) {
    return { ok: false, problem: `Enter the speed in feet, such as 10.5 or 10'6".` };
  }
  if (lengthM.value < SLOWEST_STIMP_FT * M_PER_FT) {
    return { ok: false, problem: `That is too slow. The least is ${SLOWEST_STIMP_FT} ft.` };
  }
  if (lengthM.value > FASTEST_STIMP_FT * M_PER_FT) {
    return { ok: false, problem: `That is too fast. The most is ${FASTEST_STIMP_FT} ft.` };
  }
  return { ok: true, value: roundStimpFt(lengthM.value / M_PER_FT) };
}
