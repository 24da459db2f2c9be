import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { BookingFormSkeleton, PriceBarSkeleton } from '../../components/bookings/BookingSkeletons';
import { ErrorState } from '../../components/ui/ErrorState';
import { Page } from '../../components/ui/Page';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTranslateLocality } from '../../hooks/useTranslateLocality';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { translateCatalogue } from './translateCatalogue';

/** Renders `Form` once the catalogue says that `service` can be booked. New `params` start a new form. */
export function BookingFormLoader({ service, params = {}, Form }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  const { catalogue, configurationErrors, error, refetch } = useCatalogue();
  const translateLocality = useTranslateLocality();
  const translatedCatalogue = useMemo(
    () => catalogue && translateCatalogue(catalogue, translateLocality),
    [catalogue, translateLocality],
  );
  const blockingError = catalogue ? configurationErrors[service] : error;

  if (blockingError) {
    const planAction = { actionLabel: t('planner.title'), onAction: () => openScreen('Planner') };
    return (
      <Page>
        <ErrorState error={blockingError} onRetry={refetch} fallbackAction={planAction} style={styles.fill} />
      </Page>
    );
  }
  if (!catalogue) {
    return (
      <Page footer={<PriceBarSkeleton />} scrollEnabled={false}>
        <BookingFormSkeleton service={service} />
      </Page>
    );
  }
  return <Form key={JSON.stringify(params)} catalogue={translatedCatalogue} params={params} />;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
