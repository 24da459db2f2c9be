import { Camera, GeoJSONSource, Images, Layer, Map as NativeMap } from '@maplibre/maplibre-react-native';
import { memo, useMemo, useRef, useState } from 'react';
import { MARK_SOURCE_IDS } from '../../../config/mapStyle/createMapStyle';
import { MARK_IMAGES } from '../../../config/mapStyle/markImages';
import { MAX_ZOOM, MIN_ZOOM } from '../camera/framing';
import { useObservable } from '../observable';

function convertToCameraStop({ centre, zoom }) {
  return { center: [centre.lon, centre.lat], zoom };
}

function convertToPoint([lon, lat]) {
  return { lat, lon };
}

function getAnchorId(layer) {
  return `${layer.id}-anchor`;
}

/**
 * Replaces each mark layer with a hidden anchor that its Layer component is inserted before. Without anchors, Android
 * restores the sources in hash order after a change of style, which would shuffle their layers.
 */
function createAnchoredStyle(mapStyle) {
  const layers = mapStyle.layers.map((layer) =>
    MARK_SOURCE_IDS.includes(layer.source)
      ? { id: getAnchorId(layer), type: 'background', layout: { visibility: 'none' } }
      : layer,
  );
  return { ...mapStyle, layers };
}

// GeoJSONSource clones its children on every frame of data. Memoising keeps their styles from being sent again.
const MarkLayer = memo(function MarkLayer({ layer }) {
  return <Layer {...layer} beforeId={getAnchorId(layer)} />;
});

function ObservedSource({ id, source, children }) {
  return (
    <GeoJSONSource id={id} data={useObservable(source)}>
      {children}
    </GeoJSONSource>
  );
}

/**
 * The MapLibre map of phones. MapView.web.js takes the same props.
 *
 * `sources` maps each mark source's id to an observable GeoJSON collection. `onLoad` receives the map's handle:
 * `moveTo(view, durationMs)`, and `trackTo(view)` for one frame of following a vehicle. `onFirstDraw` is called once
 * the first view is complete.
 */
export function MapView({
  mapStyle,
  sources,
  initialView,
  label,
  isEmbedded,
  onLoad,
  onFirstDraw,
  onViewChange,
  onUserMove,
  onPress,
  onLongPress,
}) {
  const cameraRef = useRef(null);
  const styleJson = useMemo(() => JSON.stringify(createAnchoredStyle(mapStyle)), [mapStyle]);
  const [initialStop] = useState(() => convertToCameraStop(initialView));
  const handle = useMemo(
    () => ({
      moveTo(view, durationMs) {
        if (durationMs > 0) cameraRef.current?.easeTo({ ...convertToCameraStop(view), duration: durationMs });
        else cameraRef.current?.jumpTo(convertToCameraStop(view));
      },
      trackTo: (view) => cameraRef.current?.jumpTo(convertToCameraStop(view)),
    }),
    [],
  );

  return (
    <NativeMap
      mapStyle={styleJson}
      accessibilityLabel={label}
      // A SurfaceView is faster, but cannot be clipped to rounded corners or scroll with a page.
      androidView={isEmbedded ? 'texture' : 'surface'}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => onLoad(handle)}
      onDidFinishLoadingMap={onFirstDraw}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserMove()}
      onRegionDidChange={({ nativeEvent }) =>
        onViewChange({ centre: convertToPoint(nativeEvent.center), zoom: nativeEvent.zoom })
      }
      onPress={({ nativeEvent }) => onPress(convertToPoint(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress(convertToPoint(nativeEvent.lngLat))}
    >
      <Camera ref={cameraRef} initialViewState={initialStop} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} />
      <Images images={MARK_IMAGES} />
      {MARK_SOURCE_IDS.map((sourceId) => (
        <ObservedSource key={sourceId} id={sourceId} source={sources[sourceId]}>
          {mapStyle.layers
            .filter((layer) => layer.source === sourceId)
            .map((layer) => (
              <MarkLayer key={layer.id} layer={layer} />
            ))}
        </ObservedSource>
      ))}
    </NativeMap>
  );
}
