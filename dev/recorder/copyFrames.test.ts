import { asSerialised } from '../testing/asSerialised';
import { copyFrames } from './copyFrames';

test('on the camera’s thread, a frame is copied without its padding', () => {
  const { start, step } = asSerialised(copyFrames);
  const frame = { pixels: Uint8Array.of(1, 2, 255, 3, 4), width: 2, height: 2, bytesPerRow: 3 };
  expect([...step(start(frame), frame)]).toEqual([1, 2, 3, 4]);
});
