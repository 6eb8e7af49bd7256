import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from '@/types/billing';

/** How long the store's last answer stands when it can't be asked again. */
export const TRUSTED_DAYS = 30;

export type PlanStatus =
  | 'free'
  | 'trial'
  | 'paid'
  | 'trialEnded'
  /** Was paid, but the store hasn't confirmed it for too long. */
  | 'unconfirmed';

export function planStatus(entitlement: Entitlement | null, now: Date): PlanStatus {
  if (!entitlement) return 'free';
  const { active, trialEndsAt, checkedAt } = entitlement;
  if (!active) return trialEndsAt === null ? 'free' : 'trialEnded';

  // Still active after the trial's end means that the trial has become a paid plan.
  const wasInTrial = trialEndsAt !== null && Date.parse(checkedAt) < Date.parse(trialEndsAt);
  if (wasInTrial && now.getTime() >= Date.parse(trialEndsAt)) return 'trialEnded';

  // In either direction, so that winding the clock back doesn't make an answer last for ever.
  const ageMs = Math.abs(now.getTime() - Date.parse(checkedAt));
  if (ageMs > TRUSTED_DAYS * millisecondsInDay) return 'unconfirmed';
  return wasInTrial ? 'trial' : 'paid';
}

export function isEntitled(status: PlanStatus): boolean {
  return status === 'trial' || status === 'paid';
}
