/** The pixel work of a speed roll, done on the camera's thread. */
import { BALL_RADIUS_M, CUP_RADIUS_M } from '@/lib/constants';
import { findDiscs, windowAround } from '@/lib/vision/findDiscs';
import type { Disc } from '@/lib/vision/measureDisc';
import {
  createTurfAnchor,
  matchTurf,
  type TurfAnchor,
  type TurfMatches,
} from '@/lib/vision/turfAnchor';
import type { FrameJob, LumaImage } from '@/types/camera';
import type { Point } from '@/types/geometry';
import { createBallFollower, followBalls, type BallFollower } from './followBalls';
import { sizeWithoutGlare, type BallSize } from './glare';

/** A cup some way down the run is seen from about 17° above the ground. */
const CUP_ASPECT = 0.3;
const CUP_SIZE_TOLERANCE = 2;

export interface SeenBall extends Point, BallSize {
  /** The same for as long as the ball stays in sight. */
  id: number;
}

export interface RollFindings {
  turf: TurfMatches;
  balls: SeenBall[];
  /** Balls that went out of sight at a cup. */
  holedIds: number[];
}

/** A cup is dark, unless it has a white liner. */
function isAtCup(image: LumaImage, ball: Disc): boolean {
  'worklet';
  const cupRadiusPx = (ball.radiusYPx * CUP_RADIUS_M) / BALL_RADIUS_M;
  const search = {
    window: windowAround(ball, 3 * cupRadiusPx),
    leastRadiusPx: cupRadiusPx / CUP_SIZE_TOLERANCE,
    mostRadiusPx: cupRadiusPx * CUP_SIZE_TOLERANCE,
    aspect: CUP_ASPECT,
  };
  return (
    findDiscs(image, { ...search, shade: 'darker' }).length > 0 ||
    findDiscs(image, { ...search, shade: 'lighter' }).length > 0
  );
}

export const rollJob: FrameJob<{ anchor: TurfAnchor; follower: BallFollower }, RollFindings> = {
  start: () => {
    'worklet';
    return { anchor: createTurfAnchor(), follower: createBallFollower() };
  },
  step: ({ anchor, follower }, frame) => {
    'worklet';
    const { seen, lost } = followBalls(follower, frame);
    return {
      turf: matchTurf(anchor, frame),
      balls: seen.map(({ id, disc }) => ({
        id,
        x: disc.x,
        y: disc.y,
        ...sizeWithoutGlare(frame, disc),
      })),
      holedIds: lost.filter(({ disc }) => isAtCup(frame, disc)).map(({ id }) => id),
    };
  },
};
