import { DISPLAY_NAME_SCHEMA } from '@waslet/core/account/schemas.js';
import { useDispatch } from 'react-redux';
import { NameField } from '../../components/account/CredentialFields';
import { Dialog } from '../../components/ui/Dialog';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTextFormat } from '../../hooks/useTextFormat';
import { updateProfile } from '../../store/profileThunks';

export function EditNameDialog({ displayName, onClose }) {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const form = useSchemaForm({
    schema: DISPLAY_NAME_SCHEMA,
    defaultValues: { displayName },
    onSubmit: (fields) => dispatch(updateProfile(fields)).then(onClose),
  });

  return (
    <Dialog
      isVisible
      title={t('account.editName')}
      confirmLabel={t('account.save')}
      isBusy={form.isSubmitting}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <NameField control={form.control} autoFocus enterKeyHint="done" onSubmitEditing={form.submit} />
      <ErrorBanner error={form.formError} />
    </Dialog>
  );
}
