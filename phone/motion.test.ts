import { DeviceMotion, Gyroscope } from 'expo-sensors';
import { motion } from './motion';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-sensors', () => {
  const sensor = (granted) => ({
    isAvailableAsync: jest.fn(async () => true),
    requestPermissionsAsync: jest.fn(async () => ({ granted })),
  });
  // An iPhone with Fitness Tracking turned off.
  return { Accelerometer: sensor(true), Gyroscope: sensor(true), DeviceMotion: sensor(false) };
});

test('an iPhone with Fitness Tracking off can still read a putt', async () => {
  expect(await motion.requestAccess()).toBe('granted');
});

test('the golfer is never asked for their fitness data', async () => {
  await motion.requestAccess();
  expect(DeviceMotion.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a phone with no gyroscope has no motion to read by', async () => {
  Gyroscope.isAvailableAsync.mockResolvedValueOnce(false);
  expect(await motion.requestAccess()).toBe('absent');
});
