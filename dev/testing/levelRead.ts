import { screen } from 'expo-router/testing-library';
import { pass, press } from './renderApp';

export async function calibrate(simulator) {
  for (const rest of [1, 2, 3, 4]) await pass(simulator.follow(`level-calibrate-${rest}`));
}

export async function markBall(simulator) {
  await pass(simulator.follow('level-ball'));
  await press('Mark');
}

/** Has the simulated golfer go through the level read that is on screen. */
export async function takeLevelRead(simulator) {
  if (screen.queryByTestId('step-level-calibrate-1')) await calibrate(simulator);
  await markBall(simulator);
  await pass(simulator.follow('level-cup'));
  await press('Hole');
}
