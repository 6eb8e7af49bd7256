/** The things that stand on a green, each as a few flat shapes in the putt's frame. */
import { BALL_RADIUS_M, CUP_RADIUS_M } from '@/lib/constants';
import { turnPoint } from '@/lib/maths/point';
import { add, cross, normalise, scale } from '@/lib/maths/vector';
import type { Point, Vector3 } from '@/types/geometry';
import { gradeAt, overTurf, type Green } from './green';
import { STEPS_PER_S, type Hold } from './pose';
import type { Setup } from './setup';

export type Colour = [red: number, green: number, blue: number];

export interface Look {
  outline: 'oval' | 'box';
  colour: Colour;
  /** A `rounded` shape is darker toward its foot. A `shadow` is soft, and shows only in sun. */
  finish: 'flat' | 'rounded' | 'shadow';
}

export interface Shape extends Look {
  centreM: Vector3;
  /** From the centre to its side and to its top, as seen along this unit vector. */
  halfAxesM(sightLine: Vector3): [Vector3, Vector3];
}

const COLOURS = {
  white: [248, 248, 244],
  yellow: [236, 232, 60],
  orange: [255, 140, 48],
  hole: [26, 22, 16],
  steel: [186, 190, 196],
  flag: [200, 40, 40],
  shoe: [222, 220, 212],
  shadow: [0, 0, 0],
} satisfies Record<string, Colour>;

const SHADOW: Look = { outline: 'oval', colour: COLOURS.shadow, finish: 'shadow' };
/** Where a shadow falls, for each metre of height. The sun is high, to the left and behind. */
const SHADOW_REACH = { x: 0.6, y: 0.35 };

export const SECOND_BALL_SPOT = { x: -0.35, y: 0 };
const MARKER_RADIUS_M = 0.012;
const FLAGSTICK = { radiusM: 0.007, pieceM: 0.15, pieces: 14 };

function flat(colour: keyof typeof COLOURS, outline: Look['outline'] = 'oval'): Look {
  return { outline, colour: COLOURS[colour], finish: 'flat' };
}

/** A shape that lies on the turf. `halfSizeM` is across and along its heading. */
function lying(green: Green, spot: Point, halfSizeM: Point, look: Look, headingRad = 0): Shape {
  const grade = gradeAt(green, spot.x, spot.y);
  const alongTurf = (x: number, y: number): Vector3 => [x, y, grade.x * x + grade.y * y];
  const across = scale(alongTurf(Math.cos(headingRad), Math.sin(headingRad)), halfSizeM.x);
  const along = scale(alongTurf(-Math.sin(headingRad), Math.cos(headingRad)), halfSizeM.y);
  return { ...look, centreM: overTurf(green, spot), halfAxesM: () => [across, along] };
}

function disc(green: Green, spot: Point, radiusM: number, look: Look): Shape {
  return lying(green, spot, { x: radiusM, y: radiusM }, look);
}

function shadowSpot({ x, y }: Point, heightM: number): Point {
  return { x: x + SHADOW_REACH.x * heightM, y: y + SHADOW_REACH.y * heightM };
}

/** The level unit vector across a line of sight. The slight lean keeps it defined straight down. */
function acrossSight(sightLine: Vector3): Vector3 {
  return normalise(cross(sightLine, [0, 1e-6, 1]));
}

export function ball(green: Green, spot: Point, colour: Setup['ballColour']): Shape[] {
  const sphere: Shape = {
    outline: 'oval',
    colour: COLOURS[colour],
    finish: 'rounded',
    centreM: overTurf(green, spot, BALL_RADIUS_M),
    halfAxesM(sightLine) {
      const toSun: Vector3 = [-SHADOW_REACH.x, -SHADOW_REACH.y, 1];
      const side = scale(normalise(cross(sightLine, toSun)), BALL_RADIUS_M);
      return [side, cross(side, sightLine)];
    },
  };
  return [disc(green, shadowSpot(spot, BALL_RADIUS_M), 1.1 * BALL_RADIUS_M, SHADOW), sphere];
}

export function cup(green: Green, spot: Point, hasLiner: boolean): Shape[] {
  const hole = disc(green, spot, CUP_RADIUS_M, flat('hole'));
  if (!hasLiner) return [hole];
  const liner = disc(green, spot, 0.85 * CUP_RADIUS_M, flat('shoe'));
  return [hole, liner, disc(green, spot, 0.55 * CUP_RADIUS_M, flat('hole'))];
}

/** In short pieces, so that each is about one distance from the camera. */
function flagstick(green: Green, spot: Point): Shape[] {
  const { radiusM, pieceM, pieces } = FLAGSTICK;
  const stick = Array.from({ length: pieces }, (_, index): Shape => ({
    ...flat('white', 'box'),
    centreM: overTurf(green, spot, (index + 0.55) * pieceM),
    halfAxesM: (sightLine) => [scale(acrossSight(sightLine), radiusM), [0, 0, 0.55 * pieceM]],
  }));
  const flag: Shape = {
    ...flat('flag', 'box'),
    centreM: add(overTurf(green, spot, pieces * pieceM), [0.22, 0, -0.16]),
    halfAxesM: () => [
      [0.22, 0, 0],
      [0, 0, 0.16],
    ],
  };
  return [...stick, flag];
}

export function shoe(green: Green, spot: Point, headingRad: number): Shape {
  return lying(
    green,
    spot,
    { x: 0.052, y: 0.145 },
    { ...flat('shoe'), finish: 'rounded' },
    headingRad,
  );
}

export function putterHead(green: Green, spot: Point): Shape {
  return lying(green, spot, { x: 0.055, y: 0.014 }, flat('steel', 'box'));
}

/** The ball or its marker, and the cup. */
export function puttProps({
  putt,
  hasMarker,
  hasSecondBall,
  hasFlagstick,
  hasCupLiner,
  ballColour,
}: Setup): Shape[] {
  const ballSpot = { x: 0, y: 0 };
  const cupSpot = { x: 0, y: putt.lengthM };
  return [
    ...cup(putt, cupSpot, hasCupLiner),
    ...(hasFlagstick ? flagstick(putt, cupSpot) : []),
    ...(hasMarker
      ? [disc(putt, ballSpot, MARKER_RADIUS_M, flat('steel'))]
      : ball(putt, ballSpot, ballColour)),
    ...(hasSecondBall ? ball(putt, SECOND_BALL_SPOT, 'white') : []),
  ];
}

/** The shadow and shoes of whoever holds the phone, which move with it and not with the turf. */
export function golferProps(green: Green, hold: Hold, timeS: number): Shape[] {
  const { positionM, headingRad, stride } = hold;
  function fromPhone(rightM: number, aheadM: number): Point {
    const { x, y } = turnPoint({ x: rightM, y: aheadM }, headingRad);
    return { x: positionM[0] + x, y: positionM[1] + y };
  }
  const swingM = 0.22 * Math.min(stride, 1) * Math.sin(Math.PI * STEPS_PER_S * timeS);
  const shadowHeadingRad = Math.atan2(-SHADOW_REACH.x, SHADOW_REACH.y);
  return [
    lying(
      green,
      shadowSpot(fromPhone(0, -0.52), 0.9),
      { x: 0.2, y: 0.62 },
      SHADOW,
      shadowHeadingRad,
    ),
    shoe(green, fromPhone(-0.11, -0.48 + swingM), headingRad + 0.1),
    shoe(green, fromPhone(0.11, -0.48 - swingM), headingRad - 0.1),
  ];
}
