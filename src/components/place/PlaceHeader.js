import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

export function PlaceHeader({ name, subtitle, favouriteButton, onClose }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {!useIsLargeText() && <IconTile icon="pin" tone="red" isSquare />}
      <View style={styles.titles}>
        <Text variant="sheetTitle" role="heading" numberOfLines={4}>
          {name}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {favouriteButton}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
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
