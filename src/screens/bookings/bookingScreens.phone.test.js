import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { changeUser } from '../../store/sessionSlice';
import {
  AUTH,
  CATALOGUE,
  createQuote,
  createRefusal,
  mockAccountServer,
  NOW_MS,
  USER,
  WALLET,
} from '../../testing/bookingFixtures';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { routes as cardRoutes } from '../cards/routes';
import { routes as bookingRoutes } from './routes';

const Stack = createNativeStackNavigator();
const STOP_PARAMS = { pickupStopId: 'A', dropoffStopId: 'B' };
const NO_PAYMENTS_MESSAGE = 'Paying by bank card isn’t available in Waslet yet';

let handlers;

/** Each step lets one request finish and the render that starts the next one run. */
async function flushRequests() {
  for (let step = 0; step < 3; step++) await act(() => jest.advanceTimersByTimeAsync(350));
}

async function pressButton(name) {
  fireEvent.press(screen.getByText(name));
  await flushRequests();
}

async function renderScreen(initialName, params, { paymentService = { addMethod: async () => null } } = {}) {
  const { store } = renderWithProviders(
    <NavigationContainer initialState={{ routes: [{ name: initialName, params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {[...bookingRoutes, ...cardRoutes].map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { services: { auth: AUTH, paymentService } },
  );
  await act(async () => store.dispatch(changeUser(USER)));
  await flushRequests();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  handlers = {
    'GET /v1/catalogue': () => CATALOGUE,
    'GET /v1/wallet': () => ({ wallet: WALLET }),
    'GET /v1/bookings/quote': () => createRefusal(404, 'booking_not_found'),
    'POST /v1/quotes/on-demand': () => ({ quotes: [createQuote()] }),
    'POST /v1/quotes/shuttle': jest.fn((request) => ({ quotes: [createQuote({ ...request, priceCents: 700 })] })),
    'POST /v1/bookings': jest.fn(() => ({ booking: createQuote({ status: 'confirmed' }) })),
  };
  mockAccountServer(handlers);
});

describe('a service that is not configured', () => {
  test('the shuttle has no form without a payment service on the device', async () => {
    await renderScreen('Shuttle', {}, { paymentService: null });
    expect(screen.getByText(NO_PAYMENTS_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveTextContent('Plan a journey');
  });

  test('My Cards disables adding and linking, and says why', async () => {
    handlers['GET /v1/catalogue'] = () => ({
      ...CATALOGUE,
      isPaymentConfigured: false,
      isCardServiceConfigured: false,
    });
    await renderScreen('Cards');
    expect(screen.getByText(NO_PAYMENTS_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Add payment method')).toBeDisabled();
    expect(screen.getByText('Link travel card')).toBeDisabled();
  });

  test('On-Demand offers only travel cards without a payment service', async () => {
    await renderScreen('OnDemand', STOP_PARAMS, { paymentService: null });
    expect(screen.getByText('Link a card to pay')).toBeEnabled();
    expect(screen.queryByText(/4242/)).toBeNull();
  });

  test('On-Demand has no form without operator data', async () => {
    handlers['GET /v1/catalogue'] = () => ({ ...CATALOGUE, onDemand: null });
    await renderScreen('OnDemand');
    expect(screen.getByText('The operator hasn’t opened this service for booking yet')).toBeOnTheScreen();
  });
});

describe('On-Demand', () => {
  test('a renewed quote shows its new price', async () => {
    await renderScreen('OnDemand', STOP_PARAMS);
    handlers['POST /v1/quotes/on-demand'] = () => ({ quotes: [createQuote({ id: 'renewed', priceCents: 350 })] });
    jest.setSystemTime(NOW_MS + 20 * 60_000);
    await flushRequests();
    await pressButton('Renew price');
    expect(screen.getByText('The price has changed from €3.00 to €3.50')).toBeOnTheScreen();
  });

  test('a pickup inside the cancellation deadline is flagged before payment', async () => {
    handlers['POST /v1/quotes/on-demand'] = ({ travelAt }) => ({ quotes: [createQuote({ travelAt })] });
    await renderScreen('OnDemand', STOP_PARAMS);
    expect(screen.getByText('Once paid, this booking can’t be cancelled')).toBeOnTheScreen();
  });

  test('a refused retry of an unknown outcome returns to the filled form', async () => {
    handlers['POST /v1/bookings']
      .mockReturnValueOnce(createRefusal(500, 'internal'))
      .mockReturnValueOnce(createRefusal(410, 'quote_expired'));
    await renderScreen('OnDemand', STOP_PARAMS);
    await pressButton('Pay and book');
    await pressButton('Finish this payment');
    expect(screen.getByText('That booking didn’t go through, and nothing was charged')).toBeOnTheScreen();
    expect(screen.getByText('Pay and book')).toBeEnabled();
  });
});

describe('Shuttle', () => {
  test('two taps before a render request one quote', async () => {
    await renderScreen('Shuttle', { hotelId: 'hotel' });
    const payButton = screen.getByText('Pay and book');
    await act(async () => {
      fireEvent.press(payButton);
      fireEvent.press(payButton);
    });
    await flushRequests();
    expect(handlers['POST /v1/quotes/shuttle']).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('QR code of this ticket')).toBeOnTheScreen();
  });

  test('a quote above the displayed fare is paid only after a second tap', async () => {
    handlers['POST /v1/quotes/shuttle'] = (request) => ({ quotes: [createQuote({ ...request, priceCents: 900 })] });
    await renderScreen('Shuttle', { hotelId: 'hotel' });
    await pressButton('Pay and book');
    expect(screen.getByText('The price has changed from €7.00 to €9.00')).toBeOnTheScreen();
    expect(handlers['POST /v1/bookings']).not.toHaveBeenCalled();
    await pressButton('Pay and book');
    expect(handlers['POST /v1/bookings']).toHaveBeenCalledTimes(1);
  });

  test('a pickup that comes within 12 hours offers the public bus', async () => {
    await renderScreen('Shuttle', { hotelId: 'hotel', travelAt: '2026-03-10T20:05:10Z' });
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(screen.getByText('Plan it by public bus')).toBeOnTheScreen();
    expect(screen.queryByText('Pay and book')).toBeNull();
  });
});
