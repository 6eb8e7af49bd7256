import type { ProblemText } from '@/components/capture/CaptureProblem';

export type CameraProblem = 'denied' | 'absent' | 'failed';

export const CAMERA_PROBLEMS: Record<CameraProblem, ProblemText> = {
  denied: {
    icon: 'videocam-off-outline',
    title: 'Camera access is off',
    message: 'Allow Borrowline to use the camera in Settings. No picture is kept or sent.',
    isFixedInSettings: true,
  },
  absent: {
    icon: 'videocam-off-outline',
    title: 'No camera',
    message: 'Borrowline can’t find a back camera on this phone.',
  },
  failed: {
    icon: 'videocam-off-outline',
    title: 'The camera stopped',
    message: 'Another app may be using it, or the phone may be too hot.',
  },
};
