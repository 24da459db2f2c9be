import { AUTH, createQuote, createRefusal, mockAccountServer, USER, WALLET } from '../testing/bookingFixtures';
import { bookingsApi, payForQuote } from './bookingsApi';
import { saveBooking, selectBookingLists, selectBookings } from './bookingsSlice';
import { createStore } from './createStore';
import { changeUser } from './sessionSlice';
import { walletApi } from './walletApi';
import { saveWallet, selectWallet } from './walletSlice';

const createBooking = (fields) => createQuote({ status: 'confirmed', ...fields });

let store;

const getBookings = () => selectBookings(store.getState());
const storeBooking = (fields) => store.dispatch(saveBooking({ uid: USER.uid, booking: createBooking(fields) }));

/** Dispatches `action`, calls `onInFlight` before its response arrives, and waits for the response to be handled. */
async function runRequest(action, onInFlight) {
  store.dispatch(action);
  onInFlight?.();
  await jest.advanceTimersByTimeAsync(100);
}

const refreshUpcoming = (onInFlight) =>
  runRequest(bookingsApi.endpoints.getBookingList.initiate('upcoming'), onInFlight);
const mockUpcoming = (bookings) => mockAccountServer({ 'GET /v1/bookings': () => ({ bookings, nextCursor: null }) });

beforeEach(() => {
  jest.useFakeTimers();
  store = createStore({ auth: AUTH, functionsUrl: 'http://127.0.0.1:1' });
  store.dispatch(changeUser(USER));
});

describe('payForQuote', () => {
  test.each([
    ['a lost response', undefined],
    ['status 500', () => createRefusal(500, 'internal')],
    ['status 401', () => createRefusal(401, 'unauthenticated')],
  ])('keeps the quote id and the source after %s', async (_name, handleRequest) => {
    mockAccountServer({ 'POST /v1/bookings': handleRequest });
    await runRequest(payForQuote(createQuote(), 'visa'));
    expect(getBookings()).toMatchObject([{ id: 'quote', status: 'unknown', paymentRef: 'visa' }]);
  });

  test('keeps nothing after the quote is refused', async () => {
    mockAccountServer({ 'POST /v1/bookings': () => createRefusal(409, 'sold_out') });
    await runRequest(payForQuote(createQuote(), 'visa'));
    expect(getBookings()).toEqual([]);
  });
});

describe('a list response', () => {
  test('removes a booking that has left the list', async () => {
    storeBooking();
    mockUpcoming([]);
    await refreshUpcoming();
    expect(getBookings()).toEqual([]);
  });

  test('keeps a saved ticket until the last page has arrived', async () => {
    storeBooking();
    mockAccountServer({
      'GET /v1/bookings': () => ({ bookings: [createBooking({ id: 'sooner' })], nextCursor: 'next' }),
    });
    await refreshUpcoming();
    expect(getBookings()).toMatchObject([{ id: 'quote' }, { id: 'sooner' }]);
  });

  test('keeps a booking that was confirmed while it was in flight', async () => {
    mockUpcoming([createBooking({ id: 'older' })]);
    await refreshUpcoming(storeBooking);
    expect(getBookings()).toMatchObject([{ id: 'quote' }, { id: 'older' }]);
  });

  test('does not undo a cancellation that finished while it was in flight', async () => {
    mockUpcoming([createBooking()]);
    await refreshUpcoming(() => storeBooking({ status: 'cancelled' }));
    expect(selectBookingLists(store.getState())).toMatchObject({ upcoming: [], past: [{ status: 'cancelled' }] });
  });

  test('keeps a booking whose outcome is unknown', async () => {
    storeBooking({ status: 'unknown' });
    mockUpcoming([]);
    await refreshUpcoming();
    expect(getBookings()).toMatchObject([{ status: 'unknown' }]);
  });

  test('settles a booking whose outcome was unknown', async () => {
    storeBooking({ status: 'unknown' });
    mockUpcoming([createBooking()]);
    await refreshUpcoming();
    expect(getBookings()).toMatchObject([{ status: 'confirmed' }]);
  });

  test('is ignored after the user has changed', async () => {
    mockUpcoming([createBooking()]);
    await refreshUpcoming(() => store.dispatch(changeUser({ uid: 'other' })));
    expect(store.getState().bookings.bookings).toEqual([]);
  });
});

test('a wallet read does not undo a write that finished while it was in flight', async () => {
  const writtenWallet = { ...WALLET, paymentMethods: [] };
  mockAccountServer({ 'GET /v1/wallet': () => ({ wallet: WALLET }) });
  await runRequest(walletApi.endpoints.getWallet.initiate(), () =>
    store.dispatch(saveWallet({ uid: USER.uid, wallet: writtenWallet })),
  );
  expect(selectWallet(store.getState())).toEqual(writtenWallet);
});

test('signing out clears the saved bookings and wallet', () => {
  storeBooking();
  store.dispatch(saveWallet({ uid: USER.uid, wallet: WALLET }));
  store.dispatch(changeUser(null));
  expect(store.getState()).toMatchObject({
    bookings: { uid: null, bookings: [] },
    wallet: { uid: null, wallet: null },
  });
});
