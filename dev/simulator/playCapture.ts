import type { Tap } from '../replay/recording';
import type { Step } from './golfer/steps';
import type { Setup } from './setup';
import { Simulation, type SimulationListeners } from './Simulation';

/** Each capture's steps, with the tap that ends each one. */
const CALIBRATION: [Step, Tap][] = [
  ['level-calibrate-1', 'calibrate'],
  ['level-calibrate-2', 'calibrate'],
  ['level-calibrate-3', 'calibrate'],
  ['level-calibrate-4', 'calibrate'],
];
const LEVEL_READ: [Step, Tap][] = [
  ['level-ball', 'mark'],
  ['level-cup', 'hole'],
];
const WALK_OUT: [Step, Tap][] = [
  ['walk-mark', 'mark'],
  ['walk-out', 'hole'],
];

const CAPTURES = {
  calibration: CALIBRATION,
  level: LEVEL_READ,
  calibrationAndLevel: [...CALIBRATION, ...LEVEL_READ],
  walkOut: WALK_OUT,
  walk: [...WALK_OUT, ['walk-back', 'back']],
  rollOut: [['roll-out', null]],
  rollBack: [['roll-back', null]],
} satisfies Record<string, [Step, Tap | null][]>;

interface CaptureListeners extends SimulationListeners {
  onTap?(tap: Tap): void;
}

/** Plays a whole capture at once, in the order that a phone would deliver it. */
export function playCapture(
  capture: keyof typeof CAPTURES,
  setup: Partial<Setup>,
  listeners: CaptureListeners,
): Simulation {
  const simulation = new Simulation(setup, listeners);
  for (const [step, tap] of CAPTURES[capture]) {
    simulation.run(simulation.follow(step));
    if (tap) listeners.onTap?.(tap);
  }
  return simulation;
}
