import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { preloaded } from '../../../startUp/preloaded';
import { convertToCameraOptions, createWebMap, revealMap, setMapStyle } from './createWebMap';
import { trackPointer } from './trackPointer';

/** A preloaded map is ready before the home screen's stops. It waits this long, to appear once and already framed. */
const STOPS_TIMEOUT_MS = 400;

function convertToPoint(lngLat) {
  return { lat: lngLat.lat, lon: lngLat.wrap().lng };
}

/** Replaces `trackResize`, which shrinks a hidden map and so misplaces a camera move made as it reappears. */
function resizeToContainer(map) {
  const { clientWidth, clientHeight } = map.getContainer();
  const canvas = map.getCanvas();
  if (clientHeight > 0 && (clientWidth !== canvas.clientWidth || clientHeight !== canvas.clientHeight)) map.resize();
}

/** Moves the preloaded map into the element `parent` and returns it. Returns null if there is none. */
function takePreloadedMap(parent) {
  const { map } = preloaded;
  if (!map) return null;
  preloaded.map = null;
  parent.append(map.getContainer());
  return map;
}

async function waitForStops(stopSource) {
  if (stopSource.get().features.length > 0) return;
  let unsubscribe;
  const arrival = new Promise((resolve) => {
    unsubscribe = stopSource.subscribe(({ features }) => features.length > 0 && resolve());
  });
  await pTimeout(arrival, { milliseconds: STOPS_TIMEOUT_MS, message: false });
  unsubscribe();
}

/** Keeps the map's mark sources in step with `sources`. Returns a function that unsubscribes. */
function bindSources(map, sources) {
  const unsubscribers = Object.entries(sources).map(([sourceId, source]) => {
    const sendData = () => map.getSource(sourceId)?.setData(source.get());
    // The data can change while a style loads.
    map.on('style.load', async () => {
      if ((await map.getSource(sourceId).getData()) !== source.get()) sendData();
    });
    return source.subscribe(sendData);
  });
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Forwards the map's events to the newest props, which `getProps` returns. */
function bindEvents(map, getProps) {
  const pointer = trackPointer(map, {
    onPress: (lngLat) => getProps().onPress(convertToPoint(lngLat)),
    onLongPress: (lngLat) => getProps().onLongPress(convertToPoint(lngLat)),
  });
  const handle = {
    moveTo(view, durationMs) {
      resizeToContainer(map);
      map.easeTo({ ...convertToCameraOptions(view), duration: durationMs });
    },
    trackTo(view) {
      // A camera move resets MapLibre's gesture handlers, which would drop a drag that is just beginning.
      if (!pointer.isDown()) map.jumpTo(convertToCameraOptions(view));
    },
  };
  if (map.getStyle()) getProps().onLoad(handle);
  else map.once('style.load', () => getProps().onLoad(handle));
  map.on('movestart', ({ originalEvent }) => originalEvent && getProps().onUserMove());
  map.on('wheel', () => getProps().onUserMove());
  map.on('moveend', () => getProps().onViewChange({ centre: convertToPoint(map.getCenter()), zoom: map.getZoom() }));
}

/** The MapLibre map of browsers. See MapView.js for the props; `resources` is the result of loadMapResources. */
export function MapView(props) {
  const { mapStyle, sources, label } = props;
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const { initialView, resources } = getProps();
    const parent = containerRef.current;
    const preloadedMap = takePreloadedMap(parent);
    const map = preloadedMap ?? createWebMap({ parent, view: initialView, images: resources.images });
    bindEvents(map, () => getProps());
    // This also reports a preloaded map's view, which can differ from `initialView`.
    map.resize();
    Promise.resolve(preloadedMap && waitForStops(sources.stop))
      .then(() => revealMap(map))
      .then(() => getProps().onFirstDraw());
    const unbindSources = bindSources(map, sources);
    mapRef.current = map;
    return () => {
      unbindSources();
      map.remove();
    };
  }, [sources]);

  useEffect(() => {
    setMapStyle(mapRef.current, mapStyle, sources);
  }, [mapStyle, sources]);

  useEffect(() => {
    mapRef.current.getCanvas().setAttribute('aria-label', label);
  }, [label]);

  return <View ref={containerRef} style={styles.container} onLayout={() => resizeToContainer(mapRef.current)} />;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
