import { buildAlertCollection, buildLineCollection, buildStopCollection } from './features';

const POINT = { lat: 35.9, lon: 14.5 };

const listProperties = (collection) => collection.features.map(({ properties }) => properties);

test('a stop that is both listed and selected is drawn once, as selected', () => {
  const stop = { id: '__proto__', name: 'Bombi', ...POINT };
  const collection = buildStopCollection({ stops: [stop], labelledStopId: stop.id, selectedStop: stop });
  expect(listProperties(collection)).toMatchObject([{ id: '__proto__', kind: 'selected' }]);
});

test.each([
  [true, 'bay'],
  [false, 'plain'],
])("with groupsBays %s, a station's bay has the kind %s", (groupsBays, expectedKind) => {
  const stops = [{ id: 'A1', name: 'Valletta A1', stationId: 'valletta', ...POINT }];
  expect(listProperties(buildStopCollection({ stops, groupsBays }))).toMatchObject([{ kind: expectedKind }]);
});

test('a line of one point is left out', () => {
  const collection = buildLineCollection([
    { kind: 'walk', points: [POINT] },
    { kind: 'ride', polyline: '_p~iF~ps|U_ulLnnqC' },
  ]);
  expect(listProperties(collection)).toMatchObject([{ kind: 'ride' }]);
});

test('the most severe alert is drawn last', () => {
  const collection = buildAlertCollection([
    { id: 'closure', severity: 'severe', positions: [POINT] },
    { id: 'works', severity: 'info', positions: [POINT, POINT] },
  ]);
  expect(listProperties(collection).map(({ id }) => id)).toEqual(['works', 'works', 'closure']);
});
