import { AlertDetailScreen } from './AlertDetailScreen';
import { AlertsScreen } from './AlertsScreen';

export const routes = [
  {
    name: 'Alerts',
    path: 'alerts',
    getComponent: () => AlertsScreen,
    presentation: 'page',
    titleKey: 'alerts.listTitle',
  },
  {
    name: 'AlertDetail',
    path: 'alerts/:alertId',
    getComponent: () => AlertDetailScreen,
    presentation: 'page',
    titleKey: 'alerts.detailTitle',
  },
];
