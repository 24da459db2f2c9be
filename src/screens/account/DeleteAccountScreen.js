import { REAUTHENTICATION_SCHEMA } from '@waslet/core/account/schemas.js';
import { useDispatch, useSelector } from 'react-redux';
import { PasswordField } from '../../components/account/CredentialFields';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { ListRow } from '../../components/ui/ListRow';
import { Page } from '../../components/ui/Page';
import { Section } from '../../components/ui/Section';
import { useToast } from '../../components/ui/Toast';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useGetDeletionSummaryQuery } from '../../store/bookingsApi';
import { selectUser } from '../../store/sessionSlice';
import { deleteAccount } from '../../store/sessionThunks';
import { describeDeletionSummary } from '../../utils/describeBooking';
import { useLeaveWhenSignedOut } from './useSessionGuards';

const ICONS_BY_CONSEQUENCE = { favourites: 'heart', cards: 'card', upcoming: 'ticket', past: 'history' };

export function DeleteAccountScreen() {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { data: summary } = useGetDeletionSummaryQuery(undefined, { skip: useSelector(selectUser) === null });

  function describeConsequence(consequence) {
    if (consequence === 'upcoming' && summary) return describeDeletionSummary(summary, t);
    return t(`account.deletion.${consequence}.message`);
  }

  async function confirmDeletion(credentials) {
    await dispatch(deleteAccount(credentials));
    showToast({ message: t('account.deletion.done') });
  }

  const form = useSchemaForm({
    schema: REAUTHENTICATION_SCHEMA,
    defaultValues: { password: '' },
    fieldsByErrorCode: { password_wrong: 'password' },
    onSubmit: confirmDeletion,
  });
  useLeaveWhenSignedOut();

  const footer = (
    <>
      <ErrorBanner error={form.formError} />
      <Button label={t('account.deletion.confirm')} tone="red" isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Page footer={footer}>
      <Banner tone="red" icon="alert" title={t('account.deletion.warning')} />
      <Section label={t('account.deletion.consequences')}>
        {Object.entries(ICONS_BY_CONSEQUENCE).map(([consequence, icon]) => (
          <ListRow
            key={consequence}
            icon={icon}
            tone="neutral"
            title={t(`account.deletion.${consequence}.title`)}
            subtitle={describeConsequence(consequence)}
          />
        ))}
      </Section>
      <Card>
        <PasswordField control={form.control} hint={t('account.deletion.passwordHint')} enterKeyHint="done" />
      </Card>
    </Page>
  );
}
