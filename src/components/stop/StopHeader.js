import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Note } from './DepartureDetails';
import { StopSubtitle } from './StopSubtitle';

/** The stop's subtitle with the rider's walk time and the step-free sign. */
export function StopFacts({ stop, walk }) {
  const { t } = useTranslation();
  return (
    <StopSubtitle stop={stop}>
      {walk && <Note icon="walk" label={t('stop.walkTime', { minutes: walk.minutes })} />}
      {stop.wheelchair && (
        <View accessible role="img" aria-label={t('stop.stepFree')}>
          <Icon name="wheelchair" size={14} tone="secondary" />
        </View>
      )}
    </StopSubtitle>
  );
}

/** The pinned header of Stop Detail. With large text it omits `StopFacts`, which would leave no room for the board. */
export function StopHeader({ stop, walk, favouriteButton, onClose }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      {!isLargeText && <IconTile icon="pin" isSquare isSolid />}
      <View style={styles.titles}>
        <Text variant="sheetTitle" role="heading">
          {stop ? stop.name : t('stop.sheetLabel')}
        </Text>
        {stop && !isLargeText && <StopFacts stop={stop} walk={walk} />}
      </View>
      <View style={styles.actions}>
        {favouriteButton}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum fits a name and two subtitle lines, so that a walk time that arrives later moves nothing.
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: -spacing.md },
});
