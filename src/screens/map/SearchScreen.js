import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchBar } from '../../components/search/SearchBar';
import { EmptyState } from '../../components/ui/EmptyState';
import { PAGE_MAX_WIDTH, spacing } from '../../config/theme';
import { useSideInsetStyle } from '../../hooks/useSideInsetStyle';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { createPlaceParams } from './placeParams';
import { SearchResults } from './SearchResults';

export function SearchScreen({ navigation }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const [query, setQuery] = useState('');

  function openResult(result) {
    if (result.kind === 'stop') openScreen('StopDetail', { stopId: result.id });
    else if (result.kind === 'route') openScreen('RouteDetail', { routeId: result.id });
    else openScreen('Place', createPlaceParams(result, result.name));
  }

  return (
    <View style={[styles.page, useSideInsetStyle(), { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.column}>
        <View style={styles.bar}>
          <SearchBar text={query} onChangeText={setQuery} onBack={navigation.goBack} />
        </View>
        <SearchResults
          query={query}
          placeholder={
            <EmptyState icon="search" title={t('map.search.introTitle')} message={t('map.search.introMessage')} />
          }
          onSelect={openResult}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.colours.surface },
  column: { flex: 1, width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
  bar: { padding: spacing.md, paddingBottom: spacing.sm },
}));
