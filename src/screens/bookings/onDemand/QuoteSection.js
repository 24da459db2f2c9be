import { StyleSheet, View } from 'react-native';
import { QuoteCountdown } from '../../../components/bookings/QuoteCountdown';
import { QuoteOptions, QuoteOptionsSkeleton } from '../../../components/bookings/QuoteOptions';
import { Banner } from '../../../components/ui/Banner';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { SectionLabel } from '../../../components/ui/Section';
import { spacing } from '../../../config/theme';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { isRetryableError } from '../../../utils/errors';

function QuoteResults({ label, quoting }) {
  const { t } = useTextFormat();
  const { quotes, quote, error, isExpired } = quoting;
  if (error) {
    const onRetry = isRetryableError(error) ? quoting.renew : undefined;
    return <ErrorBanner error={error} actionLabel={t('common.retry')} onAction={onRetry} />;
  }
  if (!quotes) return <QuoteOptionsSkeleton />;
  if (!quote) return <Banner icon="seat" title={t('bookings.quotes.none')} message={t('bookings.quotes.noneHint')} />;
  return (
    <QuoteOptions
      label={label}
      quotes={quotes}
      selectedQuote={quote}
      isDisabled={isExpired}
      onSelect={quoting.selectQuote}
    />
  );
}

/** `quoting` is the value of useOnDemandQuotes(). */
export function QuoteSection({ quoting }) {
  const { t } = useTextFormat();
  const label = t('bookings.quotes.title');
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionLabel>{label}</SectionLabel>
        {quoting.quote && !quoting.isExpired && <QuoteCountdown quote={quoting.quote} onExpire={quoting.markExpired} />}
      </View>
      <QuoteResults label={label} quoting={quoting} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    minHeight: 18,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
});
