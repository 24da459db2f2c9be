import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { AppProviders } from './src/AppProviders';
import { preloadMapResources } from './src/components/map/view/useMapResources';
import { fontAssets, preloadFonts } from './src/config/fonts';
import { useNetworkSync } from './src/hooks/useNetworkSync';
import { createI18n } from './src/locales/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PushHost } from './src/screens/account/PushHost';
import { JourneyHost } from './src/screens/planner/JourneyHost';
import { useAccountSync } from './src/screens/account/useAccountSync';
import { SettlementToast } from './src/screens/bookings/SettlementToast';
import { useTicketSync } from './src/screens/bookings/useBookingList';
import { createSavedNetwork } from './src/services/savedNetwork';
import { createStore } from './src/store/createStore';

SplashScreen.preventAutoHideAsync();

function BackgroundTasks() {
  useNetworkSync();
  useAccountSync();
  useTicketSync();
  return null;
}

/**
 * Returns the root component.
 *
 * @param {object} entryServices
 * @param {object} entryServices.operator The network's name and capital.
 * @param {object} entryServices.region The manifest of a built region.
 * @param {string} entryServices.functionsUrl The base URL of the Cloud Functions.
 * @param {object} entryServices.auth Firebase Auth, from `createFirebaseClients`.
 * @param {object} entryServices.firestore Firestore, from `createFirebaseClients`.
 * @param {{ email: string, socialUrl: string }} entryServices.customerCare
 * @param {import('./src/services/pushService').PushService | null} entryServices.pushService
 * @param {import('./src/services/paymentService').PaymentService | null} entryServices.paymentService
 * @param {Function[]} [entryServices.overlays] Components that the services draw above the app.
 */
export function createApp(entryServices) {
  // These files load while the rest of the app is evaluated.
  preloadFonts();
  preloadMapResources(entryServices.region);

  const services = { ...entryServices, savedNetwork: createSavedNetwork(entryServices) };
  const store = createStore(services);
  const persistor = persistStore(store);
  const i18n = createI18n();

  return function App() {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    return (
      <AppProviders services={services} store={store} i18n={i18n}>
        <StatusBar style="auto" />
        <PersistGate persistor={persistor}>
          <BackgroundTasks />
          {(areFontsLoaded || fontError) && (
            <RootNavigator onReady={SplashScreen.hide}>
              <PushHost />
              <JourneyHost />
              <SettlementToast />
            </RootNavigator>
          )}
          {services.overlays?.map((Overlay, index) => (
            <Overlay key={index} />
          ))}
        </PersistGate>
      </AppProviders>
    );
  };
}
