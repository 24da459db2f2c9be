import { useErrorToast } from '../../hooks/useErrorToast';
import { Button } from './Button';

/** Loads the next page of `query`, the result of an RTK Query infinite query hook. It is absent after the last page. */
export function NextPageButton({ query, label }) {
  const showError = useErrorToast();

  async function loadNextPage() {
    const { error } = await query.fetchNextPage();
    if (error) showError(error);
  }

  if (!query.hasNextPage) return null;
  return <Button label={label} variant="tinted" isCompact isBusy={query.isFetching} onPress={loadNextPage} />;
}
