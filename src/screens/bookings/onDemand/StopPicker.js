import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ui/ListRow';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { PAGE_MAX_WIDTH, spacing } from '../../../config/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRiderLocation } from '../../../hooks/useRiderLocation';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { describeStop } from '../../../utils/describeStop';
import { formatDistance } from '../../../utils/formatDistance';
import { LocationList } from '../LocationList';
import { PickerModal } from '../PickerModal';
import { StopMap } from './StopMap';

const NEARBY_METRES = 2000;

/** Nearest first, each with `distanceMetres`, when `position` is near any of `stops`. Otherwise `stops` unchanged. */
function sortByDistance(stops, position) {
  if (!position) return stops;
  const measuredStops = stops.map((stop) => ({ ...stop, distanceMetres: getDistanceMetres(position, stop) }));
  measuredStops.sort((first, second) => first.distanceMetres - second.distanceMetres);
  return measuredStops[0]?.distanceMetres <= NEARBY_METRES ? measuredStops : stops;
}

function StopRow({ stop, isSelected, onPress }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  const distance = stop.distanceMetres !== undefined && (
    <Text variant="detail" tone="secondary">
      {formatDistance(stop.distanceMetres, t)}
    </Text>
  );
  return (
    <ListRow
      testID="picker-row"
      icon={isSelected ? 'check' : 'pin'}
      tone={isSelected ? 'green' : 'blue'}
      title={stop.name}
      subtitle={describeStop(stop, t)}
      trailing={isLargeText ? null : distance}
      onPress={onPress}
    >
      {isLargeText && distance}
    </ListRow>
  );
}

/** Chooses the `end` ('pickup' or 'dropoff') among the premium `stops`, by search or on the map. */
export function StopPicker({ end, stops, selectedStop, otherStop, onSelect, onClose }) {
  const { t } = useTextFormat();
  const { position } = useRiderLocation();
  const [view, setView] = useState('list');
  // Sorted once, so that a GPS fix never moves a row under the rider's finger.
  const [listedStops] = useState(() => sortByDistance(stops, end === 'pickup' ? position : null));

  return (
    <PickerModal title={t(`bookings.stops.${end}Title`)} onClose={onClose}>
      <View style={styles.viewSwitch}>
        <SegmentedControl
          label={t('bookings.stops.view')}
          options={['list', 'map'].map((value) => ({ value, label: t(`bookings.stops.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'map' ? (
        <StopMap end={end} stops={stops} initialStop={selectedStop} otherStop={otherStop} onSelect={onSelect} />
      ) : (
        <LocationList
          locations={listedStops}
          searchLabel={t('bookings.stops.search')}
          emptyMessage={t('bookings.stops.noMatch')}
          renderLocation={(stop) => (
            <StopRow stop={stop} isSelected={stop.id === selectedStop?.id} onPress={() => onSelect(stop)} />
          )}
        />
      )}
    </PickerModal>
  );
}

const styles = StyleSheet.create({
  viewSwitch: {
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
