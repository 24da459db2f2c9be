import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BookingRow } from '../../components/bookings/BookingRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { NextPageButton } from '../../components/ui/NextPageButton';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { selectBookingLists } from '../../store/bookingsSlice';
import { useBookingList } from './useBookingList';

const ICONS_BY_LIST = { upcoming: 'ticket', past: 'history' };

/** `[list, setList]`. A new upcoming booking selects its list, so that the rider sees it on return. */
function useSelectedList() {
  const upcomingCount = useSelector(selectBookingLists).upcoming.length;
  const [list, setList] = useState('upcoming');
  const [previousCount, setPreviousCount] = useState(upcomingCount);
  if (upcomingCount !== previousCount) {
    setPreviousCount(upcomingCount);
    if (upcomingCount > previousCount) setList('upcoming');
  }
  return [list, setList];
}

function NoBookings({ list, query, isGuest }) {
  const { t } = useTextFormat();
  const navigation = useNavigation();
  if (isGuest) {
    return (
      <EmptyState
        icon="ticket"
        message={t('bookings.list.guest')}
        actionLabel={t('account.signIn')}
        onAction={() => navigation.navigate('SignIn')}
        isCompact
      />
    );
  }
  if (query.currentData) {
    return <EmptyState icon={ICONS_BY_LIST[list]} message={t(`bookings.list.${list}Empty`)} isCompact />;
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} isCompact />
  ) : (
    <SkeletonRows rowCount={3} />
  );
}

export function MyBookings() {
  const { t, zoneNote } = useTextFormat();
  const navigation = useNavigation();
  const [list, setList] = useSelectedList();
  const { bookings, isGuest, query } = useBookingList(list);
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="sheetTitle" role="heading" aria-level={2}>
          {t('bookings.list.title')}
        </Text>
        {zoneNote && bookings.length > 0 && (
          <Text variant="detail" tone="secondary">
            {zoneNote}
          </Text>
        )}
      </View>
      <Section>
        {!isGuest && (
          <SegmentedControl
            label={t('bookings.list.title')}
            options={Object.keys(ICONS_BY_LIST).map((value) => ({ value, label: t(`bookings.list.${value}`) }))}
            value={list}
            onChange={setList}
            style={styles.listSwitch}
          />
        )}
        {bookings.map((booking) => (
          <BookingRow
            key={booking.id}
            booking={booking}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        ))}
        {bookings.length === 0 && <NoBookings list={list} query={query} isGuest={isGuest} />}
      </Section>
      <NextPageButton query={query} label={t('bookings.list.more')} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  listSwitch: { margin: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
