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

/** The index of the last of some rising values that is at or before `value`, or 0 where none is. */
export function lastAtOrBefore(rising: number[], value: number): number {
  'worklet';
  let low = 0;
  let high = rising.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (rising[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The median, or the upper of the two middle values. A library's can't be called from a worklet. */
export function middleOf(values: number[]): number {
  'worklet';
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}
