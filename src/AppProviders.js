import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastProvider } from './components/ui/Toast';
import { RiderLocationProvider } from './hooks/useRiderLocation';
import { ServicesContext } from './hooks/useServices';
import { TextFormatProvider } from './hooks/useTextFormat';
import { ThemeProvider } from './hooks/useTheme';

export function AppProviders({ services, store, i18n, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <TextFormatProvider>
                <ThemeProvider>
                  <RiderLocationProvider>
                    <ToastProvider>{children}</ToastProvider>
                  </RiderLocationProvider>
                </ThemeProvider>
              </TextFormatProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
