import { getAlertsPath, getStopTimetablePath } from '@waslet/core/api/paths.js';
import { formatIsoDate, parseIsoDate } from '@waslet/core/time/serviceDay.js';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertLine } from '../../components/alerts/AlertLine';
import { DayStrip } from '../../components/stop/DayStrip';
import { LiveDataNotice } from '../../components/stop/LiveDataNotice';
import { RouteChips } from '../../components/stop/RouteChips';
import { StopSubtitle } from '../../components/stop/StopSubtitle';
import { TimetableHour, TimetableService } from '../../components/stop/TimetableRows';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { Pill } from '../../components/ui/Pill';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { VirtualList } from '../../components/ui/VirtualList';
import { spacing } from '../../config/theme';
import { useCanPinHeader } from '../../hooks/useCanPinHeader';
import { useLastServerAnswer } from '../../hooks/useLastServerAnswer';
import { useNowMs } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { getRunParams } from '../route/runParams';
import { LookupError } from './LookupError';
import { listSelectableDays, listTimetableItems, omitPastHours } from './timetableItems';

const TICK_MS = 30_000;
// Enough to fill a phone when each has one hour left.
const FIRST_RENDER_SERVICE_COUNT = 8;

/** A stop's timetable for one service day. `date` (YYYY-MM-DD) and `routeId` are link parameters. */
export function TimetableScreen({ route, navigation }) {
  const { stopId, routeId = null, date } = route.params;
  const { t, language, timeZone, zoneNote, today } = useTextFormat();
  const insets = useSafeAreaInsets();
  const canPinHeader = useCanPinHeader();
  const openScreen = useOpenScreen();
  // Rounded, so that a station's thousands of departures are grouped once a tick and not in every render.
  const nowMs = Math.floor(useNowMs(TICK_MS) / TICK_MS) * TICK_MS;

  const selectedDay = (date && parseIsoDate(date)) || today;

  const path = getStopTimetablePath(stopId, { date: formatIsoDate(selectedDay), routeId, lang: language });
  const result = useTransit(path, { showSavedFirst: true });
  const { data, error } = result;
  // The pickers stay on screen while another day or route loads.
  const previousAnswer = useLastServerAnswer(result, stopId);
  const summary = data ?? previousAnswer;
  // The times ignore closures, so the alerts that announce one stand above them.
  const alerts = useTransit(getAlertsPath({ stopId, lang: language })).data?.alerts ?? [];
  const closureAlerts = alerts.filter(({ effect }) => effect === 'noService');
  const maxServiceCount = useDeferredValue(Infinity, FIRST_RENDER_SERVICE_COUNT);
  const items = useMemo(
    () => (data ? listTimetableItems(data, { timeZone, nowMs, maxServiceCount }) : []),
    [data, timeZone, nowMs, maxServiceCount],
  );

  const validUntil = summary?.validUntil;
  const days = useMemo(
    () => (validUntil ? listSelectableDays(today, validUntil, selectedDay) : []),
    [today, validUntil, selectedDay],
  );
  const selectDay = (day) => navigation.setParams({ date: formatIsoDate(day) });
  const selectRoute = useCallback((id) => navigation.setParams({ routeId: id ?? undefined }), [navigation]);

  const [showsPastHours, setShowsPastHours] = useState(false);
  const omitsPastHours = selectedDay === today && !showsPastHours;
  // The answer's time does not tick, so no row leaves while the rider reads.
  const shownItems = useMemo(
    () => (data && omitsPastHours ? omitPastHours(items, Date.parse(data.now)) : items),
    [data, omitsPastHours, items],
  );

  function renderItem({ item }) {
    if (item.kind === 'service') {
      return <TimetableService route={item.route} departures={item.departures} endsNextDay={item.endsNextDay} />;
    }
    const openRun = (departure) => openScreen('RouteDetail', getRunParams(departure));
    return <TimetableHour item={item} nowMs={nowMs} onPressDeparture={openRun} />;
  }

  function renderPlaceholder() {
    if (error) return <LookupError error={error} onRetry={result.refetch} />;
    if (!data) {
      return (
        <Card isPadded={false} style={styles.skeleton}>
          <SkeletonRows rowCount={8} />
        </Card>
      );
    }
    return (
      <EmptyState
        icon="calendar"
        title={t('stop.timetable.emptyTitle')}
        actionLabel={t('stop.timetable.tryNextDay')}
        onAction={days.includes(selectedDay + 1) ? () => selectDay(selectedDay + 1) : undefined}
      />
    );
  }

  const pickers = summary && (
    <View style={styles.pickers}>
      <View style={styles.inset}>
        <Text variant="sheetTitle" role="heading" aria-level={2}>
          {summary.stop.name}
        </Text>
        <StopSubtitle stop={summary.stop}>
          {zoneNote && <Pill icon="clock" tone="blue" label={zoneNote} />}
        </StopSubtitle>
      </View>
      <LiveDataNotice
        isOffline={result.isOffline && Boolean(data)}
        isRetrying={result.isFetching}
        onRetry={result.refetch}
        style={styles.inset}
      />
      <AlertLine
        alerts={closureAlerts}
        onPressAlert={(alertId) => openScreen('AlertDetail', { alertId })}
        style={styles.inset}
      />
      <DayStrip days={days} selectedDay={selectedDay} onSelect={selectDay} />
      <RouteChips routes={summary.routes} selectedRouteId={routeId} onSelect={selectRoute} />
    </View>
  );

  const listHeader = (
    <>
      {!canPinHeader && pickers}
      {shownItems.length < items.length && (
        <Button variant="plain" label={t('stop.timetable.earlier')} onPress={() => setShowsPastHours(true)} />
      )}
    </>
  );

  return (
    <Page isScrollable={false}>
      {canPinHeader && pickers}
      <VirtualList
        key={routeId}
        tabIndex={0}
        data={shownItems}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={{ paddingBottom: spacing.xl + insets.bottom }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: spacing.xs, paddingTop: spacing.md },
  skeleton: { margin: spacing.lg },
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
