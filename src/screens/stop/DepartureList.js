import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { DepartureRow } from '../../components/stop/DepartureRow';
import { EmptyBoard } from '../../components/stop/EmptyBoard';
import { WalkLine } from '../../components/stop/WalkLine';
import { Divider } from '../../components/ui/Divider';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { COUNTDOWN_TICK_MS } from '../../config/refreshIntervals';
import { motionMs, spacing } from '../../config/theme';
import { useNowMs } from '../../hooks/useNowMs';
import { getCurrentDepartures } from '../../utils/departureFreshness';
import { findById } from '../../utils/findById';
import { listRowsByRoute, listRowsByTime } from './boardRows';

const ROW_TRANSITION = LinearTransition.duration(motionMs.normal);
const LEADING_ROW_COUNT = 4;

/**
 * The rows of `board`, ticking between fetches. A row slides to its new position when the order changes.
 * `onLeadingHeightChange` receives the total height of the first LEADING_ROW_COUNT rows.
 */
export function DepartureList({ board, walk, maxRowCount, onPressDeparture, onOpenTimetable, onLeadingHeightChange }) {
  const heightsByKeyRef = useRef(new Map());
  const nowMs = useNowMs(COUNTDOWN_TICK_MS);
  const { stop, routes, departures, nextDeparture, now: answeredAt } = board.answer;
  const currentDepartures = getCurrentDepartures(departures, { answeredAt, nowMs });

  if (currentDepartures.length === 0) {
    const isKnownEmpty = departures.length === 0 && (board.isFromTimetable || !board.isPending);
    if (!isKnownEmpty) return <SkeletonRows />;
    return <EmptyBoard nextDeparture={nextDeparture} routes={routes} onOpenTimetable={onOpenTimetable} />;
  }

  const rows =
    board.grouping === 'route'
      ? listRowsByRoute(currentDepartures, routes, board.perRoute)
      : listRowsByTime(currentDepartures, walk && nowMs + walk.seconds * 1000);

  function handleRowHeightChange(rowKey, height) {
    const heightsByKey = heightsByKeyRef.current.set(rowKey, height);
    const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
    onLeadingHeightChange(leadingRows.reduce((sum, { key }) => sum + (heightsByKey.get(key) ?? 0), 0));
  }

  return rows.slice(0, maxRowCount).map(({ key, departure, following, isUnreachable }, index) => (
    <Animated.View
      key={key}
      layout={ROW_TRANSITION}
      onLayout={({ nativeEvent }) => handleRowHeightChange(key, nativeEvent.layout.height)}
    >
      <DepartureRow
        departure={departure}
        route={findById(routes, departure.routeId)}
        following={following}
        platform={departure.stopId === stop.id ? null : departure.platform}
        isUnreachable={isUnreachable}
        nowMs={nowMs}
        onPress={onPressDeparture}
      />
      {isUnreachable && !rows[index + 1]?.isUnreachable ? (
        <WalkLine minutes={walk.minutes} />
      ) : (
        <Divider style={styles.divider} />
      )}
    </Animated.View>
  ));
}

// Like the walk line, the divider takes no height.
const styles = StyleSheet.create({ divider: { marginTop: -1, marginHorizontal: spacing.lg } });
