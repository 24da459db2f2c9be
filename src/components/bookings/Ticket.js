import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';
import { invalidTicketColour } from '../../config/artwork';
import { radii, spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { useTranslateLocality } from '../../hooks/useTranslateLocality';
import { describeService, formatBookingReference } from '../../utils/describeBooking';
import { describeStop } from '../../utils/describeStop';
import { formatMoney } from '../../utils/formatMoney';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { BookingStatusPill } from './BookingStatusPill';
import { TripEnd } from './TripEnd';

const QR_SIZE = 148;
// Four modules of the code, which scanners need.
const QR_QUIET_ZONE = 20;
const NOTCH_SIZE = 22;

function Fact({ label, value, variant = 'rowTitle' }) {
  return (
    <View accessible style={useStyles().fact}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </View>
  );
}

function TicketEnd({ end, location }) {
  const { t } = useTextFormat();
  const translateLocality = useTranslateLocality();
  const locality = translateLocality(location.locality, location);
  return <TripEnd end={end} name={location.name} detail={describeStop({ ...location, locality }, t)} />;
}

function Perforation() {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.fill}>
        <Svg width="100%" height={2}>
          <Line x1={0} y1={1} x2="100%" y2={1} stroke={colours.border} strokeWidth={2} strokeDasharray={[6, 6]} />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

/** Only a confirmed booking shows its QR, so that no other can pass for a valid ticket. */
function TicketStub({ booking }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const isValid = booking.status === 'confirmed';
  return (
    <View style={styles.stub}>
      {isValid && (
        <View accessible role="img" aria-label={t('bookings.ticket.qr')} style={styles.qr}>
          <QRCode value={booking.id} size={QR_SIZE} />
        </View>
      )}
      <Text variant="bodyStrong" isCentred selectable>
        {t('bookings.ticket.reference', { reference: formatBookingReference(booking) })}
      </Text>
      <Text variant="detail" tone="secondary" isCentred>
        {t(`bookings.ticket.validity.${booking.status}`)}
      </Text>
    </View>
  );
}

export function Ticket({ booking }) {
  const { t, formatClock, formatDay, formatWithPattern, getDayOffset, zoneNote } = useTextFormat();
  const styles = useStyles();
  const { name, icon } = describeService(booking, t);
  const { service, travelAt } = booking;
  const dayName = Math.abs(getDayOffset(travelAt)) <= 1 ? formatDay(travelAt) : formatWithPattern(travelAt, 'EEEE');
  return (
    <View testID="ticket" style={styles.ticket}>
      <View style={[styles.band, booking.status !== 'confirmed' && styles.invalidBand]}>
        <View style={styles.service}>
          <Icon name={icon} size={22} tone="white" />
          <Text variant="rowTitle" tone="white" role="heading" aria-level={2} style={styles.shrinking}>
            {name}
          </Text>
        </View>
        <BookingStatusPill status={booking.status} />
      </View>
      <View style={[styles.facts, styles.schedule]}>
        <Fact label={dayName} value={formatWithPattern(travelAt, 'd MMM yyyy')} variant="tabTitle" />
        <Fact label={zoneNote ?? t('bookings.ticket.time')} value={formatClock(travelAt)} variant="tabTitle" />
      </View>
      {['pickup', 'dropoff'].map((end) => (
        <TicketEnd key={end} end={end} location={booking[end]} />
      ))}
      <View style={styles.facts}>
        <Fact label={t(`bookings.${service}.seats`)} value={booking.seats} />
        {service === 'shuttle' && <Fact label={t('bookings.shuttle.luggage')} value={booking.luggage} />}
        {Boolean(booking.reference) && (
          <Fact label={t(`bookings.terminals.${booking.terminal}.reference`)} value={booking.reference} />
        )}
        <Fact label={t('bookings.ticket.price')} value={formatMoney(booking.priceCents)} />
      </View>
      <Perforation />
      <TicketStub booking={booking} />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  // It has no shadow, which would run straight past the notches.
  ticket: { borderRadius: radii.floating, overflow: 'hidden', backgroundColor: theme.colours.surface },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: theme.colours.navy,
  },
  invalidBand: { backgroundColor: invalidTicketColour },
  service: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  schedule: { justifyContent: 'space-between', paddingTop: spacing.lg },
  fact: { maxWidth: '100%' },
  perforation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginHorizontal: -NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.full, backgroundColor: theme.colours.page },
  stub: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  qr: {
    padding: QR_QUIET_ZONE,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: theme.colours.white,
  },
}));
