import { AlertDetailScreen } from './AlertDetailScreen';
import { AlertsScreen } from './AlertsScreen';

export const routes = [
  { name: 'Alerts', path: 'alerts', component: AlertsScreen, presentation: 'page', titleKey: 'alerts.listTitle' },
  {
    name: 'AlertDetail',
    path: 'alerts/:alertId',
    component: AlertDetailScreen,
    presentation: 'page',
    titleKey: 'alerts.detailTitle',
  },
];
