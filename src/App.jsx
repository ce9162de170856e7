import {QueryClientProvider} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary, ToastHost} from './components';
import {AppStoreContext} from './hooks/useAppStore';
import {createAppStore} from './models/appStore';
import {SessionNavigator} from './navigation/SessionNavigator';
import {PlatformContext} from './platform';
import {HttpClientContext} from './services/api/httpClient';
import {darkTheme, lightTheme, ThemeContext} from './theme';

/** @param {{platform: import('./platform').Platform, apiUrl: string}} props */
export const App = observer(function App({platform, apiUrl}) {
  const [store] = useState(() => createAppStore({platform, apiUrl}));
  const systemAppearance = useColorScheme();
  const {appearance} = store.preferences;
  const theme = (appearance === 'system' ? systemAppearance : appearance) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    platform.applyAppearance(appearance);
  }, [platform, appearance]);

  useEffect(() => {
    const unsubscribe = platform.subscribeToConnectivity(store.connection.setDeviceOnline);
    store.restoreState().finally(platform.hideSplashScreen);
    return () => {
      unsubscribe();
      store.shutDown();
    };
  }, [platform, store]);

  return (
    <PlatformContext value={platform}>
      <AppStoreContext value={store}>
        <QueryClientProvider client={store.services.queryClient}>
          <HttpClientContext value={store.services.http}>
            <ThemeContext value={theme}>
              <SafeAreaProvider style={{backgroundColor: theme.colors.background}}>
                <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
                <platform.KeyboardScannerProvider>
                  <ErrorBoundary>
                    <SessionNavigator />
                  </ErrorBoundary>
                </platform.KeyboardScannerProvider>
                <ToastHost />
              </SafeAreaProvider>
            </ThemeContext>
          </HttpClientContext>
        </QueryClientProvider>
      </AppStoreContext>
    </PlatformContext>
  );
});
