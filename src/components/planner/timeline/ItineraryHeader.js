import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import {
  describeEffort,
  describeLeaveTime,
  formatDuration,
  formatTimeRange,
  getClockMinutes,
  joinDetails,
} from '../../../utils/journey/describeJourney';
import { SheetTitle } from '../../ui/SheetTitle';
import { Text } from '../../ui/Text';

/** The summary of an itinerary. A broken one has its times struck through and no time to leave. */
export function ItineraryHeader({ option, isBroken, nowMs }) {
  const format = useTextFormat();
  const { t, getDayOffset, formatDay } = format;
  const leaveLabel = describeLeaveTime(option, nowMs, format);
  const day = getDayOffset(option.departAt) !== 0 && formatDay(option.departAt);
  const titleProps = {
    variant: 'tabTitle',
    isTabular: true,
    ...(isBroken && { tone: 'secondary', style: styles.struck }),
  };
  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <SheetTitle {...titleProps}>{formatTimeRange(option, format)}</SheetTitle>
        <Text {...titleProps}>{formatDuration(getClockMinutes(option), t)}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="detail" tone="secondary">
          {joinDetails([day, describeEffort(option, t)])}
        </Text>
        {!isBroken && leaveLabel !== day && <Text variant="detailStrong">{leaveLabel}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  struck: { textDecorationLine: 'line-through' },
});
