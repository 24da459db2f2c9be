// The part of a browser's start-up that needs no React tree and no store. Whatever it imports joins the first bundle.
import pTimeout from 'p-timeout';
import { Appearance } from 'react-native';
import { INITIAL_ZOOM } from '../components/map/camera/framing';
import { buildRiderCollection } from '../components/map/marks/features';
import { createMarkSources } from '../components/map/marks/markSources';
import { createWebMap, setMapStyle } from '../components/map/view/createWebMap';
import { preloadMapResources } from '../components/map/view/useMapResources';
import { createMapStyle } from '../config/mapStyle/createMapStyle';
import { getTheme } from '../config/theme';
import { getDeviceLanguage } from '../locales/languages';
import { preloaded } from './preloaded';

/** On a slow connection, the app starts without the map's files. */
const PRELOAD_TIMEOUT_MS = 500;

let homePreload = Promise.resolve();

/** Never prompts: the app asks for the permission once it is on screen. */
async function preloadCoordinates() {
  const permission = await navigator.permissions.query({ name: 'geolocation' });
  if (permission.state !== 'granted') return;
  navigator.geolocation.getCurrentPosition(({ coords }) => {
    preloaded.coordinates = coords;
  });
}

/** Resolves at the worker's first tile, which is one of marks. The worker has the base map's requests by then. */
async function preloadMap({ region, operator }) {
  const resources = await preloadMapResources(region);
  const { coordinates } = preloaded;
  const riderPoint = coordinates && { lat: coordinates.latitude, lon: coordinates.longitude };
  const view = { centre: riderPoint ?? operator.capital, zoom: INITIAL_ZOOM };
  const theme = getTheme(Appearance.getColorScheme());
  const sources = createMarkSources();
  sources.rider.set(buildRiderCollection(riderPoint));

  const map = createWebMap({ parent: document.body, view, images: resources.images });
  setMapStyle(map, createMapStyle({ theme, language: getDeviceLanguage(), region, ...resources }), sources);
  preloaded.map = map;
  await new Promise((resolve) => map.on('sourcedata', ({ tile }) => tile && resolve()));
}

/** Starts the position and the map if the page opens on the home screen. The app repeats a step that fails here. */
export function preloadHome({ region, operator }) {
  if (location.pathname !== '/') return;
  homePreload = Promise.allSettled([preloadCoordinates(), preloadMap({ region, operator })]);
}

export function waitForHomePreload() {
  return pTimeout(homePreload, { milliseconds: PRELOAD_TIMEOUT_MS, message: false });
}
