import { File, Paths } from 'expo-file-system';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { phoneServices } from '@/phone/services';
import { Root } from '@/Root';
import { createStore } from '@/store/createStore';
import { FakeBilling } from './billing.fake';
import { PhoneTools } from './panel/PhoneTools';
import { phoneShelf } from './recorder/phoneShelf';

void SplashScreen.preventAutoHideAsync();

// Kept outside the app's storage, so that a plan outlasts Delete all data as a real one does.
const billingFile = new File(Paths.document, 'fake-billing.json');
const billing = new FakeBilling(phoneServices.now);
billing.remember(billingFile.exists ? billingFile.textSync() : null, (switches) =>
  billingFile.write(switches),
);

const services = { ...phoneServices, billing };
const store = createStore(services);

export default function OnPhone(): ReactNode {
  return (
    <>
      <Root services={services} store={store} />
      <PhoneTools services={services} store={store} shelf={phoneShelf} />
    </>
  );
}
