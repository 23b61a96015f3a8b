import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fonts } from '@/constants/theme';
import { LocalizerProvider } from '@/i18n/LocalizerProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorScreen } from '@/screens/launch/ErrorScreen';
import { LaunchScreen } from '@/screens/launch/LaunchScreen';
import type { Services } from '@/services/types';
import { AppContext, useStores } from '@/store/context';
import { createStores, loadStores } from '@/store/stores';

const FONT_ASSETS = {
  ...Ionicons.font,
  [fonts.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [fonts.semiBold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../assets/fonts/Inter-Bold.ttf'),
};

function AppContent(): ReactElement {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [loadStatus, setLoadStatus] = useState<'pending' | 'loaded' | 'failed'>('pending');

  useEffect(() => {
    if (loadStatus !== 'pending') return;
    loadStores(stores).then(
      () => setLoadStatus('loaded'),
      () => setLoadStatus('failed'),
    );
  }, [stores, loadStatus]);

  // After a `fontError` the app runs with the system font.
  if (loadStatus === 'pending' || (!areFontsLoaded && !fontError)) return <LaunchScreen />;
  if (loadStatus === 'failed')
    return <ErrorScreen kind="storage" onRetry={() => setLoadStatus('pending')} />;
  return <RootNavigator />;
}

type Props = { services: Services };

export function App({ services }: Props): ReactElement {
  const [context] = useState(() => ({ services, stores: createStores(services) }));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={context}>
            <LocalizerProvider>
              <StatusBar style="light" />
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <ErrorScreen kind="crash" onRetry={() => resetErrorBoundary()} />
                )}
              >
                <AppContent />
              </ErrorBoundary>
            </LocalizerProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
