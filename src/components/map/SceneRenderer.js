import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { createMapStyle } from '../../config/mapStyle/createMapStyle';
import { finishStartUp } from '../../hooks/useIsStartingUp';
import { useIsWatched } from '../../hooks/useIsWatched';
import { useRiderLocation } from '../../hooks/useRiderLocation';
import { useSavedNetwork } from '../../hooks/useSavedNetwork';
import { useTheme } from '../../hooks/useTheme';
import { useCameraControl } from './camera/useCameraControl';
import { findPressedMark } from './marks/findPressedMark';
import { useMarkSources } from './marks/useMarkSources';
import { useObservable } from './observable';
import { useVehicleAnimation } from './vehicles/useVehicleAnimation';
import { MapView } from './view/MapView';
import { useMapResources } from './view/useMapResources';

/** Draws the scene of `scope` on a map of `region`, applies its camera requests and calls its handlers. */
export function SceneRenderer({ scope, region, label, isEmbedded }) {
  const { view } = scope.viewport;
  const theme = useTheme();
  const { language } = useTranslation().i18n;
  const isWatched = useIsWatched();
  const isAnimated = !useReducedMotion() && isWatched;
  const timetable = useSavedNetwork()?.timetable;
  const riderPosition = useRiderLocation().position;
  const scene = useObservable(scope.scene);
  const isLaidOut = useObservable(scope.viewport.size) !== null;
  const [map, setMap] = useState(null);
  const [isDrawn, setIsDrawn] = useState(false);

  const resources = useMapResources(region);
  const mapStyle = useMemo(
    () => resources && createMapStyle({ theme, language, region, ...resources }),
    [theme, language, region, resources],
  );

  const sources = useMarkSources({ scene, timetable, riderPosition });
  useVehicleAnimation({ source: sources.vehicle, view, scene, timetable, isAnimated });
  useCameraControl({
    map,
    scope,
    followedVehicleId: scene.followedVehicleId,
    vehicleSource: sources.vehicle,
    isAnimated: isAnimated && isDrawn,
  });

  function handleFirstDraw() {
    setIsDrawn(true);
    finishStartUp();
  }

  function handlePress(point) {
    const handlers = scope.handlers.get();
    const mark = findPressedMark({ sources, handlers, point, zoom: view.get().zoom });
    if (mark) handlers[mark.handlerName](mark.id);
    else handlers.onPressMap?.(point);
  }

  function handleUserMove() {
    scope.cameraRequest.set(null);
    scope.handlers.get().onUserMove?.();
  }

  if (!mapStyle || !isLaidOut) return null;
  return (
    <MapView
      mapStyle={mapStyle}
      resources={resources}
      sources={sources}
      initialView={view.get()}
      label={label}
      isEmbedded={isEmbedded}
      onLoad={setMap}
      onFirstDraw={handleFirstDraw}
      onViewChange={view.set}
      onUserMove={handleUserMove}
      onPress={handlePress}
      onLongPress={(point) => scope.handlers.get().onLongPress?.(point)}
    />
  );
}
