import { z } from 'zod';

/** The store's last answer, cached so that no screen waits on billing. */
export const entitlementSchema = z.object({
  active: z.boolean(),
  trialEndsAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export type BillingAnswer = Omit<Entitlement, 'checkedAt'>;

export type Plan = 'monthly' | 'yearly';

/** Each call answers, or throws `BillingUnavailable` or `BillingRefused`. */
export interface Billing {
  getEntitlement(): Promise<BillingAnswer>;
  startTrial(): Promise<BillingAnswer>;
  purchase(plan: Plan): Promise<BillingAnswer>;
  restore(): Promise<BillingAnswer>;
}

/** The store can't be reached. */
export class BillingUnavailable extends Error {}

/** The store was reached, and said no. */
export class BillingRefused extends Error {}
