import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera', useFrameOutput: jest.fn() }));
jest.mock('./frameJobRun', () => ({}));
jest.useFakeTimers();

function errorsAfterInterruption(reason, durationMs) {
  const onError = jest.fn();
  render(<camera.View onError={onError} />);
  fireEvent(screen.root, 'interruptionStarted', reason);
  act(() => jest.advanceTimersByTime(durationMs));
  fireEvent(screen.root, 'interruptionEnded');
  act(() => jest.advanceTimersByTime(10_000));
  return onError.mock.calls.length;
}

test('a brief interruption is waited out', () => {
  expect(errorsAfterInterruption('unknown', 800)).toBe(0);
});

test('a lasting interruption is a failure', () => {
  expect(errorsAfterInterruption('video-device-in-use-by-another-client', 3000)).toBe(1);
});

test('a spell in the background is no failure', () => {
  expect(errorsAfterInterruption('video-device-not-available-in-background', 3000)).toBe(0);
});

function biasesSet(props, device) {
  const setExposureBias = jest.fn(async () => {});
  const controller = { device: { supportsExposureBias: true, ...device }, setExposureBias };
  render(<camera.View {...props} />, { createNodeMock: () => ({ controller }) });
  fireEvent(screen.root, 'started');
  return setExposureBias.mock.calls.flat();
}

test('an iPhone underexposes by one stop', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(biasesSet({ isUnderexposed: true }, { minExposureBias: -8 })).toEqual([-1]);
});

test('an Android phone with three stops in sixths underexposes by six steps', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(biasesSet({ isUnderexposed: true }, { minExposureBias: -18 })).toEqual([-6]);
});

test('any other view clears the bias', () => {
  expect(biasesSet({}, {})).toEqual([0]);
});

test('a camera with no exposure bias is not asked for one', () => {
  expect(biasesSet({ isUnderexposed: true }, { supportsExposureBias: false })).toEqual([]);
});
