import { useTranslation } from 'react-i18next';
import { describeDeparture } from '../utils/describeDeparture';
import { useTimeFormat } from './useTimeFormat';

/** Returns `describeDeparture` bound to the rider's language and the network's time zone. */
export function useDescribeDeparture() {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  return (subject) => describeDeparture(subject, { t, ...timeFormat });
}
