import type { FakeBilling } from './billing.fake';
import { FakeStorage } from './storage.fake';

/** The stand-ins' own keys, which the app never sees and Delete all data leaves alone. */
const DEV_PREFIX = 'dev.';
const BILLING_KEY = `${DEV_PREFIX}billing`;
const UNREADABLE_KEY = `${DEV_PREFIX}unreadable`;

/** The fake storage, copied to the browser's so that it outlasts a reload. */
export class BrowserStorage extends FakeStorage {
  constructor() {
    const entries = Object.entries<string>(localStorage);
    super(new Map(entries.filter(([key]) => !key.startsWith(DEV_PREFIX))));
    this.fails = (call) => call === 'getItem' && this.isUnreadable();
  }

  /** This fault outlasts a reload too, since the app reads at launch. */
  isUnreadable(): boolean {
    return localStorage.getItem(UNREADABLE_KEY) === 'true';
  }

  setUnreadable(isUnreadable: boolean): void {
    localStorage.setItem(UNREADABLE_KEY, String(isUnreadable));
  }

  setFull(isFull: boolean): void {
    this.isFull = isFull;
  }

  override async setItem(key: string, value: string): Promise<void> {
    await super.setItem(key, value);
    localStorage.setItem(key, value);
  }

  override async removeItem(key: string): Promise<void> {
    await super.removeItem(key);
    localStorage.removeItem(key);
  }
}

export function keepAcrossReloads(billing: FakeBilling): void {
  billing.remember(localStorage.getItem(BILLING_KEY), (switches) =>
    localStorage.setItem(BILLING_KEY, switches),
  );
}
