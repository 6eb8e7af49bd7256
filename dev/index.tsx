/** The dev entry: stand-ins in a browser, and on a phone the real services with fake billing. */
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { InBrowser } from './InBrowser';

// Loaded on demand, because importing the phone's native modules throws in a browser.
const OnPhone = lazy(() => import('./OnPhone'));

registerRootComponent(() => (
  <Suspense>{Platform.OS === 'web' ? <InBrowser /> : <OnPhone />}</Suspense>
));
