// The part of a browser's start-up that needs no React tree and no store. Whatever it imports joins the first bundle.
import pTimeout from 'p-timeout';
import { Appearance } from 'react-native';
import { INITIAL_ZOOM } from '../components/map/camera/framing';
import { buildRiderCollection, buildWaypointCollection } from '../components/map/marks/features';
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

/** A disc, an icon and a label at `point`, which make the hidden map compile their shaders. The app replaces them. */
function createWarmUpSources(point, label) {
  const sources = createMarkSources();
  sources.rider.set(buildRiderCollection(point));
  sources.waypoint.set(buildWaypointCollection([{ ...point, kind: 'pin', name: label }]));
  return sources;
}

/** Resolves once the worker has returned the warm-up icon, by which time it has started on the base map. */
async function preloadMap({ region, operator }) {
  const resources = await preloadMapResources(region);
  const { coordinates } = preloaded;
  const centre = coordinates ? { lat: coordinates.latitude, lon: coordinates.longitude } : operator.capital;
  const theme = getTheme(Appearance.getColorScheme());
  const mapStyle = createMapStyle({ theme, language: getDeviceLanguage(), region, ...resources });

  const map = createWebMap({ parent: document.body, view: { centre, zoom: INITIAL_ZOOM }, images: resources.images });
  setMapStyle(map, mapStyle, createWarmUpSources(centre, operator.name));
  preloaded.map = map;
  await new Promise((resolve) =>
    map.on('sourcedata', ({ tile, sourceId }) => tile && sourceId === 'waypoint' && resolve()),
  );
}

/** Starts the position and the map if the page opens on the home screen. The app repeats a step that fails here. */
export function preloadHome({ region, operator }) {
  // Without this, the empty page is white in the dark theme too.
  document.documentElement.style.colorScheme = 'light dark';
  if (location.pathname !== '/') return;
  homePreload = Promise.allSettled([preloadCoordinates(), preloadMap({ region, operator })]);
}

export function waitForHomePreload() {
  return pTimeout(homePreload, { milliseconds: PRELOAD_TIMEOUT_MS, message: false });
}
