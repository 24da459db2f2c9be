import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { setIsOffline } from '../../store/networkSlice';
import { changeUser } from '../../store/sessionSlice';
import { AUTH, mockAccountServer, USER } from '../../testing/bookingFixtures';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { PushHost } from './PushHost';

jest.mock('../../navigation/useOpenScreen', () => ({ useOpenScreen: () => jest.fn() }));
jest.mock('../../services/notifications', () => ({
  createNotificationChannel: async () => {},
  readNotificationPermission: async () => 'granted',
}));

let store;
let pushService;

async function dispatchAndSettle(action) {
  await act(async () => store.dispatch(action));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  mockAccountServer({ 'PUT /v1/push-token': () => ({}) });
  const subscribe = () => () => {};
  pushService = { register: async () => 'token', unregister: jest.fn(), onMessage: subscribe, onOpen: subscribe };
  ({ store } = renderWithProviders(<PushHost />, { services: { auth: AUTH, pushService } }));
  await dispatchAndSettle(changeUser(USER));
});

test('the token is unregistered when the session ends', async () => {
  expect(pushService.unregister).not.toHaveBeenCalled();
  await dispatchAndSettle(changeUser(null));
  expect(pushService.unregister).toHaveBeenCalledTimes(1);
});

test('the token of a session that ended offline is unregistered on reconnection', async () => {
  await dispatchAndSettle(setIsOffline(true));
  await dispatchAndSettle(changeUser(null));
  expect(pushService.unregister).not.toHaveBeenCalled();
  await dispatchAndSettle(setIsOffline(false));
  expect(pushService.unregister).toHaveBeenCalledTimes(1);
});

test('the token is kept for a retry when unregistering fails', async () => {
  jest.spyOn(console, 'info').mockImplementation(() => {});
  pushService.unregister.mockRejectedValue(new Error('The push vendor is unreachable.'));
  await dispatchAndSettle(changeUser(null));
  expect(store.getState().device.pushToken).toBe('token');
});
