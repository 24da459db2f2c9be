import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { RAIL_COLUMN_WIDTH, useTimelineLayout } from './useTimelineLayout';

/** Three columns: the `time` element, the `node` on the rail, and the content. */
export function TimelineRow({ time, node, children }) {
  const { timeWidth, titleHeight } = useTimelineLayout();
  const hasTimeColumn = timeWidth > 0;
  return (
    <View style={styles.row}>
      {hasTimeColumn && <View style={[styles.time, { width: timeWidth, height: titleHeight }]}>{time}</View>}
      <View style={[styles.node, { height: titleHeight }]}>{node}</View>
      <View style={styles.content}>
        {!hasTimeColumn && time}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  time: { justifyContent: 'center' },
  node: { width: RAIL_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, justifyContent: 'center' },
});
