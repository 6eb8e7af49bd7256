import { addDays } from 'date-fns/addDays';
import {
  BillingRefused,
  BillingUnavailable,
  type Billing,
  type BillingAnswer,
} from '@/types/billing';

const SLOW_MS = 3000;
const TRIAL_DAYS = 7;

/** A store that lives in memory. */
export class FakeBilling implements Billing {
  account: 'none' | 'active' | 'trial' | 'expired' = 'none';
  isSlow = false;
  isOffline = false;
  isRefusing = false;

  constructor(private readonly now: () => Date) {}

  getEntitlement = (): Promise<BillingAnswer> => this.answer();
  restore = (): Promise<BillingAnswer> => this.answer();
  startTrial = (): Promise<BillingAnswer> => this.answer('trial');
  purchase = (): Promise<BillingAnswer> => this.answer('active');

  private async answer(bought?: 'trial' | 'active'): Promise<BillingAnswer> {
    if (this.isSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    if (this.isOffline) throw new BillingUnavailable();
    if (bought && this.isRefusing) throw new BillingRefused();
    this.account = bought ?? this.account;
    const daysLeft = { none: null, active: null, trial: TRIAL_DAYS, expired: -1 }[this.account];
    return {
      active: this.account === 'active' || this.account === 'trial',
      trialEndsAt: daysLeft === null ? null : addDays(this.now(), daysLeft).toISOString(),
    };
  }
}
