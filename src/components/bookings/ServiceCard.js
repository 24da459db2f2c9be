import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The way into a booking form: `scene` over `title`, `description` and `actionLabel`. */
export function ServiceCard({ scene, title, description, actionLabel, ...props }) {
  return (
    <Touchable aria-label={`${title}, ${description}, ${actionLabel}`} {...props}>
      <Card isPadded={false} style={styles.card}>
        {scene}
        <View style={styles.texts}>
          <Text variant="sheetTitle">{title}</Text>
          <Text variant="detail" tone="secondary" style={styles.description}>
            {description}
          </Text>
          <View style={styles.action}>
            <Text variant="detailStrong" tone="blue" style={styles.actionLabel}>
              {actionLabel}
            </Text>
            <Icon name="arrowRight" size={18} tone="blue" />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.floating, overflow: 'hidden' },
  texts: { flexGrow: 1, gap: 2, padding: spacing.md },
  description: { flexGrow: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  actionLabel: { flex: 1 },
});
