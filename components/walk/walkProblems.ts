import { CAMERA_PROBLEMS } from '@/components/camera/cameraProblems';
import type { ProblemText } from '@/components/capture/CaptureProblem';
import { lengthProblems } from '@/components/capture/lengthProblems';
import { MOTION_PROBLEMS } from '@/components/capture/motionProblems';
import type { MotionProblem } from '@/components/capture/useMotion';
import { TOOK_TOO_LONG } from '@/components/read/readLimit';
import type { CaptureFault } from '@/lib/survey/walk/capture/walkInProgress';
import type { SurveyFault } from '@/lib/survey/walk/solve/surveyWalk';
import type { Units } from '@/types/settings';

export type WalkProblem =
  CaptureFault | SurveyFault | MotionProblem | 'cameraFailed' | 'tookTooLong';

export function walkProblems(units: Units): Record<WalkProblem, ProblemText> {
  return {
    ...MOTION_PROBLEMS,
    ...lengthProblems(units),
    cameraFailed: CAMERA_PROBLEMS.failed,
    tookTooLong: TOOK_TOO_LONG,
    dark: {
      icon: 'moon-outline',
      title: 'Too dark, or the lens is covered',
      message:
        'The camera couldn’t see the grass. Keep your fingers clear of the lens. In poor light, use a level read.',
    },
    faint: {
      icon: 'eye-off-outline',
      title: 'Couldn’t make out the turf',
      message:
        'The camera found nothing to follow. Wipe the lens and keep your fingers clear of it, or use a level read.',
    },
    lost: {
      icon: 'scan-outline',
      title: 'Lost track of the turf',
      message:
        'The camera lost the grass for over 2 seconds. Keep it pointing down and uncovered, and move smoothly.',
    },
    running: {
      icon: 'walk-outline',
      title: 'Too fast to measure',
      message: 'Running shakes the phone too much. Go at an easy walk.',
    },
    notFlat: {
      icon: 'phone-landscape-outline',
      title: 'The phone wasn’t flat',
      message: 'Carry it like a tray, with the screen up and the bubble near the middle.',
    },
    tooSlow: {
      icon: 'hourglass-outline',
      title: 'The walk took too long',
      message:
        'After 3 minutes the sensors have drifted too far to trust. Walk there and back in one go.',
    },
    notTurned: {
      icon: 'sync-outline',
      title: 'The phone wasn’t turned round',
      message:
        'Turn at the cup and walk back facing the ball. That is how a first read tells the phone’s own error from slope.',
    },
    unreadable: {
      ...TOOK_TOO_LONG,
      icon: 'help-outline',
      message:
        'What the camera saw didn’t match how the phone moved. Pause at the ball and at the cup, and walk steadily between them.',
    },
  };
}
