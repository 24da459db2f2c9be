import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatMoney } from '../../utils/formatMoney';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The price over `caption`, beside a form's main button. Other props go to the Button. */
export function PriceBar({ priceCents, caption, ...buttonProps }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stack : styles.bar}>
      <View accessible testID="price" style={isLargeText ? styles.inlinePrice : styles.price}>
        <Text variant={isLargeText ? 'rowTitle' : 'tabTitle'} isTabular>
          {formatMoney(priceCents)}
        </Text>
        <Text variant="caption" tone="secondary" style={styles.caption}>
          {caption}
        </Text>
      </View>
      <Button {...buttonProps} style={!isLargeText && styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.xs },
  price: { width: '38%' },
  inlinePrice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  caption: { flexShrink: 1 },
  button: { flex: 1, paddingHorizontal: spacing.md },
});
