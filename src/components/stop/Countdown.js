import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { LiveMark } from './LiveMark';

/** The countdown of a `describeDeparture` result over its source. A struck departure shows its status instead. */
export function Countdown({ description }) {
  const isLargeText = useIsLargeText();
  if (description.isStruck) return <Pill label={description.statusLabel} tone="red" style={styles.status} />;
  return (
    <View style={isLargeText ? styles.line : styles.countdown}>
      <Text variant="countdown" tone={description.tone}>
        {description.label}
      </Text>
      <LiveMark isLive={description.isLive} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'flex-end' },
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  status: { flexShrink: 1 },
});
