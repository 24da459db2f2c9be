import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { formatMoney } from '../../utils/formatMoney';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function FareLine({ label, cents, variant = 'body' }) {
  return (
    <View accessible style={styles.line}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} isTabular>
        {formatMoney(cents)}
      </Text>
    </View>
  );
}

/** The items and the total of `fare`, which is `{ fareItems, priceCents }`. `sourceName` is what pays for it. */
export function FareSection({ fare, sourceName, note }) {
  const { t } = useTextFormat();
  return (
    <Section label={t('bookings.fare.title')} note={note}>
      <View style={styles.lines}>
        {fare.fareItems.map(({ kind, quantity, unitCents, totalCents }) => (
          <FareLine
            key={kind}
            label={`${t(`bookings.fare.${kind}`, { count: quantity })} ×\u00A0${formatMoney(unitCents)}`}
            cents={totalCents}
          />
        ))}
      </View>
      <View style={styles.lines}>
        <FareLine label={t('bookings.fare.total')} cents={fare.priceCents} variant="rowTitle" />
        {Boolean(sourceName) && (
          <Text variant="detail" tone="secondary">
            {sourceName}
          </Text>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
