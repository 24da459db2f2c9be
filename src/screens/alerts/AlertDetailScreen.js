import { getBoundsAround } from '@waslet/core/geo/bounds.js';
import * as Linking from 'expo-linking';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AlertSummary } from '../../components/alerts/AlertSummary';
import { EmbeddedMap } from '../../components/map/EmbeddedMap';
import { StopSubtitle } from '../../components/stop/StopSubtitle';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { ListRow } from '../../components/ui/ListRow';
import { Page } from '../../components/ui/Page';
import { RouteBadge } from '../../components/ui/RouteBadge';
import { Section } from '../../components/ui/Section';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton';
import { useToast } from '../../components/ui/Toast';
import { radii, spacing } from '../../config/theme';
import { useClock } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { getAlertPeriod } from '../../utils/describeAlert';
import { describeStop } from '../../utils/describeStop';
import { useAlert } from './useAlerts';

const STOP_RADIUS_METRES = 50;
const ROUTE_RADIUS_METRES = 2000;
const WEB_URL_PATTERN = /^https?:\/\//i;

function AlertSkeleton() {
  return (
    <Card>
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={96} height={22} radius={radii.card} />
        <Skeleton width="80%" height={24} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="55%" />
      </SkeletonGroup>
    </Card>
  );
}

/** The corners of an area around each sign: a few streets for a stop's sign, a district for a route's. */
function listFramedPoints(positions) {
  return positions.flatMap((position) => {
    const [west, south, east, north] = getBoundsAround(
      position,
      position.stopId ? STOP_RADIUS_METRES : ROUTE_RADIUS_METRES,
    );
    return [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ];
  });
}

function AlertMap({ alert, stops }) {
  const { t } = useTextFormat();
  const alerts = useMemo(() => [alert], [alert]);
  const framedPoints = useMemo(() => listFramedPoints(alert.positions), [alert.positions]);
  return (
    <EmbeddedMap
      scene={{ alerts, stops }}
      framedPoints={framedPoints}
      accessibilityLabel={t('alerts.mapLabel')}
      style={styles.map}
    />
  );
}

function AlertPeriod({ alert }) {
  const { t, formatDateTime, zoneNote } = useTextFormat();
  const { startsAt, endsAt } = getAlertPeriod(alert, useClock().getTimeMs());
  return (
    <Section label={t('alerts.when')} note={(startsAt || endsAt) && zoneNote}>
      <ListRow
        icon="clock"
        title={startsAt ? formatDateTime(startsAt) : t('alerts.inEffect')}
        subtitle={t('alerts.start')}
      />
      <ListRow
        icon="flag"
        title={endsAt ? formatDateTime(endsAt) : t('alerts.untilFurtherNotice')}
        subtitle={t('alerts.end')}
      />
    </Section>
  );
}

function AlertContent({ alert, routes, stops }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  const showToast = useToast();
  const openLink = () => Linking.openURL(alert.url).catch(() => showToast({ message: t('alerts.linkFailed') }));

  function renderRoute(route) {
    const routeNumber = route.shortName && t('map.routeSpoken', { names: route.shortName });
    return (
      <ListRow
        key={route.id}
        leading={<RouteBadge route={route} />}
        title={route.longName || routeNumber}
        aria-label={[routeNumber, route.longName].filter(Boolean).join(', ')}
        onPress={() => openScreen('RouteDetail', { routeId: route.id })}
      />
    );
  }

  function renderStop(stop) {
    return (
      <ListRow
        key={stop.id}
        icon="bus"
        title={stop.name}
        aria-label={`${stop.name}, ${describeStop(stop, t)}`}
        onPress={() => openScreen('StopDetail', { stopId: stop.id })}
      >
        <StopSubtitle stop={stop} />
      </ListRow>
    );
  }

  return (
    <>
      <AlertSummary alert={alert} onOpenLink={WEB_URL_PATTERN.test(alert.url ?? '') ? openLink : undefined} />
      {alert.positions.length > 0 && <AlertMap alert={alert} stops={stops} />}
      <AlertPeriod alert={alert} />
      {routes.length > 0 && <Section label={t('alerts.affectedRoutes')}>{routes.map(renderRoute)}</Section>}
      {stops.length > 0 && <Section label={t('alerts.affectedStops')}>{stops.map(renderStop)}</Section>}
    </>
  );
}

export function AlertDetailScreen({ route, navigation }) {
  const { t } = useTextFormat();
  const { answer, error, hasEnded, isOffline, refetch } = useAlert(route.params.alertId);

  function renderBody() {
    if (hasEnded) {
      return (
        <EmptyState
          icon="check"
          tone="green"
          title={t('errors.alert_not_found')}
          actionLabel={t('alerts.seeCurrent')}
          onAction={() => navigation.popTo('Alerts')}
          style={styles.state}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={refetch} style={styles.state} />;
    if (!answer) return <AlertSkeleton />;
    return (
      <>
        {isOffline && (
          <Banner icon="offline" title={t('alerts.offline')} actionLabel={t('common.retry')} onAction={refetch} />
        )}
        <AlertContent alert={answer.alert} routes={answer.routes} stops={answer.stops} />
      </>
    );
  }

  return <Page>{renderBody()}</Page>;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  skeleton: { gap: spacing.md },
  // The map is a picture here. It takes no touches, so the page scrolls over it.
  map: { height: 180, borderRadius: radii.card, pointerEvents: 'none' },
});
