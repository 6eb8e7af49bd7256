import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { CameraService } from './camera';
import type { GlanceService } from './glance';
import type { MotionService } from './motion';
import type { PagerProps } from './pager';
import type { Sharing } from './sharing';

/** The part of AsyncStorage that the app uses. Any call may reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type HapticCue = 'tick' | 'success' | 'failure';

export interface Device {
  platform: 'ios' | 'android';
  /** ISO 3166 code of the phone's region. */
  regionCode: string | null;
  /** True once on each phone, even one restored from a backup, and once after its cache is cleared. */
  isFirstLaunch(): Promise<boolean>;
  isForeground(): boolean;
  /** Returns the function that stops listening. */
  onForegroundChange(listener: () => void): () => void;
  /** Takes over Android's back button until the returned function is called. */
  onBackPress(listener: () => void): () => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  playHaptic(cue: HapticCue): void;
  /** Opens this app's page in the system's Settings. */
  openSettings(): void;
}

export interface CrashReporter {
  report(error: Error): void;
}

/** Everything outside the app's own code. An entry point hands it in. */
export interface Services {
  now(): Date;
  newId(): string;
  storage: KeyValueStorage;
  device: Device;
  billing: Billing;
  crashReporter: CrashReporter;
  Pager: ComponentType<PagerProps>;
  sharing: Sharing;
  motion: MotionService;
  camera: CameraService;
  glance: GlanceService;
}
