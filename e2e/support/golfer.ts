import { expect } from '@playwright/test';

/** The simulator slows with the machine, so a routine may take far longer than it would in life. */
const ROUTINE_TIMEOUT_MS = 150_000;

/** Sets the simulated golfer to a faster pace than life, and returns the controls for them. */
export async function hurryGolfer(panel) {
  await panel.getByRole('switch', { name: 'Hurry' }).click();
  return {
    /** Waits until the panel says this of the golfer, such as "At the cup". */
    reaches: (words) =>
      expect(panel.getByTestId('golfer')).toHaveText(words, { timeout: ROUTINE_TIMEOUT_MS }),
    /** Picks from one of the panel's menus, such as "Fault" and "Running". */
    choose: (menu, choice) =>
      panel.getByRole('combobox', { name: menu, exact: true }).selectOption(choice),
  };
}
