import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errors';
import { Banner } from './Banner';

/** Names the cause of `error` (`{ code }`), if there is one. */
export function ErrorBanner({ error, ...props }) {
  const { t } = useTranslation();
  if (!error) return null;
  const icon = error.code === 'offline' ? 'offline' : 'alert';
  return <Banner tone="red" icon={icon} title={getErrorMessage(t, error)} {...props} />;
}
