import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as WebMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '../camera/framing';
import { trackPointer } from './trackPointer';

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

function convertToCameraOptions({ centre, zoom }) {
  return { center: [centre.lon, centre.lat], zoom };
}

function convertToPoint(lngLat) {
  return { lat: lngLat.lat, lon: lngLat.wrap().lng };
}

/** Replaces `trackResize`, which shrinks a hidden map and so misplaces a camera move made as it reappears. */
function resizeToContainer(map) {
  const { clientWidth, clientHeight } = map.getContainer();
  const canvas = map.getCanvas();
  if (clientHeight > 0 && (clientWidth !== canvas.clientWidth || clientHeight !== canvas.clientHeight)) map.resize();
}

function addMarkSources(mapStyle, sources) {
  const entries = Object.entries(sources).map(([id, source]) => [id, { type: 'geojson', data: source.get() }]);
  return { ...mapStyle, sources: { ...mapStyle.sources, ...Object.fromEntries(entries) } };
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
  map.once('style.load', () => getProps().onLoad(handle));
  map.once('load', () => getProps().onFirstDraw());
  map.on('styleimagemissing', ({ id }) => map.addImage(id, getProps().resources.images[id]));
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
    const map = new WebMap({
      ...MAP_OPTIONS,
      ...convertToCameraOptions(getProps().initialView),
      container: containerRef.current,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    bindEvents(map, () => getProps());
    const unbindSources = bindSources(map, sources);
    mapRef.current = map;
    return () => {
      unbindSources();
      map.remove();
    };
  }, [sources]);

  useEffect(() => {
    mapRef.current.setStyle(addMarkSources(mapStyle, sources));
  }, [mapStyle, sources]);

  useEffect(() => {
    mapRef.current.getCanvas().setAttribute('aria-label', label);
  }, [label]);

  return <View ref={containerRef} style={styles.container} onLayout={() => resizeToContainer(mapRef.current)} />;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
