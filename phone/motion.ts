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

type Sensor = typeof Accelerometer | typeof DeviceMotion | typeof Gyroscope;

async function requestAccessTo(sensors: Sensor[]): Promise<MotionAccess> {
  for (const sensor of sensors) {
    if (!(await sensor.isAvailableAsync())) return 'absent';
    if (!(await sensor.requestPermissionsAsync()).granted) return 'denied';
  }
  return 'granted';
}

const iosMotion: MotionService = {
  requestAccess: () => requestAccessTo([DeviceMotion]),

  subscribe(onEvent) {
    DeviceMotion.setUpdateInterval(IOS_INTERVAL_MS);
    const subscription = DeviceMotion.addListener((reading) =>
      onEvent({ stream: 'deviceMotion', reading }),
    );
    return () => subscription.remove();
  },
};

const androidMotion: MotionService = {
  requestAccess: () => requestAccessTo([Accelerometer, Gyroscope]),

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
