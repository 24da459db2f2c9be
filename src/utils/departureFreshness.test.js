import { createDeparture, getTimeAfter, NOW_MS } from '../testing/departureFixtures';
import { getCurrentDepartures } from './departureFreshness';

function getDeparturesAfter(elapsedSeconds, departures) {
  return getCurrentDepartures(departures, { answeredAt: getTimeAfter(0), nowMs: NOW_MS + elapsedSeconds * 1000 });
}

test('a row stays for a minute after its time, and then leaves', () => {
  const departures = [createDeparture({ inSeconds: 0 })];
  expect(getDeparturesAfter(60, departures)).toHaveLength(1);
  expect(getDeparturesAfter(61, departures)).toHaveLength(0);
});

test('an answer stays live between polls', () => {
  expect(getDeparturesAfter(38, [createDeparture({ delaySeconds: 0 })])[0].live).toBe(true);
});

test('a stale answer loses its predictions and occupancy', () => {
  const [departure] = getDeparturesAfter(61, [createDeparture({ delaySeconds: 90, occupancy: 'full' })]);
  expect(departure).toMatchObject({ live: false, expectedAt: null, occupancy: null });
});

test('a stale answer keeps its cancellations', () => {
  expect(getDeparturesAfter(61, [createDeparture({ status: 'cancelled' })])[0].status).toBe('cancelled');
});

test('a stale answer is sorted by the timetable', () => {
  const punctual = createDeparture({ tripId: 'punctual', inSeconds: 300, delaySeconds: 0 });
  const overtaken = createDeparture({ tripId: 'overtaken', inSeconds: 200, delaySeconds: 400 });
  expect(getDeparturesAfter(61, [punctual, overtaken]).map(({ tripId }) => tripId)).toEqual(['overtaken', 'punctual']);
});
