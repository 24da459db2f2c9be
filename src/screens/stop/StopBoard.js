import { getRoutesPath } from '@waslet/core/api/paths.js';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertLine } from '../../components/alerts/AlertLine';
import { BoardControls } from '../../components/stop/BoardControls';
import { LiveDataNotice } from '../../components/stop/LiveDataNotice';
import { RouteChips } from '../../components/stop/RouteChips';
import { SiblingStops } from '../../components/stop/SiblingStops';
import { StopFacts } from '../../components/stop/StopHeader';
import { AnimatedHeightView } from '../../components/ui/AnimatedHeightView';
import { createHeightHandler } from '../../components/ui/createHeightHandler';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTransit } from '../../hooks/useTransit';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { getRunParams } from '../route/runParams';
import { BoardFooter } from './BoardFooter';
import { DepartureList } from './DepartureList';
import { LookupError } from './LookupError';

const FIRST_RENDER_ROW_COUNT = 4;

function Siblings({ stop, siblings, onOpenStop }) {
  const { data } = useTransit(getRoutesPath(), { showSavedFirst: true });
  return <SiblingStops stop={stop} siblings={siblings} routes={data?.routes ?? []} onPressStop={onOpenStop} />;
}

/**
 * The scrolling content of Stop Detail. `board` is the result of `useBoard`.
 * While `isFirstRender`, it omits what starts off screen. `onHeightChange` is `reportHeight` of `useSnapPoints`.
 */
export function StopBoard({
  board,
  isFirstRender,
  walk,
  showsBuses,
  onShowBusesChange,
  onOpenStop,
  onSiblingsOffsetChange,
  onHeightChange,
}) {
  const openScreen = useOpenScreen();
  const isLargeText = useIsLargeText();
  const openRun = useCallback((departure) => openScreen('RouteDetail', getRunParams(departure)), [openScreen]);

  if (board.error) return <LookupError error={board.error} onRetry={board.refetch} />;
  if (!board.answer) return <SkeletonRows rowCount={5} />;

  const { stop, routes, alerts, siblings, realtime } = board.answer;
  const measurePart = (part) => createHeightHandler((height) => onHeightChange(part, height));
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
          <View onLayout={measurePart('facts')} style={styles.facts}>
            <StopFacts stop={stop} walk={walk} />
          </View>
        )}
        <AnimatedHeightView onHeightChange={(height) => onHeightChange('notices', height)}>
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
        </AnimatedHeightView>
        <View onLayout={measurePart('controls')}>
          <RouteChips routes={routes} selectedRouteId={board.routeId} onSelect={board.selectRoute} />
          <BoardControls
            showsBuses={showsBuses}
            onShowBusesChange={onShowBusesChange}
            grouping={board.grouping}
            onGroupingChange={board.selectGrouping}
          />
        </View>
        <DepartureList
          board={board}
          walk={walk}
          maxRowCount={isFirstRender ? FIRST_RENDER_ROW_COUNT : undefined}
          onPressDeparture={openRun}
          onOpenTimetable={openTimetable}
          onLeadingHeightChange={(height) => onHeightChange('rows', height)}
        />
        {!isFirstRender && <BoardFooter board={board} onOpenTimetable={openTimetable} />}
      </View>
      {!isFirstRender && siblings.length > 0 && <Siblings stop={stop} siblings={siblings} onOpenStop={onOpenStop} />}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
