import { useNavigation } from '@react-navigation/native';
import { isCancellable, isQuoteExpired } from '@waslet/core/bookings/rules.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../config/theme';
import { useNowMs } from '../../../hooks/useNowMs';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { formatCancelDeadline } from '../../../utils/describeBooking';
import { FORM_ROUTE_NAMES, getRepeatParams, getReturnParams } from '../bookingLinks';
import { CancelDialog } from './CancelDialog';

function ReturnButton({ booking, ...props }) {
  const { t } = useTextFormat();
  const navigation = useNavigation();
  const openForm = () => navigation.push(FORM_ROUTE_NAMES[booking.service], getReturnParams(booking));
  return <Button label={t('bookings.ticket.bookReturn')} icon="swap" onPress={openForm} {...props} />;
}

/** Once the quote has expired, resending the request can no longer charge: it only reveals the outcome. */
function RetryButton({ booking, retry }) {
  const { t } = useTextFormat();
  const labelKey = isQuoteExpired(booking, useNowMs()) ? 'bookings.unsettled.check' : 'bookings.unsettled.retry';
  return <Button label={t(labelKey)} icon="refresh" isBusy={retry.isBusy} onPress={retry.resendPayment} />;
}

function ConfirmedActions({ booking, isOffline }) {
  const format = useTextFormat();
  const { t } = format;
  const canCancel = isCancellable(booking, useNowMs());
  const [isCancelling, setIsCancelling] = useState(false);
  const deadline = formatCancelDeadline(booking, format);
  return (
    <View style={styles.actions}>
      <Text variant="detail" tone="secondary" isCentred>
        {t(canCancel ? 'bookings.cancel.freeUntil' : 'bookings.cancel.closed', { deadline })}
      </Text>
      <View style={[styles.actions, styles.row]}>
        <Button
          label={t('bookings.cancel.action')}
          variant="tinted"
          tone="red"
          isCompact
          isDisabled={!canCancel || isOffline}
          onPress={() => setIsCancelling(true)}
          style={styles.button}
        />
        <ReturnButton booking={booking} variant="tinted" isCompact isDisabled={isOffline} style={styles.button} />
      </View>
      {isCancelling && <CancelDialog booking={booking} onClose={() => setIsCancelling(false)} />}
    </View>
  );
}

/** What the rider can do next with `booking`. `retry` is the value of usePaymentRetry(). */
export function BookingActions({ booking, retry, isOffline }) {
  const { t } = useTextFormat();
  const navigation = useNavigation();
  const repeatBooking = () => navigation.replace(FORM_ROUTE_NAMES[booking.service], getRepeatParams(booking));

  switch (booking.status) {
    case 'unknown':
      return <RetryButton booking={booking} retry={retry} />;
    case 'pending_payment':
      return <Button label={t('bookings.unsettled.waiting')} variant="tinted" isBusy />;
    case 'confirmed':
      return <ConfirmedActions booking={booking} isOffline={isOffline} />;
    case 'completed':
      return <ReturnButton booking={booking} isDisabled={isOffline} />;
    default:
      return (
        <Button label={t(`bookings.ticket.repeat.${booking.status}`)} isDisabled={isOffline} onPress={repeatBooking} />
      );
  }
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
