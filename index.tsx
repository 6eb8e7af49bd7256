import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { phoneServices } from '@/phone/services';
import { Root } from '@/Root';
import { createStore } from '@/store/createStore';

void SplashScreen.preventAutoHideAsync();

const store = createStore(phoneServices);

registerRootComponent(() => <Root services={phoneServices} store={store} />);
