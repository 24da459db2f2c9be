import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { IconButton } from '../ui/IconButton';
import { SheetTitle } from '../ui/SheetTitle';

/** The pinned header of a stop's or a route's sheet: `leading`, `title` over `children`, the heart and Close. */
export function DetailHeader({ leading, title, favouriteButton, onClose, children }) {
  const { t } = useTextFormat();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <SheetTitle numberOfLines={4}>{title}</SheetTitle>
        {children}
      </View>
      <View style={styles.actions}>
        {favouriteButton}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum fits a title and two lines of detail, so that a walk time that arrives later moves nothing.
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: -spacing.md },
});
