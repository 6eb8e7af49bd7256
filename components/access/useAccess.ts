import { useServices } from '@/components/app/services';
import { useIsForeground } from '@/components/app/useIsForeground';
import type { Access, Feature } from '@/lib/access/access';
import { planStatus, type PlanStatus } from '@/lib/access/plan';
import { selectAccess, selectReadsLeft } from '@/store/access';
import type { AppState } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';

function useSelectorAtNow<Value>(select: (state: AppState, now: Date) => Value): Value {
  const { now } = useServices();
  // Renders again on each return to the app, since a trial may have ended in the meantime.
  useIsForeground();
  return useAppSelector((state) => select(state, now()));
}

export function useAccess(feature: Feature): Access {
  return useSelectorAtNow((state, now) => selectAccess(state, feature, now));
}

/** Null with a plan or a trial, when reads are unlimited. */
export function useReadsLeft(): number | null {
  return useSelectorAtNow(selectReadsLeft);
}

export function usePlanStatus(): PlanStatus {
  return useSelectorAtNow((state, now) => planStatus(state.entitlement, now));
}
