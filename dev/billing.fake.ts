import { addDays } from 'date-fns/addDays';
import { TRIAL_DAYS } from '@/lib/access/offer';
import {
  BillingRefused,
  BillingUnavailable,
  type Billing,
  type BillingAnswer,
} from '@/types/billing';

const SLOW_MS = 3000;

export type Account = 'none' | 'active' | 'trial' | 'expired';

type Switches = Pick<
  FakeBilling,
  'account' | 'trialEndsAt' | 'isSlow' | 'isOffline' | 'isRefusing'
>;

/** A store that lives in memory. */
export class FakeBilling implements Billing {
  account: Account = 'none';
  /** Null until a trial is first reported, when its week begins. */
  trialEndsAt: string | null = null;
  isSlow = false;
  isOffline = false;
  isRefusing = false;

  private readonly listeners = new Set<() => void>();

  constructor(private readonly now: () => Date) {}

  getEntitlement = (): Promise<BillingAnswer> => this.deliver(this.report());
  restore = (): Promise<BillingAnswer> => this.deliver(this.report());
  startTrial = (): Promise<BillingAnswer> => this.sell('trial');
  purchase = (): Promise<BillingAnswer> => this.sell('active');

  set(switches: Partial<Switches>): void {
    Object.assign(this, switches);
    this.listeners.forEach((listener) => listener());
  }

  onChange = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** A real store remembers a purchase. This starts from the switches last kept, and keeps changes. */
  remember(kept: string | null, keep: (switches: string) => void): void {
    if (kept) this.set(JSON.parse(kept));
    this.onChange(() => {
      const { account, trialEndsAt, isSlow, isOffline, isRefusing } = this;
      keep(JSON.stringify({ account, trialEndsAt, isSlow, isOffline, isRefusing }));
    });
  }

  private report(): BillingAnswer {
    if (this.account === 'expired') {
      return { active: false, trialEndsAt: addDays(this.now(), -1).toISOString() };
    }
    if (this.account !== 'trial') return { active: this.account === 'active', trialEndsAt: null };
    const trialEndsAt = this.trialEndsAt ?? addDays(this.now(), TRIAL_DAYS).toISOString();
    this.set({ trialEndsAt });
    return { active: this.now() < new Date(trialEndsAt), trialEndsAt };
  }

  private async reachStore(): Promise<void> {
    if (this.isSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    if (this.isOffline) throw new BillingUnavailable();
  }

  /** A slow answer is as old as its question. */
  private async deliver(answer: BillingAnswer): Promise<BillingAnswer> {
    await this.reachStore();
    return answer;
  }

  private async sell(account: 'trial' | 'active'): Promise<BillingAnswer> {
    await this.reachStore();
    const isSecondTrial = account === 'trial' && this.account === 'expired';
    if (this.isRefusing || isSecondTrial) throw new BillingRefused();
    this.set({ account });
    return this.report();
  }
}
