/**
 * Where each ball has been on the turf, with the phone's own movement taken out: every sighting is
 * kept in the pixels of the turf's anchor frame, and carried on whenever the anchor changes.
 */
import { distanceBetween, meanPoint } from '@/lib/maths/point';
import {
  applyHomography,
  composeHomographies,
  fitHomography,
  invertHomography,
  type Homography,
} from '@/lib/vision/homography';
import type { FrameReport } from '@/types/camera';
import type { Point } from '@/types/geometry';
import type { RollFindings } from './rollJob';
import { carrySighting, type Sighting } from './sighting';

/** A frame whose turf is `missed` is left out. Once the turf is `lost`, so is every path. */
export type TurfHold = 'held' | 'missed' | 'lost';

interface View {
  timeS: number;
  toAnchor: Homography;
}

export class BallPaths {
  /** Each ball's sightings, oldest first. None is empty. */
  readonly byId = new Map<number, Sighting[]>();
  private views: View[] = [];

  add({ frame, findings }: FrameReport<RollFindings>): TurfHold {
    const { timeS } = frame;
    const { pairs, isNewAnchor } = findings.turf;
    const fromAnchor = fitHomography(pairs);
    if (!fromAnchor) {
      if (isNewAnchor) this.forgetBefore(Infinity);
      return isNewAnchor ? 'lost' : 'missed';
    }
    const toAnchor = invertHomography(fromAnchor);
    this.views.push({ timeS, toAnchor });
    for (const { id, ...ball } of findings.balls) {
      const path = this.byId.get(id) ?? [];
      this.byId.set(id, [...path, carrySighting(toAnchor, { ...ball, timeS })]);
    }
    if (isNewAnchor) this.carryAll(fromAnchor);
    return 'held';
  }

  forgetBefore(earliestS: number): void {
    this.views = this.views.filter(({ timeS }) => timeS >= earliestS);
    for (const [id, path] of this.byId) {
      const recent = path.filter(({ timeS }) => timeS >= earliestS);
      if (recent.length > 0) this.byId.set(id, recent);
      else this.byId.delete(id);
    }
  }

  /** A path as the latest frame would show it. */
  inLatestView(path: Sighting[]): Sighting[] {
    return inView(this.views[this.views.length - 1], path);
  }

  /** A path as shown by the frame whose `centre` pointed nearest to its mean since `sinceS`. */
  inTypicalView(path: Sighting[], centre: Point, sinceS: number): Sighting[] {
    const views = this.views.filter(({ timeS }) => timeS >= sinceS);
    const aims = views.map(({ toAnchor }) => applyHomography(toAnchor, centre));
    const meanAim = meanPoint(aims);
    const offsetsPx = aims.map((aim) => distanceBetween(aim, meanAim));
    return inView(views[offsetsPx.indexOf(Math.min(...offsetsPx))], path);
  }

  private carryAll(toNewAnchor: Homography): void {
    for (const view of this.views) view.toAnchor = composeHomographies(toNewAnchor, view.toAnchor);
    for (const [id, path] of this.byId) {
      const carried = path.map((sighting) => carrySighting(toNewAnchor, sighting));
      this.byId.set(id, carried);
    }
  }
}

function inView({ toAnchor }: View, path: Sighting[]): Sighting[] {
  const fromAnchor = invertHomography(toAnchor);
  return path.map((sighting) => carrySighting(fromAnchor, sighting));
}
