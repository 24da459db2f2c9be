import { useTextFormat } from '../../hooks/useTextFormat';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { getErrorMessage } from '../../utils/errors';
import { Banner } from './Banner';

/** Names the cause of `error` (`{ code }`), if there is one. */
export function ErrorBanner({ error, ...props }) {
  const { t } = useTextFormat();
  const title = error && getErrorMessage(t, error);
  useVoiceOverAnnouncement(title);
  if (!error) return null;
  const icon = error.code === 'offline' ? 'offline' : 'alert';
  return <Banner tone="red" icon={icon} title={title} {...props} />;
}
