import { act } from '@testing-library/react-native';
import { selectBookings } from '../../store/bookingsSlice';
import { changeUser } from '../../store/sessionSlice';
import { AUTH, createQuote, createRefusal, USER } from '../../testing/bookingFixtures';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { useTicketSync } from './useBookingList';

function TicketSync() {
  useTicketSync();
  return null;
}

function createPage(id, nextCursor) {
  return new Response(JSON.stringify({ bookings: [createQuote({ id, status: 'confirmed' })], nextCursor }));
}

/** Signs in against a server that answers with `getPage(cursor)`. Resolves to the ids of the saved bookings. */
async function syncTickets(getPage) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async ({ url }) => getPage(url.match(/cursor=(\w+)/)?.[1]));
  const { store } = renderWithProviders(<TicketSync />, { services: { auth: AUTH } });
  await act(async () => store.dispatch(changeUser(USER)));
  for (let step = 0; step < 8; step++) await act(() => jest.advanceTimersByTimeAsync(100));
  return selectBookings(store.getState()).map(({ id }) => id);
}

beforeEach(() => jest.useFakeTimers());

test('saves every page of upcoming tickets', async () => {
  const nextCursors = { first: 'second', second: 'third', third: null };
  const savedIds = await syncTickets((cursor = 'first') => createPage(cursor, nextCursors[cursor]));
  expect(savedIds).toEqual(['first', 'second', 'third']);
});

test('does not repeat a failed page request', async () => {
  const refuseRequest = jest.fn(() => createRefusal(500, 'internal'));
  await syncTickets((cursor) => (cursor ? refuseRequest() : createPage('first', 'second')));
  expect(refuseRequest).toHaveBeenCalledTimes(1);
});
