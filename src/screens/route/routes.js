import { RouteDetailScreen } from './RouteDetailScreen';

export const routes = [
  {
    name: 'RouteDetail',
    path: 'routes/:routeId',
    getComponent: () => RouteDetailScreen,
    presentation: 'map',
    parse: { stopSequence: Number },
  },
];
