import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { BackHandler, Image, NativeModules, Text } from 'react-native';
import { createVehicle, getOffsetPoint, ORIGIN, START_MS } from '../components/map/testing/vehicleFixtures';
import { useMapCamera } from '../components/map/useMapCamera';
import { useMapScene } from '../components/map/useMapScene';
import { renderWithProviders } from '../testing/renderWithProviders';
import { createMapStackNavigator } from './createMapStackNavigator';

jest.mock('../components/map/view/loadMapResources', () => ({
  loadMapResources: async () => ({ tilesUrl: null, glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf' }),
}));

const HOME_STOPS = [{ id: 'home', name: 'Bombi', ...ORIGIN }];
const DETAIL_STOP = { id: 'detail', name: 'Ferries', ...getOffsetPoint(2000, 0) };

const Stack = createMapStackNavigator();
const navigation = createNavigationContainerRef();
const { setStop } = NativeModules.MLRNCameraModule;
const handlePressStop = jest.fn();
const handleUserMove = jest.fn();
const recordDetailRender = jest.fn();

function HomeScreen() {
  useMapScene({ stops: HOME_STOPS, onPressStop: handlePressStop });
  return <Text>Home</Text>;
}

function DetailScreen({ route }) {
  const camera = useMapCamera();
  useMapScene({ selectedStop: DETAIL_STOP, onUserMove: handleUserMove, ...route.params });
  useEffect(() => camera.centreOn(DETAIL_STOP, { zoom: 16 }), [camera]);
  recordDetailRender();
  return <Text>Detail</Text>;
}

const listNativeViews = (type) => screen.UNSAFE_root.findAllByType(type);
const getLastCameraStop = () => setStop.mock.lastCall[1];
const openDetail = (params) => act(() => navigation.navigate('Detail', params));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

function emitLayout() {
  const layoutEvent = { nativeEvent: { layout: { width: 390, height: 780 } } };
  act(() => listNativeViews('View').forEach(({ props }) => props.onLayout?.(layoutEvent)));
}

function emitMapEvent(name, nativeEvent) {
  act(() => listNativeViews('MLRNMapView')[0].props[name]({ nativeEvent }));
}

function listDrawnStopIds() {
  const source = listNativeViews('MLRNGeoJSONSource').find(({ props }) => props.id === 'stop');
  return JSON.parse(source.props.data).features.map(({ properties }) => properties.id);
}

function startFollowingVehicle() {
  openDetail();
  openDetail({ vehicles: [createVehicle(0, -10)], followedVehicleId: 'bus' });
  openDetail({ vehicles: [createVehicle(80, 0)], followedVehicleId: 'bus' });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  jest.clearAllMocks();
  jest.spyOn(BackHandler, 'addEventListener');
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'mark.png', scale: 1 });
  // The test renderer has no native views, and so no handles for them.
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

  renderWithProviders(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  // The first layout mounts MapLibre's Map, and the second its native view.
  emitLayout();
  emitLayout();
  emitMapEvent('onDidFinishLoadingStyle');
});

afterEach(() => jest.useRealTimers());

test('draws the scene of the topmost screen only', () => {
  expect(listDrawnStopIds()).toEqual(['home']);
  openDetail();
  expect(listDrawnStopIds()).toEqual(['detail']);
});

test('keeps an earlier screen mounted but hidden from screen readers', () => {
  openDetail();
  expect(screen.queryByText('Home')).toBeNull();
  expect(screen.getByText('Home', { includeHiddenElements: true })).not.toBeVisible();
});

test('pops the topmost screen on the hardware back button', () => {
  openDetail();
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  act(() => handleBackPress());
  expect(listDrawnStopIds()).toEqual(['home']);
});

test('inserts every mark layer before an anchor that the style holds', () => {
  const styleLayerIds = JSON.parse(listNativeViews('MLRNMapView')[0].props.mapStyle).layers.map(({ id }) => id);
  const anchorIds = listNativeViews('MLRNLayer').map(({ props }) => props.beforeId);
  expect(anchorIds).toContain('vehicle-disc-anchor');
  expect(styleLayerIds).toEqual(expect.arrayContaining(anchorIds));
});

test('reports a press beside a stop as a press on that stop', () => {
  const { lat, lon } = getOffsetPoint(20, 0);
  emitMapEvent('onPress', { lngLat: [lon, lat] });
  expect(handlePressStop).toHaveBeenCalledWith('home');
});

test("sends a screen's camera request to the native camera", () => {
  openDetail();
  const center = [expect.closeTo(DETAIL_STOP.lon, 6), expect.closeTo(DETAIL_STOP.lat, 6)];
  expect(getLastCameraStop()).toMatchObject({ center, zoom: 16 });
});

test('restores the view that the rider chose when a screen returns to the top', () => {
  emitMapEvent('onRegionWillChange', { userInteraction: true });
  emitMapEvent('onRegionDidChange', { center: [14.25, 36.04], zoom: 12 });
  openDetail();
  act(() => navigation.goBack());
  expect(getLastCameraStop()).toMatchObject({ center: [14.25, 36.04], zoom: 12 });
});

test('keeps the camera on a followed vehicle while it glides', () => {
  startFollowingVehicle();
  advanceTime(5000);
  expect(getLastCameraStop().center[0]).toBeCloseTo(getOffsetPoint(40, 0).lon, 4);
});

test('stops following when the rider moves the map', () => {
  startFollowingVehicle();
  emitMapEvent('onRegionWillChange', { userInteraction: true });
  setStop.mockClear();
  advanceTime(5000);
  expect(setStop).not.toHaveBeenCalled();
  expect(handleUserMove).toHaveBeenCalledTimes(1);
});

test('does not re-render a screen while its vehicles glide', () => {
  startFollowingVehicle();
  recordDetailRender.mockClear();
  advanceTime(5000);
  expect(recordDetailRender).not.toHaveBeenCalled();
});
