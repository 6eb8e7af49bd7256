import { screen } from 'expo-router/testing-library';
import { isLoaded } from '@/store/persistence/status';

const CRASH_TITLE = 'Something went wrong';
const BROKEN_VALUE = /\b(NaN|Infinity|undefined|null)\b|\[object/;

/** The names of the stack's screens, from the bottom up. */
function stackedRoutes() {
  return screen.getRouterState().routes[0].state.routes.map(({ name }) => name);
}

/** An iPhone has no back button, so the way must be on the screen: a tab, a button or a header. */
function checkWayHome({ controls, sheets, hasHeader }) {
  const [bottom, ...above] = stackedRoutes();
  expect(bottom).toBe('(tabs)');
  expect(above).toEqual([...new Set(above)].filter((name) => name !== bottom));

  if (hasHeader && sheets.length === 0) return;
  const labels = controls.map(({ label }) => label);
  expect(labels).toContainEqual(expect.stringMatching(/^(Home|Close|Back|Done)$/));
}

export function checkScreen({ view, state }) {
  expect(view.text).not.toContain(CRASH_TITLE);
  expect(view.text).not.toMatch(BROKEN_VALUE);
  // iOS shows one modal at a time.
  expect(view.sheets.length).toBeLessThanOrEqual(1);

  const isPastIntro = isLoaded(state.storageStatus) && state.settings.hasSeenIntro;
  if (isPastIntro) checkWayHome(view);
  else expect(view.controls.length).toBeGreaterThan(0);
}
