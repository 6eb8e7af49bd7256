import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '@/components/app/services';
import { routeOfLink, type LinkRoute } from '@/lib/glance/links';
import { useAppSelector } from '@/store/hooks';
import { isLoaded } from '@/store/persistence/status';

/**
 * Opens quick actions, and links that reach the running app, once the data and the intro are out of
 * the way. Each opens straight over the tabs, so eighteen greens don't pile up eighteen results.
 */
export function LinkOpener(): null {
  const { glance } = useServices();
  const pathname = usePathname();
  // Unlike `router.canDismiss`, this knows of a launch link's screen before the stack has drawn it.
  const areTabsCovered = useSegments()[0] !== '(tabs)';
  const isReady = useAppSelector(
    ({ storageStatus, settings }) => isLoaded(storageStatus) && settings.hasSeenIntro,
  );
  const waitingRoute = useRef<LinkRoute | null>(null);

  const openWaitingRoute = useEffectEvent(() => {
    const route = waitingRoute.current;
    if (!route || !isReady) return;
    waitingRoute.current = null;
    if (route === pathname) return;
    if (areTabsCovered) router.dismissAll();
    router.navigate(route);
  });

  useEffect(
    () =>
      glance.onLink((url) => {
        waitingRoute.current = routeOfLink(url);
        openWaitingRoute();
      }),
    [glance],
  );

  useEffect(() => openWaitingRoute(), [isReady]);

  return null;
}
