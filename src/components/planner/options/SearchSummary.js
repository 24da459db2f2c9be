import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { EndDot } from '../EndDot';

function EndLine({ end, name }) {
  return (
    <View style={styles.line}>
      <EndDot end={end} size={10} />
      <Text variant={end === 'to' ? 'rowTitle' : 'body'} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

/** The folded planner card. `names` is `{ from, to }`. */
export function SearchSummary({ names, onEdit, onSwap, onClose }) {
  const { t } = useTextFormat();
  return (
    <Card isFloating isPadded={false} style={styles.card}>
      <Touchable aria-label={t('planner.results.editSpoken', names)} onPress={onEdit} style={styles.ends}>
        <EndLine end="from" name={names.from} />
        <EndLine end="to" name={names.to} />
      </Touchable>
      <IconButton icon="swap" tone="blue" label={t('planner.ends.swap')} onPress={onSwap} />
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  ends: { flex: 1, gap: 2, paddingLeft: spacing.lg, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
