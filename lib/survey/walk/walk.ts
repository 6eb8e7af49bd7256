import type { FrameInfo } from '@/types/camera';
import type { MotionSample } from '@/types/motion';
import type { KeyFrame } from './capture/keyFrames';

/** All that is kept of a walk: what `capture/` hands to `solve/`. */
export interface Walk {
  /** The frames' size and lens. */
  frame: FrameInfo;
  /** From a moment before Mark. */
  samples: MotionSample[];
  /** The first is the frame at Mark, and the last is the one at the last tap. */
  keyFrames: KeyFrame[];
  holeIndex: number;
  /** False where the golfer asked for the read at the cup. */
  hasWalkedBack: boolean;
}

/** Along the line, between one row of slope samples and the next. */
export const SAMPLE_SPACING_M = 0.1;

/** Where most golfers hold a phone that is flat. It stands in until the true height is known. */
export const USUAL_PHONE_HEIGHT_M = 1.1;
