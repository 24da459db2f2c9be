import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { playLightHaptic } from '../../../services/haptics';
import { isQuoteRefusal, payForQuote } from '../../../store/bookingsApi';
import { isUnsettled, selectBookings } from '../../../store/bookingsSlice';
import { usePaymentSource } from './usePaymentSource';

function getNextStep({ isGuest, isLoaded, source, canAddMethod }) {
  if (isGuest) return 'signIn';
  if (source || !isLoaded) return 'pay';
  return canAddMethod ? 'addMethod' : 'linkCard';
}

/**
 * Takes a valid form to its booking. `step` is what `submitStep` does next: 'signIn', 'addMethod', 'linkCard' or 'pay'.
 * While `unsettledBooking` is set, an earlier payment may have succeeded, and the form must neither quote nor pay.
 */
export function useCheckout(service) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const payment = usePaymentSource(service);
  const unsettledBooking = useSelector((state) => selectBookings(state).find(isUnsettled));
  const [isPaying, setIsPaying] = useState(false);
  const [error, setError] = useState(null);
  // A second tap can arrive before the render that shows `isPaying`.
  const isPayingRef = useRef(false);
  const step = getNextStep(payment);

  /** Every outcome but a refusal ends on Booking Detail, including an unknown one. */
  async function confirmQuote(quote) {
    const result = await dispatch(payForQuote(quote, payment.source.id));
    if (isQuoteRefusal(result.error)) throw result.error;
    playLightHaptic();
    if (navigation.isFocused()) navigation.replace('BookingDetail', { bookingId: quote.id });
  }

  async function submitPayment({ getQuote, onError }) {
    if (isPayingRef.current) return;
    isPayingRef.current = true;
    setIsPaying(true);
    setError(null);
    try {
      await confirmQuote(await getQuote());
    } catch (paymentError) {
      isPayingRef.current = false;
      setIsPaying(false);
      setError(paymentError);
      if (!navigation.isFocused()) return;
      payment.refetch();
      onError?.(paymentError);
    }
  }

  /** `getQuote()` resolves to the quote to pay for. `onError({ code })` runs when the rider stays on the form. */
  function submitStep(handlers) {
    if (step === 'signIn') navigation.navigate('SignIn');
    else if (step === 'addMethod') payment.addMethod();
    else if (step === 'linkCard') payment.linkCard();
    else submitPayment(handlers);
  }

  return {
    service,
    payment,
    step,
    isPaying,
    error,
    unsettledBooking: isPaying ? undefined : unsettledBooking,
    submitStep,
  };
}
