import { getCancelDeadlineMs } from '@waslet/core/bookings/rules.js';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClockChangeNotice } from '../../../components/bookings/ClockChangeNotice';
import { FareSection } from '../../../components/bookings/FareSection';
import { PriceBar } from '../../../components/bookings/PriceBar';
import { Banner } from '../../../components/ui/Banner';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { Page } from '../../../components/ui/Page';
import { spacing } from '../../../config/theme';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useNowMs } from '../../../hooks/useNowMs';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { DiscardGuard } from '../../../navigation/DiscardGuard';
import { formatCancelDeadline } from '../../../utils/describeBooking';
import { describeSource } from '../../../utils/describeSource';
import { formatMoney } from '../../../utils/formatMoney';
import { PaymentSection } from './PaymentSection';
import { UnsettledBanner } from './UnsettledBanner';

const DEADLINE_TICK_MS = 5000;
// These have notices of their own, which offer the way forward.
const RECOVERABLE_CODES = ['quote_expired', 'price_changed'];

/** The one notice that matters most, so that the footer never fills a small screen. */
function CheckoutNotice({ checkout, priceCents, previousPriceCents, isOffline, onRenew }) {
  const { t } = useTextFormat();
  const { error, unsettledBooking } = checkout;
  if (isOffline) return <Banner icon="offline" title={t('bookings.checkout.offline')} />;
  if (unsettledBooking) return <UnsettledBanner booking={unsettledBooking} />;
  if (onRenew) {
    return (
      <Banner
        icon="clock"
        title={t('errors.quote_expired')}
        actionLabel={t('bookings.quotes.renew')}
        onAction={onRenew}
      />
    );
  }
  if (error && !RECOVERABLE_CODES.includes(error.code)) return <ErrorBanner error={error} />;
  if (previousPriceCents === undefined || previousPriceCents === priceCents) return null;
  const prices = { previous: formatMoney(previousPriceCents), current: formatMoney(priceCents) };
  return <Banner icon="tag" title={t('bookings.checkout.priceChanged', prices)} />;
}

/**
 * A booking form: its fields (`children`), the payment source, the fare, and the pinned price and button.
 *
 * @param {object} props.form The value of useSchemaForm(), whose `onSubmit` calls `checkout.submitStep`.
 * @param {{ priceCents: number, fareItems: object[] }} props.fare
 * @param {boolean} [props.isLowestFare] Whether a choice that is still to be made can raise `fare`.
 * @param {boolean} props.isComplete Whether the fields are valid. Until then the button reveals their errors.
 * @param {boolean} [props.isQuoteMissing] Whether paying must wait for a quote.
 * @param {number} [props.previousPriceCents] The price that the rider saw before the current quote.
 * @param {Function} [props.onRenew] Given while the quote has expired.
 */
export function CheckoutPage({
  form,
  checkout,
  fare,
  isLowestFare = false,
  travelAt,
  isComplete,
  isQuoteMissing = false,
  previousPriceCents,
  onRenew,
  children,
}) {
  const format = useTextFormat();
  const { t } = format;
  const isOffline = useIsOffline();
  const nowMs = useNowMs(DEADLINE_TICK_MS);
  const scrollViewRef = useRef(null);
  const { service, payment, step, isPaying, unsettledBooking } = checkout;
  const { priceCents } = fare;
  const isCancellable = nowMs <= getCancelDeadlineMs({ service, travelAt });
  const isPayStep = isComplete && step === 'pay';
  const isBlocked = isOffline || Boolean(unsettledBooking) || (isPayStep && (isQuoteMissing || !payment.source));
  const totalCaption = isComplete && payment.source ? describeSource(payment.source, t).name : t('bookings.fare.total');
  const cancellationNote = isCancellable
    ? t('bookings.cancel.freeUntil', { deadline: formatCancelDeadline({ service, travelAt }, format) })
    : t(`bookings.${service}.cancellationRule`);

  function handlePress() {
    if (!isComplete) scrollViewRef.current.scrollTo({ y: 0 });
    form.submit();
  }

  const footer = (
    <>
      <CheckoutNotice
        checkout={checkout}
        priceCents={priceCents}
        previousPriceCents={previousPriceCents}
        isOffline={isOffline}
        onRenew={onRenew}
      />
      {isPayStep && !isBlocked && !isCancellable && <Banner title={t('bookings.checkout.notCancellable')} />}
      <PriceBar
        priceCents={priceCents}
        caption={isLowestFare ? t('bookings.fare.estimate') : totalCaption}
        label={t(`bookings.checkout.${isComplete ? step : 'continue'}`)}
        icon={isPayStep ? 'lock' : undefined}
        isBusy={isPaying || payment.isAdding}
        isDisabled={isBlocked && !isPaying}
        onPress={handlePress}
      />
    </>
  );
  return (
    <Page ref={scrollViewRef} footer={footer}>
      <View style={[styles.sections, isPaying && styles.locked]}>
        {children}
        {isComplete && <ClockChangeNotice travelAt={travelAt} />}
        {isComplete && !payment.isGuest && (
          <PaymentSection payment={payment} priceCents={priceCents} isOffline={isOffline} />
        )}
        {isComplete && <FareSection fare={fare} note={cancellationNote} />}
      </View>
      <DiscardGuard hasChanges={form.formState.isDirty && !isPaying} />
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
});
