/** The golfer standing behind the ball, with the phone held up. */
import type { Point } from '@/types/geometry';
import type { Hold } from '../pose';
import type { Setup } from '../setup';
import { carry, ease, hump, inHand, onPutt, stay, type Move, type Routine } from './moves';

const BEHIND_BALL = { x: 0.05, y: -2.1 };
const PHONE_HEIGHT_M = 1.35;
/** Tipped forward enough to show the ball above the app's panel. */
const NEARLY_UPRIGHT_RAD = 1.2;
const BALL_BELOW_MIDDLE_RAD = 0.09;
const TURNED_AWAY_RAD = 1.3;
const MOVES_OFF_AFTER_S = 4;
const MOVED_OFF = { x: 1.3, y: -1 };

export const WAITING_WORDS = 'Waiting for a prompt';

/** Before any prompt: reading the screen, a step from the ball. */
export function wait(setup: Setup): Routine {
  const hold = inHand(setup.putt, { x: 0, y: -0.3 }, 1.05, { pitchRad: 0.4 });
  return onPutt(setup, [stay(WAITING_WORDS, hold, 0)], WAITING_WORDS);
}

export function plumb(setup: Setup): Routine {
  const hold = inHand(setup.putt, BEHIND_BALL, PHONE_HEIGHT_M, { pitchRad: NEARLY_UPRIGHT_RAD });
  return onPutt(setup, [stay('Stepping behind the ball', hold)], 'Holding the phone upright');
}

/** From a spot, with the ball just under the middle of the picture, clear of the app's panel. */
function framingPutt({ putt }: Setup, spot: Point): Hold {
  const hold = inHand(putt, spot, PHONE_HEIGHT_M);
  const [toBall, toCup] = [0, putt.lengthM].map((y) => ({
    headingRad: Math.atan2(spot.x, y - spot.y),
    pitchRad: Math.atan2(Math.hypot(spot.x, y - spot.y), hold.positionM[2] - putt.heightM(0, y)),
  }));
  return {
    ...hold,
    headingRad: (toBall.headingRad + toCup.headingRad) / 2,
    pitchRad: toBall.pitchRad + BALL_BELOW_MIDDLE_RAD,
  };
}

/** Turns the phone a few degrees this way and that, for as long as it is left to. */
function lookAround(hold: Hold): Move {
  return {
    words: 'Sighting the putt',
    durationS: 0,
    holdAt: (elapsedS) => ({
      ...hold,
      headingRad: hold.headingRad + 0.07 * ease(elapsedS) * Math.sin(1.1 * elapsedS),
      pitchRad: hold.pitchRad + 0.04 * ease(elapsedS) * Math.sin(0.7 * elapsedS),
      rollRad: hold.rollRad + 0.03 * ease(elapsedS) * Math.sin(0.5 * elapsedS),
    }),
  };
}

function glanceAway(hold: Hold): Move {
  const durationS = 4;
  return {
    words: 'Turning away and back',
    durationS,
    holdAt: (elapsedS) => ({
      ...hold,
      headingRad: hold.headingRad + TURNED_AWAY_RAD * hump(elapsedS / durationS),
    }),
  };
}

export function sight(setup: Setup): Routine {
  const hold = framingPutt(setup, BEHIND_BALL);
  const arrive = stay('Stepping behind the ball', hold);
  const look = stay('Sighting the putt', hold, MOVES_OFF_AFTER_S);
  if (setup.handling === 'movesOff') {
    const aside = framingPutt(setup, MOVED_OFF);
    const moves = [arrive, look, carry('Moving off', () => hold, aside), stay('Moving off', aside)];
    return onPutt(setup, moves, 'Standing to one side');
  }
  const distraction = setup.handling === 'turnsAway' ? [look, glanceAway(hold)] : [];
  return onPutt(setup, [arrive, ...distraction, lookAround(hold)], 'Sighting the putt');
}
