import { View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';
import { IconTile } from '../ui/IconTile';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CAPSULE_HEIGHT = 56;
const STATUS_TONES = { live: 'green', updating: 'blue', timetable: 'amber', offline: 'amber' };

/** The way into search. `status` is the state of the live data: 'live', 'updating', 'timetable' or 'offline'. */
export function SearchCapsule({ status, onPress }) {
  const { t } = useTextFormat();
  const styles = useStyles();
  const statusLabel = t(`map.status.${status}`);
  return (
    <Touchable
      aria-label={`${t('map.whereTo')} ${statusLabel}`}
      accessibilityHint={t('map.search.label')}
      onPress={onPress}
      style={styles.capsule}
    >
      <IconTile icon="search" />
      <View style={styles.texts}>
        <Text variant="rowTitle" tone="secondary">
          {t('map.whereTo')}
        </Text>
        <Pill tone={STATUS_TONES[status]} label={statusLabel} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  capsule: {
    minHeight: CAPSULE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: CAPSULE_HEIGHT / 2,
    backgroundColor: theme.colours.surface,
    ...theme.shadows.floating,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
}));
