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
  /** Above the turf. */
  heightM: number;
}

/** What is left unexplained between the camera's path and the accelerometer's. */
export interface Misfit {
  /** As a share of gravity: about how far "up" may be out. */
  grade: number;
  /** As a share of the walk's largest change of speed: about how far its size may be out. */
  sizeShare: number;
}

export interface WalkModel {
  walk: Walk;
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
  return walk.keyFrames.map(({ timeS }) => reckoning(timeS + camera.clockOffsetS));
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
  const travelPerS = scale(path[index].velocityMps, 1 / path[index].heightM);
  const exposure = { timeS: walk.keyFrames[index].timeS, travelPerS };
  return levelRays(pixels, exposure, walk.frame, camera, reckoning);
}

/** Gives the turf seen at both ends of any stride, or none where too little of it was followed. */
export function rayPairsOf(model: WalkModel): (index: number) => RayPair[] {
  const { keyFrames } = model.walk;
  const rays: LevelRay[][] = [];
  const raysOf = (index: number): LevelRay[] =>
    (rays[index] ??= raysAt(model, index, keyFrames[index].tracks));

  return (index) => {
    const shared = sharedTracks(keyFrames[index].tracks, keyFrames[index + 1].tracks);
    if (keyFrames[index + 1].turnRad === null || shared.length < LEAST_FOLLOWED) return [];
    const [before, after] = [raysOf(index), raysOf(index + 1)];
    return shared.map((indices) => ({ a: before[indices[0]], b: after[indices[1]] }));
  };
}
