import { useTextFormat } from '../../hooks/useTextFormat';
import { getErrorMessage, isRetryableError } from '../../utils/errors';
import { EmptyState } from './EmptyState';

/**
 * Names the cause of `error` (`{ code }`), and offers Retry where it can help. Elsewhere it offers the optional
 * `fallbackAction`, which is `{ actionLabel, onAction }`.
 */
export function ErrorState({ error, onRetry, fallbackAction, ...props }) {
  const { t } = useTextFormat();
  const action = isRetryableError(error) ? { actionLabel: t('common.retry'), onAction: onRetry } : fallbackAction;
  return (
    <EmptyState
      icon={error.code === 'offline' ? 'offline' : 'alert'}
      tone="amber"
      title={getErrorMessage(t, error)}
      {...action}
      {...props}
    />
  );
}
