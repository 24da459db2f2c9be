import { useTextFormat } from '../../hooks/useTextFormat';
import { getErrorMessage, isRetryableError } from '../../utils/errors';
import { EmptyState } from './EmptyState';

/** Names the cause of `error` (`{ code }`), and offers Retry only where it can help. */
export function ErrorState({ error, onRetry, ...props }) {
  const { t } = useTextFormat();
  return (
    <EmptyState
      icon={error.code === 'offline' ? 'offline' : 'alert'}
      tone="amber"
      title={getErrorMessage(t, error)}
      actionLabel={t('common.retry')}
      onAction={isRetryableError(error) ? onRetry : undefined}
      {...props}
    />
  );
}
