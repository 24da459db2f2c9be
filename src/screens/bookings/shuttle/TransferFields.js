import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TripEnd } from '../../../components/bookings/TripEnd';
import { Card } from '../../../components/ui/Card';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { getErrorMessage } from '../../../utils/errors';
import { HotelPicker } from './HotelPicker';
import { findShuttleEnds } from './shuttleTrip';

const DIRECTIONS = ['from_terminal', 'to_terminal'];

/** The terminal, the direction and the hotel of `form`, whose current values are `values`. */
export function TransferFields({ form, values, shuttle }) {
  const { t } = useTextFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ends = findShuttleEnds(values, shuttle);
  const hotelError = form.formState.errors.hotelId;
  const changeValue = (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  function selectHotel(hotel) {
    changeValue('hotelId', hotel.id);
    setIsPickerOpen(false);
  }

  const hotelProps = {
    placeholder: t('bookings.hotels.choose'),
    error: hotelError && getErrorMessage(t, { code: hotelError.message }),
    onPress: () => setIsPickerOpen(true),
  };
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.switches}>
        {shuttle.terminals.length > 1 && (
          <SegmentedControl
            label={t('bookings.shuttle.terminal')}
            options={shuttle.terminals.map(({ id }) => ({ value: id, label: t(`bookings.terminals.${id}.name`) }))}
            value={values.terminal}
            onChange={(terminal) => changeValue('terminal', terminal)}
          />
        )}
        <SegmentedControl
          label={t('bookings.shuttle.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`bookings.terminals.${values.terminal}.${value}`) }))}
          value={values.direction}
          onChange={(direction) => changeValue('direction', direction)}
        />
      </View>
      {['pickup', 'dropoff'].map((end) => (
        <TripEnd
          key={end}
          end={end}
          name={ends[end]?.name}
          detail={ends[end]?.locality}
          {...(end === ends.hotelEnd && hotelProps)}
        />
      ))}
      {isPickerOpen && (
        <HotelPicker
          shuttle={shuttle}
          terminalId={values.terminal}
          selectedId={values.hotelId}
          onSelect={selectHotel}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  switches: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
});
