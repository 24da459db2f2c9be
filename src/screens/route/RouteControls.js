import { StyleSheet, View } from 'react-native';
import { LiveDataNotice } from '../../components/stop/LiveDataNotice';
import { Banner } from '../../components/ui/Banner';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';

function RunBanner({ run, isTracked, onShowRoute }) {
  const { t, formatClock, formatDay, getDayOffset, zoneNote } = useTextFormat();
  const startsAt = run.calls[0].scheduledAt;
  const isCancelled = run.status === 'cancelled';
  const status = isCancelled ? t('stop.cancelled') : t(isTracked ? 'route.runLive' : 'route.runScheduled');
  return (
    <Banner
      icon="bus"
      tone={isCancelled ? 'red' : 'neutral'}
      title={t('route.run', { time: formatClock(startsAt), headsign: run.headsign })}
      message={[getDayOffset(startsAt) !== 0 && formatDay(startsAt), status, zoneNote].filter(Boolean).join(' · ')}
      actionLabel={t('route.allBuses')}
      onAction={onShowRoute}
    />
  );
}

/** The notices and the direction switch above the rail. `view` is the result of `useRouteView`. */
export function RouteControls({ view }) {
  const { t } = useTextFormat();
  const { route, run, directionIndex, selectDirection } = view;
  return (
    <View style={styles.controls}>
      {route.directions.length > 1 && (
        <SegmentedControl
          label={t('route.direction')}
          options={route.directions.map(({ headsign }, index) => ({ value: index, label: t('stop.to', { headsign }) }))}
          value={directionIndex}
          onChange={selectDirection}
        />
      )}
      <LiveDataNotice
        isOffline={view.isOffline}
        realtime={view.realtime}
        isRetrying={view.isFetching}
        onRetry={view.refetch}
      />
      {view.isRunMissing && <Banner tone="neutral" title={t('route.runMissing')} />}
      {run && (
        <RunBanner
          run={run}
          isTracked={view.items.some(({ call }) => call.live)}
          onShowRoute={() => selectDirection(directionIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
