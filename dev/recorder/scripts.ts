import { WALK_FRAME_SIZE } from '@/components/walk/walkFrameSize';
import type { Size } from '@/types/geometry';
import type { Tap } from '../replay/recording';

/** An instruction, and the button that says it has been done. */
interface Cue {
  words: string;
  button: string;
  tap?: Tap;
}

interface Script {
  title: string;
  /** What the app itself asks the camera for. A level read films nothing. */
  filming: { frameSize?: Size; isFocusLocked?: boolean; isUnderexposed?: boolean } | null;
  /** Filming starts after the first. The last saves the recording. */
  cues: Cue[];
}

const HALF_TURN: Cue = {
  words: 'Give it a half turn on the same spot, and let it rest for two seconds.',
  button: 'Next',
  tap: 'calibrate',
};

export type RecordedKind = 'walk' | 'level' | 'roll';

export const SCRIPTS: Record<RecordedKind, Script> = {
  walk: {
    title: 'Walk',
    filming: { frameSize: WALK_FRAME_SIZE, isFocusLocked: true },
    cues: [
      { words: 'Hold the phone flat over the ball, top edge to the cup.', button: 'Start' },
      { words: 'Keep it still for two seconds.', button: 'Mark', tap: 'mark' },
      { words: 'Walk to the cup, and hold the phone still over it.', button: 'Hole', tap: 'hole' },
      {
        words: 'Turn round, pause, walk back and hold it still over the ball.',
        button: 'Done',
        tap: 'back',
      },
      { words: 'That is the whole walk.', button: 'Save' },
    ],
  },
  level: {
    title: 'Level read',
    filming: null,
    cues: [
      {
        ...HALF_TURN,
        words: 'Lay the phone face up on the grass, and let it rest for two seconds.',
      },
      HALF_TURN,
      HALF_TURN,
      HALF_TURN,
      {
        words: 'Lay it beside the ball, top edge to the cup, and let it rest.',
        button: 'Mark',
        tap: 'mark',
      },
      {
        words: 'Rest it for two seconds every three paces, and then beside the cup.',
        button: 'Hole',
        tap: 'hole',
      },
      { words: 'Leave it there for two more seconds.', button: 'Save' },
    ],
  },
  roll: {
    title: 'Roll',
    filming: { isUnderexposed: true },
    cues: [
      {
        words: 'Hold the phone upright behind the ball, with its whole run in view.',
        button: 'Start',
        tap: 'start',
      },
      {
        words: 'Wait two seconds, roll it 8–15 ft, and wait two more once it stops.',
        button: 'Save',
      },
    ],
  },
};
