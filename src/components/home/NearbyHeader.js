import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { Chip } from '../ui/Chip';
import { SheetTitle } from '../ui/SheetTitle';

export function NearbyHeader({ title, alertCount, onOpenAlerts }) {
  const { t } = useTextFormat();
  return (
    <View style={styles.header}>
      <SheetTitle focusesOnlyOnReturn style={styles.title}>
        {title}
      </SheetTitle>
      <Chip
        icon="alert"
        label={alertCount > 0 ? t('alerts.shortCount', { count: alertCount }) : t('alerts.shortTitle')}
        onPress={onOpenAlerts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flexShrink: 1 },
});
