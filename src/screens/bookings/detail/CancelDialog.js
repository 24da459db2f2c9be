import { Dialog } from '../../../components/ui/Dialog';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { playLightHaptic } from '../../../services/haptics';
import { useCancelBookingMutation } from '../../../store/bookingsApi';
import { formatPaymentLabel } from '../../../utils/describeSource';
import { formatMoney } from '../../../utils/formatMoney';

export function CancelDialog({ booking, onClose }) {
  const { t } = useTextFormat();
  const [cancelBooking, { isLoading, error }] = useCancelBookingMutation();
  const refund = { amount: formatMoney(booking.priceCents), source: formatPaymentLabel(booking.paymentLabel, t) };

  async function confirmCancellation() {
    const result = await cancelBooking(booking.id);
    if (result.error) return;
    playLightHaptic();
    onClose();
  }

  return (
    <Dialog
      isVisible
      title={t('bookings.cancel.title')}
      message={t('bookings.cancel.message', refund)}
      confirmLabel={t('bookings.cancel.action')}
      confirmTone="red"
      closeLabel={t('bookings.cancel.keep')}
      isBusy={isLoading}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      <ErrorBanner error={error} />
    </Dialog>
  );
}
