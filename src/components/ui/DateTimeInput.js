import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';

import { useTextFormat } from '../../hooks/useTextFormat';
import { useTheme } from '../../hooks/useTheme';
import { useDateTimeInputStyles } from './dateTimeInputStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Both locales have a 24-hour clock, like the rest of the app.
const IOS_LOCALES = { en: 'en-GB', mt: 'mt-MT' };

const createDate = (epochMs) => (epochMs === undefined ? undefined : new Date(epochMs));

/** iOS draws its own compact control, which opens a popover. */
function IosInput({ label, pickerProps }) {
  const { language } = useTextFormat();
  const theme = useTheme();
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={IOS_LOCALES[language]}
      accentColor={theme.tones.blue.text}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
    />
  );
}

/** Android has only dialogs, so a button shows the value and opens one. */
function AndroidInput({ label, pickerProps, isInvalid }) {
  const styles = useDateTimeInputStyles();
  const { formatDay, formatClock } = useTextFormat();
  const isDate = pickerProps.mode === 'date';
  const valueText = (isDate ? formatDay : formatClock)(pickerProps.value.getTime());
  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      <Icon name={isDate ? 'calendar' : 'clock'} size={20} tone="secondary" />
      <Text isTabular>{valueText}</Text>
    </Touchable>
  );
}

/** The two inputs of DateTimeField. */
export function DateTimeInput({ label, valueMs, minimumMs, maximumMs, isInvalid, onChange }) {
  const { t, timeZone } = useTextFormat();
  const styles = useDateTimeInputStyles();
  const Input = Platform.OS === 'ios' ? IosInput : AndroidInput;
  const commonProps = {
    value: new Date(valueMs),
    timeZoneName: timeZone.name,
    onValueChange: (_event, date) => onChange(date.getTime()),
  };
  const limits = { minimumDate: createDate(minimumMs), maximumDate: createDate(maximumMs) };
  return (
    <View style={styles.row}>
      <Input
        label={t('planner.dateInput', { label })}
        pickerProps={{ ...commonProps, ...limits, mode: 'date' }}
        isInvalid={isInvalid}
      />
      <Input
        label={t('planner.timeInput', { label })}
        pickerProps={{ ...commonProps, mode: 'time' }}
        isInvalid={isInvalid}
      />
    </View>
  );
}
