import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Providers } from '@/components/app/Providers';
import type { AppStore } from '@/store/createStore';
import type { Services } from '@/types/services';

const routes = require.context('./app', true, /\.tsx?$/);

/** The whole app, on whichever services its entry point hands in. */
export function Root({ services, store }: { services: Services; store: AppStore }): ReactNode {
  return (
    <Providers services={services} store={store}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
