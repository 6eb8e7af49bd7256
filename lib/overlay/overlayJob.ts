/**
 * The pixel work behind the live view: how the turf has moved, and where the balls and cups are.
 * Places are in frame pixels. Searching a whole frame would take too long, so each frame searches
 * one strip for one kind of disc, and whatever has been found is followed from frame to frame.
 */
import { BALL_RADIUS_M, CUP_RADIUS_M } from '@/lib/constants';
import { findDiscs, isCovered, windowAround, type PixelWindow } from '@/lib/vision/findDiscs';
import { lensOf } from '@/lib/vision/lens';
import { clarityOf, measureDisc, type Disc } from '@/lib/vision/measureDisc';
import {
  createTurfAnchor,
  matchTurf,
  type TurfAnchor,
  type TurfMatches,
} from '@/lib/vision/turfAnchor';
import type { FrameInfo, FrameJob, LumaFrame } from '@/types/camera';
import { findCups } from './findCups';
import { measureCup } from './measureCup';

/** From the phone to the ball, for a golfer who crouches close behind it or stands well back. */
const BALL_RANGE_M = { least: 0.9, usual: 2, most: 4.5 };
const USUAL_PHONE_HEIGHT_M = 1.2;

/** A cup that looks smaller is a sliver of a pixel or two, which the golfer must point out. */
const LEAST_CUP_RADIUS_PX = 4;

/** A light disc that looks flatter than this is a marker or a leaf. */
const LEAST_BALL_ASPECT = 0.75;

/**
 * Where to search, as shares of the frame from the top of the screen. The preview crops the sides,
 * the panel hides the bottom, and the ball lies below the cup.
 */
const BALL_BAND = { from: 0.2, to: 0.85 };
const CUP_BAND = { from: 0.08, to: 0.56 };
const SIDE_MARGIN = 0.15;

/** How many places one frame's search may try. Small discs need them closer, so a narrower strip. */
const PLACES_PER_FRAME = { ball: 2500, cup: 7500 };
/** With both in view, one frame in this many looks for others. It is odd, so each kind has turns. */
const IDLE_SEARCH_PERIOD = 3;

/** Of each kind. It bounds the work on a practice green. */
const MOST_FOLLOWED = 3;
/** How far from its expected place a disc is sought, in its own radii. */
const STRAY_RADII = 3;

export interface OverlayFindings {
  turf: TurfMatches;
  balls: Disc[];
  cups: Disc[];
}

/** A disc, and how far it moved between the last two frames. */
interface FollowedDisc extends Disc {
  stepXPx: number;
  stepYPx: number;
}

/** One kind of disc: what to look for, and those in view. */
interface Watch {
  kind: 'ball' | 'cup';
  size: { leastRadiusPx: number; mostRadiusPx: number; aspect: number };
  band: { from: number; to: number };
  /** How far through its band the search has got. */
  searchedPx: number;
  discs: FollowedDisc[];
}

interface OverlayState {
  anchor: TurfAnchor;
  balls: Watch;
  cups: Watch;
  frameCount: number;
}

function startOverlay(frame: FrameInfo, lengthM: number): OverlayState {
  'worklet';
  const focalPx = lensOf(frame).fy;
  const ballSize: Watch['size'] = {
    leastRadiusPx: (focalPx * BALL_RADIUS_M) / BALL_RANGE_M.most,
    mostRadiusPx: (focalPx * BALL_RADIUS_M) / BALL_RANGE_M.least,
    aspect: 1,
  };
  const cupSize: Watch['size'] = {
    leastRadiusPx: Math.max(
      LEAST_CUP_RADIUS_PX,
      (focalPx * CUP_RADIUS_M) / (lengthM + BALL_RANGE_M.most),
    ),
    mostRadiusPx: (focalPx * CUP_RADIUS_M) / Math.hypot(lengthM, BALL_RANGE_M.least),
    aspect: USUAL_PHONE_HEIGHT_M / (lengthM + BALL_RANGE_M.usual),
  };
  return {
    anchor: createTurfAnchor(),
    balls: { kind: 'ball', size: ballSize, band: BALL_BAND, searchedPx: 0, discs: [] },
    cups: { kind: 'cup', size: cupSize, band: CUP_BAND, searchedPx: 0, discs: [] },
    frameCount: 0,
  };
}

function find({ kind, size }: Watch, frame: LumaFrame, window: PixelWindow, known: Disc[]): Disc[] {
  'worklet';
  return kind === 'cup'
    ? findCups(frame, { ...size, window }, known)
    : findDiscs(frame, { ...size, window, shade: 'lighter' }, known);
}

function follow(watch: Watch, frame: LumaFrame): void {
  'worklet';
  const followed: FollowedDisc[] = [];
  for (const last of watch.discs) {
    const guess = { ...last, x: last.x + last.stepXPx, y: last.y + last.stepYPx };
    const atGuess =
      watch.kind === 'cup'
        ? measureCup(frame, guess, watch.size)
        : measureDisc(frame, guess, 'lighter');
    const window = windowAround(guess, STRAY_RADII * last.radiusYPx);
    const disc = atGuess ?? find(watch, frame, window, followed).at(0);
    if (!disc || isCovered(disc, followed)) continue;
    followed.push({ ...disc, stepXPx: disc.x - last.x, stepYPx: disc.y - last.y });
  }
  watch.discs = followed;
}

function nextStrip(watch: Watch, frame: LumaFrame): PixelWindow {
  'worklet';
  const { kind, band, size } = watch;
  const [top, bottom] = [SIDE_MARGIN * frame.height, (1 - SIDE_MARGIN) * frame.height];
  const pixelsPerPlace =
    size.leastRadiusPx * Math.max(1, Math.floor(size.leastRadiusPx * size.aspect));
  const widthPx = (PLACES_PER_FRAME[kind] * pixelsPerPlace) / (bottom - top);
  const left = band.from * frame.width + watch.searchedPx;
  const end = band.to * frame.width;
  watch.searchedPx = left + widthPx < end ? watch.searchedPx + widthPx : 0;
  return { left, right: Math.min(left + widthPx, end), top, bottom };
}

function searchNextStrip(watch: Watch, frame: LumaFrame): void {
  'worklet';
  const found = find(watch, frame, nextStrip(watch, frame), watch.discs);
  // Bunkers and gaps in trees pass for very clear cups, but they lie beyond the green.
  const worthOf = (disc: Disc): number => (watch.kind === 'cup' ? disc.x : clarityOf(disc));
  watch.discs = watch.discs
    .concat(found.map((disc) => ({ ...disc, stepXPx: 0, stepYPx: 0 })))
    .sort((a, b) => worthOf(b) - worthOf(a))
    .slice(0, MOST_FOLLOWED);
}

function stepOverlay(state: OverlayState, frame: LumaFrame): OverlayFindings {
  'worklet';
  const { anchor, balls, cups } = state;
  follow(balls, frame);
  follow(cups, frame);
  const turn = state.frameCount++;
  const hasBoth = balls.discs.length > 0 && cups.discs.length > 0;
  if (!hasBoth || turn % IDLE_SEARCH_PERIOD === 0)
    searchNextStrip(turn % 2 === 0 ? balls : cups, frame);

  const copyOf = (watch: Watch): Disc[] => watch.discs.map((disc) => ({ ...disc }));
  return {
    turf: matchTurf(anchor, frame),
    balls: copyOf(balls).filter((disc) => disc.radiusXPx > LEAST_BALL_ASPECT * disc.radiusYPx),
    cups: copyOf(cups),
  };
}

/** The putt's length says how large and how flat its cup will look. */
export function createOverlayJob(lengthM: number): FrameJob<OverlayState, OverlayFindings> {
  return {
    start: (frame) => {
      'worklet';
      return startOverlay(frame, lengthM);
    },
    step: stepOverlay,
  };
}
