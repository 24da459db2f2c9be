import { createPlannerLink, listLinkedStopIds, parsePlannerLink, RIDER_LOCATION } from './plannerLink';

const STOP = { id: 'a/b', name: 'Rotunda', lat: 35.91, lon: 14.42 };

test('an empty link starts at the location of the rider, now', () => {
  expect(parsePlannerLink({}, [])).toEqual({ from: RIDER_LOCATION, to: null, timeMode: 'now', timeMs: null });
});

test('a search round-trips through its link', () => {
  const search = {
    from: { name: 'Home', lat: 35.9, lon: 14.5 },
    to: { stopId: STOP.id, name: STOP.name, lat: STOP.lat, lon: STOP.lon },
    timeMode: 'arriveBy',
    timeMs: Date.parse('2027-01-08T17:00:00Z'),
  };
  expect(parsePlannerLink(createPlannerLink(search), [STOP])).toEqual(search);
});

test('a link omits the coordinates of the rider', () => {
  const search = { from: { ...RIDER_LOCATION, lat: 35.9, lon: 14.5 }, to: { lat: 36, lon: 14 }, timeMode: 'now' };
  expect(createPlannerLink(search)).toEqual({ from: 'here', to: '36,14' });
});

test('only stop ends need a lookup', () => {
  expect(listLinkedStopIds({ from: '35.9,14.5', to: 'stop:a/b' })).toEqual(['a/b']);
});

test.each(['stop:removed', 'stop:', '91,14', 'text'])('the unusable end "%s" is left empty', (to) => {
  expect(parsePlannerLink({ to }, [STOP]).to).toBeNull();
});

test('a malformed time means now', () => {
  expect(parsePlannerLink({ departAt: 'soon' }, []).timeMode).toBe('now');
});
