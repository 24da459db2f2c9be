import { canUseBankCards } from '../services/paymentService';
import { useGetCatalogueQuery } from '../store/catalogueApi';
import { useFreshQuery } from './useFreshQuery';
import { useServices } from './useServices';

function findBookingError(operatorData, canPay) {
  if (!operatorData) return { code: 'service_not_configured' };
  return canPay ? null : { code: 'payment_not_configured' };
}

function findConfigurationErrors(catalogue, paymentService) {
  const hasBankCards = canUseBankCards(paymentService, catalogue);
  const hasTravelCards = catalogue.isCardServiceConfigured;
  return {
    bankCards: hasBankCards ? null : { code: 'payment_not_configured' },
    travelCards: hasTravelCards ? null : { code: 'card_service_not_configured' },
    on_demand: findBookingError(catalogue.onDemand, hasBankCards || hasTravelCards),
    shuttle: findBookingError(catalogue.shuttle, hasBankCards),
  };
}

/**
 * The operator's booking catalogue. `configurationErrors` has a `{ code }` for each of `bankCards`, `travelCards`,
 * `on_demand` and `shuttle` that this deployment lacks, and is empty until the catalogue has loaded.
 */
export function useCatalogue() {
  const { paymentService } = useServices();
  const { data: catalogue, error, refetch } = useFreshQuery(useGetCatalogueQuery());
  const configurationErrors = catalogue ? findConfigurationErrors(catalogue, paymentService) : {};
  return { catalogue, configurationErrors, error, refetch };
}
