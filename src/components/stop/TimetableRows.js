import { View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { describeService } from '../../utils/describeDeparture';
import { RouteBadge } from '../ui/RouteBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const HOUR_COLUMN_WIDTH = 56;

/** The heading of one route and destination, and the top of its card. */
export function TimetableService({ route, departures, endsNextDay }) {
  const { t, formatClock } = useTextFormat();
  const styles = useStyles();
  const first = formatClock(departures[0].scheduledAt);
  const lastClock = formatClock(departures[departures.length - 1].scheduledAt);
  const last = endsNextDay ? `${lastClock} ${t('stop.timetable.nextDay')}` : lastClock;
  const span =
    departures.length > 1 ? t('stop.timetable.span', { first, last }) : t('stop.timetable.single', { time: first });
  const { headsign } = departures[0];
  return (
    <View
      accessible
      role="heading"
      aria-level={3}
      aria-label={`${describeService(route, headsign, t)}, ${span}`}
      style={styles.service}
    >
      <RouteBadge route={route} />
      <View style={styles.fill}>
        <Text variant="rowTitle">{t('stop.to', { headsign })}</Text>
        <Text variant="detail" tone="secondary" isTabular>
          {span}
        </Text>
      </View>
    </View>
  );
}

/** One hour of a service: an 'hour' item of `listTimetableItems`. Past times are grey, and the next one is filled. */
export function TimetableHour({ item, nowMs, onPressDeparture }) {
  const { t, formatClock } = useTextFormat();
  const styles = useStyles();
  const hourWidth = HOUR_COLUMN_WIDTH * Math.sqrt(useFontScale());
  const service = describeService(item.route, item.departures[0].headsign, t);

  function renderTime(departure, index) {
    const time = formatClock(departure.scheduledAt);
    const isNext = departure === item.nextDeparture;
    const isPast = Date.parse(departure.scheduledAt) < nowMs;
    const spokenParts = [time, item.isNextDay && t('stop.timetable.nextDay'), service];
    return (
      <Touchable
        key={index}
        testID="timetable-time"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onPressDeparture(departure)}
        style={styles.target}
      >
        <Text
          variant={isPast ? 'body' : 'bodyStrong'}
          tone={isPast ? 'secondary' : 'ink'}
          isTabular
          style={[styles.time, isNext && styles.next]}
        >
          {time}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.hourRow, item.isLast && styles.lastHourRow]}>
      <View aria-hidden style={[styles.hour, { width: hourWidth }]}>
        <Text variant="detailStrong" tone="secondary" isTabular>
          {String(item.hour).padStart(2, '0')}
        </Text>
        {item.isNextDay && (
          <Text variant="caption" tone="secondary" isCentred>
            {t('stop.timetable.nextDay')}
          </Text>
        )}
      </View>
      <View style={styles.times}>{item.departures.map(renderTime)}</View>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  fill: { flex: 1 },
  service: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: theme.colours.surface,
  },
  hourRow: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: theme.colours.hairline,
    backgroundColor: theme.colours.surface,
  },
  lastHourRow: { marginBottom: spacing.sm, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  hour: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: theme.colours.hairline,
  },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 5 },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  time: { paddingHorizontal: 7, paddingVertical: spacing.xs },
  next: {
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: theme.tones.blue.text,
    color: theme.tones.blue.contrast,
  },
}));
