import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useClock } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { describeAlert, getAlertPeriod } from '../../utils/describeAlert';
import { describeRouteList, RouteBadgeList } from '../search/RouteBadgeList';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** An alert in a list. `routes` are the summaries of the routes that it affects. */
export function AlertCard({ alert, routes, onPress }) {
  const { t, formatDateTime } = useTextFormat();
  const isLargeText = useIsLargeText();
  const { tone, icon, title, severityLabel, effectLabel } = describeAlert(alert, t);
  const { endsAt } = getAlertPeriod(alert, useClock().getTimeMs());
  const facts = [
    alert.isNetworkWide ? t('alerts.wholeNetwork') : effectLabel,
    endsAt ? t('alerts.endsAt', { time: formatDateTime(endsAt) }) : t('alerts.untilFurtherNotice'),
  ].filter(Boolean);

  return (
    <Card isPadded={false}>
      <ListRow
        leading={!isLargeText && <IconTile icon={icon} tone={tone} isSquare />}
        title={title}
        subtitle={facts.join(' · ')}
        aria-label={[`${severityLabel}: ${title}`, ...facts, describeRouteList(routes, t)].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <RouteBadgeList routes={routes} />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md, borderRadius: radii.card } });
