/** Small helpers on plain numbers. They are worklets, so pixel work can call them too. */

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** The value `share` of the way from `from` to `to`. */
export function interpolate(from: number, to: number, share: number): number {
  'worklet';
  return from + (to - from) * share;
}
