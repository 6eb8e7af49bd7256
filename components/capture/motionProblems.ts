import type { ProblemText } from './CaptureProblem';
import type { MotionProblem } from './useMotion';

export const MOTION_PROBLEMS: Record<MotionProblem, ProblemText> = {
  denied: {
    icon: 'lock-closed-outline',
    title: 'Motion access is off',
    message:
      'Borrowline finds true level with the motion sensors, so it can’t measure a green without them. Allow motion access in Settings.',
    isFixedInSettings: true,
  },
  absent: {
    icon: 'hardware-chip-outline',
    title: 'No motion sensors',
    message:
      'Measuring a green takes an accelerometer and a gyroscope, and this phone doesn’t report both. Rounds, stats and the demo green still work.',
  },
  silent: {
    icon: 'pulse-outline',
    title: 'The sensors went silent',
    message:
      'The motion sensors stopped sending readings. If it happens again, turn off battery saving or restart the phone.',
  },
  interrupted: {
    icon: 'pause-outline',
    title: 'Measuring was interrupted',
    message:
      'A call, the lock button or another app stopped the sensors partway. Keep Borrowline on screen until it has finished.',
  },
};
