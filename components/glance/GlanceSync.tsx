import { useEffect, useState } from 'react';
import { useServices } from '@/components/app/services';
import { selectGlance } from '@/store/glance';
import { useAppSelector } from '@/store/hooks';
import { isLoaded } from '@/store/persistence/status';
import { GlanceSender } from './GlanceSender';

/** Keeps the system's surfaces up to date. It draws nothing, so a putt re-renders no layout. */
export function GlanceSync(): null {
  const { glance, now } = useServices();
  const [sender] = useState(() => new GlanceSender(glance, now));
  // Until the data is loaded there seems to be no round, which would end a running activity.
  const shown = useAppSelector((state) =>
    isLoaded(state.storageStatus) ? selectGlance(state) : null,
  );

  useEffect(() => {
    if (shown) void sender.send(shown);
  }, [sender, shown]);

  useEffect(() => void glance.offerQuickActions().catch(console.warn), [glance]);

  return null;
}
