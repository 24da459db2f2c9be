import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/ui/Banner';
import { useTextFormat } from '../../../hooks/useTextFormat';

/** Leads to `booking`, whose payment must be settled before another is made. */
export function UnsettledBanner({ booking }) {
  const { t } = useTextFormat();
  const navigation = useNavigation();
  return (
    <Banner
      icon="clock"
      title={t('bookings.checkout.unsettled')}
      actionLabel={t('bookings.checkout.openUnsettled')}
      onAction={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
