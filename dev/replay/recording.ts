import type { Intrinsics } from '@/types/camera';
import type { DeviceMotionReading, SensorReading } from '@/types/motion';

export type Tap = 'calibrate' | 'mark' | 'hole' | 'back' | 'start';

export interface RecordedCamera {
  width: number;
  height: number;
  intrinsics: Intrinsics | null;
  /** `timestamp` is in the platform's own unit. `arrivedAt` is seconds on the sensors' clock. */
  frames: { timestamp: number; arrivedAt: number }[];
}

/** A folder's `recording.json`. Its frames lie beside it in `frames.gray`, as unpadded 8-bit luma. */
export interface Recording {
  kind: 'level' | 'leg' | 'walk' | 'roll';
  platform: 'ios' | 'android';
  /** For reads only. */
  stimpFt: number;
  /** `t` is seconds on the sensors' clock. */
  taps: { t: number; tap: Tap }[];
  sensors: {
    deviceMotion?: DeviceMotionReading[];
    accelerometer?: SensorReading[];
    gyroscope?: SensorReading[];
  };
  camera: RecordedCamera | null;
}
