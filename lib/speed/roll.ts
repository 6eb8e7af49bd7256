/** What a roll measures, the ways that it can fail, and the rules for accepting and pairing rolls. */
import { harmonicMean, mean } from 'simple-statistics';
import { M_PER_FT } from '@/lib/constants';
import type { Outcome } from '@/types/outcome';
import {
  FASTEST_STIMP_FT,
  SLOWEST_STIMP_FT,
  decelerationToStimpFt,
  roundStimpFt,
  stimpToDecelerationMps2,
} from './stimp';

const SHORTEST_ROLL_FT = 8;
const LONGEST_ROLL_FT = 15;
/** Distances are shown to a tenth of a foot, and one that is shown as a limit is within it. */
const ROUNDING_FT = 0.05;

/** The slowest green rolled up a 4% slope, and the fastest rolled down 3%. */
const SLOWEST_ONE_WAY_FT = 4.5;
const FASTEST_ONE_WAY_FT = 40;

export interface Roll {
  /** Unrounded. */
  stimpFt: number;
  rollDistM: number;
  /** The speed that would roll the whole distance, with no skid. */
  v0Mps: number;
}

export type RollMishap =
  | 'noBall'
  | 'noTurf'
  | 'phoneMoved'
  | 'leftView'
  | 'lostSight'
  | 'hitBall'
  | 'holed'
  | 'impossibleSpeed';

export type RollProblem =
  { cause: RollMishap } | { cause: 'tooShort' | 'tooLong'; rollDistM: number };

export type RollOutcome = Outcome<Roll, RollProblem>;

function rollOf(stimpFt: number, rollDistM: number): Roll {
  return { stimpFt, rollDistM, v0Mps: Math.sqrt(2 * stimpToDecelerationMps2(stimpFt) * rollDistM) };
}

export function judgeRoll(rollDistM: number, decelerationMps2: number | null): RollOutcome {
  const rollFt = rollDistM / M_PER_FT;
  if (rollFt < SHORTEST_ROLL_FT - ROUNDING_FT) {
    return { ok: false, problem: { cause: 'tooShort', rollDistM } };
  }
  if (rollFt >= LONGEST_ROLL_FT + ROUNDING_FT) {
    return { ok: false, problem: { cause: 'tooLong', rollDistM } };
  }
  if (decelerationMps2 === null) return { ok: false, problem: { cause: 'lostSight' } };

  const stimpFt = decelerationToStimpFt(decelerationMps2);
  const isPossible = stimpFt >= SLOWEST_ONE_WAY_FT && stimpFt <= FASTEST_ONE_WAY_FT;
  if (!isPossible) return { ok: false, problem: { cause: 'impossibleSpeed' } };
  return { ok: true, value: rollOf(stimpFt, rollDistM) };
}

/** Whether a level green could be this speed. A slope can take a single roll beyond that. */
export function isGreenSpeed({ stimpFt }: Roll): boolean {
  return roundStimpFt(stimpFt) >= SLOWEST_STIMP_FT && roundStimpFt(stimpFt) <= FASTEST_STIMP_FT;
}

/**
 * A slope adds as much deceleration one way as it takes off the other. So the mean is taken on
 * deceleration, which makes it the harmonic mean of the two Stimps.
 */
export function cancelSlope(out: Roll, back: Roll): RollOutcome {
  const both = rollOf(
    harmonicMean([out.stimpFt, back.stimpFt]),
    mean([out.rollDistM, back.rollDistM]),
  );
  if (!isGreenSpeed(both)) return { ok: false, problem: { cause: 'impossibleSpeed' } };
  return { ok: true, value: both };
}
