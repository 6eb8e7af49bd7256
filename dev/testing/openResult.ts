import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { surveySurface } from '@/lib/putt/surveySurface';
import { readComputed } from '@/store/reads';
import { pass, renderApp } from './renderApp';

/**
 * Computes a 3 m read on a plane that falls from right to left, and opens its Result.
 * That is the map, unless the simulated `phone` is given a working camera.
 */
export async function openResult({
  phone = { camera: 'denied' },
  sideGradePct = 2,
  ...options
} = {}) {
  const app = await renderApp({ prepare: ({ simulator }) => simulator.change(phone), ...options });
  const survey = surveySurface((x) => (sideGradePct / 100) * x, 3, {
    sideGradePct: 0.12,
    lengthM: 0.02,
  });
  await act(async () =>
    router.push(`/result/${app.store.dispatch(readComputed(survey, 'level')).id}`),
  );
  await pass(0);
  return app;
}
