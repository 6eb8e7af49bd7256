/**
 * iOS gives force and rate together, with the gyroscope's bias removed, in DeviceMotion. Android's
 * DeviceMotion repeats and skips samples, so there the two raw streams are used instead.
 */
import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionAccess, MotionService } from '@/types/motion';

/** Core Motion's fastest rate. */
const IOS_INTERVAL_MS = 10;

/** At most 200 Hz. Without HIGH_SAMPLING_RATE_SENSORS in app.json, Android 12 and later give 5 Hz. */
const ANDROID_INTERVAL_MS = 4;

/**
 * Asks for the two sensors in use, which neither platform prompts for. DeviceMotion's own permission
 * is never asked: on iOS it is the step counter's (Motion & Fitness), which doesn't gate these
 * readings and is refused outright wherever Fitness Tracking is off.
 */
async function requestAccess(): Promise<MotionAccess> {
  for (const sensor of [Accelerometer, Gyroscope]) {
    if (!(await sensor.isAvailableAsync())) return 'absent';
    if (!(await sensor.requestPermissionsAsync()).granted) return 'denied';
  }
  return 'granted';
}

const iosMotion: MotionService = {
  requestAccess,

  subscribe(onEvent) {
    DeviceMotion.setUpdateInterval(IOS_INTERVAL_MS);
    const subscription = DeviceMotion.addListener((reading) =>
      onEvent({ stream: 'deviceMotion', reading }),
    );
    return () => subscription.remove();
  },
};

const androidMotion: MotionService = {
  requestAccess,

  subscribe(onEvent) {
    Accelerometer.setUpdateInterval(ANDROID_INTERVAL_MS);
    Gyroscope.setUpdateInterval(ANDROID_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener((reading) => onEvent({ stream: 'accelerometer', reading })),
      Gyroscope.addListener((reading) => onEvent({ stream: 'gyroscope', reading })),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

export const motion = Platform.OS === 'ios' ? iosMotion : androidMotion;
