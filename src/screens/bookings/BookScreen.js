import { StyleSheet, View } from 'react-native';
import { ServiceCard } from '../../components/bookings/ServiceCard';
import { OnDemandScene, ShuttleScene } from '../../components/bookings/ServiceScenes';
import { Banner } from '../../components/ui/Banner';
import { Page } from '../../components/ui/Page';
import { spacing } from '../../config/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTextFormat } from '../../hooks/useTextFormat';
import { getErrorMessage } from '../../utils/errors';
import { formatMoney } from '../../utils/formatMoney';
import { FORM_ROUTE_NAMES } from './bookingLinks';
import { MyBookings } from './MyBookings';
import { getLowestBaseCents } from './shuttle/shuttleTrip';

const SERVICES = [
  { service: 'on_demand', scene: <OnDemandScene />, getPriceCents: ({ onDemand }) => onDemand.seatPriceCents },
  { service: 'shuttle', scene: <ShuttleScene />, getPriceCents: ({ shuttle }) => getLowestBaseCents(shuttle.fares) },
];

export function BookScreen({ navigation }) {
  const { t } = useTextFormat();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const { catalogue, configurationErrors } = useCatalogue();
  const configurationError = configurationErrors.on_demand ?? configurationErrors.shuttle;

  function getActionLabel({ service, getPriceCents }) {
    if (configurationErrors[service]) return t('bookings.unavailable');
    if (!catalogue) return t('bookings.start');
    return t(`bookings.${service}.price`, { price: formatMoney(getPriceCents(catalogue)) });
  }

  return (
    <Page title={t('bookings.title')}>
      {isOffline && <Banner icon="offline" title={t('bookings.offline')} />}
      {configurationError && <Banner title={getErrorMessage(t, configurationError)} />}
      <View style={[styles.services, !isLargeText && styles.row]}>
        {SERVICES.map((entry) => (
          <ServiceCard
            key={entry.service}
            scene={entry.scene}
            title={t(`bookings.${entry.service}.title`)}
            description={t(`bookings.${entry.service}.description`)}
            actionLabel={getActionLabel(entry)}
            isDisabled={isOffline || Boolean(configurationErrors[entry.service])}
            onPress={() => navigation.navigate(FORM_ROUTE_NAMES[entry.service])}
            style={!isLargeText && styles.equalWidth}
          />
        ))}
      </View>
      <MyBookings />
    </Page>
  );
}

const styles = StyleSheet.create({
  services: { gap: spacing.md },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});
