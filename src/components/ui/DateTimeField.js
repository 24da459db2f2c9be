import { getEpochMs, getWallClock } from '@waslet/core/time/zone.js';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { DateTimeInput } from './DateTimeInput';
import { FieldError } from './FieldError';
import { Text } from './Text';

const START_OF_DAY = { hour: 0, minute: 0, second: 0 };
const END_OF_DAY = { hour: 23, minute: 59, second: 59 };
const MS_PER_MINUTE = 60_000;

/**
 * A date and a time in the network's zone, whatever the phone's. `onChange` receives epoch milliseconds at a whole
 * minute. `minimumMs` and `maximumMs` limit only the days offered, because Android's time dialog has no limits: the
 * form validates the time and passes `error`.
 */
export function DateTimeField({ label, valueMs, onChange, minimumMs, maximumMs, error, testID }) {
  const { timeZone, zoneNote } = useTextFormat();

  function setTimeOfDay(epochMs, timeOfDay) {
    return epochMs === undefined
      ? undefined
      : getEpochMs(timeZone, { ...getWallClock(timeZone, epochMs), ...timeOfDay });
  }

  return (
    <View style={styles.field} testID={testID}>
      <View style={styles.labels}>
        <Text variant="detailStrong">{label}</Text>
        {zoneNote && (
          <Text variant="detail" tone="secondary">
            {zoneNote}
          </Text>
        )}
      </View>
      <DateTimeInput
        label={label}
        valueMs={valueMs}
        minimumMs={setTimeOfDay(minimumMs, START_OF_DAY)}
        maximumMs={setTimeOfDay(maximumMs, END_OF_DAY)}
        isInvalid={Boolean(error)}
        onChange={(epochMs) => onChange(Math.floor(epochMs / MS_PER_MINUTE) * MS_PER_MINUTE)}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
