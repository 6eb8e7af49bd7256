/** Keeps about five frames a second, which is all that the survey needs and all that is remembered. */
import type { Sighting } from '../track/sightTarget';
import type { Track, WalkFindings } from '../track/walkJob';

/** A walker covers a fifth of the picture in this time: enough for depth, and most turf is shared. */
const KEY_FRAME_GAP_S = 0.19;
/** In a quick or low pass, a frame is kept sooner, once this share of the last one's turf is left. */
const LEAST_SHARED = 0.55;

export interface KeyFrame {
  /** On the camera's clock. */
  timeS: number;
  /** On the sensors' clock. */
  arrivedAtS: number;
  tracks: Track[];
  /** How far the picture has turned since the key frame before. Null if the turf was lost between. */
  turnRad: number | null;
  ball: Sighting | null;
  cup: Sighting | null;
}

/** Each track that two frames share, as its index in the first and in the second. */
export function sharedTracks(first: Track[], second: Track[]): [number, number][] {
  const indexInFirst = new Map(first.map(({ id }, index) => [id, index]));
  const shared: [number, number][] = [];
  second.forEach(({ id }, index) => {
    const firstIndex = indexInFirst.get(id);
    if (firstIndex !== undefined) shared.push([firstIndex, index]);
  });
  return shared;
}

export class KeyFrames {
  readonly kept: KeyFrame[] = [];
  private latest: KeyFrame | null = null;

  /** Nothing is kept before the first call of `keepLatest`. */
  add({ tracks, move, ball, cup }: WalkFindings, timeS: number, arrivedAtS: number): void {
    const hasStarted = this.kept.length > 0;
    const wasFollowed = this.latest?.turnRad !== null;
    // The frames either side of a loss are kept, so that as little as possible has to be bridged.
    if (hasStarted && wasFollowed !== (move !== null)) this.keepLatest();

    const last = this.kept.at(-1);
    const turnedRad = this.latest === last ? 0 : (this.latest?.turnRad ?? 0);
    const turnRad = move && turnedRad + move.turnRad;
    this.latest = { timeS, arrivedAtS, tracks, turnRad, ball, cup };
    if (!last || !move) return;

    const isThinning = sharedTracks(last.tracks, tracks).length < LEAST_SHARED * last.tracks.length;
    if (isThinning || timeS - last.timeS >= KEY_FRAME_GAP_S) this.keepLatest();
  }

  /** Keeps the newest frame, as at a tap, and returns its index. */
  keepLatest(): number {
    if (this.latest && this.latest !== this.kept.at(-1)) this.kept.push(this.latest);
    return this.kept.length - 1;
  }
}
