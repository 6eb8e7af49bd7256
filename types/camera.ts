import type { ReactNode } from 'react';
import type { Size } from './geometry';

/** A pinhole camera, in pixels of the frame it came with. */
export interface Intrinsics {
  fx: number;
  fy: number;
  cx: number;
  cy: number;
}

export interface FrameInfo {
  width: number;
  height: number;
  /** On the camera's clock: near the sensors' on iOS, from an unrelated origin on Android. */
  timeS: number;
  /** Android gives none. */
  intrinsics: Intrinsics | null;
}

/** 8-bit brightness. A row may be padded, so `pixels[row * bytesPerRow + column]` is a pixel. */
export interface LumaImage {
  pixels: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
}

/**
 * One camera frame, landscape and unrotated: columns run to the phone's bottom edge (device -y),
 * rows to its left edge (device -x), and the camera looks along device -z.
 */
export interface LumaFrame extends LumaImage, FrameInfo {}

/**
 * Pixel work on a run of frames. Both functions are worklets, which run on the camera's thread.
 * The state stays there, a frame's pixels last only until `step` returns, and the findings are
 * copied back to the app, so they are small plain data that share nothing with the state.
 */
export interface FrameJob<State, Findings> {
  start: (firstFrame: FrameInfo) => State;
  step: (state: State, frame: LumaFrame) => Findings;
}

export interface FrameReport<Findings> {
  frame: FrameInfo;
  findings: Findings;
}

export interface CameraViewProps<State, Findings> {
  /** Another job, or a remount, starts from fresh state. Without one the view is a plain preview. */
  job?: FrameJob<State, Findings>;
  onReport?: (report: FrameReport<Findings>) => void;
  /** Landscape, and 1280 × 720 unless given. The camera delivers the nearest size that it has. */
  frameSize?: Size;
  isFocusLocked?: boolean;
  /** About a stop darker than the camera would choose, so that a white ball in sun keeps its edge. */
  isUnderexposed?: boolean;
  onError: (error: Error) => void;
}

export type CameraAccess = 'granted' | 'denied' | 'absent';

export interface CameraService {
  /** Shows the system's prompt at most once a launch, so it is safe to call again as a check. */
  requestAccess(): Promise<CameraAccess>;
  /** The back camera, covering its parent. It runs for as long as it is mounted. */
  View: <State, Findings>(props: CameraViewProps<State, Findings>) => ReactNode;
}
