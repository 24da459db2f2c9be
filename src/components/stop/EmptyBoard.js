import { useTextFormat } from '../../hooks/useTextFormat';
import { describeService } from '../../utils/describeDeparture';
import { findById } from '../../utils/findById';
import { EmptyState } from '../ui/EmptyState';

/** A board with no rows. `nextDeparture` is the first one beyond the board's 24 hours, or null. */
export function EmptyBoard({ nextDeparture, routes, onOpenTimetable }) {
  const { t, formatClock, formatDay } = useTextFormat();
  if (!nextDeparture) {
    return (
      <EmptyState
        isCompact
        icon="flag"
        title={t('stop.board.noServiceTitle')}
        message={t('stop.board.noServiceMessage')}
      />
    );
  }
  const message = t('stop.board.emptyNext', {
    service: describeService(findById(routes, nextDeparture.routeId), nextDeparture.headsign, t),
    day: formatDay(nextDeparture.scheduledAt),
    time: formatClock(nextDeparture.scheduledAt),
  });
  return (
    <EmptyState
      isCompact
      icon="moon"
      title={t('stop.board.emptyTitle')}
      message={message}
      actionLabel={t('stop.board.seeThatDay')}
      onAction={() => onOpenTimetable(nextDeparture.serviceDate)}
    />
  );
}
