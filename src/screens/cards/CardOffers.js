import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Section } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../config/theme';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useGetOffersQuery, useMarkOffersSeenMutation } from '../../store/walletApi';

function OfferRow({ offer }) {
  const { t, formatWithPattern } = useTextFormat();
  return (
    <ListRow accessible icon="tag" tone="amber" title={offer.title}>
      <View style={styles.details}>
        <Text variant="detail" tone="secondary">
          {t('cards.offers.validUntil', { date: formatWithPattern(offer.validUntil, 'd MMM yyyy') })}
        </Text>
        {offer.isNew && <Pill label={t('cards.offers.new')} tone="amber" />}
      </View>
    </ListRow>
  );
}

/** The card's offers, or nothing when it has none. Showing them marks them as seen for the next visit. */
export function CardOffers({ travelCardId }) {
  const { t, language } = useTextFormat();
  const query = useFreshQuery(useGetOffersQuery({ travelCardId, language }));
  const { currentData: offers, error } = query;
  const [markOffersSeen] = useMarkOffersSeenMutation();

  useEffect(() => {
    if (offers?.some(({ isNew }) => isNew)) markOffersSeen({ travelCardId, offerIds: offers.map(({ id }) => id) });
  }, [markOffersSeen, offers, travelCardId]);

  const isHidden = offers ? offers.length === 0 : error?.code === 'offline';
  if (isHidden) return null;
  return (
    <Section label={t('cards.offers.title')}>
      {offers?.map((offer) => (
        <OfferRow key={offer.id} offer={offer} />
      ))}
      {!offers && !error && <SkeletonRows rowCount={2} />}
      {!offers && error && <ErrorBanner error={error} actionLabel={t('common.retry')} onAction={query.refetch} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
