import { View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { describeAlert } from '../../utils/describeAlert';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** One alert floating over the map, with a button that dismisses it. */
export function AlertStrip({ alert, onPress, onDismiss }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const { tone, icon, title, severityLabel } = describeAlert(alert, t);
  return (
    <View style={[styles.strip, { backgroundColor: useTheme().tones[tone].tint }]}>
      <Touchable aria-label={`${severityLabel}: ${title}`} onPress={onPress} style={styles.body}>
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="detailStrong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      </Touchable>
      <IconButton icon="close" label={t('alerts.dismiss')} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  strip: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.floating, ...theme.shadows.floating },
  body: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
}));
