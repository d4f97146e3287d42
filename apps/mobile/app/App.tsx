import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useFontsSettled } from '@/assets/fonts';
import { DoubleTapGuard, ToastHost } from '@/components/ui';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { DeviceProvider } from '@/data';
import { ErrorBoundary, Failure } from '@/features/errors';
import { PreferredLook } from '@/features/look';
import { KeyboardProvider } from '@/platform/keyboard';
import { Session } from './Session';
import { useStartup } from './useStartup';

export function App(): ReactNode {
  const startup = useStartup();
  const fontsSettled = useFontsSettled();
  const shown = fontsSettled && startup.stage !== 'opening';

  useEffect(() => {
    if (shown) SplashScreen.hide();
  }, [shown]);

  if (!shown) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        {startup.stage === 'ready' ? (
          <DeviceProvider device={startup.device}>
            <PreferredLook>
              <DoubleTapGuard>
                <ErrorBoundary Fallback={Failure}>
                  <Session />
                </ErrorBoundary>
                <ToastHost />
              </DoubleTapGuard>
            </PreferredLook>
          </DeviceProvider>
        ) : (
          <ThemeProvider choice="system">
            <Failure kind={startup.stage} retry={'retry' in startup ? startup.retry : undefined} />
          </ThemeProvider>
        )}
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
