import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function ActionTile({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.tile, !useIsLargeText() && styles.equalWidth]}>
      <Icon name={icon} size={22} tone="blue" />
      <Text variant="detailStrong" tone="blue" isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

export function StopActions({ isPremium, isOffline, onPlanFrom, onPlanTo, onOpenTimetable, onBookSeat }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      <View style={[styles.actions, !useIsLargeText() && styles.line]}>
        <ActionTile icon="navigate" label={t('stop.actions.planFrom')} onPress={onPlanFrom} />
        <ActionTile icon="flag" label={t('stop.actions.planTo')} onPress={onPlanTo} />
        <ActionTile icon="calendar" label={t('stop.actions.timetable')} onPress={onOpenTimetable} />
      </View>
      {isPremium && (
        <Button icon="seat" label={t('stop.actions.bookSeat')} isDisabled={isOffline} onPress={onBookSeat} />
      )}
      {isPremium && isOffline && (
        <Text variant="detail" tone="secondary" isCentred>
          {t('stop.actions.bookingOffline')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  actions: { gap: spacing.sm },
  line: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: theme.tones.blue.tint,
  },
}));
