import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../../../components/ui/Toast';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { isQuoteRefusal, payForQuote } from '../../../store/bookingsApi';
import { getErrorMessage } from '../../../utils/errors';
import { FORM_ROUTE_NAMES, getRepeatParams } from '../bookingLinks';

/** Resends the confirm request of a `booking` with status 'unknown'. A refusal returns the rider to the form. */
export function usePaymentRetry(booking) {
  const { t } = useTextFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function resendPayment() {
    setIsBusy(true);
    const { error } = await dispatch(payForQuote(booking, booking.paymentRef));
    setIsBusy(false);
    if (isQuoteRefusal(error)) {
      showToast({ message: t('bookings.unsettled.notBooked') });
      if (navigation.isFocused()) navigation.replace(FORM_ROUTE_NAMES[booking.service], getRepeatParams(booking));
    } else if (error) {
      showToast({ message: getErrorMessage(t, error) });
    }
  }

  return { resendPayment, isBusy };
}
