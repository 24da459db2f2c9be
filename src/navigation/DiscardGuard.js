import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/ui/Dialog';

// The header's button, Android's back button and iOS's swipe. Any other action is the form's own way forward.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `hasChanges`, asks before going back from the enclosing screen. */
export function DiscardGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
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
