import { getPlacePath } from '@waslet/core/api/paths.js';

import { useTextFormat } from '../../../hooks/useTextFormat';
import { useTransit } from '../../../hooks/useTransit';

/** The name of `end`, or null when it is empty. A pin takes the name of the nearest landmark or street. */
export function useEndName(end) {
  const { t, language } = useTextFormat();
  const isPin = Boolean(end) && !end.isRiderLocation && !end.name;
  const { data } = useTransit(isPin ? getPlacePath(end, { lang: language }) : null);
  if (isPin) return data?.place.name ?? t('planner.ends.pin');
  return end?.isRiderLocation ? t('planner.ends.riderLocation') : (end?.name ?? null);
}
