import { useTextFormat } from '../../hooks/useTextFormat';
import { Pill } from '../ui/Pill';

const TONES_BY_STATUS = {
  unknown: 'amber',
  pending_payment: 'amber',
  confirmed: 'green',
  completed: 'blue',
  cancelled: 'neutral',
  failed: 'red',
};

export function BookingStatusPill({ status }) {
  const { t } = useTextFormat();
  return <Pill label={t(`bookings.status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
