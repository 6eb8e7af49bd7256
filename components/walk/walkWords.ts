import type { Trouble } from '@/lib/survey/walk/capture/trouble';
import type { WalkStep } from '@/lib/survey/walk/capture/walkInProgress';

interface StepWords {
  number: number;
  title: string;
  detail: string;
  brief: string;
  shutter: string;
  seeking: string;
  locked: string;
}

export const STEP_WORDS: Record<WalkStep, StepWords> = {
  mark: {
    number: 1,
    title: 'Mark the ball',
    detail: 'Hold the phone flat at waist height. Tap Mark with the ball or marker in the ring.',
    brief: 'Ball in the ring',
    shutter: 'Mark',
    seeking: 'Finding the ball',
    locked: 'Ball found',
  },
  out: {
    number: 2,
    title: 'Walk to the cup',
    detail: 'Walk beside your line with the phone out over it. Tap Hole with the cup in the ring.',
    brief: 'Cup in the ring',
    shutter: 'Hole',
    seeking: 'Mapping slope',
    locked: 'Cup found',
  },
  back: {
    number: 3,
    title: 'Now walk back',
    detail: 'Turn round and return with the phone flat. Tap Done with the ball in the ring.',
    brief: 'Turn round first',
    shutter: 'Done',
    seeking: 'Mapping slope',
    locked: 'Ball found',
  },
};

export const READ_NOW_DETAIL =
  'Turn round and tap Done at the ball for the surest aim. Read now is quicker, but less sure.';

export const WARNINGS: Record<Trouble, string> = {
  dark: 'Too dark',
  faint: 'Can’t see the turf',
  lost: 'Lost the turf',
  running: 'Slow down',
  notFlat: 'Hold it flat',
};
