import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { Button } from '../../ui/Button';

/** Earlier and Later. `onTurn` receives 'earlier' or 'later'. */
export function PageButtons({ hasEarlier, hasLater, onTurn }) {
  const { t } = useTextFormat();
  if (!hasEarlier && !hasLater) return null;
  const buttonProps = { variant: 'tinted', isCompact: true, style: styles.button };
  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        icon="chevronUp"
        label={t('planner.results.earlier')}
        isDisabled={!hasEarlier}
        onPress={() => onTurn('earlier')}
      />
      <Button
        {...buttonProps}
        icon="chevronDown"
        label={t('planner.results.later')}
        isDisabled={!hasLater}
        onPress={() => onTurn('later')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  button: { flexGrow: 1, minWidth: '45%' },
});
