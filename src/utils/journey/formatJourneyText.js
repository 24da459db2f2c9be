import { isRide } from '@waslet/core/guidance/track.js';

import { describeService } from '../describeDeparture';
import { formatDuration, getLegMinutes } from './describeJourney';

/** `option` as plain text, one line a leg. The date is absolute, because the text may be read on another day. */
export function formatJourneyText(option, destination, { t, formatClock, formatWithPattern }) {
  function formatLeg(leg) {
    const values = { time: formatClock(leg.departAt), from: leg.from.name, to: leg.to.name ?? destination };
    return isRide(leg)
      ? t('planner.share.ride', { ...values, service: describeService(leg.route, leg.headsign, t) })
      : t('planner.share.walk', { ...values, duration: formatDuration(getLegMinutes(leg, option.legs), t) });
  }

  return [
    t('planner.share.title', { destination, date: formatWithPattern(option.departAt, 'EEE d MMM') }),
    ...option.legs.map(formatLeg),
    t('planner.share.arrive', { time: formatClock(option.arriveAt), destination }),
    t('planner.share.footer'),
  ].join('\n');
}
