import { act, fireEvent, render, screen } from '@testing-library/react-native';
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
