import { useNavigation } from '@react-navigation/native';
import { choosePaymentSource, EMPTY_WALLET, listUsableSources } from '@waslet/core/cards/wallet.js';
import { useState } from 'react';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useClock } from '../../../hooks/useNowMs';
import { findById } from '../../../utils/findById';
import { useAddPaymentMethod } from '../../cards/useAddPaymentMethod';
import { useWallet } from '../../cards/useWallet';

/** The `sources` that can pay for `service`, and the chosen `source` (or null). One added from the form is chosen. */
export function usePaymentSource(service) {
  const navigation = useNavigation();
  const nowMs = useClock().getTimeMs();
  const { configurationErrors } = useCatalogue();
  const { wallet, isGuest, error, refetch } = useWallet();
  const { addMethod, isAdding } = useAddPaymentMethod();
  const [chosenId, setChosenId] = useState(null);
  const [sourcesBeforeAdding, setSourcesBeforeAdding] = useState(null);

  const canAddMethod = !configurationErrors.bankCards;
  const canLinkCard = !configurationErrors.travelCards && service === 'on_demand';
  const { defaultId, travelCards, paymentMethods } = wallet ?? EMPTY_WALLET;
  const configuredWallet = {
    defaultId,
    travelCards: canLinkCard ? travelCards : [],
    paymentMethods: canAddMethod ? paymentMethods : [],
  };
  const sources = listUsableSources(configuredWallet, service, nowMs);
  const addedSource = sourcesBeforeAdding && sources.find(({ id }) => !findById(sourcesBeforeAdding, id));
  const source = addedSource ?? findById(sources, chosenId) ?? choosePaymentSource(configuredWallet, service, nowMs);

  function expectNewSource() {
    setChosenId(source?.id);
    setSourcesBeforeAdding(sources);
  }

  return {
    sources,
    source,
    isGuest,
    isLoaded: wallet !== null,
    isAdding,
    canAddMethod,
    canLinkCard,
    error,
    refetch,
    chooseSource({ id }) {
      setChosenId(id);
      setSourcesBeforeAdding(null);
    },
    addMethod() {
      expectNewSource();
      addMethod();
    },
    linkCard() {
      expectNewSource();
      navigation.navigate('LinkCard', { isForBooking: true });
    },
  };
}
