import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TripEnd } from '../../../components/bookings/TripEnd';
import { Card } from '../../../components/ui/Card';
import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { describeStop } from '../../../utils/describeStop';
import { getErrorMessage } from '../../../utils/errors';
import { findById } from '../../../utils/findById';
import { StopPicker } from './StopPicker';

const FIELD_NAMES = { pickup: 'pickupStopId', dropoff: 'dropoffStopId' };

/** The pickup and the drop-off of `form`, whose current values are `values`. */
export function StopFields({ form, values, stops }) {
  const { t } = useTextFormat();
  const [editedEnd, setEditedEnd] = useState(null);
  const findStop = (end) => findById(stops, values[FIELD_NAMES[end]]);
  const otherStop = findStop(editedEnd === 'pickup' ? 'dropoff' : 'pickup');

  function selectStop(stop) {
    form.setValue(FIELD_NAMES[editedEnd], stop.id, { shouldDirty: true, shouldValidate: true });
    // The rule that the stops differ reports on the drop-off, whichever end changed.
    if (otherStop) form.trigger(FIELD_NAMES.dropoff);
    setEditedEnd(null);
  }

  function renderEnd(end) {
    const stop = findStop(end);
    const error = form.formState.errors[FIELD_NAMES[end]];
    return (
      <TripEnd
        end={end}
        name={stop?.name}
        detail={stop && describeStop(stop, t)}
        placeholder={t('bookings.stops.choose')}
        error={error && getErrorMessage(t, { code: error.message })}
        onPress={() => setEditedEnd(end)}
      />
    );
  }

  return (
    <Card isPadded={false} style={styles.card}>
      {renderEnd('pickup')}
      {renderEnd('dropoff')}
      {editedEnd && (
        <StopPicker
          end={editedEnd}
          stops={stops}
          selectedStop={findStop(editedEnd)}
          otherStop={otherStop}
          onSelect={selectStop}
          onClose={() => setEditedEnd(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
