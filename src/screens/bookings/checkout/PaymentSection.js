import { isTravelCard } from '@waslet/core/cards/wallet.js';
import { AddRow } from '../../../components/cards/AddRow';
import { SourceMark } from '../../../components/cards/SourceMark';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { RadioRow } from '../../../components/ui/RadioRow';
import { Section } from '../../../components/ui/Section';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { describeSource } from '../../../utils/describeSource';

/** A low balance only warns. The one shown may be 5 minutes old, so the card service decides. */
function SourceRow({ source, priceCents, ...props }) {
  const { t } = useTextFormat();
  const { name, detail, spokenLabel } = describeSource(source, t);
  const isBalanceLow = isTravelCard(source) && source.balanceCents !== null && source.balanceCents < priceCents;
  const warning = isBalanceLow ? `, ${t('bookings.checkout.lowBalance')}` : '';
  return (
    <RadioRow leading={<SourceMark source={source} />} title={name} aria-label={spokenLabel + warning} {...props}>
      <Text variant="detail" tone={isBalanceLow ? 'amber' : 'secondary'}>
        {detail + warning}
      </Text>
    </RadioRow>
  );
}

/** `payment` is the value of usePaymentSource(). */
export function PaymentSection({ payment, priceCents, isOffline }) {
  const { t } = useTextFormat();
  const label = t('bookings.checkout.payWith');

  if (!payment.isLoaded) {
    return (
      <Section label={label}>
        {payment.error ? (
          <ErrorBanner error={payment.error} actionLabel={t('common.retry')} onAction={payment.refetch} />
        ) : (
          <SkeletonRows rowCount={2} />
        )}
      </Section>
    );
  }
  return (
    <Section label={label}>
      {payment.sources.map((source) => (
        <SourceRow
          key={source.id}
          source={source}
          priceCents={priceCents}
          isSelected={source === payment.source}
          onPress={() => payment.chooseSource(source)}
        />
      ))}
      {payment.canAddMethod && (
        <AddRow
          title={t('cards.addMethod')}
          isBusy={payment.isAdding}
          isDisabled={isOffline}
          onPress={payment.addMethod}
        />
      )}
      {payment.canLinkCard && !payment.sources.some(isTravelCard) && (
        <AddRow title={t('cards.link.title')} isDisabled={isOffline} onPress={payment.linkCard} />
      )}
    </Section>
  );
}
