import { CM_PER_INCH, M_PER_FT } from '@/lib/constants';
import type { Units } from '@/types/settings';

/** Where golfers count putts in feet, whatever the country measures other things in. */
const FEET_REGIONS = ['US', 'CA', 'GB', 'IE', 'PR', 'LR', 'MM'];

export function unitsForRegion(regionCode: string | null): Units {
  return FEET_REGIONS.includes(regionCode ?? '') ? 'ft' : 'm';
}

function rounded(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** A putt's length: "9.8 ft" or "3 m". */
export function formatDistance(lengthM: number, units: Units): string {
  if (units === 'ft') return `${rounded(lengthM / M_PER_FT, 1)} ft`;
  return `${rounded(lengthM, lengthM < 1 ? 2 : 1)} m`;
}

/** The size of a break, without its sign: "29 cm", "11 in" or "2.5 in". */
export function formatOffset(offsetCm: number, units: Units): string {
  const sizeCm = Math.abs(offsetCm);
  if (units === 'm') return `${Math.round(sizeCm)} cm`;
  const sizeIn = sizeCm / CM_PER_INCH;
  return `${sizeIn < 10 ? Math.round(sizeIn * 2) / 2 : Math.round(sizeIn)} in`;
}

/**
 * How far an aim or a miss is from the cup: "29 cm" or "11 in", and from a metre "1.15 m" or "3.8 ft".
 * It takes the unit that suits `likeCm`, so that the ends of a range can match their aim.
 */
export function formatAside(offsetCm: number, units: Units, likeCm = offsetCm): string {
  if (Math.round(Math.abs(likeCm)) < 100) return formatOffset(offsetCm, units);
  const sizeM = Math.abs(offsetCm) / 100;
  return units === 'm' ? `${rounded(sizeM, 2)} m` : formatDistance(sizeM, units);
}

const SPOKEN_UNITS: Record<string, [one: string, many: string]> = {
  m: ['metre', 'metres'],
  cm: ['centimetre', 'centimetres'],
  ft: ['foot', 'feet'],
  in: ['inch', 'inches'],
};

/** Spells out the unit of one formatted figure, which a screen reader would say as letters. */
export function spoken(formatted: string): string {
  const [figure, unit] = formatted.split(' ');
  return `${figure} ${SPOKEN_UNITS[unit][figure === '1' ? 0 : 1]}`;
}
