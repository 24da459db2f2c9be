import { findTravelTimeError, MAX_LUGGAGE, MAX_REFERENCE_LENGTH, SERVICE_RULES } from '@waslet/core/bookings/rules.js';
import { SHUTTLE_REQUEST_SCHEMA } from '@waslet/core/bookings/schemas.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Stepper } from '../../../components/bookings/Stepper';
import { TravelTimeField } from '../../../components/bookings/TravelTimeField';
import { Button } from '../../../components/ui/Button';
import { FormField } from '../../../components/ui/FormField';
import { Section } from '../../../components/ui/Section';
import { spacing } from '../../../config/theme';
import { useNowMs } from '../../../hooks/useNowMs';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { useCreateShuttleQuoteMutation } from '../../../store/bookingsApi';
import { BookingFormLoader } from '../BookingFormLoader';
import { getPlannerEndParams, parseShuttleParams } from '../bookingLinks';
import { CheckoutPage } from '../checkout/CheckoutPage';
import { useCheckout } from '../checkout/useCheckout';
import { estimateShuttleFare, findShuttleEnds, isPricedFor } from './shuttleTrip';
import { TransferFields } from './TransferFields';

const SERVICE = 'shuttle';
const CLOCK_TICK_MS = 30_000;

function PublicBusButton({ values, shuttle, nowMs }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();

  function openPlanner() {
    const { pickup, dropoff } = findShuttleEnds(values, shuttle);
    const timeParams = Date.parse(values.travelAt) > nowMs ? { departAt: values.travelAt } : {};
    openScreen('Planner', { ...getPlannerEndParams(pickup, dropoff), ...timeParams });
  }

  return <Button label={t('bookings.shuttle.publicBus')} icon="bus" variant="tinted" isCompact onPress={openPlanner} />;
}

function ShuttleForm({ catalogue: { shuttle }, params }) {
  const { t } = useTextFormat();
  const nowMs = useNowMs(CLOCK_TICK_MS);
  const checkout = useCheckout(SERVICE);
  const [createShuttleQuote] = useCreateShuttleQuoteMutation();
  const [lastQuote, setLastQuote] = useState(null);
  const form = useSchemaForm({
    schema: SHUTTLE_REQUEST_SCHEMA,
    defaultValues: parseShuttleParams(params, shuttle, nowMs),
    onSubmit: submitForm,
  });
  const values = useWatch({ control: form.control });

  const timeErrorCode = findTravelTimeError({ service: SERVICE, travelAt: values.travelAt }, nowMs);
  const isComplete = !timeErrorCode && SHUTTLE_REQUEST_SCHEMA.safeParse(values).success;
  const estimatedFare = estimateShuttleFare(values, shuttle);
  const fare = lastQuote && isPricedFor(lastQuote, values) ? lastQuote : estimatedFare;

  /** Rejects when the server's price is not the one on screen. The new one is then shown for the rider to accept. */
  async function fetchQuote(request) {
    const quote = await createShuttleQuote(request).unwrap();
    setLastQuote(quote);
    if (quote.priceCents === fare.priceCents) return quote;
    throw Object.assign(new Error('quote.priceCents differs from the displayed fare.'), { code: 'price_changed' });
  }

  function submitForm(request) {
    if (isComplete) checkout.submitStep({ getQuote: () => fetchQuote(request) });
  }

  return (
    <CheckoutPage
      form={form}
      checkout={checkout}
      fare={fare}
      isLowestFare={!values.hotelId}
      travelAt={values.travelAt}
      isComplete={isComplete}
      previousPriceCents={estimatedFare.priceCents}
    >
      <TransferFields form={form} values={values} shuttle={shuttle} />
      <Section>
        <TravelTimeField control={form.control} service={SERVICE} errorCode={timeErrorCode}>
          {timeErrorCode === 'travel_too_soon' && <PublicBusButton values={values} shuttle={shuttle} nowMs={nowMs} />}
        </TravelTimeField>
        <Stepper
          control={form.control}
          name="seats"
          label={t('bookings.shuttle.seats')}
          minimum={1}
          maximum={SERVICE_RULES[SERVICE].maxSeats}
        />
        <Stepper
          control={form.control}
          name="luggage"
          label={t('bookings.shuttle.luggage')}
          hint={t('bookings.shuttle.luggageHint')}
          minimum={0}
          maximum={MAX_LUGGAGE}
        />
        <FormField
          control={form.control}
          name="reference"
          label={t(`bookings.terminals.${values.terminal}.referenceField`)}
          maxLength={MAX_REFERENCE_LENGTH}
          autoCapitalize={values.terminal === 'airport' ? 'characters' : 'words'}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          style={styles.reference}
        />
      </Section>
    </CheckoutPage>
  );
}

export function ShuttleScreen({ route }) {
  return <BookingFormLoader service={SERVICE} params={route.params} Form={ShuttleForm} />;
}

const styles = StyleSheet.create({ reference: { padding: spacing.lg } });
