import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { formatMoney } from '../../utils/formatMoney';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function TransactionRow({ transaction: { occurredAt, amountCents, description } }) {
  const { formatClock } = useTextFormat();
  const isLargeText = useIsLargeText();
  const isCredit = amountCents > 0;
  const amount = (
    <Text variant="rowTitle" tone={isCredit ? 'green' : 'ink'} isTabular>
      {isCredit && '+'}
      {formatMoney(amountCents)}
    </Text>
  );
  return (
    <ListRow
      accessible
      icon={isCredit ? 'plus' : 'ticket'}
      tone={isCredit ? 'green' : 'neutral'}
      title={description}
      subtitle={formatClock(occurredAt)}
      trailing={isLargeText ? null : amount}
      testID="transaction"
      style={styles.row}
    >
      {isLargeText && amount}
    </ListRow>
  );
}

/** The `transactions` of one day under that day's name. */
export function TransactionDay({ transactions }) {
  const { formatDay } = useTextFormat();
  return (
    <View style={styles.day}>
      <Text variant="detailStrong" tone="secondary" role="heading" aria-level={3} style={styles.heading}>
        {formatDay(transactions[0].occurredAt)}
      </Text>
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.lg },
  row: { minHeight: 52 },
});
