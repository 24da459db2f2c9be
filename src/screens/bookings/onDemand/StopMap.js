import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmbeddedMap } from '../../../components/map/EmbeddedMap';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { PAGE_MAX_WIDTH, spacing } from '../../../config/theme';
import { useIsLandscapePhone } from '../../../hooks/useIsLandscapePhone';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { describeStop } from '../../../utils/describeStop';
import { findById } from '../../../utils/findById';

/** Chooses the `end` ('pickup' or 'dropoff') among `stops` on a map that also marks `otherStop`, the opposite end. */
export function StopMap({ end, stops, initialStop, otherStop, onSelect }) {
  const { t } = useTextFormat();
  const insets = useSafeAreaInsets();
  const isLandscapePhone = useIsLandscapePhone();
  const [selectedStop, setSelectedStop] = useState(initialStop);
  const choices = useMemo(() => stops.map((stop) => ({ ...stop, isChoice: true })), [stops]);
  const waypoints = useMemo(
    () => otherStop && [{ ...otherStop, kind: end === 'pickup' ? 'destination' : 'origin' }],
    [end, otherStop],
  );
  return (
    <View style={[styles.picker, isLandscapePhone && styles.sideBySide]}>
      <EmbeddedMap
        scene={{
          stops: choices,
          selectedStop,
          waypoints,
          onPressStop: (stopId) => setSelectedStop(findById(stops, stopId)),
        }}
        framedPoints={stops}
        accessibilityLabel={t('bookings.stops.mapLabel')}
        style={styles.map}
      />
      <View style={[styles.panel, isLandscapePhone && styles.sidePanel, { paddingBottom: spacing.md + insets.bottom }]}>
        <ListRow
          icon="pin"
          title={selectedStop?.name ?? t('bookings.stops.tapStop')}
          subtitle={selectedStop ? describeStop(selectedStop, t) : t('bookings.stops.tapStopHint')}
          style={styles.stop}
        />
        <Button
          label={t(`bookings.stops.${end}Here`)}
          isDisabled={!selectedStop}
          onPress={() => onSelect(selectedStop)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  map: { flex: 1, marginTop: spacing.md },
  panel: { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: spacing.lg },
  sidePanel: { width: '40%' },
  stop: { paddingHorizontal: 0, paddingVertical: spacing.md },
});
