import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/ui/Chip';
import { spacing } from '../../../config/theme';
import { useFavouriteEnds } from '../../favourites/useFavouriteEnds';
import { useRecentSearches } from '../../map/useRecentSearches';
import { createEnd } from './plannerLink';

const MAX_CHIP_COUNT = 8;

/** Favourites and recent searches as one-tap values for an empty field. `excludedName` is the other field's. */
export function QuickEnds({ excludedName, onSelect }) {
  const favourites = useFavouriteEnds();
  const { recents } = useRecentSearches();
  const candidates = [...favourites, ...recents].filter(({ kind, name }) => kind !== 'route' && name !== excludedName);
  const suggestions = candidates
    .filter((candidate, index) => candidates.findIndex(({ name }) => name === candidate.name) === index)
    .slice(0, MAX_CHIP_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.name}
          icon={favourites.includes(suggestion) ? 'heart' : 'history'}
          label={suggestion.name}
          onPress={() => onSelect(createEnd(suggestion))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
