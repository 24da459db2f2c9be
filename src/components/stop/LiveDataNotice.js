import { useTextFormat } from '../../hooks/useTextFormat';
import { Banner } from '../ui/Banner';

/** Says why a live area shows timetabled times. `realtime` is the field of that name in an API answer. */
export function LiveDataNotice({ isOffline, realtime, isRetrying = false, onRetry, style }) {
  const { t } = useTextFormat();
  if (isOffline) {
    return (
      <Banner
        icon="offline"
        title={t('stop.offline')}
        actionLabel={t(isRetrying ? 'stop.retrying' : 'common.retry')}
        onAction={onRetry}
        style={style}
      />
    );
  }
  if (realtime === 'stale' || realtime === 'none') {
    return <Banner icon="clock" title={t('stop.liveUnavailable')} style={style} />;
  }
  return null;
}
