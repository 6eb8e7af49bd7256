import type { ProblemText } from '@/components/capture/CaptureProblem';
import { lengthProblems } from '@/components/capture/lengthProblems';
import { MOTION_PROBLEMS } from '@/components/capture/motionProblems';
import type { MotionProblem } from '@/components/capture/useMotion';
import type { LevelProblem } from '@/lib/survey/level/capture';
import type { Units } from '@/types/settings';

export function levelProblems(units: Units): Record<LevelProblem | MotionProblem, ProblemText> {
  return {
    ...MOTION_PROBLEMS,
    ...lengthProblems(units),
    neverSettled: {
      icon: 'hand-left-outline',
      title: 'The phone never settled',
      message:
        'It has to lie flat and still for about a second. Lay it on the grass, let go, and wait for the screen to turn gold.',
    },
    faceDown: {
      icon: 'sync-outline',
      title: 'The phone was face down',
      message: 'Lay it on its back, with the screen to the sky.',
    },
    wrongWay: {
      icon: 'compass-outline',
      title: 'The phone faced the wrong way',
      message:
        'It lay across the putt or backwards, so left and right can’t be trusted. Start at the ball, and point its top edge at the cup.',
    },
    tooSteep: {
      icon: 'trending-up-outline',
      title: 'Steeper than any green',
      message:
        'No ball would stay on the slope that the phone felt. Check that nothing is under it, and calibrate again if its case has changed.',
    },
    calibrationMoved: {
      icon: 'locate-outline',
      title: 'The phone left its spot',
      message:
        'All four rests must be on the same patch of grass, so that calibration wasn’t kept. Turn the phone round where it lies.',
    },
    calibrationUneven: {
      icon: 'analytics-outline',
      title: 'The four rests disagreed',
      message:
        'They didn’t feel the same slope, so that calibration wasn’t kept. Choose a smooth patch with no pitch mark, and don’t press the phone down.',
    },
  };
}
