import { useNowMs } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { Text } from '../ui/Text';

const TICK_SECONDS = 5;

function describeAge(ageMs, t) {
  const seconds = Math.floor(ageMs / 1000 / TICK_SECONDS) * TICK_SECONDS;
  if (seconds < 2 * TICK_SECONDS) return t('stop.board.updatedNow');
  if (seconds < 60) return t('stop.board.updatedSeconds', { seconds });
  return t('stop.board.updatedMinutes', { minutes: Math.floor(seconds / 60) });
}

/** The age of the answer given at `answeredAt`, or its origin when it came from the saved timetable. */
export function DataAge({ answeredAt, isFromTimetable, isOffline }) {
  const { t, zoneNote } = useTextFormat();
  const nowMs = useNowMs(TICK_SECONDS * 1000);
  const origin = isFromTimetable
    ? t(isOffline ? 'stop.board.savedTimetable' : 'stop.board.updating')
    : describeAge(nowMs - Date.parse(answeredAt), t);
  return (
    <Text variant="caption" tone="secondary" isCentred isTabular>
      {[origin, zoneNote].filter(Boolean).join(' · ')}
    </Text>
  );
}
