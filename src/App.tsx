import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './components/ui';
import { RootNavigator } from './navigators/RootNavigator';
import { ServicesContext, type Services } from './services';
import { createStore } from './store';
import { api } from './store/api/api';
import { ThemeProvider } from './theme';
import './translations';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));

  // Android can close the app and keep its JavaScript: no call or timer runs on.
  useEffect(() => () => void store.dispatch(api.util.resetApiState()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemeProvider>
              <RootNavigator />
              <ToastHost />
            </ThemeProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
