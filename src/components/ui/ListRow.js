import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of `leading` (or an `icon` disc), `title` over `subtitle` and `children`, and `trailing`.
 * With `onPress` it is a button, and `trailing` defaults to a chevron; pass null for none.
 * With large text, the `icon` disc is omitted so that words fit on a line.
 */
export function ListRow({ icon, tone, leading, title, subtitle, trailing, children, onPress, style, ...props }) {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.largeTextRow, style];
  const content = (
    <>
      {icon && !isLargeText ? <IconTile icon={icon} tone={tone} size={36} /> : leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" tone={tone === 'red' ? 'red' : 'ink'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" tone="secondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevronRight" size={20} tone="secondary" /> : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable feedback="highlight" onPress={onPress} style={rowStyle} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  largeTextRow: { paddingVertical: spacing.md },
  texts: { flex: 1, gap: 1 },
});
