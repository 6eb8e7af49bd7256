import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { Providers } from '@/components/app/Providers';
import { createStore } from '@/store/createStore';
import { DEFAULT_SETTINGS } from '@/store/settings';
import { storageHolding } from '../launchStore';
import { createStandIns } from '../standIns';

// The router's test library mocks Reanimated, and its mock lacks these.
Object.assign(jest.requireMock('react-native-reanimated'), {
  useReducedMotion: () => false,
  ReducedMotionConfig: () => null,
});

/**
 * Opens the whole app at `url` on stand-ins, past the intro and under fake timers.
 * `stored` is what the phone already holds, and `prepare` sets the stand-ins up before launch.
 * `onRender` is called whenever any part of the app has rendered.
 */
export async function renderApp({
  url = '/',
  stored = {},
  isPaid = false,
  prepare = (_standIns) => {},
  onRender = () => {},
} = {}) {
  const storage = await storageHolding({
    entitlement: { active: isPaid, trialEndsAt: null, checkedAt: new Date().toISOString() },
    ...stored,
    settings: { ...DEFAULT_SETTINGS, hasSeenIntro: true, ...stored.settings },
  });
  const standIns = createStandIns(storage);
  standIns.billing.account = isPaid ? 'active' : 'none';
  prepare(standIns);
  return launch(standIns, url, onRender);
}

/** Kills the app and opens it again on the same phone. */
export function relaunchApp(standIns, url = '/') {
  screen.unmount();
  return launch(standIns, url);
}

async function launch(standIns, url, onRender = () => {}) {
  const store = createStore(standIns);
  renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Providers services={standIns} store={store}>
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      </Providers>
    ),
  });
  await pass(0);
  return { standIns, store };
}

/** Lets time pass, and whatever was waiting on it happen. */
export async function pass(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

function isGuarded(element) {
  if (!element) return false;
  return (
    StyleSheet.flatten(element.props.style)?.pointerEvents === 'none' || isGuarded(element.parent)
  );
}

/** A deliberate tap, which waits for a `DoubleTapGuard` to lift. */
export async function press(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  if (isGuarded(control)) await pass(0.5);
  fireEvent.press(control);
  await pass(0);
}
