/** A ball rolled away from the phone, on the practice green. */
import { BALL_RADIUS_M } from '@/lib/constants';
import type { Point } from '@/types/geometry';
import type { Hold } from '../pose';
import { ball, cup, putterHead, shoe, type Shape } from '../props';
import type { Setup } from '../setup';
import { runBall, type BallRun } from './ballRun';
import { ease, hump, inHand, stay, type Routine } from './moves';

/** The strip of green that a roll uses, seen from its start. */
interface Lane {
  headingRad: number;
  spot(rightM: number, aheadM: number): Point;
}

/** The rolled ball and whatever it meets, timed from its release. */
interface Roll {
  durationS: number;
  spotAt(sinceS: number): Point | null;
  obstacleAt(sinceS: number): Shape[];
}

const HANDHELD = { behindM: 1.2, heightM: 1.3, pitchRad: 1.08 };
const PROPPED = { behindM: 1, heightM: 0.7, pitchRad: 1.2 };
const ADDRESS_S = 2;
export const WATCHING_AFTER_S = 2;
const OUT_OF_VIEW_RAD = -0.95;
/** Halfway through its time, a ball has gone three quarters of its way and has half its speed. */
const MEETS_AT_SHARE = 0.5;

function laneOf({ rollDistanceM }: Setup, way: 'out' | 'back'): Lane {
  return way === 'out'
    ? { headingRad: 0, spot: (x, y) => ({ x, y }) }
    : { headingRad: Math.PI, spot: (x, y) => ({ x: -x, y: rollDistanceM - y }) };
}

function watching({ practiceGreen, isPropped, handling }: Setup, lane: Lane): Hold {
  const { behindM, heightM, pitchRad } = isPropped ? PROPPED : HANDHELD;
  const inHandTremble = handling === 'restless' ? 30 : 1;
  return inHand(practiceGreen, lane.spot(0.08, -behindM), heightM, {
    headingRad: lane.headingRad,
    pitchRad,
    tremble: isPropped ? 0 : inHandTremble,
  });
}

/** A glancing blow, after which the two balls part at a right angle. */
function collide({ practiceGreen, stimpFt }: Setup, run: BallRun, { headingRad }: Lane): Roll {
  const meetsS = MEETS_AT_SHARE * run.durationS;
  const meeting = run.spotAt(meetsS);
  const blowRad = headingRad + 0.6;
  const otherSpot = {
    x: meeting.x - 2 * BALL_RADIUS_M * Math.sin(blowRad),
    y: meeting.y + 2 * BALL_RADIUS_M * Math.cos(blowRad),
  };
  const rebound = (from: Point, towardRad: number, distanceM: number): BallRun =>
    runBall(practiceGreen, stimpFt, { from, headingRad: towardRad, distanceM, skids: false });
  const glance = rebound(meeting, blowRad - Math.PI / 2, 0.2);
  const other = rebound(otherSpot, blowRad, 0.3);
  return {
    durationS: meetsS + other.durationS,
    spotAt: (sinceS) => (sinceS < meetsS ? run.spotAt(sinceS) : glance.spotAt(sinceS - meetsS)),
    obstacleAt: (sinceS) => ball(practiceGreen, other.spotAt(sinceS - meetsS), 'white'),
  };
}

function holeOut({ practiceGreen, hasCupLiner }: Setup, run: BallRun): Roll {
  const dropsS = MEETS_AT_SHARE * run.durationS;
  return {
    durationS: dropsS,
    spotAt: (sinceS) => (sinceS < dropsS ? run.spotAt(sinceS) : null),
    obstacleAt: () => cup(practiceGreen, run.spotAt(dropsS), hasCupLiner),
  };
}

function rollDown(setup: Setup, lane: Lane): Roll {
  const run = runBall(setup.practiceGreen, setup.stimpFt, {
    from: lane.spot(0, 0),
    headingRad: lane.headingRad + (setup.rollEnding === 'leavesView' ? OUT_OF_VIEW_RAD : 0),
    distanceM: setup.rollDistanceM,
    skids: setup.release === 'struck',
  });
  if (setup.rollEnding === 'hitsBall') return collide(setup, run, lane);
  if (setup.rollEnding === 'holed') return holeOut(setup, run);
  return { ...run, obstacleAt: () => [] };
}

/** Two spare balls and a shoe, and for a struck ball the putter, which swings back and through. */
function clutter({ practiceGreen, release }: Setup, lane: Lane, sinceS: number): Shape[] {
  const putterAheadM = -0.06 - 0.15 * hump(1 + sinceS / 0.9) + 0.2 * ease(sinceS / 0.5);
  return [
    ...ball(practiceGreen, lane.spot(0.45, 1.3), 'white'),
    ...ball(practiceGreen, lane.spot(-0.5, 2.6), 'yellow'),
    shoe(practiceGreen, lane.spot(-0.45, 0.1), lane.headingRad - Math.PI / 2),
    ...(release === 'struck' ? [putterHead(practiceGreen, lane.spot(0, putterAheadM))] : []),
  ];
}

export function rollBall(setup: Setup, way: 'out' | 'back'): Routine {
  const lane = laneOf(setup, way);
  const roll = rollDown(setup, lane);
  const hold = watching(setup, lane);
  const isHidden = (sinceS: number): boolean =>
    sinceS < 0 ? setup.release === 'byHand' : sinceS < setup.hiddenRollS;
  return {
    moves: [
      stay('Lining up the roll', hold, ADDRESS_S),
      stay('Rolling the ball', hold, roll.durationS + WATCHING_AFTER_S),
    ],
    doneWords: 'The roll is over',
    green: setup.practiceGreen,
    propsAt(elapsedS) {
      const sinceS = elapsedS - ADDRESS_S;
      const spot = isHidden(sinceS) ? null : roll.spotAt(sinceS);
      return [
        ...(setup.hasClutter ? clutter(setup, lane, sinceS) : []),
        ...roll.obstacleAt(sinceS),
        ...(spot ? ball(setup.practiceGreen, spot, setup.ballColour) : []),
      ];
    },
  };
}
