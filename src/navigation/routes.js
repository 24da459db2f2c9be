// A route is `{ name, path, getComponent, presentation, titleKey, parse, hidesTabBar }`. `presentation` is 'map' for an
// overlay on the map, 'page' for a pushed page, or 'tab', which also has an `icon`. An overlay with a `titleKey` is
// laid out as a MapPage. With Metro's inline requires, a screen's modules are evaluated when `getComponent` is first called.
import { routes as accountRoutes } from '../screens/account/routes';
import { routes as alertRoutes } from '../screens/alerts/routes';
import { routes as bookingRoutes } from '../screens/bookings/routes';
import { routes as cardRoutes } from '../screens/cards/routes';
import { routes as favouriteRoutes } from '../screens/favourites/routes';
import { routes as mapRoutes } from '../screens/map/routes';
import { routes as plannerRoutes } from '../screens/planner/routes';
import { routes as routeRoutes } from '../screens/route/routes';
import { routes as stopRoutes } from '../screens/stop/routes';

// Tabs appear in this order.
const allRoutes = [
  ...mapRoutes,
  ...stopRoutes,
  ...routeRoutes,
  ...plannerRoutes,
  ...alertRoutes,
  ...favouriteRoutes,
  ...bookingRoutes,
  ...cardRoutes,
  ...accountRoutes,
];

const listRoutes = (presentation) => allRoutes.filter((route) => route.presentation === presentation);

export const overlayRoutes = listRoutes('map');
export const tabRoutes = listRoutes('tab');
export const pageRoutes = listRoutes('page');
