import { RouteDetailScreen } from './RouteDetailScreen';

export const routes = [
  {
    name: 'RouteDetail',
    path: 'routes/:routeId',
    component: RouteDetailScreen,
    presentation: 'map',
    parse: { stopSequence: Number },
  },
];
