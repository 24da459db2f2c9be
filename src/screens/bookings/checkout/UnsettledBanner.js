import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';

/** Leads to `booking`, whose payment must be settled before another is made. */
export function UnsettledBanner({ booking }) {
  const { t } = useTranslation();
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
