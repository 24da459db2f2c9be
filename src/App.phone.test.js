// Starts the whole app under the iOS and Android presets, on a phone that holds version 1 data. Only the public
// endpoints are reachable, so the signed-in screens show what the phone stored.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getJourneysPath, getStopsPath, NETWORK_PATH } from '@waslet/core/api/paths.js';
import { deleteApp, setLogLevel } from 'firebase/app';
import { Dimensions, Linking } from 'react-native';
import { createApp } from '../App';
import { operator } from './config/operator';
import { overlayRoutes, pageRoutes, tabRoutes } from './navigation/routes';
import { createFirebaseClients } from './services/firebase';
import { STORED_SLICES } from './testing/storedDataVersion1';
import { answerTestRequest, fetchFromTestNetwork, START_MS } from './testing/testNetwork';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'waslet', version: '1.0.0' }, executionEnvironment: 'standalone' },
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('./components/map/view/loadMapResources', () => ({
  loadMapResources: async () => ({ tilesUrl: null, glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf' }),
}));

const getBody = (path) => answerTestRequest(path, START_MS).body;
const [journey] = getBody(getJourneysPath({ from: 'stop:B', to: 'stop:D' })).options;
const JOURNEY_QUERY = 'from=stop:B&fromName=Stop B&to=stop:D&toName=Stop D';

const CATALOGUE = {
  isPaymentConfigured: true,
  isCardServiceConfigured: true,
  onDemand: {
    seatPriceCents: 300,
    seatsPerBus: 16,
    slotMinutes: 15,
    opensAt: '00:00',
    closesAt: '00:00',
    stops: getBody(getStopsPath(['B', 'C'])).stops,
    timeZone: getBody(NETWORK_PATH).timeZone,
  },
  shuttle: {
    terminals: [{ id: 'airport', name: 'Airport', lat: 35.85, lon: 14.49 }],
    hotels: [{ id: 'hotel', name: 'Hotel', locality: null, lat: 35.9, lon: 14.5, zone: 'A' }],
    fares: [{ terminal: 'airport', zone: 'A', baseCents: 700 }],
  },
};

/** Each screen's link, and text that shows once its content has rendered. */
const SCREENS = {
  MapHome: ['', /Where to/],
  Search: ['search', /Stop A/],
  Place: ['place?lat=35.9&lon=14.372&name=Harbour', /Stop B/],
  StopDetail: ['stops/B', /2 min late/],
  Timetable: ['stops/B/timetable', /Stop B/],
  RouteDetail: ['routes/r1', /Stop C/],
  Planner: [`plan?${JOURNEY_QUERY}`, /09:12/],
  Itinerary: [`itinerary?id=${encodeURIComponent(journey.id)}&${JOURNEY_QUERY}`, /09:12/],
  Go: ['go', /journey/i],
  Alerts: ['alerts', /Roadworks/],
  AlertDetail: ['alerts/Roadworks', /Stop H/],
  Favourites: ['favourites', /Stored Place/],
  Book: ['book', /Stop A/],
  OnDemand: ['book/on-demand?pickupStopId=C', /Stop C/],
  Shuttle: ['book/shuttle', /Passengers/],
  BookingDetail: ['bookings/booking', /Confirmed/],
  Cards: ['cards', /4242/],
  CardDetail: ['cards/card', /€12.50/],
  LinkCard: ['link-card', /Card number/],
  Account: ['account', /Stored Rider/],
  NotificationSettings: ['account/notifications', /1 favourite notifies you/],
  Language: ['account/language', /Malti/],
  About: ['about', /Waslet 1.0.0/],
  DeleteAccount: ['account/delete', /can’t be undone/],
  SignIn: ['sign-in', /Welcome to Waslet/],
  SignUp: ['sign-up', /Make Waslet yours/],
  ResetPassword: ['reset-password', /Send reset link/],
};
const GUEST_SCREENS = ['SignIn', 'SignUp'];

function fetchPublicEndpoint(request) {
  if (request.url?.endsWith('/v1/catalogue')) return Promise.resolve(new Response(JSON.stringify(CATALOGUE)));
  if (request.url?.includes('/transit/')) return fetchFromTestNetwork(request);
  return Promise.reject(new TypeError('Network request failed'));
}

async function storeSignedInData() {
  for (const [name, state] of Object.entries(STORED_SLICES)) {
    const fields = Object.entries({ ...state, _persist: { version: 1 } }).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    await AsyncStorage.setItem(`waslet:${name}`, JSON.stringify(Object.fromEntries(fields)));
  }
  const stsTokenManager = { refreshToken: 'refresh', accessToken: 'access', expirationTime: START_MS + 3_600_000 };
  const authUser = { ...STORED_SLICES.session.user, emailVerified: false, isAnonymous: false, stsTokenManager };
  await AsyncStorage.setItem('firebase:authUser:key:[DEFAULT]', JSON.stringify(authUser));
}

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(300));

/** Jest computes no layout, and a sheet renders only after the map has been measured. */
function reportLayouts() {
  const nativeEvent = { layout: { x: 0, y: 0, ...Dimensions.get('window') } };
  const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  return act(async () => views.forEach((view) => view.props.onLayout({ nativeEvent, persist() {} })));
}

let firebaseClients;

async function launchApp(link, serviceOverrides) {
  Linking.getInitialURL.mockResolvedValue(`waslet://${link}`);
  firebaseClients = createFirebaseClients({ apiKey: 'key', projectId: 'project' });
  const App = createApp({
    ...firebaseClients,
    functionsUrl: 'http://127.0.0.1:1',
    operator,
    customerCare: { email: 'care@operator.example', socialUrl: 'https://social.example' },
    region: { name: 'Malta', bounds: [14, 35.7, 14.7, 36.1], tiles: null, glyphs: {} },
    pushService: null,
    paymentService: { addMethod: jest.fn() },
    ...serviceOverrides,
  });
  render(<App />);
  await advanceTimers();
  await advanceTimers();
  await reportLayouts();
  await advanceTimers();
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchPublicEndpoint);
  jest.spyOn(console, 'info').mockImplementation(() => {});
  setLogLevel('silent');
});

afterEach(async () => {
  if (firebaseClients) await deleteApp(firebaseClients.auth.app);
  await AsyncStorage.clear();
});

test('SCREENS lists every route', () => {
  const routeNames = [...overlayRoutes, ...tabRoutes, ...pageRoutes].map(({ name }) => name);
  expect(Object.keys(SCREENS).sort()).toEqual(routeNames.sort());
});

test.each(Object.entries(SCREENS))('%s opens from its link', async (name, [link, expectedText]) => {
  if (!GUEST_SCREENS.includes(name)) await storeSignedInData();
  await launchApp(link);
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('a render error in one tab leaves the other tabs working', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp('account', { customerCare: null });
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Favourites'));
  expect(await screen.findByText(/Tap the heart on the map/)).toBeOnTheScreen();
});
