import { CAMERA_PROBLEMS } from '@/components/camera/cameraProblems';
import type { ProblemText } from '@/components/capture/CaptureProblem';
import { lengthProblems } from '@/components/capture/lengthProblems';
import { MOTION_PROBLEMS } from '@/components/capture/motionProblems';
import type { MotionProblem } from '@/components/capture/useMotion';
import { TOOK_TOO_LONG } from '@/components/read/readLimit';
import type { Trouble } from '@/lib/survey/walk/capture/trouble';
import type { CaptureFault, WalkStep } from '@/lib/survey/walk/capture/walkInProgress';
import type { SurveyFault } from '@/lib/survey/walk/solve/surveyWalk';
import type { Units } from '@/types/settings';

export type WalkProblem =
  CaptureFault | SurveyFault | MotionProblem | 'cameraFailed' | 'tookTooLong';

interface StepWords {
  number: number;
  title: string;
  detail: string;
  /** One line, for large text, where the detail would cover the ring. */
  brief: string;
  shutter: string;
  seeking: string;
  locked: string;
}

export const STEP_WORDS: Record<WalkStep, StepWords> = {
  mark: {
    number: 1,
    title: 'Mark the ball',
    detail: 'Hold the phone flat at waist height, and bring the ring over your ball or its marker.',
    brief: 'Ball in the ring',
    shutter: 'Mark',
    seeking: 'Finding the ball',
    locked: 'Ball found',
  },
  out: {
    number: 2,
    title: 'Walk to the cup',
    detail: 'Walk beside your line with the phone out over it. Stop with the cup in the ring.',
    brief: 'Cup in the ring',
    shutter: 'Hole',
    seeking: 'Mapping slope',
    locked: 'Cup found',
  },
  back: {
    number: 3,
    title: 'Now walk back',
    detail:
      'Turn round with the phone flat, and return to the ball. This cancels the phone’s own error.',
    brief: 'Turn round first',
    shutter: 'Done',
    seeking: 'Mapping slope',
    locked: 'Ball found',
  },
};

export const READ_NOW_DETAIL =
  'Turn round and return to the ball for the tightest read, or read now with a wider range.';

export const WARNINGS: Record<Trouble, string> = {
  dark: 'Too dark',
  faint: 'No grain in view',
  lost: 'Lost the turf',
  running: 'Slow down',
  notFlat: 'Hold it flat',
};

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
      title: 'The turf shows too little grain',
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
