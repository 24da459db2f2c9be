import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { describeService } from '../../utils/describeDeparture';
import { DetailHeader } from '../stop/DetailHeader';
import { RouteBadge } from '../ui/RouteBadge';
import { Text } from '../ui/Text';

/** The pinned header of Route Detail. With large text it has only the route's number, which leaves room for the rail. */
export function RouteHeader({ route, stopCount, vehicleCount, favouriteButton, onClose }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  const actions = { favouriteButton, onClose };
  if (!route) return <DetailHeader title={t('route.sheetLabel')} {...actions} />;

  const service = describeService(route, null, t);
  if (isLargeText) return <DetailHeader title={service} {...actions} />;

  const counts = [
    stopCount > 0 && t('route.stopCount', { count: stopCount }),
    vehicleCount > 0 && t('route.liveCount', { count: vehicleCount }),
  ];
  return (
    <DetailHeader leading={<RouteBadge route={route} size="large" />} title={route.longName || service} {...actions}>
      <Text variant="detail" tone="secondary">
        {counts.filter(Boolean).join(' · ')}
      </Text>
    </DetailHeader>
  );
}
