import type { Setup } from '../setup';
import { calibrationRest, layAtBall, layToCup } from './level';
import type { Routine } from './moves';
import { rollBall } from './roll';
import { plumb, sight } from './stand';
import { holdOverBall, walkBack, walkOut } from './walk';

/** What the golfer does for each prompt. A capture screen marks its prompt `testID="step-NAME"`. */
export const ROUTINES = {
  'level-calibrate-1': (setup) => calibrationRest(setup, 1),
  'level-calibrate-2': (setup) => calibrationRest(setup, 2),
  'level-calibrate-3': (setup) => calibrationRest(setup, 3),
  'level-calibrate-4': (setup) => calibrationRest(setup, 4),
  'level-ball': layAtBall,
  'level-cup': layToCup,
  'walk-mark': holdOverBall,
  'walk-out': walkOut,
  'walk-back': walkBack,
  plumb,
  sight,
  'roll-out': (setup) => rollBall(setup, 'out'),
  'roll-back': (setup) => rollBall(setup, 'back'),
} satisfies Record<string, (setup: Setup) => Routine>;

export type Step = keyof typeof ROUTINES;

export function isStep(name: string): name is Step {
  return name in ROUTINES;
}
