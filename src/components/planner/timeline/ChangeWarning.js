import { useTextFormat } from '../../../hooks/useTextFormat';
import { describeService } from '../../../utils/describeDeparture';
import { formatDuration } from '../../../utils/journey/describeJourney';
import { Banner } from '../../ui/Banner';

function describeSpareTime(waitMinutes, t) {
  if (waitMinutes === 0) return t('planner.itinerary.tightUnderMinute');
  return t('planner.itinerary.tight', { duration: formatDuration(waitMinutes, t) });
}

function describeNextDeparture({ change: { nextDeparture }, departAt }, format) {
  const { t, getDayOffset, formatClock, formatDateTime } = format;
  if (!nextDeparture) return t('planner.itinerary.noNextDeparture');
  const isSameDay = getDayOffset(nextDeparture.departAt) === getDayOffset(departAt);
  return t('planner.itinerary.nextDeparture', {
    service: describeService(nextDeparture.route, null, t),
    time: (isSameDay ? formatClock : formatDateTime)(nextDeparture.departAt),
  });
}

/** Warns of a tight or missed change onto `ride`, and names the departure after it. Otherwise renders nothing. */
export function ChangeWarning({ ride, waitMinutes }) {
  const format = useTextFormat();
  const isMissed = ride.change?.spareSeconds < 0;
  if (!ride.change?.tight && !isMissed) return null;
  return (
    <Banner
      icon="clock"
      tone={isMissed ? 'red' : 'amber'}
      title={isMissed ? format.t('planner.itinerary.missed') : describeSpareTime(waitMinutes, format.t)}
      message={describeNextDeparture(ride, format)}
    />
  );
}
