import { getMinutesUntil } from '@waslet/core/departures/rules.js';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { getCurrentDepartures } from '../../utils/departureFreshness';
import { describeStop } from '../../utils/describeStop';
import { NextBuses, useNextBusesSpoken } from '../stop/NextBuses';
import { StopSubtitle } from '../stop/StopSubtitle';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WalkTime } from './WalkTime';

const BUS_COUNT = 3;
const SKELETON_NAME_WIDTHS = ['45%', '60%', '38%', '52%'];

/** A change of `nowMs` renders a row only when it changes the row's current departures or their countdowns. */
function areRowPropsEqual(previous, next) {
  const listCountdowns = ({ departures, answeredAt, nowMs }) =>
    getCurrentDepartures(departures, { answeredAt, nowMs }).flatMap((departure) => [
      departure,
      getMinutesUntil(departure, nowMs),
    ]);
  return (
    shallowEqual(previous, { ...next, nowMs: previous.nowMs }) &&
    shallowEqual(listCountdowns(previous), listCountdowns(next))
  );
}

/** One of the `boards` of a `/v1/boards` answer, whose `routes` and `now` (`answeredAt`) it also takes. */
export const NearbyStopRow = memo(function NearbyStopRow({
  stop,
  walk,
  departures,
  isClosed,
  routes,
  answeredAt,
  nowMs,
  onPress,
}) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const busProps = { departures, isClosed, routes, answeredAt, nowMs, count: BUS_COUNT };
  const spokenBuses = useNextBusesSpoken(busProps);
  const spokenStop = [stop.name, describeStop(stop, t), walk && t('map.walkSpoken', { count: walk.minutes })];

  return (
    <Touchable
      testID="nearby-stop"
      feedback="highlight"
      aria-label={`${spokenStop.filter(Boolean).join(', ')}. ${spokenBuses}`}
      onPress={() => onPress(stop.id)}
      style={styles.row}
    >
      <View>
        <View style={!useIsLargeText() && styles.titleLine}>
          <Text variant="rowTitle" style={styles.name}>
            {stop.name}
          </Text>
          {walk && <WalkTime minutes={walk.minutes} />}
        </View>
        <StopSubtitle stop={stop} />
      </View>
      <NextBuses {...busProps} />
    </Touchable>
  );
}, areRowPropsEqual);

export function NearbyStopsSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {SKELETON_NAME_WIDTHS.map((nameWidth) => (
        <View key={nameWidth} style={[styles.row, styles.skeletonRow]}>
          <View style={styles.titleLine}>
            <Skeleton width={nameWidth} height={16} />
            <Skeleton width={48} />
          </View>
          <Skeleton width="65%" height={11} />
          <Skeleton width="80%" height={22} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles((theme) => ({
  row: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: theme.colours.hairline,
  },
  skeletonRow: { gap: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  name: { flexShrink: 1 },
}));
