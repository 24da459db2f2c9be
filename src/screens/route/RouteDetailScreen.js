import { useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AlertLine } from '../../components/alerts/AlertLine';
import { RailRow } from '../../components/route/RailRow';
import { RouteHeader } from '../../components/route/RouteHeader';
import { BusCard } from '../../components/stop/BusCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Sheet, SheetFlashList } from '../../components/ui/Sheet';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { spacing } from '../../config/theme';
import { useCanPinHeader } from '../../hooks/useCanPinHeader';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { LookupError } from '../stop/LookupError';
import { useBusSelection } from '../stop/useBusSelection';
import { SNAP_INDEXES } from '../stop/useSnapPoints';
import { RouteControls } from './RouteControls';
import { useRouteScene } from './useRouteScene';
import { useRouteView } from './useRouteView';

const SNAP_POINTS = [0.3, 0.6, 0.9];
const TALL_WINDOW_MIN_HEIGHT = 780;

/** The stops that stay visible above the rider's, so that an arriving bus is in view. */
function useLeadingStopCount() {
  const { height } = useWindowDimensions();
  if (!useCanPinHeader()) return 0;
  return height >= TALL_WINDOW_MIN_HEIGHT ? 2 : 1;
}

function RailPlaceholder({ view }) {
  const { t } = useTextFormat();
  if (view.error) return <LookupError error={view.error} onRetry={view.refetch} />;
  if (view.isLoading) return <SkeletonRows rowCount={6} />;
  return <EmptyState isCompact icon="route" title={t('route.empty')} />;
}

function RouteDetail({ params, navigation }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  const canPinHeader = useCanPinHeader();
  const leadingStopCount = useLeadingStopCount();
  const sheetRef = useRef(null);
  const view = useRouteView(params);
  const { route, run, items, alerts, vehicles, riderStop } = view;

  const openStop = (stopId) => openScreen('StopDetail', { stopId });
  const openAlert = (alertId) => openScreen('AlertDetail', { alertId });
  const selection = useBusSelection({
    vehicles,
    riderStop,
    riderVehicle: view.runVehicle,
    onSnapSheet: (index) => sheetRef.current?.snapToIndex(index),
  });
  useRouteScene(view, { onPressStop: openStop, onPressAlert: openAlert });

  const controls = route && !view.isLoading && <RouteControls view={view} />;
  const firstVisibleIndex = items.findIndex(({ isRiderStop }) => isRiderStop) - leadingStopCount;

  return (
    <Sheet
      ref={sheetRef}
      snapPoints={SNAP_POINTS}
      initialIndex={SNAP_INDEXES.middle}
      accessibilityLabel={t('route.sheetLabel')}
      header={
        <>
          <RouteHeader
            route={route}
            stopCount={items.length}
            vehicleCount={vehicles.length}
            favouriteButton={route && <FavouriteButton kind="route" subject={route} />}
            onClose={() => navigation.goBack()}
          />
          {canPinHeader && controls}
        </>
      }
      floatingControls={
        selection.selectedVehicle && (
          <BusCard
            vehicle={selection.selectedVehicle}
            isFollowing={selection.isFollowing}
            onToggleFollow={selection.toggleFollow}
            onClose={selection.clearSelection}
          />
        )
      }
    >
      <SheetFlashList
        // A new line starts a new list, because `initialScrollIndex` applies only on mount.
        key={`${Boolean(run)} ${view.directionIndex} ${view.isLoading}`}
        data={items}
        initialScrollIndex={firstVisibleIndex > 0 ? firstVisibleIndex : undefined}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => (
          <RailRow
            item={item}
            route={route}
            isFirst={index === 0}
            nextItem={items[index + 1]}
            nowMs={view.nowMs}
            onPress={openStop}
          />
        )}
        ListHeaderComponent={
          <>
            {!canPinHeader && controls}
            {alerts && <AlertLine alerts={alerts} onPressAlert={openAlert} style={styles.alerts} />}
          </>
        }
        ListEmptyComponent={<RailPlaceholder view={view} />}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

/** A route with its stops and buses, or one run of it. The key resets the screen when a link changes its parameters. */
export function RouteDetailScreen({ route, navigation }) {
  return <RouteDetail key={JSON.stringify(route.params)} params={route.params} navigation={navigation} />;
}

const styles = StyleSheet.create({
  alerts: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { paddingBottom: spacing.xl },
});
