import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

export function SectionLabel({ children, style }) {
  return (
    <Text variant="label" tone="secondary" role="heading" aria-level={2} style={[styles.inset, style]}>
      {children}
    </Text>
  );
}

/** A labelled card of rows with hairlines between them, and an optional `note` beneath. */
export function Section({ label, note, children }) {
  return (
    <View style={styles.section}>
      {Boolean(label) && <SectionLabel>{label}</SectionLabel>}
      <Card isPadded={false} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {Boolean(note) && (
        <Text variant="detail" tone="secondary" style={styles.inset}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { overflow: 'hidden' },
  inset: { paddingHorizontal: spacing.xs },
});
