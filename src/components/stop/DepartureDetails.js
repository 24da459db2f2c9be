import { StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../../config/theme';
import { InlineIcon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A short coloured remark, after a small `icon` if it has one. */
export function Note({ label, tone = 'secondary', icon }) {
  const text = (
    <Text variant="detail" tone={tone} style={styles.noteLabel}>
      {label}
    </Text>
  );
  if (!icon) return text;
  return (
    <View style={styles.note}>
      <InlineIcon name={icon} size={14} tone={tone} />
      {text}
    </View>
  );
}

/** Clock time, punctuality and notes of a `describeDeparture` result, on one wrapping line. */
export function DepartureDetails({ description }) {
  const { timeLabel, statusLabel, tone, notes, isLive, isStruck } = description;
  const hasStatus = Boolean(statusLabel) && !isStruck;
  return (
    <View style={styles.line}>
      <Text variant="detail" tone="secondary" isTabular style={isStruck && styles.struck}>
        {timeLabel}
      </Text>
      {hasStatus && (isLive ? <Note label={statusLabel} tone={tone} /> : <Note label={statusLabel} icon="eyeOff" />)}
      {notes.map((note) => (
        <Note key={note.label} {...note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
  note: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  noteLabel: { flexShrink: 1, fontFamily: fonts.medium },
});
