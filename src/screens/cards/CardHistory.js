import { NextPageButton } from '../../components/ui/NextPageButton';
import { TransactionDay } from '../../components/cards/TransactionDay';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { Section } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useGetTransactionsInfiniteQuery } from '../../store/walletApi';
import { appendZoneNote } from '../../utils/describeBooking';
import { groupTransactionsByDay } from './groupTransactions';

export function CardHistory({ travelCardId }) {
  const format = useTextFormat();
  const { t, language } = format;
  const query = useFreshQuery(useGetTransactionsInfiniteQuery({ travelCardId, language }));
  const { currentData, error } = query;
  const days = currentData && groupTransactionsByDay(currentData.pages, format.timeZone);

  return (
    <>
      <Section label={appendZoneNote(t('cards.history.title'), format)}>
        {days?.map(({ day, transactions }) => (
          <TransactionDay key={day} transactions={transactions} />
        ))}
        {days?.length === 0 && <EmptyState icon="history" message={t('cards.history.empty')} isCompact />}
        {!days && !error && <SkeletonRows />}
        {!days && error && <ErrorState error={error} onRetry={query.refetch} isCompact />}
      </Section>
      <NextPageButton query={query} label={t('cards.history.more')} />
    </>
  );
}
