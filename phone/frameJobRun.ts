/** Runs a frame job on the camera's own JavaScript runtime, and brings its findings back to the app's. */
import { randomUUID } from 'expo-crypto';
import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { toLumaFrame } from '@/lib/vision/nativeFrame';
import type { CameraViewProps, FrameInfo, FrameJob, FrameReport } from '@/types/camera';
import { device } from './device';

declare global {
  /** Only on the camera's runtime. What a worklet captures is a copy, so lasting state lives here. */
  var runningFrameJob: { key: string; state: unknown } | undefined;
}

type Listeners<Findings> = Pick<CameraViewProps<unknown, Findings>, 'onReport' | 'onError'>;

interface FrameJobRun<Findings> {
  onFrame: (frame: Frame) => void;
  /** Returns the function that stops listening. Findings still on their way are then dropped. */
  listen(listeners: Listeners<Findings>): () => void;
}

export function createFrameJobRun<State, Findings>({
  start,
  step,
}: FrameJob<State, Findings>): FrameJobRun<Findings> {
  const runId = randomUUID();
  const { platform } = device;
  let listeners: Listeners<Findings> | null = null;
  const deliver = (report: FrameReport<Findings>): void => listeners?.onReport?.(report);
  const fail = (message: string): void => listeners?.onError(new Error(message));

  const onFrame = (nativeFrame: Frame): void => {
    'worklet';
    try {
      const lumaFrame = toLumaFrame(nativeFrame, platform);
      const { width, height, timeS, intrinsics } = lumaFrame;
      const frame: FrameInfo = { width, height, timeS, intrinsics };
      // A job's state is sized for its frames, so frames of another size start it afresh too.
      const key = `${runId} ${width} ${height}`;
      if (globalThis.runningFrameJob?.key !== key) {
        globalThis.runningFrameJob = { key, state: start(frame) };
      }
      const findings = step(globalThis.runningFrameJob.state as State, lumaFrame);
      scheduleOnRN(deliver, { frame, findings });
    } catch (error) {
      scheduleOnRN(fail, String(error));
    } finally {
      // The camera stalls once its few buffers are all held.
      nativeFrame.dispose();
    }
  };

  return {
    onFrame,
    listen(newListeners) {
      listeners = newListeners;
      return () => {
        listeners = null;
      };
    },
  };
}
