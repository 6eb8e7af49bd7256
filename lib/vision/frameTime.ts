/** The camera stamps frames in seconds on iOS and in nanoseconds on Android. */
export function frameTimeS(timestamp: number, platform: 'ios' | 'android'): number {
  'worklet';
  return platform === 'ios' ? timestamp : timestamp / 1e9;
}
