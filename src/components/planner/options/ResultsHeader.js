import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import { joinDetails } from '../../../utils/journey/describeJourney';
import { SheetTitle } from '../../ui/SheetTitle';
import { Text } from '../../ui/Text';

function describeResults({ page, optionCount, isLoading }, t) {
  if (isLoading) return t('planner.results.searching');
  if (page) return t(`planner.results.page.${page.direction}`);
  return optionCount > 0 ? t('planner.results.count', { count: optionCount }) : t('planner.results.label');
}

function describeTime({ timeMode, timeMs }, page, { t, formatClock, formatDay }) {
  if (timeMode === 'now') return t('planner.time.summary.now');
  if (page) return formatDay(timeMs);
  return t(`planner.time.summary.${timeMode}`, { time: formatClock(timeMs), day: formatDay(timeMs) });
}

/** The title of the results and their effective `time`, or only its day on a turned `page`, beside `children`. */
export function ResultsHeader({ time, children, ...results }) {
  const format = useTextFormat();
  const title = describeResults(results, format.t);
  useVoiceOverAnnouncement(title);
  return (
    <View style={styles.header}>
      <View aria-live="polite" collapsable={false} style={styles.titles}>
        <SheetTitle>{title}</SheetTitle>
        <Text variant="detail" tone="secondary">
          {joinDetails([describeTime(time, results.page, format), format.zoneNote])}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flexGrow: 1, flexBasis: '48%' },
});
