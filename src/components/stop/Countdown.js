import { StyleSheet, View } from 'react-native';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { LiveMark } from './LiveMark';

/** The countdown of a `describeDeparture` result over its source. A struck departure shows its status instead. */
export function Countdown({ description }) {
  if (description.isStruck) return <Pill label={description.statusLabel} tone="red" style={styles.status} />;
  return (
    <View style={styles.countdown}>
      <Text variant="countdown" tone={description.tone}>
        {description.label}
      </Text>
      <LiveMark isLive={description.isLive} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'flex-end' },
  status: { flexShrink: 1 },
});
