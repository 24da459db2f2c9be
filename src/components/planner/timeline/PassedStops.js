import { useState } from 'react';
import { View } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { createStyles } from '../../../hooks/useTheme';
import { formatDuration, getClockMinutes, joinDetails } from '../../../utils/journey/describeJourney';
import { InlineIcon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { TimelineRow } from './TimelineRow';

function PassedStop({ stop, colour }) {
  const { t, formatClock } = useTextFormat();
  const styles = useStyles();
  const time = !stop.skipped && (
    <Text variant="detail" tone="secondary" isTabular>
      {formatClock(stop.arriveAt)}
    </Text>
  );
  return (
    <TimelineRow time={time} node={<View style={[styles.node, { borderColor: colour }]} />}>
      <Text variant="detail" tone={stop.skipped ? 'red' : 'ink'}>
        {joinDetails([stop.name, stop.skipped && t('stop.skipped')])}
      </Text>
    </TimelineRow>
  );
}

/** The stop count and duration of `ride`, which unfold to the stops that it passes. */
export function PassedStops({ ride, colour }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const duration = formatDuration(getClockMinutes(ride), t);

  if (ride.stops.length === 0) {
    return (
      <TimelineRow>
        <View style={styles.toggle}>
          <Text variant="detail" tone="secondary">
            {joinDetails([t('planner.itinerary.nonStop'), duration])}
          </Text>
        </View>
      </TimelineRow>
    );
  }

  const stopCount = ride.stops.filter((stop) => !stop.skipped).length + 1;
  return (
    <>
      <TimelineRow>
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
          <Text variant="detailStrong" tone="blue" style={styles.label}>
            {joinDetails([t('planner.itinerary.stops', { count: stopCount }), duration])}
          </Text>
          <InlineIcon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} tone="blue" />
        </Touchable>
      </TimelineRow>
      {isExpanded && (
        <View style={styles.stops}>
          {ride.stops.map((stop) => (
            <PassedStop key={stop.stopSequence} stop={stop} colour={colour} />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((theme) => ({
  toggle: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  stops: { gap: spacing.sm, paddingBottom: spacing.sm },
  node: { width: 10, height: 10, borderRadius: radii.full, borderWidth: 2, backgroundColor: theme.colours.white },
}));
