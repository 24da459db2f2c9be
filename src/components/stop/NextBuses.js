import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useDescribeDeparture } from '../../hooks/useDescribeDeparture';
import { useTextFormat } from '../../hooks/useTextFormat';
import { getCurrentDepartures } from '../../utils/departureFreshness';
import { findById } from '../../utils/findById';
import { getDepartureKey } from '../../utils/runKeys';
import { RouteBadge } from '../ui/RouteBadge';
import { Text } from '../ui/Text';
import { LiveDot } from './LiveMark';

function useNextBuses({ departures, routes, answeredAt, nowMs, count = 2 }) {
  const describeDeparture = useDescribeDeparture();
  return getCurrentDepartures(departures, { answeredAt, nowMs })
    .filter(({ status }) => status === 'running')
    .slice(0, count)
    .map((departure) => {
      const route = findById(routes, departure.routeId);
      return { key: getDepartureKey(departure), route, ...describeDeparture({ departure, route, nowMs }) };
    });
}

const getEmptyKey = ({ isClosed }) => (isClosed ? 'stop.closed' : 'stop.noBusesSoon');

/** The spoken form of `NextBuses` with the same props, for the label of the row that contains it. */
export function useNextBusesSpoken(props) {
  const { t } = useTextFormat();
  const buses = useNextBuses(props);
  return buses.length > 0 ? buses.map(({ spoken }) => spoken).join('. ') : t(getEmptyKey(props));
}

/** The next `count` running departures on one wrapping line. `answeredAt` is the `now` field of their answer. */
export function NextBuses(props) {
  const { t } = useTextFormat();
  const buses = useNextBuses(props);
  if (buses.length === 0) {
    return (
      <Text variant="detail" tone={props.isClosed ? 'red' : 'secondary'}>
        {t(getEmptyKey(props))}
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      {buses.map(({ key, route, label, tone, isLive }) => (
        <View key={key} style={styles.bus}>
          <RouteBadge route={route} size="small" />
          <Text variant="detailStrong" tone={tone} isTabular>
            {label}
          </Text>
          {isLive && <LiveDot />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  bus: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
