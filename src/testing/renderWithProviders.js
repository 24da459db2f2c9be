import { render } from '@testing-library/react-native';
import { AppProviders } from '../AppProviders';
import { operator } from '../config/operator';
import { createI18n } from '../locales/i18n';
import { createStore } from '../store/createStore';
import { setNetworkInfo } from '../store/networkSlice';

export const MALTA_TIME_ZONE = {
  name: 'Europe/Malta',
  transitionsMs: [Date.parse('2026-03-29T01:00Z'), Date.parse('2026-10-25T01:00Z')],
  offsetsSeconds: [3600, 7200, 3600],
};

/** Renders `element` inside the app's providers. `network` is the saved network; `services` override the defaults. */
export function renderWithProviders(element, { language = 'en', network = null, services } = {}) {
  const allServices = {
    operator,
    region: { name: 'Malta', bounds: [14, 35.7, 14.7, 36.1], tiles: null, glyphs: {} },
    functionsUrl: 'http://127.0.0.1:1',
    savedNetwork: { getNetwork: () => network, subscribe: () => () => {} },
    ...services,
  };
  const store = createStore(allServices);
  store.dispatch(setNetworkInfo({ timeZone: MALTA_TIME_ZONE, bounds: allServices.region.bounds, premiumStopIds: [] }));
  const i18n = createI18n(language);

  function Wrapper({ children }) {
    return (
      <AppProviders services={allServices} store={store} i18n={i18n}>
        {children}
      </AppProviders>
    );
  }
  return { store, ...render(element, { wrapper: Wrapper }) };
}
