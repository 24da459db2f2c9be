import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { NearbyStopRow, NearbyStopsSkeleton } from '../../components/home/NearbyStopRow';
import { LiveDataNotice } from '../../components/stop/LiveDataNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { COUNTDOWN_TICK_MS } from '../../config/refreshIntervals';
import { spacing } from '../../config/theme';
import { useLeadingItems } from '../../hooks/useLeadingItems';
import { useNowMs } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';

const FIRST_RENDER_ROW_COUNT = 3;

function NearbyRows({ data, showsWalkTimes }) {
  const openScreen = useOpenScreen();
  const openStop = useCallback((stopId) => openScreen('StopDetail', { stopId }), [openScreen]);
  const nowMs = useNowMs(COUNTDOWN_TICK_MS);
  const shownBoards = useLeadingItems(data.boards, FIRST_RENDER_ROW_COUNT);
  return shownBoards.map(({ stop, walk, departures, isClosed }) => (
    <NearbyStopRow
      key={stop.id}
      stop={stop}
      walk={showsWalkTimes ? walk : null}
      departures={departures}
      isClosed={isClosed}
      routes={data.routes}
      answeredAt={data.now}
      nowMs={nowMs}
      onPress={openStop}
    />
  ));
}

/** `nearby` is the result of useNearbyBoards. Walk times mean nothing unless measured from the rider. */
export function NearbyList({ nearby, showsWalkTimes }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  const { data, error, status, isOffline, isFetching, refetch } = nearby;

  if (error) return <ErrorState isCompact error={error} onRetry={refetch} style={styles.state} />;
  if (!data) return <NearbyStopsSkeleton />;
  if (data.boards.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="walk"
        title={t('map.nearby.empty')}
        actionLabel={t('map.nearby.findStop')}
        onAction={() => openScreen('Search')}
        style={styles.state}
      />
    );
  }

  return (
    <>
      <LiveDataNotice
        isOffline={isOffline}
        realtime={status === 'updating' ? null : data.realtime}
        isRetrying={isFetching}
        onRetry={refetch}
        style={styles.notice}
      />
      <NearbyRows data={data} showsWalkTimes={showsWalkTimes} />
    </>
  );
}

const styles = StyleSheet.create({
  state: { paddingTop: 0 },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
});
