import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTimeFormat } from '../utils/timeFormat';
import { useNetworkInfo } from './useNetworkInfo';
import { useClock } from './useNowMs';
import { useServices } from './useServices';

// Applies only before the first response from the server, when the app has no departure to show.
const UTC_TIME_ZONE = { name: 'UTC', transitionsMs: [], offsetsSeconds: [0] };

/** Formatters for the network's time zone and the rider's language; see `createTimeFormat`. */
export function useTimeFormat() {
  const { t, i18n } = useTranslation();
  const { operator } = useServices();
  const clock = useClock();
  const timeZone = useNetworkInfo()?.timeZone ?? UTC_TIME_ZONE;
  const zoneName = timeZone === UTC_TIME_ZONE ? timeZone.name : operator.name;
  const { language } = i18n;

  return useMemo(
    () => createTimeFormat({ timeZone, zoneName, language, clock, t }),
    [timeZone, zoneName, language, clock, t],
  );
}
