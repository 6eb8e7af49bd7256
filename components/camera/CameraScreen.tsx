import { useState, type ReactNode } from 'react';
import { CaptureProblem } from '@/components/capture/CaptureProblem';
import type { CameraViewProps } from '@/types/camera';
import { CameraPreview } from './CameraPreview';
import { CAMERA_PROBLEMS } from './cameraProblems';
import { CameraShell, type CameraShellProps } from './CameraShell';
import { useCameraAccess } from './useCameraAccess';

interface Props<State, Findings>
  extends Omit<CameraShellProps, 'backdrop'>, Omit<CameraViewProps<State, Findings>, 'onError'> {
  /** Drawn over the preview, in a parent of exactly its size. */
  overlay?: ReactNode;
  /** A button for a way on without the camera, offered when it is denied, absent or has failed. */
  fallback?: ReactNode;
  /** For a screen that must give up what it was measuring. The golfer is told here. */
  onFailure?: () => void;
}

/** The shell around a live preview, or the reason why there is none. */
export function CameraScreen<State, Findings>({
  job,
  onReport,
  frameSize,
  isFocusLocked,
  isUnderexposed,
  overlay,
  fallback,
  onFailure,
  ...shell
}: Props<State, Findings>): ReactNode {
  const { access, recheck } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);

  function fail(): void {
    setHasFailed(true);
    onFailure?.();
  }

  function retry(): void {
    setHasFailed(false);
    recheck();
  }

  const state = access === 'granted' && hasFailed ? 'failed' : access;
  if (state !== 'granted' && state !== 'asking') {
    return (
      <CaptureProblem problem={CAMERA_PROBLEMS[state]} onRetry={retry} onClose={shell.onClose}>
        {fallback}
      </CaptureProblem>
    );
  }

  return (
    <CameraShell
      {...shell}
      backdrop={
        <>
          {state === 'granted' && (
            <CameraPreview
              job={job}
              onReport={onReport}
              frameSize={frameSize}
              isFocusLocked={isFocusLocked}
              isUnderexposed={isUnderexposed}
              onError={fail}
            />
          )}
          {overlay}
        </>
      }
    />
  );
}
