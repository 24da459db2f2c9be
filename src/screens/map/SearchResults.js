import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchResultRow } from '../../components/search/SearchResultRow';
import { LiveDataNotice } from '../../components/stop/LiveDataNotice';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { SectionLabel } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useRecentSearches } from './useRecentSearches';
import { useSearchResults } from './useSearchResults';

const ALL_KINDS = ['stop', 'route', 'place'];

function ResultRows({ results, onSelect }) {
  return results.map((result) => (
    <SearchResultRow key={`${result.kind}:${result.id}`} result={result} onPress={onSelect} />
  ));
}

function Matches({ search, kinds, onSelect }) {
  const { t } = useTextFormat();
  const { searchedText, isLoading, error, isOffline, refetch } = search;
  const results = search.results.filter(({ kind }) => kinds.includes(kind));

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (isLoading) return <SkeletonRows rowCount={5} />;
  return (
    <>
      <LiveDataNotice isOffline={isOffline} onRetry={refetch} style={styles.notice} />
      <ResultRows results={results} onSelect={onSelect} />
      {results.length === 0 && (
        <EmptyState
          icon="search"
          title={t('map.search.noMatch', { text: searchedText })}
          message={t('map.search.noMatchHint')}
        />
      )}
    </>
  );
}

function Recents({ recents, onSelect, onClear }) {
  const { t } = useTextFormat();
  return (
    <>
      <View style={styles.recentsHeader}>
        <SectionLabel>{t('map.search.recent')}</SectionLabel>
        <Button
          label={t('map.search.clear')}
          aria-label={t('map.search.clearRecents')}
          variant="plain"
          isCompact
          onPress={onClear}
        />
      </View>
      <ResultRows results={recents} onSelect={onSelect} />
    </>
  );
}

/**
 * The scrolling list under a search field: the matches of `query` among `kinds`. While `query` is blank it shows
 * `header`, then the recent searches, or `placeholder` if there are none. A chosen result becomes a recent search.
 */
export function SearchResults({ query, kinds = ALL_KINDS, header, placeholder, onSelect }) {
  const safeArea = useSafeAreaInsets();
  const search = useSearchResults(query);
  const { recents, addRecent, clearRecents } = useRecentSearches();
  const shownRecents = recents.filter(({ kind }) => kinds.includes(kind));

  function handleSelect(result) {
    addRecent(result);
    onSelect(result);
  }

  return (
    <ScrollView
      // A new text starts at the top of its own results.
      key={search.searchedText}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // A browser reports every scroll as a drag, which would take the focus from the field.
      keyboardDismissMode={Platform.select({ web: 'none', default: 'on-drag' })}
      contentContainerStyle={{ paddingBottom: spacing.sm + safeArea.bottom }}
    >
      {query.trim() ? (
        <Matches search={search} kinds={kinds} onSelect={handleSelect} />
      ) : (
        <>
          {header}
          {shownRecents.length > 0 ? (
            <Recents recents={shownRecents} onSelect={handleSelect} onClear={clearRecents} />
          ) : (
            placeholder
          )}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  recentsHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
  },
});
