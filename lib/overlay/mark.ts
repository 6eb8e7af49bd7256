/**
 * A mark is the direction of the ball or of the cup, kept by the best means that each frame offers:
 *
 *   1. its own disc, where one is seen close to where the mark was expected;
 *   2. the turf, whose homography carries any point of the ground;
 *   3. the gyroscope, which knows how the phone has turned but not where it has gone.
 */
import { RAD_PER_DEG } from '@/lib/constants';
import { dot, magnitude, normalise } from '@/lib/maths/vector';
import type { HeldPhone } from '@/lib/motion/heldPhone';
import { applyHomography, invertHomography, type Homography } from '@/lib/vision/homography';
import { pixelToRay, rayToPixel } from '@/lib/vision/lens';
import type { Disc } from '@/lib/vision/measureDisc';
import type { Intrinsics } from '@/types/camera';
import type { Point, Vector3 } from '@/types/geometry';
import type { Sight } from './placePutt';

/** How near a disc must be to be taken for the mark's own. A struck ball outruns the tightest. */
const REACH_RAD = { seen: 0.3 * RAD_PER_DEG, tapped: 1.5 * RAD_PER_DEG, carried: 3 * RAD_PER_DEG };

/** The turf in view says too little about ground that lies further than this off the camera's axis. */
const TURF_REACH_COSINE = Math.cos(45 * RAD_PER_DEG);

/** What one frame shows of the turf. */
export interface TurfView {
  lens: Intrinsics;
  /** From the anchor frame to this one. Null while the turf is lost. */
  homography: Homography | null;
  isNewAnchor: boolean;
}

export function sightOf(disc: Disc, lens: Intrinsics): Sight {
  const ray = pixelToRay(disc, lens);
  return { ray: normalise(ray), radiusRad: disc.radiusYPx / lens.fy / magnitude(ray) };
}

export class Mark {
  /** What kept it in the latest frame. */
  keptBy: 'disc' | 'turf' | 'gyroscope' = 'gyroscope';
  /** The golfer chose it, so no other can be mistaken for it. */
  readonly isPointedOut: boolean;

  private steadyRay: Vector3;
  private radiusRad: number | null;
  private inAnchor: Point | null = null;
  private reachRad = REACH_RAD.tapped;

  constructor(
    private readonly phone: HeldPhone,
    { ray, radiusRad }: Sight,
    turf: TurfView,
  ) {
    this.isPointedOut = radiusRad === null;
    this.steadyRay = phone.toSteady(ray);
    this.radiusRad = radiusRad;
    this.tieToTurf(ray, turf);
  }

  get sight(): Sight {
    return { ray: this.phone.fromSteady(this.steadyRay), radiusRad: this.radiusRad };
  }

  isOnOneOf(discs: Sight[]): boolean {
    return this.nearestInReach(discs, this.sight.ray) !== undefined;
  }

  /** `discs` are those of the mark's own kind. */
  follow(turf: TurfView, discs: Sight[]): void {
    const byTurf = this.rayByTurf(turf);
    if (!turf.homography) this.reachRad = REACH_RAD.carried;
    const expected = byTurf ?? this.sight.ray;
    const disc = this.nearestInReach(discs, expected);

    if (disc) {
      this.keptBy = 'disc';
      this.reachRad = REACH_RAD.seen;
    } else {
      this.keptBy = byTurf ? 'turf' : 'gyroscope';
    }
    const ray = disc?.ray ?? expected;
    this.radiusRad = disc?.radiusRad ?? null;
    this.steadyRay = this.phone.toSteady(ray);
    this.tieToTurf(ray, turf);
  }

  private nearestInReach(discs: Sight[], expected: Vector3): Sight | undefined {
    return discs
      .filter(({ ray }) => dot(ray, expected) > Math.cos(this.reachRad))
      .sort((a, b) => dot(b.ray, expected) - dot(a.ray, expected))
      .at(0);
  }

  private rayByTurf({ lens, homography }: TurfView): Vector3 | null {
    if (!homography || !this.inAnchor) return null;
    return normalise(pixelToRay(applyHomography(homography, this.inAnchor), lens));
  }

  private tieToTurf(ray: Vector3, { lens, homography, isNewAnchor }: TurfView): void {
    const pixel = -ray[2] > TURF_REACH_COSINE ? rayToPixel(ray, lens) : null;
    if (!pixel || isNewAnchor) {
      this.inAnchor = pixel;
      // Each new anchor starts from the last one's error.
      if (this.keptBy !== 'disc') this.reachRad = Math.max(this.reachRad, REACH_RAD.tapped);
    } else if (homography) {
      this.inAnchor = applyHomography(invertHomography(homography), pixel);
    }
  }
}
