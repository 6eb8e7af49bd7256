import type { FrameJob, LumaFrame } from '@/types/camera';

function start(): null {
  'worklet';
  return null;
}

function step(_state: null, { pixels, width, height, bytesPerRow }: LumaFrame): Uint8Array {
  'worklet';
  const copy = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    copy.set(pixels.subarray(row * bytesPerRow, row * bytesPerRow + width), row * width);
  }
  return copy;
}

/** Brings each frame's luma back from the camera's thread, without its padding. */
export const copyFrames: FrameJob<null, Uint8Array> = { start, step };
