import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

/** The "Show buses live" switch beside the choice of `grouping`, which is 'time' or 'route'. */
export function BoardControls({ showsBuses, onShowBusesChange, grouping, onGroupingChange }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.controls, !isLargeText && styles.line]}>
      <View style={[styles.line, styles.toggle]}>
        <Toggle label={t('stop.buses.toggle')} value={showsBuses} onValueChange={onShowBusesChange} />
        <Text
          variant="bodyStrong"
          aria-hidden
          suppressHighlighting
          onPress={() => onShowBusesChange(!showsBuses)}
          style={styles.toggleLabel}
        >
          {t('stop.buses.toggle')}
        </Text>
      </View>
      <SegmentedControl
        label={t('stop.board.grouping')}
        options={[
          { value: 'time', label: t('stop.board.byTime') },
          { value: 'route', label: t('stop.board.byRoute') },
        ]}
        value={grouping}
        onChange={onGroupingChange}
        style={!isLargeText && styles.grouping}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', gap: spacing.sm, paddingHorizontal: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center' },
  toggle: { flexShrink: 1, gap: spacing.sm },
  toggleLabel: { flexShrink: 1 },
  grouping: { width: 146 },
});
