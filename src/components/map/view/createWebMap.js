import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as WebMap } from 'maplibre-gl';
import { BASE_SOURCE_ID } from '../../../config/mapStyle/baseLayers';
import { MARK_SOURCE_IDS } from '../../../config/mapStyle/createMapStyle';
import { MAX_ZOOM, MIN_ZOOM } from '../camera/framing';

/** A hidden map still draws, which compiles its shaders. At this ratio those frames fill almost no pixels. */
const HIDDEN_PIXEL_RATIO = 0.05;

const MAP_OPTIONS = {
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  maxPitch: 0,
  dragRotate: false,
  attributionControl: false,
  trackResize: false,
  // A label fade repaints at the full frame rate for its duration after every frame of a gliding vehicle.
  fadeDuration: 0,
  // createMapStyle.test.js validates the style.
  validateStyle: false,
};

export function convertToCameraOptions({ centre, zoom }) {
  return { center: [centre.lon, centre.lat], zoom };
}

/** A browser submits the frames of visible canvases only. A flushed fence makes the GPU run a hidden frame now. */
function submitFrame({ target: map }) {
  const context = map.getCanvas().getContext('webgl2');
  if (!context) return;
  const fence = context.fenceSync(context.SYNC_GPU_COMMANDS_COMPLETE, 0);
  context.flush();
  context.deleteSync(fence);
}

/** A maplibre-gl map without a style, which fills the element `parent` and is hidden until `revealMap`. */
export function createWebMap({ parent, view, images }) {
  const container = document.createElement('div');
  Object.assign(container.style, { position: 'absolute', inset: 0 });
  parent.prepend(container);

  const map = new WebMap({
    ...MAP_OPTIONS,
    ...convertToCameraOptions(view),
    container,
    pixelRatio: HIDDEN_PIXEL_RATIO,
  });
  map.getCanvas().style.visibility = 'hidden';
  map.on('render', submitFrame);
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // An image that is added on demand makes MapLibre parse the tiles that use it again.
  map.once('style.load', () => Object.entries(images).forEach(([id, image]) => map.addImage(id, image)));
  return map;
}

/** Resolves once `map` has every tile of its view. */
function waitForTiles(map) {
  // The vehicle source is left out: it is always loading while buses glide.
  const sourceIds = [BASE_SOURCE_ID, ...MARK_SOURCE_IDS].filter((id) => id !== 'vehicle');
  return new Promise((resolve) => {
    function checkSources() {
      const addedIds = sourceIds.filter((id) => map.getSource(id));
      if (addedIds.length === 0 || !addedIds.every((id) => map.isSourceLoaded(id))) return;
      subscriptions.forEach(({ unsubscribe }) => unsubscribe());
      resolve();
    }
    const subscriptions = [map.on('render', checkSources), map.on('sourcedata', ({ tile }) => tile && checkSources())];
    map.triggerRepaint();
  });
}

/** Shows `map` once its view is complete, so that the page waits for no incomplete frame. Resolves after the paint. */
export async function revealMap(map) {
  await waitForTiles(map);
  map.off('render', submitFrame);
  map.setPixelRatio(null);
  await new Promise((resolve) => {
    map.once('render', () => {
      map.getCanvas().style.visibility = '';
      setTimeout(resolve);
    });
  });
}

/** Applies `mapStyle`, with the current data of the observable `sources`. */
export function setMapStyle(map, mapStyle, sources) {
  const entries = Object.entries(sources).map(([id, source]) => [id, { type: 'geojson', data: source.get() }]);
  map.setStyle({
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(entries) },
    // By default, each new image or layer change repaints the map at the full frame rate for 300 ms.
    transition: { duration: 0 },
  });
}
