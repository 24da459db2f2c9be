import { findRepeatedTimeOccurrence } from '@waslet/core/time/zone.js';
import { useTextFormat } from '../../hooks/useTextFormat';
import { Banner } from '../ui/Banner';

/** Says which occurrence `travelAt` is, when its clock time occurs twice in the night. Otherwise it renders nothing. */
export function ClockChangeNotice({ travelAt }) {
  const { t, timeZone, formatClock } = useTextFormat();
  const occurrence = findRepeatedTimeOccurrence(timeZone, new Date(travelAt).getTime());
  if (!occurrence) return null;
  return <Banner icon="clock" title={t(`bookings.clockChange.${occurrence}`, { time: formatClock(travelAt) })} />;
}
