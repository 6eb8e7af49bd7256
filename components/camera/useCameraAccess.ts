import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/components/app/services';
import { useIsForeground } from '@/components/app/useIsForeground';
import type { CameraAccess } from '@/types/camera';

interface CameraAccessState {
  access: CameraAccess | 'asking';
  recheck: () => void;
}

/** Asks for the camera, and checks again on each return to the app, as from Settings. */
export function useCameraAccess(isNeeded = true): CameraAccessState {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [access, setAccess] = useState<CameraAccessState['access']>('asking');

  const recheck = useCallback(() => {
    camera.requestAccess().then(setAccess, () => setAccess('absent'));
  }, [camera]);

  useEffect(() => {
    if (isNeeded && isForeground) recheck();
  }, [isNeeded, isForeground, recheck]);

  return { access, recheck };
}
