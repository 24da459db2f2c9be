import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertCard } from '../../components/alerts/AlertCard';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { Page } from '../../components/ui/Page';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { VirtualList } from '../../components/ui/VirtualList';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useAlerts } from './useAlerts';

function AlertsPlaceholder({ isLoading, error, onRetry, onOpenMap }) {
  const { t } = useTextFormat();
  const mapAction = { actionLabel: t('common.backToMap'), onAction: onOpenMap };
  if (error) return <ErrorState error={error} onRetry={onRetry} fallbackAction={mapAction} style={styles.state} />;
  if (isLoading) {
    return (
      <Card isPadded={false}>
        <SkeletonRows />
      </Card>
    );
  }
  return (
    <EmptyState
      icon="check"
      tone="green"
      title={t('alerts.emptyTitle')}
      message={t('alerts.emptyMessage')}
      {...mapAction}
      style={styles.state}
    />
  );
}

export function AlertsScreen() {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  const safeArea = useSafeAreaInsets();
  const { alerts, routes, isLoading, error, isOffline, refetch } = useAlerts();

  if (alerts.length === 0) {
    return (
      <Page>
        <AlertsPlaceholder
          isLoading={isLoading}
          error={error}
          onRetry={refetch}
          onOpenMap={() => openScreen('MapHome')}
        />
      </Page>
    );
  }

  const renderAlert = ({ item: alert }) => (
    <View style={styles.item}>
      <AlertCard
        alert={alert}
        routes={routes.filter(({ id }) => alert.routeIds.includes(id))}
        onPress={() => openScreen('AlertDetail', { alertId: alert.id })}
      />
    </View>
  );
  const offlineNotice = (
    <View style={styles.item}>
      <Banner icon="offline" title={t('alerts.offline')} actionLabel={t('common.retry')} onAction={refetch} />
    </View>
  );

  return (
    <Page isScrollable={false}>
      <VirtualList
        data={alerts}
        keyExtractor={({ id }) => id}
        renderItem={renderAlert}
        ListHeaderComponent={isOffline ? offlineNotice : null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: 10, paddingBottom: spacing.lg + safeArea.bottom }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  item: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
