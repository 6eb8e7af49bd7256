/** A routine set going at a moment, and joined smoothly to whatever came before it. */
import { magnitude, subtract } from '@/lib/maths/vector';
import type { Green } from '../green';
import type { Hold } from '../pose';
import { golferProps, type Shape } from '../props';
import { carry, type Move, type Routine } from './moves';

/** What there is for the camera to see. */
export interface Scene {
  green: Green;
  shapes: Shape[];
  isLensCovered: boolean;
}

/** Times are on the sensors' clock. */
export interface Activity {
  doneAtS: number;
  holdAt(timeS: number): Hold;
  wordsAt(timeS: number): string;
  sceneAt(timeS: number): Scene;
}

/** The time to read a prompt. It also keeps the phone still just after a tap. */
const REACTION_S = 0.5;
/** With the phone raised further than this, the golfer's own feet are out of the picture. */
const SEES_FEET_RAD = 0.6;

function totalS(moves: Move[]): number {
  return moves.reduce((sumS, move) => sumS + move.durationS, 0);
}

/** The move under way and the time into it. The last one never ends. */
function moveAt(moves: Move[], elapsedS: number): { move: Move; intoS: number } {
  let index = 0;
  let intoS = elapsedS;
  while (index < moves.length - 1 && intoS >= moves[index].durationS) {
    intoS -= moves[index++].durationS;
  }
  return { move: moves[index], intoS };
}

function isSameHold(a: Hold, b: Hold): boolean {
  const parts = ['headingRad', 'pitchRad', 'rollRad', 'tremble', 'stride'] as const;
  const gaps = parts.map((part) => a[part] - b[part]);
  return Math.hypot(magnitude(subtract(a.positionM, b.positionM)), ...gaps) < 1e-9;
}

/** Carries on for a moment, then takes the phone to where `first` starts, unless it is there. */
function leadIn(previous: Activity, startS: number, first: Move): Move[] {
  const { words } = first;
  const react: Move = {
    words,
    durationS: REACTION_S,
    holdAt: (elapsedS) => previous.holdAt(startS + elapsedS),
  };
  const from = (elapsedS: number): Hold => react.holdAt(REACTION_S + elapsedS);
  const to = first.holdAt(0);
  return isSameHold(from(0), to) ? [react] : [react, carry(words, from, to)];
}

/** With no previous activity, the golfer is already in place. */
export function startActivity(routine: Routine, startS: number, previous?: Activity): Activity {
  const lead = previous ? leadIn(previous, startS, routine.moves[0]) : [];
  const moves = [...lead, ...routine.moves];
  const inPlaceS = startS + totalS(lead);
  const doneAtS = startS + totalS(moves);

  function holdAt(timeS: number): Hold {
    const { move, intoS } = moveAt(moves, timeS - startS);
    return move.holdAt(intoS);
  }

  return {
    doneAtS,
    holdAt,
    wordsAt: (timeS) =>
      timeS < doneAtS ? moveAt(moves, timeS - startS).move.words : routine.doneWords,
    sceneAt(timeS) {
      const hold = holdAt(timeS);
      const golfer = hold.pitchRad < SEES_FEET_RAD ? golferProps(routine.green, hold, timeS) : [];
      return {
        green: routine.green,
        shapes: [...routine.propsAt(timeS - inPlaceS), ...golfer],
        isLensCovered: routine.isLensCoveredAt?.(timeS - inPlaceS) ?? false,
      };
    },
  };
}
