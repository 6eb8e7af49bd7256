import type { Device, HapticCue } from '@/types/services';

/** A phone's system that records what the app asks of it. */
export class FakeDevice implements Device {
  platform: Device['platform'] = 'ios';
  regionCode: string | null = 'SE';
  isNewPhone = false;
  readonly haptics: HapticCue[] = [];
  settingsOpenedCount = 0;
  wakeLockCount = 0;
  /** Android's back button, while the app has taken it over. */
  pressBack: (() => void) | null = null;

  private isInFront = true;
  private readonly listeners = new Set<() => void>();

  isFirstLaunch = async (): Promise<boolean> => this.isNewPhone;

  isForeground = (): boolean => this.isInFront;

  onForegroundChange = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setForeground(isInFront: boolean): void {
    this.isInFront = isInFront;
    this.listeners.forEach((listener) => listener());
  }

  onBackPress = (listener: () => void): (() => void) => {
    this.pressBack = listener;
    return () => void (this.pressBack = null);
  };

  keepAwake = (): (() => void) => {
    this.wakeLockCount++;
    return () => void this.wakeLockCount--;
  };

  playHaptic = (cue: HapticCue): void => void this.haptics.push(cue);

  openSettings = (): void => void this.settingsOpenedCount++;
}
