import type { ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { useIsInView } from '@/components/capture/useIsInView';
import type { CameraViewProps } from '@/types/camera';

/**
 * The live picture, for a screen that has camera access. The camera runs only while that screen is
 * in view, and its job starts from fresh state each time that it comes back.
 */
export function CameraPreview<State, Findings>(props: CameraViewProps<State, Findings>): ReactNode {
  const { camera } = useServices();
  return useIsInView() ? <camera.View {...props} /> : null;
}
