import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../components/ui/Divider';
import { EmptyState } from '../../components/ui/EmptyState';
import { Field } from '../../components/ui/Field';
import { IconButton } from '../../components/ui/IconButton';
import { VirtualList } from '../../components/ui/VirtualList';
import { PAGE_MAX_WIDTH, spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { filterLocations } from './filterLocations';

/** A search field over the matching `locations`, each drawn by `renderLocation`. */
export function LocationList({ locations, searchLabel, emptyMessage, renderLocation }) {
  const { t } = useTextFormat();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const clearButton = <IconButton icon="close" label={t('map.search.clearText')} onPress={() => setQuery('')} />;
  return (
    <View style={styles.column}>
      <Field
        label={searchLabel}
        isLabelHidden
        placeholder={searchLabel}
        icon="search"
        value={query}
        trailing={query !== '' && clearButton}
        disableFullscreenUI
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        onChangeText={setQuery}
        style={styles.field}
      />
      <VirtualList
        // A new query starts at the top of its own results.
        key={query}
        data={filterLocations(locations, query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderLocation(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="search" message={emptyMessage} isCompact />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: spacing.sm + insets.bottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
