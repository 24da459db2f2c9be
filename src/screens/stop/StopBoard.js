import { getRoutesPath } from '@waslet/core/api/paths.js';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertLine } from '../../components/alerts/AlertLine';
import { BoardControls } from '../../components/stop/BoardControls';
import { LiveDataNotice } from '../../components/stop/LiveDataNotice';
import { RouteChips } from '../../components/stop/RouteChips';
import { SiblingStops } from '../../components/stop/SiblingStops';
import { StopFacts } from '../../components/stop/StopHeader';
import { ErrorState } from '../../components/ui/ErrorState';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTransit } from '../../hooks/useTransit';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { getRunParams } from '../route/runParams';
import { BoardFooter } from './BoardFooter';
import { DepartureList } from './DepartureList';

const FIRST_RENDER_CHIP_COUNT = 6;
const FIRST_RENDER_ROW_COUNT = 5;

function Siblings({ siblings, stationId, onOpenStop }) {
  const { data } = useTransit(getRoutesPath(), { showSavedFirst: true });
  return (
    <SiblingStops siblings={siblings} stationId={stationId} routes={data?.routes ?? []} onPressStop={onOpenStop} />
  );
}

/**
 * The scrolling content of Stop Detail. `board` is the result of `useBoard`.
 * While `isFirstRender`, it omits what starts off screen.
 */
export function StopBoard({
  board,
  isFirstRender,
  walk,
  showsBuses,
  onShowBusesChange,
  onOpenStop,
  onSiblingsOffsetChange,
}) {
  const openScreen = useOpenScreen();
  const isLargeText = useIsLargeText();
  const openRun = useCallback((departure) => openScreen('RouteDetail', getRunParams(departure)), [openScreen]);

  if (board.error) return <ErrorState isCompact error={board.error} onRetry={board.refetch} />;
  if (!board.answer) return <SkeletonRows rowCount={6} />;

  const { stop, routes, alerts, siblings, realtime } = board.answer;
  const openTimetable = (date) =>
    openScreen('Timetable', {
      stopId: stop.id,
      ...(board.routeId && { routeId: board.routeId }),
      ...(date && { date }),
    });

  return (
    <>
      <View onLayout={({ nativeEvent }) => onSiblingsOffsetChange(nativeEvent.layout.height)}>
        {isLargeText && (
          <View style={[styles.inset, styles.facts]}>
            <StopFacts stop={stop} walk={walk} />
          </View>
        )}
        <LiveDataNotice
          isOffline={board.isOffline}
          realtime={board.isFromTimetable ? null : realtime}
          isRetrying={board.isFetching}
          onRetry={board.refetch}
          style={styles.inset}
        />
        <AlertLine
          alerts={alerts}
          onPressAlert={(alertId) => openScreen('AlertDetail', { alertId })}
          style={styles.inset}
        />
        <RouteChips
          routes={isFirstRender ? routes.slice(0, FIRST_RENDER_CHIP_COUNT) : routes}
          selectedRouteId={board.routeId}
          onSelect={board.selectRoute}
        />
        <BoardControls
          showsBuses={showsBuses}
          onShowBusesChange={onShowBusesChange}
          grouping={board.grouping}
          onGroupingChange={board.selectGrouping}
        />
        <DepartureList
          board={board}
          walk={walk}
          maxRowCount={isFirstRender ? FIRST_RENDER_ROW_COUNT : undefined}
          onPressDeparture={openRun}
          onOpenTimetable={openTimetable}
        />
        {!isFirstRender && <BoardFooter board={board} onOpenTimetable={openTimetable} />}
      </View>
      {!isFirstRender && siblings.length > 0 && (
        <Siblings siblings={siblings} stationId={stop.stationId} onOpenStop={onOpenStop} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { paddingBottom: spacing.sm },
  inset: { marginHorizontal: spacing.lg, marginBottom: 2 },
});
