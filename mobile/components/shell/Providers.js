import { calendarFromOffsets } from '@sekka/core/rules/time.js';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideNativeSplash } from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './ErrorBoundary.js';
import { SystemBars } from './SystemBars.js';
import { useAppFonts } from '../../hooks/useAppFonts.js';
import { useForgetPictures } from '../../hooks/useForgetPictures.js';
import { DialogProvider } from '../ui/DialogProvider.js';
import { FormatProvider } from '../../context/FormatContext.js';
import { ServicesContext } from '../../context/ServicesContext.js';
import { ThemeProvider } from '../../context/ThemeContext.js';

/** The system's splash stays until the fonts and what is saved are read, so the first frame has the right language. */
export function Providers({ services, children }) {
  const hasFonts = useAppFonts();
  const hasStarted = useStore(services.session.store, (session) => session.status !== 'starting');
  const scheme = useStore(services.preferences.store, (preferences) => preferences.theme);
  const offsets = useStore(services.config.store, ({ config }) => config?.cairoOffsets);
  const calendar = useMemo(() => offsets && calendarFromOffsets(offsets), [offsets]);
  const isReady = hasFonts && hasStarted;
  useForgetPictures(services.session);

  useEffect(() => {
    if (isReady) hideNativeSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queries.client}>
          <SafeAreaProvider>
            <I18nextProvider i18n={services.i18n}>
              <ThemeProvider scheme={scheme}>
                <SystemBars />
                <FormatProvider calendar={calendar}>
                  <ErrorBoundary onReset={() => services.queries.client.clear()}>
                    <DialogProvider>{children}</DialogProvider>
                  </ErrorBoundary>
                </FormatProvider>
              </ThemeProvider>
            </I18nextProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
