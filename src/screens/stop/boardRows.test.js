import { createDeparture, createRoute, NOW_MS } from '../../testing/departureFixtures';
import { buildInterimAnswer, listRowsByRoute, listRowsByTime } from './boardRows';

describe('listRowsByTime', () => {
  const arrivalMs = NOW_MS + 300_000;

  test('marks the departures before the rider arrives as unreachable', () => {
    const departures = [299, 300, 301].map((inSeconds) => createDeparture({ inSeconds }));
    expect(listRowsByTime(departures, arrivalMs).map((row) => row.isUnreachable)).toEqual([true, false, false]);
  });

  test('a delay makes a departure reachable', () => {
    const [row] = listRowsByTime([createDeparture({ inSeconds: 200, delaySeconds: 200 })], arrivalMs);
    expect(row.isUnreachable).toBe(false);
  });

  test('marks nothing without a walk', () => {
    expect(listRowsByTime([createDeparture({ inSeconds: -10 })], null)[0].isUnreachable).toBe(false);
  });

  test('the two calls of a loop have different keys', () => {
    const calls = [1, 12].map((stopSequence) => createDeparture({ tripId: 'loop', stopSequence }));
    const [first, second] = listRowsByTime(calls, null);
    expect(first.key).not.toBe(second.key);
  });
});

describe('listRowsByRoute', () => {
  const routes = [createRoute('13'), createRoute('14')];

  test('follows the order of the routes, not of the times', () => {
    const departures = [createDeparture({ routeId: '14', inSeconds: 60 }), createDeparture({ routeId: '13' })];
    expect(listRowsByRoute(departures, routes, 3).map((row) => row.departure.routeId)).toEqual(['13', '14']);
  });

  test('gives each destination of a route its own row', () => {
    const departures = ['Valletta', 'Sliema', 'Valletta'].map((headsign) => createDeparture({ headsign }));
    expect(listRowsByRoute(departures, routes, 3).map((row) => row.departure.headsign)).toEqual(['Sliema', 'Valletta']);
  });

  test('limits the departures of a row', () => {
    const departures = [60, 120, 180, 240].map((inSeconds) => createDeparture({ inSeconds }));
    expect(listRowsByRoute(departures, routes, 3)[0].following).toEqual(departures.slice(1, 3));
  });
});

describe('buildInterimAnswer', () => {
  test('prefers a live row to its saved copy', () => {
    const live = createDeparture({ inSeconds: 60, delaySeconds: 30 });
    const saved = [createDeparture({ inSeconds: 60 }), createDeparture({ inSeconds: 600 })];
    const { departures } = buildInterimAnswer({ departures: [live] }, saved, { routeId: null, limit: 10 });
    expect(departures).toEqual([live, saved[1]]);
  });

  test('applies the route filter to the previous rows', () => {
    const previous = { departures: [createDeparture({ routeId: '13' }), createDeparture({ routeId: '14' })] };
    expect(buildInterimAnswer(previous, [], { routeId: '14', limit: 10 }).departures).toEqual([previous.departures[1]]);
  });
});
