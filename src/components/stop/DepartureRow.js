import { getMinutesUntil } from '@waslet/core/departures/rules.js';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { radii, spacing } from '../../config/theme';
import { useDescribeDeparture } from '../../hooks/useDescribeDeparture';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { RouteBadge } from '../ui/RouteBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Countdown } from './Countdown';
import { DepartureDetails } from './DepartureDetails';
import { LiveDot } from './LiveMark';

function FollowingTimes({ descriptions }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  return (
    <View style={styles.following}>
      <Text variant="detail" tone="secondary">
        {t('stop.board.then')}
      </Text>
      {descriptions.map(({ label, clockTime, tone, isLive, isStruck }, index) => (
        <View key={index} style={styles.followingTime}>
          <Text variant="detailStrong" tone={tone} isTabular style={isStruck && styles.struck}>
            {label ?? clockTime}
          </Text>
          {isLive && <LiveDot />}
        </View>
      ))}
    </View>
  );
}

/** A tick of `nowMs` renders a row only when it changes one of the row's countdowns. */
function areRowPropsEqual(previous, next) {
  const hasSameMinutes = (departure) =>
    getMinutesUntil(departure, previous.nowMs) === getMinutesUntil(departure, next.nowMs);
  return (
    shallowEqual(previous, { ...next, nowMs: previous.nowMs, following: previous.following }) &&
    shallowEqual(previous.following, next.following) &&
    [next.departure, ...(next.following ?? [])].every(hasSameMinutes)
  );
}

/**
 * One departure, spoken as one sentence. `following` lists later departures of the same route and destination.
 * `platform` names the bay on a station's board. `isUnreachable` means that it leaves before the rider can get there.
 */
export const DepartureRow = memo(function DepartureRow({
  departure,
  route,
  following = [],
  platform,
  isUnreachable = false,
  nowMs,
  onPress,
}) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const describeDeparture = useDescribeDeparture();
  const isLargeText = useIsLargeText();

  const description = describeDeparture({ departure, route, nowMs });
  const followingDescriptions = following.map((later) => describeDeparture({ departure: later, nowMs }));
  const bayNotes = platform ? [{ label: t('stop.bay', { platform }), tone: 'ink' }] : [];
  const spokenParts = [
    description.spoken,
    ...bayNotes.map(({ label }) => label),
    isUnreachable && !description.isStruck && t('stop.board.tooSoon'),
    ...followingDescriptions.map(({ spoken }) => `${t('stop.board.then').toLowerCase()} ${spoken}`),
  ];

  const destination = (
    <View style={isLargeText ? styles.stackedDestination : styles.destination}>
      <Text
        variant="rowTitle"
        tone={description.isStruck ? 'secondary' : 'ink'}
        style={description.isStruck && styles.struck}
      >
        {departure.headsign}
      </Text>
      <DepartureDetails description={{ ...description, notes: [...bayNotes, ...description.notes] }} />
      {following.length > 0 && <FollowingTimes descriptions={followingDescriptions} />}
    </View>
  );

  return (
    <Touchable
      feedback="highlight"
      testID="departure"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(departure)}
      style={styles.row}
    >
      <View style={styles.line}>
        <RouteBadge route={route} style={styles.badge} />
        {!isLargeText && destination}
        <Countdown description={description} />
      </View>
      {isLargeText && destination}
    </Touchable>
  );
}, areRowPropsEqual);

const useStyles = createStyles((theme) => ({
  row: { minHeight: 60, justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  badge: { minWidth: 48 },
  destination: { flex: 1, minWidth: 96 },
  stackedDestination: { paddingTop: spacing.xs },
  struck: { textDecorationLine: 'line-through' },
  following: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingTop: spacing.xs },
  followingTime: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.badge,
    backgroundColor: theme.colours.page,
  },
}));
