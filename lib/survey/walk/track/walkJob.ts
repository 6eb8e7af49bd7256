/** The walk's work on each frame. It runs on the camera's thread, and no pixel leaves it. */
import { createReducedLuma, toFramePx, type ReducedLuma } from '@/lib/vision/reduceLuma';
import type { FrameInfo, FrameJob, LumaFrame } from '@/types/camera';
import type { Point } from '@/types/geometry';
import { followPatches } from './followPatches';
import { noMove, scaleMove, type PictureMove } from './pictureMove';
import { createPatchPool, seedPatches, type PatchPool } from './seedPatches';
import { updateSightings, type Sighting, type Sightings } from './sightTarget';

/** Brightness is sampled on a grid with this many rows and columns. */
const BRIGHTNESS_GRID = 12;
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
  sightings: Sightings;
}

function brightnessOf({ pixels, width, height, bytesPerRow }: LumaFrame): number {
  'worklet';
  let sum = 0;
  for (let row = 0.5; row < BRIGHTNESS_GRID; row++) {
    const rowStart = Math.floor((row * height) / BRIGHTNESS_GRID) * bytesPerRow;
    for (let column = 0.5; column < BRIGHTNESS_GRID; column++) {
      sum += pixels[rowStart + Math.floor((column * width) / BRIGHTNESS_GRID)];
    }
  }
  return sum / BRIGHTNESS_GRID ** 2;
}

function blindnessOf(frame: LumaFrame, contrast: number): Blindness | null {
  'worklet';
  if (brightnessOf(frame) < LEAST_BRIGHTNESS) return 'dark';
  return contrast < LEAST_CONTRAST ? 'faint' : null;
}

function startTracker(firstFrame: FrameInfo): Tracker {
  'worklet';
  return {
    image: createReducedLuma(firstFrame),
    pool: createPatchPool(),
    lastTimeS: firstFrame.timeS,
    movePerS: noMove(),
    sightings: { ball: null, cup: null, next: 'ball' },
  };
}

function trackFrame(tracker: Tracker, frame: LumaFrame): WalkFindings {
  'worklet';
  const { pool } = tracker;
  const image = { ...tracker.image, frame };
  const elapsedS = frame.timeS - tracker.lastTimeS;
  tracker.lastTimeS = frame.timeS;

  const found = followPatches(pool.followed, image, scaleMove(tracker.movePerS, elapsedS));
  if (!found) tracker.movePerS = scaleMove(tracker.movePerS, LOST_MOVE_SHARE);
  else if (elapsedS > 0) tracker.movePerS = scaleMove(found.move, 1 / elapsedS);
  pool.followed = found ? found.kept : [];
  const blindness = blindnessOf(frame, seedPatches(pool, image));
  if (blindness) pool.followed = [];

  const tracks = pool.followed.map(({ id, x, y }) => ({
    id,
    x: toFramePx(x, image),
    y: toFramePx(y, image),
  }));
  const move = found && {
    ...found.move,
    shiftX: found.move.shiftX * image.factor,
    shiftY: found.move.shiftY * image.factor,
  };
  tracker.sightings = updateSightings(tracker.sightings, frame, move);
  const { ball, cup } = tracker.sightings;
  return { tracks, move, ball, cup, blindness };
}

export const walkJob: FrameJob<Tracker, WalkFindings> = { start: startTracker, step: trackFrame };
