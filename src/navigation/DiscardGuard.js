import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/ui/Dialog';

// A form replaces itself with its result. A covered guard pops to its own form, after those above it have been confirmed.
const ALLOWED_ACTION_TYPES = ['REPLACE', 'POP_TO'];

/** While `hasChanges`, asks before the enclosing screen closes. */
export function DiscardGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (ALLOWED_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
      return;
    }
    // A covered screen cannot present a dialog on iOS.
    if (!navigation.isFocused()) navigation.popTo(routeName, undefined, { merge: true });
    setBlockedAction(action);
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title={t('bookings.discard.title')}
      message={t('bookings.discard.message')}
      confirmLabel={t('bookings.discard.confirm')}
      confirmTone="red"
      closeLabel={t('bookings.discard.keep')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
