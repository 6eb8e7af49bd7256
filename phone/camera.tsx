import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useFrameOutput,
  VisionCamera,
  type CameraDevice,
  type CameraRef,
  type Constraint,
  type FocusOptions,
  type InterruptionReason,
} from 'react-native-vision-camera';
import type { CameraAccess, CameraService, CameraViewProps } from '@/types/camera';
import type { Size } from '@/types/geometry';
import { createFrameJobRun } from './frameJobRun';

const USUAL_FRAME_SIZE: Size = { width: 1280, height: 720 };

/** Most wanted first. Digital stabilisation warps the picture, and iOS withholds intrinsics under it. */
const CONSTRAINTS: Constraint[] = [
  { videoStabilizationMode: 'off' },
  { previewStabilizationMode: 'off' },
  { fps: 30 },
];

/** Refocusing changes the focal length. Exposure stays free, to follow the golfer into shade. */
const LOCKED_FOCUS: FocusOptions = { modes: ['AF'], adaptiveness: 'locked', autoResetAfter: null };

/** Both systems resume by themselves when another user of the camera, such as face unlock, lets go. */
const LONGEST_INTERRUPTION_MS = 2000;

let systemPrompt: Promise<boolean> | undefined;

async function requestAccess(): Promise<CameraAccess> {
  if (!(await getDefaultCameraDevice('back'))) return 'absent';
  // Android still says this after a first refusal, and would prompt again at the very next check.
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    systemPrompt ??= VisionCamera.requestCameraPermission();
    await systemPrompt;
  }
  return VisionCamera.cameraPermissionStatus === 'authorized' ? 'granted' : 'denied';
}

/** iOS counts in stops. Android counts in steps whose size it hides, down to two to four stops. */
function oneStopDown({ minExposureBias }: CameraDevice): number {
  return Platform.OS === 'ios' ? -1 : Math.round(minExposureBias / 3);
}

function BackCamera<State, Findings>({
  job,
  onReport,
  frameSize: { width, height } = USUAL_FRAME_SIZE,
  isFocusLocked,
  isUnderexposed,
  onError,
}: CameraViewProps<State, Findings>): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [interruption, setInterruption] = useState<InterruptionReason | null>(null);

  const run = useMemo(() => job && createFrameJobRun(job), [job]);
  useEffect(() => run?.listen({ onReport, onError }), [run, onReport, onError]);

  const frameOutput = useFrameOutput({
    // The library's sizes are portrait, and a new object would reconfigure the camera.
    targetResolution: useMemo(() => ({ width: height, height: width }), [width, height]),
    pixelFormat: 'yuv',
    enableCameraMatrixDelivery: true,
    onFrame: run?.onFrame,
    // Jobs go by each frame's time, so a dropped one needs no warning.
    onFrameDropped: () => {},
  });

  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (!isFocusLocked || !hasStarted || !controller?.device.supportsFocusMetering) return;
    const centre = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
    // Either call rejects when another overtakes it or the camera closes. Neither spoils a read.
    controller.focusTo(centre, LOCKED_FOCUS).catch(console.warn);
    return () => void controller.resetFocus().catch(console.warn);
  }, [isFocusLocked, hasStarted]);

  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (!hasStarted || !controller?.device.supportsExposureBias) return;
    // Zero is set too, because an iPhone's camera keeps the last screen's bias.
    const bias = isUnderexposed ? oneStopDown(controller.device) : 0;
    controller.setExposureBias(bias).catch(console.warn);
  }, [isUnderexposed, hasStarted]);

  const giveUp = useEffectEvent((reason: InterruptionReason) => onError(new Error(reason)));
  useEffect(() => {
    if (!interruption || interruption === 'video-device-not-available-in-background') return;
    const timer = setTimeout(() => giveUp(interruption), LONGEST_INTERRUPTION_MS);
    return () => clearTimeout(timer);
  }, [interruption]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      outputs={[frameOutput]}
      constraints={CONSTRAINTS}
      resizeMode="cover"
      orientationSource="interface"
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setHasStarted(true)}
      onInterruptionStarted={setInterruption}
      onInterruptionEnded={() => setInterruption(null)}
      onError={onError}
    />
  );
}

export const camera: CameraService = { requestAccess, View: BackCamera };
