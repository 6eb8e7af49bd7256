/** The dev entry: stand-ins in a browser, and on a phone the real services with fake billing. */
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { InBrowser } from './InBrowser';

// The phone's part is loaded on demand, because importing its native modules throws in a browser.
const Entry = Platform.OS === 'web' ? InBrowser : lazy(() => import('./OnPhone'));

registerRootComponent(() => (
  <Suspense>
    <Entry />
  </Suspense>
));
