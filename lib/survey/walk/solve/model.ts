/** All that is believed about a walk so far. Each step of the solve improves one part of it. */
import { scale } from '@/lib/maths/vector';
import type { Point, Vector3 } from '@/types/geometry';
import { sharedTracks } from '../capture/keyFrames';
import { LEAST_FOLLOWED } from '../track/followPatches';
import type { Walk } from '../walk';
import { levelRays, type Camera, type LevelRay } from './camera';
import type { Pose, Reckoning, Sensors } from './reckon';
import type { RayPair, Stride } from './stride';

/** The lens at one key frame, in the world's axes. */
export interface Place {
  positionM: Vector3;
  velocityMps: Vector3;
  accelerationMps2: Vector3;
  /** Above the turf. */
  heightM: number;
  /** Of the turf in view. */
  grade: Point;
}

/** How well the camera's path and the accelerometer's were matched. */
export interface Misfit {
  /** What is left over, as a share of gravity: about how far "up" may be out. */
  grade: number;
  /** The same, as a share of the walk's largest change of speed: about how far its size may be out. */
  sizeShare: number;
  /** How far the size may be out even so, as a share, because the walk changed speed too little. */
  looseSizeShare: number;
}

/** One track's index in a key frame, and in the next. */
type TrackLink = [number, number];

export interface WalkModel {
  walk: Walk;
  /** Whether the first guesses come from an earlier walk. */
  isKnownPhone: boolean;
  links: TrackLink[][];
  camera: Camera;
  sensors: Sensors;
  reckoning: Reckoning;
  /** Stride n leads from key frame n to the next. It is null where the turf was lost. */
  strides: (Stride | null)[];
  /** A place for each key frame. */
  path: Place[];
  misfit: Misfit;
}

export function keyPoses({ walk, camera, reckoning }: WalkModel): Pose[] {
  return walk.keyFrames.map(({ timeS }) => reckoning.poseAt(timeS + camera.clockOffsetS));
}

export interface FollowedStride {
  stride: Stride;
  index: number;
}

export function followedStrides({ strides }: WalkModel): FollowedStride[] {
  return strides.flatMap((stride, index) => (stride ? [{ stride, index }] : []));
}

export function strideDurationS({ keyFrames }: Walk, index: number): number {
  return keyFrames[index + 1].timeS - keyFrames[index].timeS;
}

export function raysAt(model: WalkModel, index: number, pixels: Point[]): LevelRay[] {
  const { walk, camera, reckoning, path } = model;
  const { velocityMps, accelerationMps2, heightM, grade } = path[index];
  const exposure = {
    timeS: walk.keyFrames[index].timeS,
    travelPerS: scale(velocityMps, 1 / heightM),
    travelPerS2: scale(accelerationMps2, 1 / heightM),
    grade,
  };
  return levelRays(pixels, exposure, walk.frame, camera, reckoning);
}

/** For each stride, the tracks that its two key frames share. None where too little turf was followed. */
export function linkTracks({ keyFrames }: Walk): TrackLink[][] {
  return keyFrames.slice(1).map(({ tracks, turnRad }, index) => {
    const shared = sharedTracks(keyFrames[index].tracks, tracks);
    return turnRad === null || shared.length < LEAST_FOLLOWED ? [] : shared;
  });
}

/** Gives the turf seen at both ends of any stride. It is twice as quick when asked for them in order. */
export function rayPairsOf(model: WalkModel): (index: number) => RayPair[] {
  let latest = { index: -1, rays: [] as LevelRay[] };
  function raysOf(index: number): LevelRay[] {
    if (index !== latest.index) {
      latest = { index, rays: raysAt(model, index, model.walk.keyFrames[index].tracks) };
    }
    return latest.rays;
  }

  return (index) => {
    const before = raysOf(index);
    const after = raysOf(index + 1);
    return model.links[index].map((link) => ({ a: before[link[0]], b: after[link[1]] }));
  };
}
