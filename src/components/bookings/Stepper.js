import { useController } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** A row with a count from `minimum` to `maximum`, bound to `name` in a react-hook-form `control`. */
export function Stepper({ control, name, label, hint, minimum, maximum }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  const { value, onChange } = useController({ control, name }).field;

  function changeCount(count) {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(`${label}, ${count}`);
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon="minus"
        label={t('bookings.decrease', { label })}
        tone="blue"
        variant="tinted"
        isDisabled={value <= minimum}
        onPress={() => changeCount(value - 1)}
      />
      <Text variant="countdown" isCentred style={styles.count}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('bookings.increase', { label })}
        tone="blue"
        variant="tinted"
        isDisabled={value >= maximum}
        onPress={() => changeCount(value + 1)}
      />
    </View>
  );
  return (
    <ListRow role="group" aria-label={label} title={label} subtitle={hint} trailing={isLargeText ? null : controls}>
      {isLargeText && controls}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { minWidth: 28 },
});
