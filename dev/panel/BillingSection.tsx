import { useSyncExternalStore, type ReactNode } from 'react';
import { Choices, type Choice } from '@/components/ui/Choices';
import { LabelledSwitch } from '@/components/ui/LabelledSwitch';
import { entitlementRefreshed } from '@/store/billing';
import type { AppStore } from '@/store/createStore';
import type { Account, FakeBilling } from '../billing.fake';
import { PanelSection } from './PanelSection';

const ACCOUNTS: Choice<Account>[] = [
  { value: 'none', label: 'No plan' },
  { value: 'active', label: 'Active' },
  { value: 'trial', label: 'Trial' },
  { value: 'expired', label: 'Expired' },
];

interface Props {
  billing: FakeBilling;
  store: AppStore;
}

export function BillingSection({ billing, store }: Props): ReactNode {
  const account = useSyncExternalStore(billing.onChange, () => billing.account);

  function changeAccount(next: Account): void {
    billing.set({ account: next, trialEndsAt: null });
    // Saves a trip to the background and back, which is when the app itself would ask.
    void store.dispatch(entitlementRefreshed());
  }

  return (
    <PanelSection title="Store">
      <Choices label="Store account" choices={ACCOUNTS} value={account} onChange={changeAccount} />
      <FaultSwitch billing={billing} fault="isSlow" label="Store answers late" />
      <FaultSwitch billing={billing} fault="isOffline" label="Store offline" />
      <FaultSwitch billing={billing} fault="isRefusing" label="Store refuses" />
    </PanelSection>
  );
}

interface FaultProps {
  billing: FakeBilling;
  fault: 'isSlow' | 'isOffline' | 'isRefusing';
  label: string;
}

function FaultSwitch({ billing, fault, label }: FaultProps): ReactNode {
  const isOn = useSyncExternalStore(billing.onChange, () => billing[fault]);
  return (
    <LabelledSwitch label={label} isOn={isOn} onChange={(next) => billing.set({ [fault]: next })} />
  );
}
