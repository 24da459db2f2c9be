import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { describeBoarding, describeRideDirection } from '../../../utils/journey/describeJourney';
import { Note } from '../../stop/DepartureDetails';
import { LiveMark } from '../../stop/LiveMark';
import { Pill } from '../../ui/Pill';
import { RouteBadge } from '../../ui/RouteBadge';
import { Text } from '../../ui/Text';

/** The route, direction and live state of `ride`. */
export function RideSummary({ ride, nowMs }) {
  const format = useTextFormat();
  const { isLive, isStruck, statusLabel, tone, notes } = describeBoarding(ride, nowMs, format);
  return (
    <View style={styles.summary}>
      <RouteBadge route={ride.route} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" style={isStruck && styles.struck}>
          {describeRideDirection(ride, format.t)}
        </Text>
        <View style={styles.states}>
          {isStruck ? <Pill label={statusLabel} tone="red" /> : <LiveMark isLive={isLive} />}
          {!isStruck && statusLabel && <Note label={statusLabel} tone={tone} />}
          {notes.map((note) => (
            <Note key={note.label} {...note} />
          ))}
          {ride.staysAboard && <Pill icon="seat" tone="blue" label={format.t('planner.itinerary.staysAboard')} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: spacing.xs },
  texts: { flexGrow: 1, flexBasis: '66%' },
  states: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
});
