import Constants from 'expo-constants';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Page } from '../../components/ui/Page';
import { Section } from '../../components/ui/Section';
import { useNetworkInfo } from '../../hooks/useNetworkInfo';
import { useServices } from '../../hooks/useServices';
import { useTextFormat } from '../../hooks/useTextFormat';

export function AboutScreen() {
  const { t } = useTextFormat();
  const { region } = useServices();
  const agency = useNetworkInfo()?.agency;

  return (
    <Page>
      <EmptyState
        title={t('account.about.version', { version: Constants.expoConfig.version })}
        message={t('account.about.meaning')}
      />
      <Section label={t('account.about.credits')}>
        {agency && <ListRow icon="bus" title={t('account.about.timetable')} subtitle={agency.name} />}
        {region.credit && <ListRow icon="map" title={t('account.about.map')} subtitle={region.credit} />}
        <ListRow icon="pencil" title={t('account.about.software')} subtitle={t('account.about.softwareCredit')} />
      </Section>
      <Section label={t('account.about.privacy')}>
        <ListRow
          icon="locate"
          tone="green"
          title={t('account.about.location')}
          subtitle={t('account.about.locationUse')}
        />
      </Section>
    </Page>
  );
}
