import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { useToast } from '../../components/ui/Toast';
import { useTextFormat } from '../../hooks/useTextFormat';
import { isUnsettled, selectBookings } from '../../store/bookingsSlice';
import { findById } from '../../utils/findById';

// A form that is still open has replaced itself with Booking Detail by then.
const NAVIGATION_WAIT_MS = 250;

/** Returns the booking that settled most recently while the caller was mounted, or null. */
function useSettledBooking() {
  const bookings = useSelector(selectBookings);
  const [tracked, setTracked] = useState({ bookings, settledBooking: null });
  if (tracked.bookings !== bookings) {
    const settledBooking = tracked.bookings
      .filter(isUnsettled)
      .map(({ id }) => findById(bookings, id))
      .find((booking) => booking && !isUnsettled(booking));
    setTracked({ bookings, settledBooking: settledBooking ?? tracked.settledBooking });
  }
  return tracked.settledBooking;
}

/** Reports the outcome of a payment that settles while its booking is not on screen. Mounted once, above all screens. */
export function SettlementToast() {
  const { t } = useTextFormat();
  const rootNavigation = useNavigation();
  const showToast = useToast();
  const settledBooking = useSettledBooking();

  const reportOutcome = useEffectEvent(({ id: bookingId, status, failureReason }) => {
    if (rootNavigation.getCurrentRoute().params?.bookingId === bookingId) return;
    showToast({
      message: t(status === 'failed' ? `bookings.failure.${failureReason}` : 'bookings.unsettled.paid'),
      actionLabel: t('bookings.checkout.openUnsettled'),
      onAction: () => rootNavigation.navigate('BookingDetail', { bookingId }),
    });
  });

  useEffect(() => {
    if (!settledBooking) return undefined;
    const timerId = setTimeout(() => reportOutcome(settledBooking), NAVIGATION_WAIT_MS);
    return () => clearTimeout(timerId);
  }, [settledBooking]);

  return null;
}
