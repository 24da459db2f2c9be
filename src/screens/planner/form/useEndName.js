import { getPlacePath } from '@waslet/core/api/paths.js';
import { useTranslation } from 'react-i18next';

import { useTransit } from '../../../hooks/useTransit';

/** The name of `end`, or null when it is empty. A pin takes the name of the nearest landmark or street. */
export function useEndName(end) {
  const { t, i18n } = useTranslation();
  const isPin = Boolean(end) && !end.isRiderLocation && !end.name;
  const { data } = useTransit(isPin ? getPlacePath(end, { lang: i18n.language }) : null);
  if (isPin) return data?.place.name ?? t('planner.ends.pin');
  return end?.isRiderLocation ? t('planner.ends.riderLocation') : (end?.name ?? null);
}
