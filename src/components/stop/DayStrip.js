import { getServiceDayStartMs, MS_PER_DAY } from '@waslet/core/time/serviceDay.js';
import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VirtualList } from '../ui/VirtualList';

function DayButton({ day, isSelected, onPress }) {
  const { t, timeZone, formatWithPattern, getDayOffset } = useTextFormat();
  const styles = useStyles();
  const noonMs = getServiceDayStartMs(timeZone, day) + MS_PER_DAY / 2;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text variant="caption" tone="secondary" style={isSelected && styles.selectedText}>
        {getDayOffset(noonMs) === 0 ? t('common.today') : formatWithPattern(noonMs, 'EEE')}
      </Text>
      <Text variant="bodyStrong" style={isSelected && styles.selectedText}>
        {formatWithPattern(noonMs, 'd\u00A0MMM')}
      </Text>
    </Touchable>
  );
}

/** A scrolling line of `days`, each counted from 1970-01-01. */
export function DayStrip({ days, selectedDay, onSelect }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('stop.timetable.day')}>
      <VirtualList
        horizontal
        data={days}
        extraData={selectedDay}
        keyExtractor={String}
        renderItem={({ item: day }) => (
          <DayButton day={day} isSelected={day === selectedDay} onPress={() => onSelect(day)} />
        )}
        initialScrollIndex={days.indexOf(selectedDay) > 1 ? days.indexOf(selectedDay) - 1 : undefined}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  days: { paddingHorizontal: spacing.lg },
  day: {
    minWidth: 64,
    alignItems: 'center',
    marginRight: 6,
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.colours.border,
    backgroundColor: theme.colours.surface,
  },
  selected: { borderColor: theme.tones.blue.text, backgroundColor: theme.tones.blue.text },
  selectedText: { color: theme.tones.blue.contrast },
}));
