import { getNearbyStopsPath } from '@waslet/core/api/paths.js';
import { getBoundsAround } from '@waslet/core/geo/bounds.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapControls } from '../../components/home/MapControls';
import { NearbyHeader } from '../../components/home/NearbyHeader';
import { SearchCapsule } from '../../components/home/SearchCapsule';
import { MapTopBar } from '../../components/map/MapTopBar';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useMapScene } from '../../components/map/useMapScene';
import { Sheet, SheetScrollView } from '../../components/ui/Sheet';
import { useToast } from '../../components/ui/Toast';
import { useCanPinHeader } from '../../hooks/useCanPinHeader';
import { useRiderLocation } from '../../hooks/useRiderLocation';
import { useTransit } from '../../hooks/useTransit';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { playLightHaptic } from '../../services/haptics';
import { useAlerts } from '../alerts/useAlerts';
import { HomeStrip } from './HomeStrip';
import { NearbyList } from './NearbyList';
import { createPlaceParams } from './placeParams';
import { useNearbyBoards } from './useNearbyBoards';
import { useNearbyOrigin } from './useNearbyOrigin';

// The lowest shows the header alone.
const SNAP_POINTS = [66, 0.34, 1];
const MIN_FRAMED_RADIUS_METRES = 320;
const NO_STOPS_RADIUS_METRES = 3000;

function getFramedRadiusMetres(stops) {
  if (stops?.length === 0) return NO_STOPS_RADIUS_METRES;
  return Math.max(MIN_FRAMED_RADIUS_METRES, stops?.[0].distanceMetres ?? 0);
}

/** Keeps `point` and the nearest of `stops` in view until the rider moves the map. Returns `[isTracking, setIsTracking]`. */
function useOriginTracking(point, stops) {
  const camera = useMapCamera();
  const [isTracking, setIsTracking] = useState(true);
  const radiusMetres = getFramedRadiusMetres(stops);

  useEffect(() => {
    if (isTracking && point) camera.fitBounds(getBoundsAround(point, radiusMetres));
  }, [camera, isTracking, point, radiusMetres]);

  return [isTracking, setIsTracking];
}

export function MapHomeScreen() {
  const { t, i18n } = useTranslation();
  const openScreen = useOpenScreen();
  const showToast = useToast();
  const canPinHeader = useCanPinHeader();
  const { requestPermission } = useRiderLocation();
  const origin = useNearbyOrigin();
  const nearby = useNearbyBoards(origin);
  const stopsPath = origin.point && getNearbyStopsPath(origin.point, { lang: i18n.language });
  const stops = useTransit(stopsPath, { showSavedFirst: true }).data?.stops;
  const { alerts } = useAlerts();
  const [isTracking, setIsTracking] = useOriginTracking(origin.point, stops);

  function dropPin(point) {
    playLightHaptic();
    openScreen('Place', createPlaceParams(point));
  }

  async function locateRider() {
    setIsTracking(true);
    if (origin.fallbackReason === 'denied' && (await requestPermission()) === 'denied') {
      showToast({ message: t('map.location.stillDenied') });
    }
  }

  useMapScene({
    stops,
    labelledStopId: nearby.data?.boards[0]?.stop.id,
    showsNetworkStops: true,
    alerts,
    onPressStop: (stopId) => openScreen('StopDetail', { stopId }),
    onPressAlert: (alertId) => openScreen('AlertDetail', { alertId }),
    onLongPress: dropPin,
    onUserMove: () => setIsTracking(false),
  });

  const title = origin.fallbackReason
    ? t('map.nearby.capitalTitle', { capitalName: origin.point.name })
    : t('map.nearby.title');
  const header = <NearbyHeader title={title} alertCount={alerts.length} onOpenAlerts={() => openScreen('Alerts')} />;
  const controls = (
    <MapControls
      isCentredOnRider={isTracking && origin.isRider}
      onLocate={locateRider}
      onPlan={() => openScreen('Planner')}
    />
  );

  return (
    <>
      <MapTopBar>
        <SearchCapsule status={nearby.status} onPress={() => openScreen('Search')} />
        <HomeStrip fallbackReason={origin.fallbackReason} alerts={alerts} onEnableLocation={locateRider} />
      </MapTopBar>
      <Sheet
        snapPoints={SNAP_POINTS}
        initialIndex={1}
        accessibilityLabel={title}
        header={canPinHeader && header}
        floatingControls={controls}
      >
        <SheetScrollView scrollEnabled={Boolean(nearby.data || nearby.error)}>
          {!canPinHeader && header}
          <NearbyList nearby={nearby} showsWalkTimes={origin.isRider} />
        </SheetScrollView>
      </Sheet>
    </>
  );
}
