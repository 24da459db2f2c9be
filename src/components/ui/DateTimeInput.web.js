import { getEpochMs, getWallClock } from '@waslet/core/time/zone.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TOUCH_TARGET, typography } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useDateTimeInputStyles } from './dateTimeInputStyles';

// Without a maximum, a browser accepts six-digit years.
const LATEST_DATE = '9999-12-31';

function BrowserInput({ value, isInvalid, onChange, ...props }) {
  const theme = useTheme();
  const styles = useDateTimeInputStyles();
  // A partly typed value is reported as ''. The draft stops React from overwriting it until the input loses focus.
  const [draft, setDraft] = useState(null);

  function handleChange({ target }) {
    setDraft(target.value);
    if (target.value) onChange(target.value);
  }

  const inputStyle = {
    ...typography.input,
    flexGrow: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    border: 0,
    outline: 0,
    background: 'none',
    color: theme.colours.ink,
    colorScheme: theme.isDark ? 'dark' : 'light',
  };
  return (
    <View style={[styles.box, isInvalid && styles.invalid]}>
      <input
        {...props}
        value={draft ?? value}
        aria-invalid={isInvalid}
        onChange={handleChange}
        onBlur={() => setDraft(null)}
        style={inputStyle}
      />
    </View>
  );
}

/** The two inputs of DateTimeField. A browser's inputs have no zone, so they hold the network's wall clock. */
export function DateTimeInput({ label, valueMs, minimumMs, maximumMs, isInvalid, onChange }) {
  const { t } = useTranslation();
  const styles = useDateTimeInputStyles();
  const { timeZone, formatClock, formatWithPattern } = useTimeFormat();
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
        aria-label={t('planner.dateInput', { label })}
        value={formatDate(valueMs)}
        min={formatDate(minimumMs)}
        max={formatDate(maximumMs) ?? LATEST_DATE}
        isInvalid={isInvalid}
        onChange={handleDateChange}
      />
      <BrowserInput
        type="time"
        aria-label={t('planner.timeInput', { label })}
        value={formatClock(valueMs)}
        isInvalid={isInvalid}
        onChange={handleTimeChange}
      />
    </View>
  );
}
