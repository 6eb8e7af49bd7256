import type { Vector3 } from './geometry';

/** One moment of the phone's motion in its own axes: x right, y to the top edge, z out of the screen. */
export interface MotionSample {
  /** On the sensors' clock. */
  timeS: number;
  /** What an accelerometer feels: +9.81 on z when the phone lies face up. */
  forceMps2: Vector3;
  /** Right-handed turn rate. */
  rateRadPerS: Vector3;
}

export interface SensorReading {
  x: number;
  y: number;
  z: number;
  /** Seconds. */
  timestamp: number;
}

export interface DeviceMotionReading {
  accelerationIncludingGravity: SensorReading;
  rotationRate: { alpha: number; beta: number; gamma: number; timestamp: number } | null;
}

/** An event as expo-sensors delivers it: `deviceMotion` on iOS, the other two on Android. */
export type SensorEvent =
  | { stream: 'deviceMotion'; reading: DeviceMotionReading }
  | { stream: 'accelerometer' | 'gyroscope'; reading: SensorReading };

export type MotionAccess = 'granted' | 'denied' | 'absent';

export interface MotionService {
  /** Shows the system's prompt where there is one. */
  requestAccess(): Promise<MotionAccess>;
  /** Starts the sensors, and returns the function that stops them. */
  subscribe(onEvent: (event: SensorEvent) => void): () => void;
}
