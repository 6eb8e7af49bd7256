import { BillingUnavailable, type Billing } from '@/types/billing';

function unavailable(): Promise<never> {
  return Promise.reject(new BillingUnavailable('No store is bound to this build.'));
}

/** The stores' own billing is bound here at store release. Until then nothing can be bought. */
export const billing: Billing = {
  getEntitlement: unavailable,
  startTrial: unavailable,
  purchase: unavailable,
  restore: unavailable,
};
