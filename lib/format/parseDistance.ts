import { CM_PER_INCH, M_PER_FT } from '@/lib/constants';
import type { Outcome } from '@/types/outcome';
import type { Units } from '@/types/settings';
import { formatDistance } from './distance';

export interface DistanceLimits {
  shortestM: number;
  longestM: number;
}

const M_PER_INCH = CM_PER_INCH / 100;

const NUMBER = String.raw`(\d+[.,]?\d*|[.,]\d+)`;
const FEET = String.raw`(?:'|ft\.?|foot|feet)`;
const INCHES = String.raw`(?:"|''|in\.?|ins|inch|inches)`;

const FEET_AND_INCHES = new RegExp(String.raw`^(\d+) ?${FEET},?[ -]?${NUMBER} ?${INCHES}?$`);
/** "2m50". It takes two digits, since "2m5" could be 2.5 m or 2.05 m. */
const METRES_AND_CENTIMETRES = /^(\d+) ?m ?(\d\d)(?: ?cm)?$/;
const FIGURE_AND_UNIT = new RegExp(`^${NUMBER} ?(.*)$`);

const UNIT_LENGTHS_M: [spelling: RegExp, lengthM: number][] = [
  [/^(m\.?|metres?|meters?)$/, 1],
  [/^(cm\.?|centimetres?|centimeters?)$/, 0.01],
  [new RegExp(`^${FEET}$`), M_PER_FT],
  [new RegExp(`^${INCHES}$`), M_PER_INCH],
  [/^(yds?\.?|yards?)$/, 3 * M_PER_FT],
];

const EXAMPLES: Record<Units, string> = { ft: `8, 8.5 ft or 8'6"`, m: '2.5, 2,5 m or 80 cm' };

/**
 * Evens out case, spaces, halves and full-width digits, and what phone keyboards put in: curly
 * quotes, and a space after the decimal mark.
 */
function tidy(text: string): string {
  return text
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/ ?½| 1\/2\b/, '.5')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/(\d[.,]) (\d)/, '$1$2')
    .trim()
    .toLowerCase();
}

function toNumber(figure: string): number {
  return Number(figure.replace(',', '.'));
}

function toMetres(text: string, units: Units): Outcome<number, string> {
  const [, feet, inches] = FEET_AND_INCHES.exec(text) ?? [];
  if (feet) {
    if (toNumber(inches) >= 12) return { ok: false, problem: 'After feet, inches stop at 11.' };
    return { ok: true, value: toNumber(feet) * M_PER_FT + toNumber(inches) * M_PER_INCH };
  }
  const [, metres, centimetres] = METRES_AND_CENTIMETRES.exec(text) ?? [];
  if (metres) return { ok: true, value: toNumber(`${metres}.${centimetres}`) };

  const [, figure, unit] = FIGURE_AND_UNIT.exec(text) ?? [];
  const known = UNIT_LENGTHS_M.find(([spelling]) => spelling.test(unit || units));
  if (!figure || !known) {
    return { ok: false, problem: `Enter one distance in figures, such as ${EXAMPLES[units]}.` };
  }
  return { ok: true, value: toNumber(figure) * known[1] };
}

/** Reads a typed distance as metres. A bare figure is in `units`. A problem is a message to show. */
export function parseDistance(
  text: string,
  units: Units,
  limits: DistanceLimits,
): Outcome<number, string> {
  const tidied = tidy(text);
  if (tidied === '') return { ok: false, problem: 'Enter a distance.' };
  if (/^[-−–]/.test(tidied)) return { ok: false, problem: 'A distance can’t be negative.' };

  const length = toMetres(tidied, units);
  if (!length.ok) return length;
  if (length.value === 0) return { ok: false, problem: 'A distance must be more than zero.' };
  if (length.value < limits.shortestM) {
    return {
      ok: false,
      problem: `That is too short. The least is ${describeLimit(limits.shortestM, units, Math.ceil)}.`,
    };
  }
  if (length.value > limits.longestM) {
    return {
      ok: false,
      problem: `That is too long. The most is ${describeLimit(limits.longestM, units, Math.floor)}.`,
    };
  }
  return length;
}

/** Limits are metric. In feet they are rounded inward, so that the figure shown is accepted. */
function describeLimit(
  limitM: number,
  units: Units,
  roundInward: (tenths: number) => number,
): string {
  if (units === 'm') return formatDistance(limitM, 'm');
  return `${roundInward((limitM / M_PER_FT) * 10) / 10} ft (${formatDistance(limitM, 'm')})`;
}
