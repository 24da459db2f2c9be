import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { describeService } from '../../utils/describeBooking';
import { formatMoney } from '../../utils/formatMoney';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { BookingStatusPill } from './BookingStatusPill';

export function BookingRow({ booking, onPress }) {
  const { t, formatDateTime } = useTextFormat();
  const isLargeText = useIsLargeText();
  const { name, icon } = describeService(booking, t);
  const time = formatDateTime(booking.travelAt);
  const ends = t('bookings.ends', { from: booking.pickup.name, to: booking.dropoff.name });
  const price = formatMoney(booking.priceCents);
  const isActive = booking.status === 'confirmed';
  return (
    <ListRow
      leading={
        !isLargeText && (
          <IconTile icon={icon} tone={isActive ? 'blue' : 'neutral'} size={44} isSquare isSolid={isActive} />
        )
      }
      title={time}
      aria-label={[name, time, ends, t(`bookings.status.${booking.status}`), price].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="detail">{ends}</Text>
      <View style={styles.details}>
        <BookingStatusPill status={booking.status} />
        <Text variant="detail" tone="secondary" style={styles.summary}>
          {name} · {price}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  summary: { flexShrink: 1 },
});
