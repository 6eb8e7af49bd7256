import { registerRootComponent } from 'expo';
import { phoneServices } from '@/phone/services';
import { Root } from '@/Root';
import { createStore } from '@/store/createStore';

const store = createStore(phoneServices);

registerRootComponent(() => <Root services={phoneServices} store={store} />);
