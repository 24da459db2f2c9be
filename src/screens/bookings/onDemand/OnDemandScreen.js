import { calculateOnDemandFare } from '@waslet/core/bookings/fare.js';
import { findTravelTimeError, SERVICE_RULES } from '@waslet/core/bookings/rules.js';
import { ON_DEMAND_REQUEST_SCHEMA } from '@waslet/core/bookings/schemas.js';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Stepper } from '../../../components/bookings/Stepper';
import { TravelTimeField } from '../../../components/bookings/TravelTimeField';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Section';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useClock } from '../../../hooks/useNowMs';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { formatMoney } from '../../../utils/formatMoney';
import { BookingFormLoader } from '../BookingFormLoader';
import { parseOnDemandParams, suggestTravelTime } from '../bookingLinks';
import { CheckoutPage } from '../checkout/CheckoutPage';
import { useCheckout } from '../checkout/useCheckout';
import { QuoteSection } from './QuoteSection';
import { StopFields } from './StopFields';
import { useOnDemandQuotes } from './useOnDemandQuotes';

const SERVICE = 'on_demand';

function ServiceTerms({ onDemand: { opensAt, closesAt, slotMinutes } }) {
  const { t } = useTextFormat();
  const hoursKey = opensAt === closesAt ? 'bookings.on_demand.allDay' : 'bookings.on_demand.hours';
  const title = t(hoursKey, { opensAt, closesAt, slotMinutes });
  return <Banner tone="blue" title={title} message={t('bookings.on_demand.cancellationRule')} />;
}

function OnDemandForm({ catalogue: { onDemand }, params }) {
  const { t } = useTextFormat();
  const clock = useClock();
  const isOffline = useIsOffline();
  const checkout = useCheckout(SERVICE);
  const form = useSchemaForm({
    schema: ON_DEMAND_REQUEST_SCHEMA,
    defaultValues: parseOnDemandParams(params, onDemand, clock.getTimeMs()),
    onSubmit: submitForm,
  });
  const values = useWatch({ control: form.control });
  const { travelAt, seats } = values;

  // Checked when the time changes, not as the clock runs: a quote stays payable for its whole lifetime.
  const timeErrorCode = useMemo(
    () => findTravelTimeError({ service: SERVICE, travelAt }, clock.getTimeMs()),
    [clock, travelAt],
  );
  const isComplete = !timeErrorCode && ON_DEMAND_REQUEST_SCHEMA.safeParse(values).success;
  const canQuote = isComplete && !checkout.payment.isGuest && !isOffline && !checkout.unsettledBooking;
  const quoting = useOnDemandQuotes(canQuote ? values : null);
  const isTooSoon = [timeErrorCode, quoting.error?.code].includes('travel_too_soon');

  function chooseEarliestTime() {
    form.setValue('travelAt', suggestTravelTime(SERVICE, clock.getTimeMs()));
  }

  function renewQuotes() {
    if (findTravelTimeError({ service: SERVICE, travelAt }, clock.getTimeMs())) chooseEarliestTime();
    else quoting.renew();
  }

  function handlePaymentError({ code }) {
    if (code === 'quote_expired') quoting.markExpired();
    if (code === 'sold_out') renewQuotes();
  }

  function submitForm() {
    if (isComplete) checkout.submitStep({ getQuote: () => quoting.quote, onError: handlePaymentError });
  }

  return (
    <CheckoutPage
      form={form}
      checkout={checkout}
      fare={quoting.quote ?? calculateOnDemandFare({ seatPriceCents: onDemand.seatPriceCents, seats })}
      travelAt={quoting.quote?.travelAt ?? travelAt}
      isComplete={isComplete}
      isQuoteMissing={!quoting.quote || quoting.isExpired}
      previousPriceCents={quoting.previousPriceCents}
      onRenew={quoting.isExpired && !checkout.isPaying ? renewQuotes : undefined}
    >
      <StopFields form={form} values={values} stops={onDemand.stops} />
      <Section>
        <TravelTimeField
          control={form.control}
          service={SERVICE}
          errorCode={isTooSoon ? 'travel_too_soon' : timeErrorCode}
        >
          {isTooSoon && (
            <Button
              label={t('bookings.on_demand.earliest')}
              icon="clock"
              variant="tinted"
              isCompact
              onPress={chooseEarliestTime}
            />
          )}
        </TravelTimeField>
        <Stepper
          control={form.control}
          name="seats"
          label={t('bookings.on_demand.seats')}
          hint={t('bookings.on_demand.price', { price: formatMoney(onDemand.seatPriceCents) })}
          minimum={1}
          maximum={SERVICE_RULES[SERVICE].maxSeats}
        />
      </Section>
      {canQuote && !isTooSoon ? <QuoteSection quoting={quoting} /> : <ServiceTerms onDemand={onDemand} />}
    </CheckoutPage>
  );
}

export function OnDemandScreen({ route }) {
  return <BookingFormLoader service={SERVICE} params={route.params} Form={OnDemandForm} />;
}
