import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useTextFormat } from '../../hooks/useTextFormat';
import { DottedRail } from '../planner/DottedRail';
import { EndDot } from '../planner/EndDot';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DOT_SIZE = 12;
const RAIL_GAP = 6;
// From the top of the caption to the middle of the name's first line, at the default text size.
const NAME_CENTRE_OFFSET = 27;

function EndMarker({ isPickup }) {
  const dotTop = spacing.sm + NAME_CENTRE_OFFSET * useFontScale() - DOT_SIZE / 2;
  const railPosition = { top: dotTop + DOT_SIZE + RAIL_GAP, bottom: RAIL_GAP - dotTop };
  return (
    <View style={[styles.marker, { paddingTop: dotTop }]}>
      <EndDot end={isPickup ? 'from' : 'to'} size={DOT_SIZE} />
      {isPickup && <DottedRail width={3} style={[styles.rail, railPosition]} />}
    </View>
  );
}

/**
 * The 'pickup' or 'dropoff' `end` of a trip. A pickup directly above a drop-off joins it with a rail. With `onPress` it
 * is a form control, which shows `placeholder` until it has a `name`.
 */
export function TripEnd({ end, name, detail, placeholder, error, onPress }) {
  const { t } = useTextFormat();
  const label = t(`bookings.${end}`);
  const content = (
    <>
      <EndMarker isPickup={end === 'pickup'} />
      <View style={styles.texts}>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="rowTitle" tone={name ? 'ink' : 'blue'}>
          {name ?? placeholder}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        )}
        <FieldError message={error} />
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  const spokenLabel = [label, name ?? placeholder, detail, error].filter(Boolean).join(', ');
  return (
    <Touchable feedback="highlight" aria-label={spokenLabel} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevronRight" size={20} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  marker: { width: DOT_SIZE, alignSelf: 'stretch', alignItems: 'center' },
  rail: { position: 'absolute' },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
