import { useTranslation } from 'react-i18next';

import { useTimeFormat } from './useTimeFormat';

/** `t` and the time formatters in one object: the `format` argument of the describing functions in `utils`. */
export function useTextFormat() {
  const { t } = useTranslation();
  return { t, ...useTimeFormat() };
}
