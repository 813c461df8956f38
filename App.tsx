import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteProvider } from '@/components/shared/PaletteProvider';
import { ToastHost } from '@/components/shared/ToastHost';
import { AppStoresContext } from '@/hooks/useAppStores';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { PlatformServices } from '@/types/platform';
import { RecoveryScreen } from '@/screens/Recovery/RecoveryScreen';
import { createAppStores } from '@/store/createAppStores';
import { FONT_SOURCES } from '@/theme/fonts';

interface Props {
  platformServices: PlatformServices;
}

export function App({ platformServices }: Props): ReactElement | null {
  // The stores live above the error boundary, so a render error loses no draft.
  const [stores] = useState(() => createAppStores(platformServices));
  const [isStorageSettled, setStorageSettled] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isStorageSettled && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const { openStorage } = stores.storageStore.getState();
    void openStorage().then(() => setStorageSettled(true));
  }, [stores]);

  useEffect(() => {
    if (isReady) platformServices.hideSplashScreen();
  }, [isReady, platformServices]);

  if (!isReady) return null;
  return (
    <AppStoresContext value={stores}>
      <SafeAreaProvider>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <PaletteProvider>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <AppNavigator />
              </ErrorBoundary>
              <ToastHost />
            </PaletteProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </AppStoresContext>
  );
}
