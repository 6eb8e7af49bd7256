import { ExpoRoot } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Providers } from '@/components/app/Providers';
import type { AppStore } from '@/store/createStore';
import type { Services } from '@/types/services';

const routes = require.context('./app', true, /\.tsx?$/);

interface Props {
  services: Services;
  store: AppStore;
}

/**
 * The whole app, on whichever services its entry point hands in.
 * Memoised, because rendering `ExpoRoot` again remounts every screen.
 */
export const Root = memo(function Root({ services, store }: Props): ReactNode {
  return (
    <Providers services={services} store={store}>
      <ExpoRoot context={routes} />
    </Providers>
  );
});
