/**
 * Green speed. A ball leaves a Stimpmeter at 1.83 m/s and slows at a constant rate, and the Stimp
 * is how many feet it rolls on level turf. So deceleration = 1.83² / (2 × that distance in metres).
 */
import { M_PER_FT } from '@/lib/constants';
import type { SpeedPreset } from '@/types/speed';

const STIMPMETER_SPEED_MPS = 1.83;

export const SLOWEST_STIMP_FT = 6;
export const FASTEST_STIMP_FT = 16;

export const SPEED_PRESETS: SpeedPreset[] = ['slow', 'medium', 'fast', 'tour'];

export const PRESET_NAMES: Record<SpeedPreset, string> = {
  slow: 'Slow',
  medium: 'Medium',
  fast: 'Fast',
  tour: 'Tour',
};

export const PRESET_STIMP_FT: Record<SpeedPreset, number> = {
  slow: 8,
  medium: 10,
  fast: 12,
  tour: 13,
};

export function stimpToDecelerationMps2(stimpFt: number): number {
  return STIMPMETER_SPEED_MPS ** 2 / (2 * stimpFt * M_PER_FT);
}

export function decelerationToStimpFt(decelerationMps2: number): number {
  return STIMPMETER_SPEED_MPS ** 2 / (2 * decelerationMps2) / M_PER_FT;
}

/** Speeds are shown and saved to the nearest half foot: golfers can't feel less. */
export function roundStimpFt(stimpFt: number): number {
  return Math.round(stimpFt * 2) / 2;
}

/** The preset of exactly this speed, if there is one. */
export function presetOf(stimpFt: number): SpeedPreset | null {
  return SPEED_PRESETS.find((preset) => PRESET_STIMP_FT[preset] === stimpFt) ?? null;
}
