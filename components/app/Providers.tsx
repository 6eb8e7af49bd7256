import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ReducedMotionProvider } from '@/components/ui/reducedMotion';
import type { AppStore } from '@/store/createStore';
import type { Services } from '@/types/services';
import { ServicesContext } from './services';

interface Props {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function Providers({ services, store, children }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ReducedMotionProvider>{children}</ReducedMotionProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
