/** Turns each platform's camera frames into luma frames, so that nothing else knows the platform. */
import type { Intrinsics, LumaFrame } from '@/types/camera';
import { frameTimeS } from './frameTime';

/** What is read from one of vision-camera's YUV frames. */
export interface NativeFrame {
  width: number;
  height: number;
  timestamp: number;
  /**
   * How the buffer lies against a portrait screen. A usual back camera is iOS's `landscapeRight` and
   * Android's 90°, and vision-camera 5.2.3 calls both `left`. Check that on every upgrade: Android's
   * naming is reported as a bug (margelo/react-native-vision-camera#4096), so it may become `right`.
   */
  orientation: 'up' | 'down' | 'left' | 'right';
  isMirrored: boolean;
  /** 3 × 3, column by column. */
  cameraIntrinsicMatrix?: number[];
  getPlanes(): { bytesPerRow: number; getPixelBuffer(): ArrayBuffer }[];
}

function toIntrinsics(matrix: number[] | undefined): Intrinsics | null {
  'worklet';
  return matrix ? { fx: matrix[0], fy: matrix[4], cx: matrix[6], cy: matrix[7] } : null;
}

/** Throws for a camera mounted any other way, whose frames would give a read with its sides swapped. */
export function toLumaFrame(frame: NativeFrame, platform: 'ios' | 'android'): LumaFrame {
  'worklet';
  if (frame.orientation !== 'left' || frame.isMirrored) {
    throw new Error('The camera is not mounted like the back camera of a phone.');
  }
  const lumaPlane = frame.getPlanes()[0];
  return {
    pixels: new Uint8Array(lumaPlane.getPixelBuffer()),
    // On Android the plane's own size includes its padding, and the frame's own stride is 0.
    width: frame.width,
    height: frame.height,
    bytesPerRow: lumaPlane.bytesPerRow,
    timeS: frameTimeS(frame.timestamp, platform),
    intrinsics: toIntrinsics(frame.cameraIntrinsicMatrix),
  };
}
