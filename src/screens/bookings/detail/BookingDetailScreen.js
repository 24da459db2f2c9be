import { COMPLETION_DELAY_MS } from '@waslet/core/bookings/rules.js';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { TicketSkeleton } from '../../../components/bookings/BookingSkeletons';
import { FareSection } from '../../../components/bookings/FareSection';
import { Ticket } from '../../../components/bookings/Ticket';
import { Banner } from '../../../components/ui/Banner';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Page';
import { Section } from '../../../components/ui/Section';
import { useFreshQuery } from '../../../hooks/useFreshQuery';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useIsWatched } from '../../../hooks/useIsWatched';
import { useNowMs } from '../../../hooks/useNowMs';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { useGetBookingQuery } from '../../../store/bookingsApi';
import { isUnsettled, selectBookings } from '../../../store/bookingsSlice';
import { selectUser } from '../../../store/sessionSlice';
import { formatPaymentLabel } from '../../../utils/describeSource';
import { findById } from '../../../utils/findById';
import { getPlannerEndParams } from '../bookingLinks';
import { BookingActions } from './BookingActions';
import { BookingNotice } from './BookingNotice';
import { usePaymentRetry } from './usePaymentRetry';

const TICK_MS = 60_000;
const PAYMENT_POLL_INTERVAL_MS = 3000;
const REFUND_POLL_INTERVAL_MS = 15_000;
// The window height from which the header, a ticket down to its QR, and the footer all fit.
const PINNED_ACTIONS_MIN_HEIGHT = 800;

function getPollIntervalMs(booking, nowMs) {
  if (isUnsettled(booking)) return PAYMENT_POLL_INTERVAL_MS;
  if (booking.status === 'confirmed') return nowMs > Date.parse(booking.travelAt) + COMPLETION_DELAY_MS ? TICK_MS : 0;
  return booking.refund?.status === 'pending' ? REFUND_POLL_INTERVAL_MS : 0;
}

function MissingBooking({ query, isGuest, onSignIn }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  if (isGuest) {
    return (
      <EmptyState
        icon="ticket"
        title={t('bookings.list.guest')}
        actionLabel={t('account.signIn')}
        onAction={onSignIn}
        style={styles.fill}
      />
    );
  }
  if (query.error) {
    const listAction = { actionLabel: t('bookings.list.title'), onAction: () => openScreen('Book') };
    return <ErrorState error={query.error} onRetry={query.refetch} fallbackAction={listAction} style={styles.fill} />;
  }
  return <TicketSkeleton />;
}

function DirectionsSection({ booking: { service, status, pickup, travelAt }, nowMs }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  const isPickupAhead = nowMs < Date.parse(travelAt);
  if (service !== 'on_demand' || status !== 'confirmed' || !isPickupAhead) return null;
  const openPlanner = () => openScreen('Planner', { ...getPlannerEndParams(undefined, pickup), arriveBy: travelAt });
  return (
    <Section>
      <ListRow icon="route" title={t('bookings.ticket.directions')} onPress={openPlanner} />
    </Section>
  );
}

export function BookingDetailScreen({ navigation, route }) {
  const { t } = useTextFormat();
  const { bookingId } = route.params;
  const isOffline = useIsOffline();
  const isWatched = useIsWatched();
  const isLargeText = useIsLargeText();
  const nowMs = useNowMs(TICK_MS);
  const { height: windowHeight } = useWindowDimensions();
  const isGuest = useSelector(selectUser) === null;
  const savedBooking = useSelector((state) => findById(selectBookings(state), bookingId));
  const pollingInterval = savedBooking && isWatched ? getPollIntervalMs(savedBooking, nowMs) : 0;
  const query = useFreshQuery(useGetBookingQuery(bookingId, { skip: isGuest, pollingInterval }));
  // A refresh of the past list drops the saved bookings that lie beyond its loaded pages.
  const booking = savedBooking ?? query.currentData?.booking;
  const retry = usePaymentRetry(booking);

  if (!booking) {
    return (
      <Page>
        <MissingBooking query={query} isGuest={isGuest} onSignIn={() => navigation.navigate('SignIn')} />
      </Page>
    );
  }
  const wouldCoverQr = booking.status === 'confirmed' && (isLargeText || windowHeight < PINNED_ACTIONS_MIN_HEIGHT);
  const actions = <BookingActions booking={booking} retry={retry} isOffline={isOffline} />;
  return (
    // A new status starts at the top, where its notice is.
    <Page key={booking.status} footer={!wouldCoverQr && actions}>
      {isOffline && <Banner icon="offline" title={t('bookings.ticket.offline')} />}
      <BookingNotice booking={booking} />
      <Ticket booking={booking} />
      {wouldCoverQr && actions}
      <DirectionsSection booking={booking} nowMs={nowMs} />
      <FareSection fare={booking} sourceName={booking.paymentLabel && formatPaymentLabel(booking.paymentLabel, t)} />
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
