import { getEpochMs, getWallClock } from '@waslet/core/time/zone.js';
import { useState } from 'react';
import { View } from 'react-native';

import { radii, spacing, typography } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTheme } from '../../hooks/useTheme';
import { useDateTimeInputStyles } from './dateTimeInputStyles';
import { Icon } from './Icon';
import { Text } from './Text';

// Without a maximum, a browser accepts six-digit years.
const LATEST_DATE = '9999-12-31';

/** A browser formats its input by its own locale, so `valueText` stands in for it until it has the focus. */
function BrowserInput({ icon, value, valueText, isInvalid, onChange, ...props }) {
  const theme = useTheme();
  const styles = useDateTimeInputStyles();
  // Set while the input has the focus. A partly typed value is reported as '', which React must not overwrite.
  const [draft, setDraft] = useState(null);

  function handleChange({ target }) {
    if (draft !== null) setDraft(target.value);
    if (target.value) onChange(target.value);
  }

  const inputStyle = {
    ...typography.input,
    position: 'absolute',
    inset: 0,
    width: '100%',
    boxSizing: 'border-box',
    padding: `0 ${spacing.sm}px`,
    border: 0,
    borderRadius: radii.field,
    outline: `2px solid ${theme.tones.blue.text}`,
    background: theme.colours.surface,
    color: theme.colours.ink,
    colorScheme: theme.isDark ? 'dark' : 'light',
    opacity: draft === null ? 0 : 1,
    cursor: 'pointer',
  };
  return (
    <View style={[styles.box, isInvalid && styles.invalid]}>
      <Icon name={icon} size={20} tone="secondary" />
      <Text aria-hidden isTabular>
        {valueText}
      </Text>
      <input
        {...props}
        value={draft ?? value}
        aria-invalid={isInvalid}
        onClick={({ target }) => target.showPicker()}
        onFocus={() => setDraft(value)}
        onChange={handleChange}
        onBlur={() => setDraft(null)}
        style={inputStyle}
      />
    </View>
  );
}

/** The two inputs of DateTimeField. A browser's inputs have no zone, so they hold the network's wall clock. */
export function DateTimeInput({ label, valueMs, minimumMs, maximumMs, isInvalid, onChange }) {
  const { t, timeZone, formatClock, formatDay, formatWithPattern } = useTextFormat();
  const styles = useDateTimeInputStyles();
  const formatDate = (epochMs) => (epochMs === undefined ? undefined : formatWithPattern(epochMs, 'yyyy-MM-dd'));
  const changeFields = (fields) => onChange(getEpochMs(timeZone, { ...getWallClock(timeZone, valueMs), ...fields }));

  function handleDateChange(text) {
    const [year, month, day] = text.split('-').map(Number);
    changeFields({ year, month, day });
  }

  function handleTimeChange(text) {
    const [hour, minute] = text.split(':').map(Number);
    changeFields({ hour, minute });
  }

  return (
    <View style={styles.row}>
      <BrowserInput
        type="date"
        icon="calendar"
        valueText={formatDay(valueMs)}
        aria-label={t('planner.dateInput', { label })}
        value={formatDate(valueMs)}
        min={formatDate(minimumMs)}
        max={formatDate(maximumMs) ?? LATEST_DATE}
        isInvalid={isInvalid}
        onChange={handleDateChange}
      />
      <BrowserInput
        type="time"
        icon="clock"
        valueText={formatClock(valueMs)}
        aria-label={t('planner.timeInput', { label })}
        value={formatClock(valueMs)}
        isInvalid={isInvalid}
        onChange={handleTimeChange}
      />
    </View>
  );
}
