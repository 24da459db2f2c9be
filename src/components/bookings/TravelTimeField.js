import { SERVICE_RULES } from '@waslet/core/bookings/rules.js';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useNowMs } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { DateTimeField } from '../ui/DateTimeField';

/** The `travelAt` of a react-hook-form `control`. `children` go beneath the error, and offer a way out of it. */
export function TravelTimeField({ control, service, errorCode, children }) {
  const { t } = useTextFormat();
  const nowMs = useNowMs(60_000);
  const { value, onChange } = useController({ control, name: 'travelAt' }).field;
  return (
    <View style={styles.field}>
      <DateTimeField
        label={t(`bookings.${service}.time`)}
        valueMs={Date.parse(value)}
        minimumMs={nowMs}
        maximumMs={nowMs + SERVICE_RULES[service].maxLeadMs}
        error={errorCode && t(`bookings.${service}.${errorCode}`)}
        onChange={(timeMs) => onChange(new Date(timeMs).toISOString())}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm, padding: spacing.lg } });
