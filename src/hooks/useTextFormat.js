import { getLocalDay } from '@waslet/core/time/serviceDay.js';
import { getOffsetSeconds } from '@waslet/core/time/zone.js';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTimeFormat } from '../utils/timeFormat';
import { useNetworkInfo } from './useNetworkInfo';
import { useClock, useNowMs } from './useNowMs';
import { useServices } from './useServices';

// Applies only before the first response from the server, when the app has no departure to show.
const UTC_TIME_ZONE = { name: 'UTC', transitionsMs: [], offsetsSeconds: [0] };
const TICK_MS = 60_000;

const TextFormatContext = createContext(null);

/** Whether the phone's clock shows the time of `timeZone`. That can change while the app runs, as after a flight. */
function isPhoneInZone(timeZone, nowMs) {
  return -60 * new Date(nowMs).getTimezoneOffset() === getOffsetSeconds(timeZone, nowMs);
}

export function TextFormatProvider({ children }) {
  const { t, i18n } = useTranslation();
  const { operator } = useServices();
  const clock = useClock();
  const timeZone = useNetworkInfo()?.timeZone ?? UTC_TIME_ZONE;
  const zoneName = timeZone === UTC_TIME_ZONE ? timeZone.name : operator.name;
  const nowMs = useNowMs(TICK_MS);
  const zoneNote = isPhoneInZone(timeZone, nowMs) ? null : t('common.zoneNote', { name: zoneName });
  // A new day makes a new format object, which renders every "Today" and "Tomorrow" again.
  const today = getLocalDay(timeZone, nowMs);
  const { language } = i18n;

  const format = useMemo(
    () => ({ t, language, zoneNote, today, ...createTimeFormat({ timeZone, language, clock, t }) }),
    [t, language, zoneNote, today, timeZone, clock],
  );
  return <TextFormatContext value={format}>{children}</TextFormatContext>;
}

/**
 * `t`, the rider's `language`, `zoneNote` (null on a phone in the network's time zone), `today` (a day number) and
 * the formatters of `createTimeFormat`: the `format` argument of the describing functions in `utils`. All callers share one object,
 * whereas each caller of `useTranslation` copies the i18next instance and subscribes to it.
 */
export function useTextFormat() {
  return useContext(TextFormatContext);
}
