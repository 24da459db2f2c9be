import { formatPoint } from '@waslet/core/api/journeyEnd.js';
import { getPlacePath } from '@waslet/core/api/paths.js';
import { getBoundsAround } from '@waslet/core/geo/bounds.js';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useMapScene } from '../../components/map/useMapScene';
import { PlaceActions } from '../../components/place/PlaceActions';
import { PlaceHeader } from '../../components/place/PlaceHeader';
import { ReachingRouteRow } from '../../components/place/ReachingRouteRow';
import { LiveDataNotice } from '../../components/stop/LiveDataNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { SectionLabel } from '../../components/ui/Section';
import { Sheet, SheetFlashList, SheetScrollView } from '../../components/ui/Sheet';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { spacing } from '../../config/theme';
import { useCanPinHeader } from '../../hooks/useCanPinHeader';
import { useJourneyPreferences } from '../../hooks/useJourneyPreferences';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { playLightHaptic } from '../../services/haptics';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { JourneyPrefetch } from '../planner/JourneyPrefetch';
import { createPlaceParams, parsePlacePoint } from './placeParams';

const SNAP_POINTS = [152, 0.48, 0.9];
const MIN_FRAMED_RADIUS_METRES = 250;

function usePlaceScene({ point, reachingRoutes, onMovePin }) {
  const camera = useMapCamera();
  const openScreen = useOpenScreen();
  const waypoints = useMemo(() => [{ kind: 'pin', ...point }], [point]);
  const stops = useMemo(() => reachingRoutes?.map(({ stop }) => stop), [reachingRoutes]);
  const nearestStop = stops?.[0];
  const radiusMetres = Math.max(MIN_FRAMED_RADIUS_METRES, nearestStop ? getDistanceMetres(point, nearestStop) : 0);

  useEffect(() => camera.fitBounds(getBoundsAround(point, radiusMetres)), [camera, point, radiusMetres]);
  useMapScene({
    waypoints,
    stops,
    labelledStopId: nearestStop?.id,
    showsNetworkStops: true,
    onPressStop: (stopId) => openScreen('StopDetail', { stopId }),
    onLongPress: onMovePin,
  });
}

function RoutesPlaceholder({ isLoading, error, onRetry }) {
  const { t } = useTextFormat();
  if (error) return <ErrorState isCompact error={error} onRetry={onRetry} />;
  if (isLoading) return <SkeletonRows />;
  return <EmptyState isCompact icon="walk" title={t('map.place.noRoutes')} message={t('map.place.noRoutesHint')} />;
}

/** `name` is undefined for a dropped pin, which is then described by the street or landmark beside it. */
function PlaceSheet({ point, name, onMovePin, onClose }) {
  const { t, language } = useTextFormat();
  const openScreen = useOpenScreen();
  const canPinHeader = useCanPinHeader();
  const { pace, stepFree } = useJourneyPreferences();
  const path = getPlacePath(point, { pace, stepFree, lang: language });
  const { data, error, isLoading, isOffline, refetch } = useTransit(path, { showSavedFirst: true });
  usePlaceScene({ point, reachingRoutes: data?.reachingRoutes, onMovePin });

  const { name: nearestName, locality } = data?.place ?? {};
  const pinName = nearestName ?? locality;
  const title = name || (pinName ? t('map.place.near', { name: pinName }) : t('map.place.droppedPin'));
  const subtitle = [!name && pinName && t('map.place.droppedPin'), locality !== (name || pinName) && locality];

  const header = (
    <PlaceHeader
      name={title}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      favouriteButton={<FavouriteButton kind="place" subject={{ name: title, ...point }} />}
      onClose={onClose}
    />
  );
  const listHeader = (
    <>
      {!canPinHeader && header}
      <PlaceActions
        onPlanTo={() => openScreen('Planner', { to: formatPoint(point), toName: title })}
        onPlanFrom={() => openScreen('Planner', { from: formatPoint(point), fromName: title })}
      />
      <JourneyPrefetch to={point} />
      <LiveDataNotice isOffline={isOffline && !error} onRetry={refetch} style={styles.notice} />
      <SectionLabel style={styles.label}>{t('map.place.routes')}</SectionLabel>
    </>
  );
  const renderRoute = ({ item: { route, stop, walk } }) => (
    <ReachingRouteRow
      route={route}
      stop={stop}
      walk={walk}
      onPress={() => openScreen('RouteDetail', { routeId: route.id, stopId: stop.id })}
    />
  );

  return (
    <Sheet
      snapPoints={SNAP_POINTS}
      initialIndex={1}
      accessibilityLabel={t('map.place.label')}
      header={canPinHeader && header}
    >
      <SheetFlashList
        key={path}
        data={data?.reachingRoutes ?? []}
        keyExtractor={({ route }) => route.id}
        renderItem={renderRoute}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<RoutesPlaceholder isLoading={isLoading} error={error} onRetry={refetch} />}
      />
    </Sheet>
  );
}

export function PlaceScreen({ route, navigation }) {
  const { t } = useTextFormat();
  const { lat, lon, name } = route.params ?? {};
  const point = useMemo(() => parsePlacePoint(lat, lon), [lat, lon]);

  function movePin(nextPoint) {
    playLightHaptic();
    navigation.replaceParams(createPlaceParams(nextPoint));
  }

  if (point) return <PlaceSheet point={point} name={name} onMovePin={movePin} onClose={navigation.goBack} />;
  return (
    <Sheet snapPoints={SNAP_POINTS} initialIndex={1} accessibilityLabel={t('map.place.label')}>
      <SheetScrollView>
        <EmptyState
          icon="pin"
          tone="amber"
          title={t('map.place.invalidLink')}
          actionLabel={t('common.backToMap')}
          onAction={navigation.goBack}
        />
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
