import { StyleSheet, View } from 'react-native';

import { OptionCard, OptionCardsSkeleton } from '../../../components/planner/options/OptionCard';
import { LiveDataNotice } from '../../../components/stop/LiveDataNotice';
import { Banner } from '../../../components/ui/Banner';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { spacing } from '../../../config/theme';
import { useJourneyPreferences } from '../../../hooks/useJourneyPreferences';
import { useLeadingItems } from '../../../hooks/useLeadingItems';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { listOptionTags } from '../../../utils/journey/optionTags';

const FIRST_RENDER_CARD_COUNT = 2;

function OptionCards({ data, nowMs, onOpen }) {
  const format = useTextFormat();
  const shownOptions = useLeadingItems(data.options, FIRST_RENDER_CARD_COUNT);
  return shownOptions.map((option, index) => (
    <OptionCard
      key={option.id}
      option={option}
      tags={listOptionTags(option, data.options, format)}
      alerts={data.alerts.filter(({ id }) => option.alertIds.includes(id))}
      isDrawn={index === 0}
      nowMs={nowMs}
      onPress={() => onOpen(option)}
    />
  ));
}

function Options({ result, direction, nowMs, onOpen, onEdit }) {
  const { t } = useTextFormat();
  const { stepFree } = useJourneyPreferences();
  const { data, error, refetch } = result;
  const editAction = { actionLabel: t('planner.results.edit'), onAction: onEdit };

  if (error) return <ErrorState isCompact error={error} onRetry={refetch} fallbackAction={editAction} />;
  if (!data) return <OptionCardsSkeleton />;
  if (data.options.length === 0 && direction) {
    return <EmptyState isCompact icon="clock" title={t(`planner.results.emptyPage.${direction}`)} />;
  }
  if (data.options.length === 0) {
    const message = stepFree && t('planner.results.emptyStepFree');
    return <EmptyState isCompact icon="route" title={t('planner.results.empty')} message={message} {...editAction} />;
  }

  return <OptionCards data={data} nowMs={nowMs} onOpen={onOpen} />;
}

/** The `useTransit` result of a search in each of its states. `direction` is that of a turned page. */
export function OptionList(props) {
  const { t } = useTextFormat();
  const { data, isFromTimetable, isFetching, refetch } = props.result;
  return (
    <View style={styles.list}>
      {isFromTimetable ? (
        <Banner
          icon="offline"
          title={t('stop.offline')}
          message={t('planner.results.plannedOffline')}
          actionLabel={t(isFetching ? 'stop.retrying' : 'common.retry')}
          onAction={refetch}
        />
      ) : (
        <LiveDataNotice realtime={data?.realtime} />
      )}
      <Options {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
