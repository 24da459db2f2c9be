import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { Button } from '../ui/Button';

export function PlaceActions({ onPlanTo, onPlanFrom }) {
  const { t } = useTextFormat();
  return (
    <View style={styles.actions}>
      <Button icon="flag" label={t('map.place.toHere')} isCompact onPress={onPlanTo} style={styles.action} />
      <Button
        icon="navigate"
        label={t('map.place.fromHere')}
        variant="tinted"
        isCompact
        onPress={onPlanFrom}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
