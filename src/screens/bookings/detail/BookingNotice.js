import { ClockChangeNotice } from '../../../components/bookings/ClockChangeNotice';
import { Banner } from '../../../components/ui/Banner';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { isUnsettled } from '../../../store/bookingsSlice';
import { describeRefund } from '../../../utils/describeBooking';

/** What happened to the payment of `booking`. A confirmed booking has a notice only for an ambiguous time. */
export function BookingNotice({ booking }) {
  const { t } = useTextFormat();
  const { status } = booking;
  if (isUnsettled(booking)) {
    return <Banner icon="clock" title={t(`bookings.unsettled.${status}`)} message={t('bookings.unsettled.promise')} />;
  }
  if (status === 'failed') {
    const title = t(`bookings.failure.${booking.failureReason}`);
    return <Banner tone="red" icon="alert" title={title} message={describeRefund(booking, t)} />;
  }
  if (status === 'cancelled') {
    return <Banner tone="green" icon="check" title={t('bookings.cancel.done')} message={describeRefund(booking, t)} />;
  }
  return status === 'confirmed' ? <ClockChangeNotice travelAt={booking.travelAt} /> : null;
}
