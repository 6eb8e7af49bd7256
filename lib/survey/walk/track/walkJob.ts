/** The walk's work on each frame. It runs on the camera's thread, and no pixel leaves it. */
import {
  createReducedLuma,
  reduceLuma,
  toFramePx,
  type ReducedLuma,
} from '@/lib/vision/reduceLuma';
import type { FrameInfo, FrameJob, LumaFrame } from '@/types/camera';
import type { Point } from '@/types/geometry';
import { followPatches } from './followPatches';
import { noMove, scaleMove, type PictureMove } from './pictureMove';
import { createPatchPool, seedPatches, type PatchPool } from './seedPatches';
import { sightTarget, type Sighting } from './sightTarget';

/** A prime, so that the pixels that are sampled don't line up in columns. */
const BRIGHTNESS_STRIDE_PX = 251;
/** The golfer may have stopped while the turf was lost, so each lost frame expects less movement. */
const LOST_MOVE_SHARE = 0.7;
/** In grey levels. Below these, what is followed may be the sensor's own grain, which stands still. */
const LEAST_BRIGHTNESS = 25;
const LEAST_CONTRAST = 1.5;

/** Why a frame shows no turf to follow. */
export type Blindness = 'dark' | 'faint';

/** Where one spot of turf is in a frame. It keeps its id for as long as it is followed. */
export interface Track extends Point {
  id: number;
}

/** Everything is in pixels of the frame. */
export interface WalkFindings {
  /** In rising order of id. */
  tracks: Track[];
  /** Since the frame before. Null where the turf could not be followed. */
  move: PictureMove | null;
  ball: Sighting | null;
  cup: Sighting | null;
  blindness: Blindness | null;
}

interface Tracker {
  image: ReducedLuma;
  pool: PatchPool;
  lastTimeS: number;
  movePerS: PictureMove;
}

function brightnessOf({ pixels }: ReducedLuma): number {
  'worklet';
  let sum = 0;
  for (let index = 0; index < pixels.length; index += BRIGHTNESS_STRIDE_PX) sum += pixels[index];
  return sum / Math.ceil(pixels.length / BRIGHTNESS_STRIDE_PX);
}

function blindnessOf(image: ReducedLuma, contrast: number): Blindness | null {
  'worklet';
  if (brightnessOf(image) < LEAST_BRIGHTNESS) return 'dark';
  return contrast < LEAST_CONTRAST ? 'faint' : null;
}

function startTracker(firstFrame: FrameInfo): Tracker {
  'worklet';
  return {
    image: createReducedLuma(firstFrame),
    pool: createPatchPool(),
    lastTimeS: firstFrame.timeS,
    movePerS: noMove(),
  };
}

function trackFrame(tracker: Tracker, frame: LumaFrame): WalkFindings {
  'worklet';
  const { image, pool } = tracker;
  const elapsedS = frame.timeS - tracker.lastTimeS;
  tracker.lastTimeS = frame.timeS;
  reduceLuma(frame, image);

  const found = followPatches(pool.followed, image, scaleMove(tracker.movePerS, elapsedS));
  if (!found) tracker.movePerS = scaleMove(tracker.movePerS, LOST_MOVE_SHARE);
  else if (elapsedS > 0) tracker.movePerS = scaleMove(found.move, 1 / elapsedS);
  pool.followed = found ? found.kept : [];
  const blindness = blindnessOf(image, seedPatches(pool, image));
  if (blindness) pool.followed = [];

  return {
    tracks: pool.followed.map(({ id, x, y }) => ({
      id,
      x: toFramePx(x, image),
      y: toFramePx(y, image),
    })),
    move: found && {
      ...found.move,
      shiftX: found.move.shiftX * image.factor,
      shiftY: found.move.shiftY * image.factor,
    },
    ball: sightTarget(frame, 'ball'),
    cup: sightTarget(frame, 'cup'),
    blindness,
  };
}

export const walkJob: FrameJob<Tracker, WalkFindings> = { start: startTracker, step: trackFrame };
