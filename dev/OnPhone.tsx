import type { ReactNode } from 'react';
import { phoneServices } from '@/phone/services';
import { Root } from '@/Root';
import { createStore } from '@/store/createStore';
import { FakeBilling } from './billing.fake';
import { PhoneTools } from './panel/PhoneTools';
import { phoneShelf } from './recorder/phoneShelf';

const services = { ...phoneServices, billing: new FakeBilling(phoneServices.now) };
const store = createStore(services);

export default function OnPhone(): ReactNode {
  return (
    <>
      <Root services={services} store={store} />
      <PhoneTools services={services} store={store} shelf={phoneShelf} />
    </>
  );
}
