import { format } from 'date-fns/format';
import { TRUSTED_DAYS } from '@/lib/access/plan';
import { useAppSelector } from '@/store/hooks';
import { usePlanStatus } from './useAccess';

/** Where the golfer's plan or trial stands, in a sentence. Null if they have had neither. */
export function usePlanSummary(): string | null {
  const status = usePlanStatus();
  const trialEndsAt = useAppSelector((state) => state.entitlement?.trialEndsAt);
  if (status === 'paid') return 'Your plan is active. Change or cancel it in your store account.';
  if (status === 'unconfirmed') {
    return `The store hasn’t confirmed your plan for ${TRUSTED_DAYS} days. Go online and restore it.`;
  }
  if (!trialEndsAt) return null;
  const verb = status === 'trial' ? 'ends' : 'ended';
  return `Your free trial ${verb} on ${format(trialEndsAt, 'd MMMM yyyy')}.`;
}
