import { StyleSheet } from 'react-native';

import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionLabel } from '../../../components/ui/Section';
import { useToast } from '../../../components/ui/Toast';
import { spacing } from '../../../config/theme';
import { useRiderLocation } from '../../../hooks/useRiderLocation';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { useFavouriteEnds } from '../../favourites/useFavouriteEnds';
import { SearchResults } from '../../map/SearchResults';
import { createEnd, RIDER_LOCATION } from './plannerLink';

const END_KINDS = ['stop', 'place'];

function SuggestionRow({ icon, tone, ...props }) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} />} trailing={null} style={styles.row} {...props} />;
}

/** The list under an end's field: matches of `query`, or else the rider's location, the map, favourites and recents. */
export function EndSuggestions({ query, locationProblem, onSelect, onChooseOnMap }) {
  const { t } = useTextFormat();
  const { requestPermission } = useRiderLocation();
  const showToast = useToast();
  const favourites = useFavouriteEnds();

  async function handleSelectLocation() {
    const status = locationProblem ? await requestPermission() : 'granted';
    if (status === 'granted') onSelect(RIDER_LOCATION);
    else if (status === 'denied') showToast({ message: t('map.location.stillDenied') });
  }

  const header = (
    <>
      <SuggestionRow
        icon="locate"
        title={t('planner.ends.riderLocation')}
        subtitle={locationProblem && t(`planner.ends.locationProblem.${locationProblem}`)}
        onPress={locationProblem === 'outside' ? undefined : handleSelectLocation}
      />
      <SuggestionRow icon="map" title={t('planner.ends.chooseOnMap')} onPress={onChooseOnMap} />
      {favourites.length > 0 && <SectionLabel style={styles.label}>{t('common.tabs.favourites')}</SectionLabel>}
      {favourites.map((favourite) => (
        <SuggestionRow
          key={favourite.key}
          icon="heart"
          tone="red"
          title={favourite.name}
          subtitle={favourite.code && t('stop.code', { code: favourite.code })}
          onPress={() => onSelect(createEnd(favourite))}
        />
      ))}
    </>
  );
  return (
    <SearchResults query={query} kinds={END_KINDS} header={header} onSelect={(result) => onSelect(createEnd(result))} />
  );
}

const styles = StyleSheet.create({
  // These align the rows with those of SearchResults.
  row: { paddingLeft: spacing.lg + 2, gap: spacing.md + 2 },
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
