import { ErrorState } from '../../components/ui/ErrorState';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';

/** The error of a screen about a stop or a route. Where a retry cannot help, it leads to Search. */
export function LookupError({ error, onRetry }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  const searchAction = { actionLabel: t('planner.search'), onAction: () => openScreen('Search') };
  return <ErrorState isCompact error={error} onRetry={onRetry} fallbackAction={searchAction} />;
}
